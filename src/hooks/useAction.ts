import { useRef, useState } from 'react';

import { useAppContext } from '@/contexts/appContext';
import { LocalizedError } from '@/services/localizedError';

type RunAction = (action: () => unknown) => Promise<void>;

/** Returns a function that runs an action and shows its failure in the snackbar. */
export function useAction(): RunAction {
  const { overlays, services } = useAppContext();
  return async (action) => {
    try {
      await action();
    } catch (error) {
      const { t } = services.localization.getLocalizer();
      const isExpected = error instanceof LocalizedError;
      if (!isExpected) console.error(error);
      overlays.showMessage(
        isExpected ? t(error.messageKey, error.values) : t('errors.unexpected'),
        'warning',
      );
    }
  };
}

/** As `useAction`, but ignores calls while an action is pending, so that a double tap runs it once. */
export function useExclusiveAction(): [runAction: RunAction, isPending: boolean] {
  const runAction = useAction();
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const runExclusiveAction: RunAction = async (action) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    await runAction(action);
    isRunning.current = false;
    setIsPending(false);
  };
  return [runExclusiveAction, isPending];
}
