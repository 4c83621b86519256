export type TimeUnit = 'hour' | 'minute' | 'second';

/** One component of a spoken duration or time, such as 5 minutes. */
export interface Quantity {
  count: number;
  unit: TimeUnit;
}

export type UnitNouns = Record<TimeUnit, { one: string; other: string }>;

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const MAX_DURATION_WITHOUT_HOURS_SEC = 120 * SECONDS_PER_MINUTE;

/**
 * Returns the non-zero components of `durationSec`, largest unit first, or 0 seconds if there are none.
 * Hours are used only above 120 minutes.
 */
export function splitDuration(durationSec: number): [Quantity, ...Quantity[]] {
  const hourCount =
    durationSec > MAX_DURATION_WITHOUT_HOURS_SEC ? Math.floor(durationSec / SECONDS_PER_HOUR) : 0;
  const remainderSec = durationSec - hourCount * SECONDS_PER_HOUR;
  const quantities: Quantity[] = [
    { count: hourCount, unit: 'hour' },
    { count: Math.floor(remainderSec / SECONDS_PER_MINUTE), unit: 'minute' },
    { count: remainderSec % SECONDS_PER_MINUTE, unit: 'second' },
  ];
  const [first, ...rest] = quantities.filter(({ count }) => count > 0);
  return first ? [first, ...rest] : [{ count: 0, unit: 'second' }];
}

/** Returns whether `durationSec` is spoken as exactly one of one unit, which takes a singular verb. */
export function isSingularDuration(durationSec: number): boolean {
  const quantities = splitDuration(durationSec);
  return quantities.length === 1 && quantities[0].count === 1;
}

/** Selects the noun in a language that uses the singular only for a `count` of 1. */
export function selectNoun(nouns: UnitNouns, { count, unit }: Quantity): string {
  return count === 1 ? nouns[unit].one : nouns[unit].other;
}
