import { getTotalDurationSec, type Schedule } from '@/models/schedule';

import { addDays, getWeekday, SECOND_MS, type TimeZone, toEpochMs, toLocalTime } from './localTime';

export function getSpanMs(schedule: Schedule): number {
  return getTotalDurationSec(schedule) * SECOND_MS;
}

/** Returns the first start later than `afterEpochMs`, whether or not the schedule is active. */
export function getNextStart(schedule: Schedule, afterEpochMs: number, zone: TimeZone): number | null {
  if (schedule.repeat === 'once') {
    const startAt =
      schedule.onceDate === null ? null : toEpochMs(schedule.onceDate, schedule.startTime, zone);
    return startAt !== null && startAt > afterEpochMs ? startAt : null;
  }
  if (schedule.weekdays.length === 0) return null;

  // The search begins a day early, because a skipped hour can move a start past midnight.
  for (let date = addDays(toLocalTime(afterEpochMs, zone).date, -1); ; date = addDays(date, 1)) {
    if (date === schedule.skippedDate || !schedule.weekdays.includes(getWeekday(date))) continue;
    const startAt = toEpochMs(date, schedule.startTime, zone);
    if (startAt > afterEpochMs) return startAt;
  }
}

/** Returns the starts in the interval (`afterEpochMs`, `untilEpochMs`], in order. */
export function listStarts(
  schedule: Schedule,
  afterEpochMs: number,
  untilEpochMs: number,
  zone: TimeZone,
): number[] {
  const starts: number[] = [];
  let startAt = getNextStart(schedule, afterEpochMs, zone);
  while (startAt !== null && startAt <= untilEpochMs) {
    starts.push(startAt);
    startAt = getNextStart(schedule, startAt, zone);
  }
  return starts;
}

/** Returns whether the span of a once-only schedule is over. */
export function hasExpired(schedule: Schedule, now: number, zone: TimeZone): boolean {
  return (
    schedule.kind === 'planned' &&
    schedule.repeat === 'once' &&
    getNextStart(schedule, now - getSpanMs(schedule), zone) === null
  );
}

/** Returns the start that "Skip next" omits, until its span is over. */
export function getSkippedStart(schedule: Schedule, now: number, zone: TimeZone): number | null {
  const { skippedDate } = schedule;
  if (
    skippedDate === null ||
    schedule.repeat === 'once' ||
    !schedule.weekdays.includes(getWeekday(skippedDate))
  ) {
    return null;
  }
  const startAt = toEpochMs(skippedDate, schedule.startTime, zone);
  return startAt + getSpanMs(schedule) > now ? startAt : null;
}
