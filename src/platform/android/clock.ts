import type { BootReference } from '@/models/run';
import type { Clock, Unsubscribe } from '@/services/device';

import type { AndroidBackgroundModule } from '../../../modules/android-background';
import { DeviceTimeZone } from '../deviceTimeZone';
import type { NativeTimers } from './nativeTimers';

export class AndroidClock implements Clock {
  private readonly timeZone = new DeviceTimeZone();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly nativeModule: AndroidBackgroundModule,
    private readonly timers: NativeTimers,
  ) {}

  getNow(): number {
    return Date.now();
  }

  getUtcOffsetMinutes(epochMs: number): number {
    return this.timeZone.getUtcOffsetMinutes(epochMs);
  }

  getBootReference(): BootReference | null {
    const bootCount = this.nativeModule.getBootCount();
    // Without a boot count, a reboot would look like a change of the wall clock.
    if (bootCount < 0) return null;
    return { bootCount, bootedAt: this.getNow() - this.nativeModule.getElapsedRealtimeMs() };
  }

  startTimeout(callback: () => void, delayMs: number): () => void {
    return this.timers.startTimeout(callback, delayMs);
  }

  subscribeToChanges(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Reads the time zone again and notifies the listeners. */
  reportChange(): void {
    this.timeZone.clearCache();
    this.listeners.forEach((listener) => listener());
  }
}
