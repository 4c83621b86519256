import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/appContext';
import type { Run } from '@/models/run';
import { floorToInterval, type LocalTime, MINUTE_MS, SECOND_MS, toLocalTime } from '@/scheduling/localTime';

const UTC = { getUtcOffsetMinutes: () => 0 };

/**
 * Evaluates `getValue` at each `anchorAt + k * intervalMs`, and renders when the result changes. No
 * timer runs while the screen is hidden, the app is in the background or `intervalMs` is null.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  getValue: (now: number) => Value,
  intervalMs: number | null,
  anchorAt = 0,
): Value {
  const { clock, lifecycle } = useServices().device;
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (notify: () => void) => {
      if (intervalMs === null) return () => undefined;
      let cancelTimeout: (() => void) | undefined;
      const handleTick = (): void => {
        cancelTimeout?.();
        if (!lifecycle.isForeground() || navigation?.isFocused() === false) return;
        const now = clock.getNow();
        cancelTimeout = clock.startTimeout(
          handleTick,
          floorToInterval(now, intervalMs, anchorAt) + intervalMs - now,
        );
        notify();
      };
      const subscriptions = [
        lifecycle.subscribe(handleTick),
        clock.subscribeToChanges(handleTick),
        navigation?.addListener('focus', handleTick),
      ];
      handleTick();
      return () => {
        cancelTimeout?.();
        for (const unsubscribe of subscriptions) unsubscribe?.();
      };
    },
    [clock, lifecycle, navigation, intervalMs, anchorAt],
  );
  return useSyncExternalStore(subscribe, () => getValue(clock.getNow()));
}

export function useLocalTime(intervalMs: number): LocalTime {
  const { clock } = useServices().device;
  // The value includes the offset, so that a time zone change also renders.
  const wallClockMs = useClockValue(
    (now) => floorToInterval(now, intervalMs) + clock.getUtcOffsetMinutes(now) * MINUTE_MS,
    intervalMs,
  );
  return toLocalTime(wallClockMs, UTC);
}

export function useToday(): string {
  const { clock } = useServices().device;
  return useClockValue((now) => toLocalTime(now, clock).date, MINUTE_MS);
}

/** Returns the current time in whole seconds of the run's period. It stands still during a pause. */
export function useRunTime({ pausedAt, periodStartedAt }: Run): number {
  return useClockValue(
    (now) => pausedAt ?? floorToInterval(now, SECOND_MS, periodStartedAt),
    pausedAt === null ? SECOND_MS : null,
    periodStartedAt,
  );
}

export function useSecondsUntil(dueAt: number): number {
  return useClockValue((now) => Math.max(Math.ceil((dueAt - now) / SECOND_MS), 0), SECOND_MS, dueAt);
}
