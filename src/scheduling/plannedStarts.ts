import type { Occurrence, Run } from '@/models/run';
import type { Schedule } from '@/models/schedule';

import { MAX_FINISH_DELAY_MS } from './advanceRun';
import { DAY_MS, MINUTE_MS, type TimeZone } from './localTime';
import { getNextStart, getSpanMs, listStarts } from './recurrence';
import { getRunEndAt } from './timeline';

/** Bounds the work at a launch after a long absence. */
const MISSED_START_LOOKBACK_MS = 14 * DAY_MS;
const DAYLIGHT_SAVING_SHIFT_MS = 60 * MINUTE_MS;

export interface DueStarts {
  /** The start of the occurrence that should be running now. */
  currentStartAt: number | null;
  /** Starts whose whole span passed unnoticed while the schedule was active. */
  missedStarts: number[];
}

/** Returns the instant up to which `occurrence` rules out further starts. */
function getHandledUntil(schedule: Schedule, occurrence: Occurrence | undefined): number {
  if (occurrence?.timetableVersion !== schedule.timetableVersion || occurrence.outcome === 'deactivated') {
    return -Infinity;
  }
  // A start at exactly `endedAt` is a new occurrence.
  const { startedAt, endedAt, outcome } = occurrence;
  if (outcome === 'stopped') return Math.max(startedAt, endedAt - 1);

  // On a 23-hour day, the next start of a 24-hour schedule falls inside its run. That occurrence is
  // joined when the run ends, or else the schedule would be silent for a day.
  const earliestRepeatAt =
    startedAt + Math.ceil(getSpanMs(schedule) / DAY_MS) * DAY_MS - DAYLIGHT_SAVING_SHIFT_MS;
  return Math.min(endedAt, earliestRepeatAt) - 1;
}

/**
 * Finds the unhandled starts up to `now` of an active planned schedule that has no run. Only a start
 * from `armedSince` on can be missed.
 */
export function findDueStarts(
  schedule: Schedule,
  occurrence: Occurrence | undefined,
  armedSince: number,
  now: number,
  zone: TimeZone,
): DueStarts {
  const spanMs = getSpanMs(schedule);
  const lookbackLimit = schedule.repeat === 'once' ? -Infinity : now - MISSED_START_LOOKBACK_MS;
  const armedAfter = Math.max(armedSince - 1, lookbackLimit);
  const searchAfter = Math.max(getHandledUntil(schedule, occurrence), Math.min(armedAfter, now - spanMs));
  const starts = listStarts(schedule, searchAfter, now, zone);

  // A span that has just ended is still joined, for its finish event.
  const currentStartAt = starts.findLast((startAt) => now <= startAt + spanMs + MAX_FINISH_DELAY_MS) ?? null;
  const missedStarts = starts.filter((startAt) => startAt !== currentStartAt && startAt >= armedSince);
  return { currentStartAt, missedStarts };
}

/** Returns the next start that will really happen: one inside the schedule's own run is skipped. */
export function getEffectiveNextStart(
  schedule: Schedule,
  run: Run | undefined,
  occurrence: Occurrence | undefined,
  now: number,
  zone: TimeZone,
): number | null {
  const blockedUntil = run ? getRunEndAt(run, schedule) - 1 : getHandledUntil(schedule, occurrence);
  return getNextStart(schedule, Math.max(now, blockedUntil), zone);
}
