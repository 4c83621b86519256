export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export interface TimeZone {
  getUtcOffsetMinutes(epochMs: number): number;
}

export interface LocalTime {
  /** "YYYY-MM-DD" */
  date: string;
  /** "HH:mm" */
  time: string;
  hour: number;
  minute: number;
  second: number;
}

export function floorToInterval(epochMs: number, intervalMs: number, anchorAt = 0): number {
  return anchorAt + Math.floor((epochMs - anchorAt) / intervalMs) * intervalMs;
}

// Only the UTC methods of Date appear here: on Hermes its local methods keep the previous time zone.

export function toLocalTime(epochMs: number, zone: TimeZone): LocalTime {
  const shifted = new Date(epochMs + zone.getUtcOffsetMinutes(epochMs) * MINUTE_MS);
  const isoString = shifted.toISOString();
  return {
    date: isoString.slice(0, 10),
    time: isoString.slice(11, 16),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    second: shifted.getUTCSeconds(),
  };
}

/** A `time` in a skipped hour moves forward by the gap. In a repeated hour it is the first instant. */
export function toEpochMs(date: string, time: string, zone: TimeZone): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = zone.getUtcOffsetMinutes(wallClockMs - DAY_MS);
  const offsetAfter = zone.getUtcOffsetMinutes(wallClockMs + DAY_MS);
  const isValidOffset = (offset: number): boolean =>
    zone.getUtcOffsetMinutes(wallClockMs - offset * MINUTE_MS) === offset;
  const isAfterTransition =
    offsetBefore !== offsetAfter && !isValidOffset(offsetBefore) && isValidOffset(offsetAfter);
  return wallClockMs - (isAfterTransition ? offsetAfter : offsetBefore) * MINUTE_MS;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

/** Returns 0 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns the first instant after `now` at which the local clock shows `time`. */
export function getNextInstantOfTime(time: string, now: number, zone: TimeZone): number {
  const { date } = toLocalTime(now, zone);
  const todayAt = toEpochMs(date, time, zone);
  return todayAt > now ? todayAt : toEpochMs(addDays(date, 1), time, zone);
}

/** Returns the last instant up to `now` at which the local clock showed `time`. */
export function getLatestInstantOfTime(time: string, now: number, zone: TimeZone): number {
  const { date } = toLocalTime(now, zone);
  const todayAt = toEpochMs(date, time, zone);
  return todayAt <= now ? todayAt : toEpochMs(addDays(date, -1), time, zone);
}
