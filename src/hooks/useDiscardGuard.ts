import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppContext } from '@/contexts/appContext';

import { useAppNavigation } from './useAppNavigation';
import { useLocalizer } from './useLocalizer';

/** Asks before a screen with unsaved changes is closed. Returns a function that lets it close without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { overlays } = useAppContext();
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isReleased.current ||
      (await overlays.requestConfirmation({
        title: t('unsavedChanges.title'),
        message: t('unsavedChanges.message'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
