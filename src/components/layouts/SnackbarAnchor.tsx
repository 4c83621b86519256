import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAppContext } from '@/contexts/appContext';

interface SnackbarAnchorProps extends ViewProps {
  /** Space to keep free above the bar, as for a floating button. */
  clearance?: number;
}

/** A bar at the bottom edge of a screen. While the screen is focused, the snackbar appears above it. */
export function SnackbarAnchor({ clearance = 0, ...props }: SnackbarAnchorProps): ReactElement {
  const { overlays } = useAppContext();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      overlays.setSnackbarOffset(height + clearance);
      return () => overlays.setSnackbarOffset(0);
    }, [overlays, height, clearance]),
  );
  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
