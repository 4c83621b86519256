import type { WakeLock } from '@/services/device';

import type { AndroidBackgroundModule } from '../../../modules/android-background';
import type { NativeTimers } from './nativeTimers';

/** Limits the battery cost if JavaScript hangs. Running JavaScript renews the lock before it expires. */
const NATIVE_TIMEOUT_MS = 60_000;
const RENEWAL_INTERVAL_MS = 20_000;

export class AndroidWakeLock implements WakeLock {
  private holdCount = 0;
  private cancelRenewal: (() => void) | null = null;
  private readonly releaseListeners: (() => void)[] = [];

  constructor(
    private readonly nativeModule: AndroidBackgroundModule,
    private readonly timers: NativeTimers,
  ) {}

  acquire(): () => void {
    if (!this.isHeld()) this.renewNativeLock();
    this.holdCount += 1;

    let isReleased = false;
    return () => {
      if (isReleased) return;
      isReleased = true;
      this.holdCount -= 1;
      if (!this.isHeld()) this.releaseNativeLock();
    };
  }

  isHeld(): boolean {
    return this.holdCount > 0;
  }

  /** Calls `listener` whenever the last hold is released. */
  addReleaseListener(listener: () => void): void {
    this.releaseListeners.push(listener);
  }

  private renewNativeLock(): void {
    this.nativeModule.acquireWakeLock(NATIVE_TIMEOUT_MS);
    this.cancelRenewal = this.timers.startTimeout(() => this.renewNativeLock(), RENEWAL_INTERVAL_MS);
  }

  private releaseNativeLock(): void {
    this.cancelRenewal?.();
    this.nativeModule.releaseWakeLock();
    this.releaseListeners.forEach((listener) => listener());
  }
}
