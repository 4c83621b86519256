import type { Schedule } from '@/models/schedule';

import { DAY_MS, type TimeZone } from './localTime';
import { getNextStart, getSpanMs, listStarts } from './recurrence';

const WEEK_MS = 7 * DAY_MS;

/** Returns the unfinished start of a once-only schedule, or each weekly start at least once. */
function listRepresentativeStarts(schedule: Schedule, now: number, zone: TimeZone): number[] {
  const untilEpochMs = schedule.repeat === 'once' ? Infinity : now + WEEK_MS;
  return listStarts({ ...schedule, skippedDate: null }, now - getSpanMs(schedule), untilEpochMs, zone);
}

/** Returns whether a span of `other` intersects a half-open span of `spanMs` from one of `starts`. */
function intersectsSpans(other: Schedule, starts: number[], spanMs: number, zone: TimeZone): boolean {
  const otherSpanMs = getSpanMs(other);
  const unskipped = { ...other, skippedDate: null };
  return starts.some(
    (startAt) => (getNextStart(unskipped, startAt - otherSpanMs, zone) ?? Infinity) < startAt + spanMs,
  );
}

/** Returns the other active planned schedules that run at the same time as `schedule`. */
export function findOverlaps(
  schedule: Schedule,
  schedules: readonly Schedule[],
  now: number,
  zone: TimeZone,
): Schedule[] {
  if (!schedule.active) return [];
  const starts = listRepresentativeStarts(schedule, now, zone);
  return schedules.filter((other) => {
    if (!other.active || other.id === schedule.id) return false;
    // A once-date can lie beyond the week that represents a weekly schedule.
    return other.repeat === 'once'
      ? intersectsSpans(schedule, listRepresentativeStarts(other, now, zone), getSpanMs(other), zone)
      : intersectsSpans(other, starts, getSpanMs(schedule), zone);
  });
}

/** Returns whether a start falls inside the schedule's previous run, and will be skipped. */
export function overlapsItself(schedule: Schedule, now: number, zone: TimeZone): boolean {
  if (!schedule.active) return false;
  return listRepresentativeStarts(schedule, now, zone).some(
    (startAt) => (getNextStart(schedule, startAt, zone) ?? Infinity) < startAt + getSpanMs(schedule),
  );
}
