import { useRef } from 'react';

import { useServices } from '@/contexts/appContext';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that runs an instant action, unless it is the second half of a double tap. */
export function useDoubleTapGuard(): (action: () => void) => void {
  const { clock } = useServices().device;
  const lastTapAt = useRef(-Infinity);
  return (action) => {
    const now = clock.getNow();
    if (Math.abs(now - lastTapAt.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapAt.current = now;
    action();
  };
}
