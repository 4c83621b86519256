import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import type { Settings } from '@/models/settings';

import { useAction } from './useAction';
import { useOptimisticValue } from './useOptimisticValue';

/** Returns one setting and a function that saves it. A failed write is shown and changes nothing. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [value: Settings[Name], saveValue: (value: Settings[Name]) => void] {
  const { settings } = useServices().stores;
  const runAction = useAction();
  return useOptimisticValue(
    useStore(settings.state, (state) => state[name]),
    (value) => runAction(() => settings.save((current) => ({ ...current, [name]: value }))),
  );
}
