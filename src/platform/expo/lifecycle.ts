import { AppState, type AppStateStatus } from 'react-native';

import type { Lifecycle } from '@/services/device';

/** iOS reports "inactive" while a system prompt or Control Center covers the app, which is still open. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const lifecycle: Lifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(isForegroundState(state));
    });
    return () => subscription.remove();
  },
};
