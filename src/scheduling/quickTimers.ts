import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '@/models/limits';
import type { Period } from '@/models/period';

import { getLatestInstantOfTime, getNextInstantOfTime, SECOND_MS, type TimeZone } from './localTime';

/** Times are local, "HH:mm". A "since" timer with a null `time` counts from now. */
export type QuickTimerRequest =
  | { type: 'duration'; durationSec: number }
  | { type: 'until'; time: string }
  | { type: 'since'; time: string | null; frequencySec: number };

export interface QuickTimerPlan {
  startedAt: number;
  period: Pick<Period, 'durationSec' | 'frequencySec' | 'mode' | 'finishEvent'>;
}

function planCountdown(startedAt: number, durationSec: number): QuickTimerPlan {
  // A countdown speaks at round values, so its frequency only has to be valid.
  return {
    startedAt,
    period: { durationSec, frequencySec: Math.min(durationSec, 60), mode: 'remaining', finishEvent: 'alarm' },
  };
}

export function planQuickTimer(request: QuickTimerRequest, now: number, zone: TimeZone): QuickTimerPlan {
  switch (request.type) {
    case 'duration':
      return planCountdown(now, request.durationSec);
    case 'until': {
      // A duration is whole seconds, so the start moves into the past to make the end exact.
      const endAt = getNextInstantOfTime(request.time, now, zone);
      const durationSec = Math.max(Math.ceil((endAt - now) / SECOND_MS), MIN_DURATION_SEC);
      return planCountdown(endAt - durationSec * SECOND_MS, durationSec);
    }
    case 'since':
      return {
        startedAt: request.time === null ? now : getLatestInstantOfTime(request.time, now, zone),
        period: {
          durationSec: MAX_DURATION_SEC,
          frequencySec: request.frequencySec,
          mode: 'elapsed',
          finishEvent: 'phrase',
        },
      };
  }
}
