import { splitDuration } from '@/i18n/formatter';

export interface DurationInput {
  hours: string;
  minutes: string;
  seconds: string;
}

export interface IntervalInput {
  amount: string;
  unit: 'seconds' | 'minutes';
}

/** Accepts full-width digits and surrounding spaces. An empty field is 0, and anything else is NaN. */
function parseWholeNumber(text: string): number {
  const digits = text.trim().replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
}

export function parseDurationSec({ hours, minutes, seconds }: DurationInput): number {
  return parseWholeNumber(hours) * 3600 + parseWholeNumber(minutes) * 60 + parseWholeNumber(seconds);
}

export function toDurationInput(durationSec: number): DurationInput {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return { hours: String(hours), minutes: String(minutes), seconds: String(seconds) };
}

/** Turns 90 seconds into 1 minute 30 seconds. Invalid input stays as typed. */
export function carrySeconds(input: DurationInput): DurationInput {
  const totalSec = parseDurationSec({ ...input, hours: '' });
  if (!Number.isSafeInteger(totalSec) || parseWholeNumber(input.seconds) < 60) return input;
  return { ...input, minutes: String(Math.floor(totalSec / 60)), seconds: String(totalSec % 60) };
}

export function parseIntervalSec({ amount, unit }: IntervalInput): number {
  return parseWholeNumber(amount) * (unit === 'minutes' ? 60 : 1);
}

export function toIntervalInput(intervalSec: number): IntervalInput {
  return intervalSec % 60 === 0
    ? { amount: String(intervalSec / 60), unit: 'minutes' }
    : { amount: String(intervalSec), unit: 'seconds' };
}
