import { startTransition, useOptimistic } from 'react';

import { useServices } from '@/contexts/appContext';
import { yieldToEventLoop } from '@/services/eventLoop';

/**
 * Lets a control show its new value before `applyValue` writes it and renders what depends on it. Once
 * `applyValue` has settled, the control shows `value` again, which reverts a refused change.
 */
export function useOptimisticValue<Value>(
  value: Value,
  applyValue: (value: Value) => Promise<void> | void,
): [shownValue: Value, changeValue: (value: Value) => void] {
  const { clock } = useServices().device;
  const [shownValue, setShownValue] = useOptimistic(value);
  const changeValue = (nextValue: Value): void =>
    startTransition(async () => {
      setShownValue(nextValue);
      await yieldToEventLoop(clock);
      await applyValue(nextValue);
    });
  return [shownValue, changeValue];
}
