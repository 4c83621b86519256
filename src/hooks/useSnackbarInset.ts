import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppContext } from '@/contexts/appContext';
import type { SnackbarEdge } from '@/contexts/overlays';

/** Keeps the snackbar `insetDp` from an `edge` of the window while this screen is focused. */
export function useSnackbarInset(edge: SnackbarEdge, insetDp: number): void {
  const { overlays } = useAppContext();
  useFocusEffect(
    useCallback(() => {
      overlays.setSnackbarInset(edge, insetDp);
      return () => overlays.setSnackbarInset(edge, 0);
    }, [overlays, edge, insetDp]),
  );
}
