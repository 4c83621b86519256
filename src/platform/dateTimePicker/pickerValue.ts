import type { DateTimePickerProps } from '@/services/device';

type PickerMode = DateTimePickerProps['mode'];

/** UTC has no skipped hour, and does not depend on `Date`'s local zone, which can be stale in Hermes. */
export const PICKER_TIME_ZONE = 'UTC';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  const isoString = date.toISOString();
  return mode === 'date' ? isoString.slice(0, 10) : isoString.slice(11, 16);
}
