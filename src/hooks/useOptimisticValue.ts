import { useState } from 'react';

import { useServices } from '@/contexts/appContext';
import { yieldToEventLoop } from '@/services/eventLoop';

/**
 * Lets a control show its new value before `applyValue` writes it and renders what depends on it. Once
 * `applyValue` has settled, the control shows `value` again, which reverts a refused change.
 * React's `useOptimistic` reverts only when no action at all is pending, so one slow write would hold every control.
 */
export function useOptimisticValue<Value>(
  value: Value,
  applyValue: (value: Value) => Promise<void> | void,
): [shownValue: Value, changeValue: (value: Value) => void] {
  const { clock } = useServices().device;
  const [pendingChange, setPendingChange] = useState<{ value: Value } | null>(null);

  const applyChange = async (change: { value: Value }): Promise<void> => {
    setPendingChange(change);
    try {
      await yieldToEventLoop(clock);
      await applyValue(change.value);
    } finally {
      setPendingChange((latestChange) => (latestChange === change ? null : latestChange));
    }
  };
  return [pendingChange ? pendingChange.value : value, (nextValue) => void applyChange({ value: nextValue })];
}
