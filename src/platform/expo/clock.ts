import type { BootReference } from '@/models/run';
import type { Clock, Lifecycle, Unsubscribe } from '@/services/device';

import { DeviceTimeZone } from '../deviceTimeZone';

const CLOCK_DRIFT_TOLERANCE_MS = 1000;

/**
 * A clock over JavaScript timers, which stop on Android while the app is in the background.
 * Outside React, no Expo package reports a clock or zone change, so this class compares readings.
 */
export class JavaScriptClock implements Clock {
  private readonly timeZone = new DeviceTimeZone();
  private readonly listeners = new Set<() => void>();
  private timeOrigin = getTimeOrigin();

  constructor(lifecycle: Lifecycle) {
    lifecycle.subscribe((isForeground) => {
      if (!isForeground) return;
      this.refreshReadings();
      this.notifyListeners();
    });
  }

  getNow(): number {
    return Date.now();
  }

  getUtcOffsetMinutes(epochMs: number): number {
    return this.timeZone.getUtcOffsetMinutes(epochMs);
  }

  getBootReference(): BootReference | null {
    return null;
  }

  startTimeout(callback: () => void, delayMs: number): () => void {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  }

  subscribeToChanges(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Notifies the listeners if the wall clock was set or the zone changed since the previous reading. */
  detectChanges(): void {
    const now = this.getNow();
    const previousOffsetMinutes = this.getUtcOffsetMinutes(now);
    const previousTimeOrigin = this.timeOrigin;
    this.refreshReadings();

    const hasZoneChanged = this.getUtcOffsetMinutes(now) !== previousOffsetMinutes;
    const wasClockSet = Math.abs(this.timeOrigin - previousTimeOrigin) > CLOCK_DRIFT_TOLERANCE_MS;
    if (hasZoneChanged || wasClockSet) this.notifyListeners();
  }

  private refreshReadings(): void {
    this.timeZone.clearCache();
    this.timeOrigin = getTimeOrigin();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}

/** Returns the wall time at which the monotonic clock read zero. */
function getTimeOrigin(): number {
  return Date.now() - performance.now();
}
