import { DAY_MS, floorToInterval, MINUTE_MS } from '@/scheduling/localTime';

/** Every zone changes its offset at a multiple of 15 minutes UTC. */
const TRANSITION_RESOLUTION_MS = 15 * MINUTE_MS;
/** More than the days and transition instants that one reconciliation looks up. */
const MAX_CACHED_OFFSET_COUNT = 128;

/**
 * The device's UTC offsets. In Hermes, `Date` keeps the previous zone after the device's zone changes,
 * and `Intl` rejects some valid zone names, so offsets come from a formatter with no `timeZone` option.
 * Each use of the formatter is a native call, so its results are cached.
 */
export class DeviceTimeZone {
  private formatter: Intl.DateTimeFormat | null = null;
  private readonly offsetsByInstant = new Map<number, number>();

  /** Returns local time minus UTC at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number {
    const dayStartedAt = floorToInterval(epochMs, DAY_MS);
    const initialOffset = this.getCachedOffset(dayStartedAt);
    const hasTransition = initialOffset !== this.getCachedOffset(dayStartedAt + DAY_MS);
    return hasTransition
      ? this.getCachedOffset(floorToInterval(epochMs, TRANSITION_RESOLUTION_MS))
      : initialOffset;
  }

  /** Makes later calls use the zone that the device has then. */
  clearCache(): void {
    this.formatter = null;
    this.offsetsByInstant.clear();
  }

  private getCachedOffset(epochMs: number): number {
    this.formatter ??= createFormatter();
    if (this.offsetsByInstant.size >= MAX_CACHED_OFFSET_COUNT) this.offsetsByInstant.clear();
    const offsetMinutes = this.offsetsByInstant.get(epochMs) ?? readOffsetMinutes(this.formatter, epochMs);
    this.offsetsByInstant.set(epochMs, offsetMinutes);
    return offsetMinutes;
  }
}

function createFormatter(): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
}

/** `epochMs` is a whole number of minutes. */
function readOffsetMinutes(formatter: Intl.DateTimeFormat, epochMs: number): number {
  const parts = formatter.formatToParts(epochMs);
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);

  // With `hour12: false`, some engines format the first hour of a day as 24.
  const hour = getField('hour') % 24;
  const wallTimeMs = Date.UTC(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    hour,
    getField('minute'),
  );
  return (wallTimeMs - epochMs) / MINUTE_MS;
}
