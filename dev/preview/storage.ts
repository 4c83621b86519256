import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/device';

import type { Conditions } from './conditions';

export function createStorage({ storage }: Conditions): KeyValueStorage {
  const rejectCall = (): Promise<never> => Promise.reject(new Error(`Simulated failure: storage=${storage}`));

  switch (storage) {
    case 'read-failure':
      return { ...AsyncStorage, getAllKeys: rejectCall, getItem: rejectCall };
    case 'write-failure':
      return { ...AsyncStorage, multiSet: rejectCall, multiRemove: rejectCall };
    default:
      return AsyncStorage;
  }
}
