import type { Unsubscribe, WakeUpListener, WakeUpTimer } from '@/services/device';

import type { JavaScriptClock } from './clock';

/** A longer delay overflows a 32-bit timer, which then fires at once. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Fires only while the process is running. */
export class JavaScriptWakeUpTimer implements WakeUpTimer {
  private readonly listeners = new Set<WakeUpListener>();
  private cancelTimeout: (() => void) | null = null;

  constructor(private readonly clock: JavaScriptClock) {}

  arm(dueAt: number | null): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
    if (dueAt === null) return;

    const delayMs = Math.min(Math.max(dueAt - this.clock.getNow(), 0), MAX_DELAY_MS);
    this.cancelTimeout = this.clock.startTimeout(() => this.handleTimeout(dueAt), delayMs);
  }

  subscribe(listener: WakeUpListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private handleTimeout(dueAt: number): void {
    if (this.clock.getNow() < dueAt) {
      this.arm(dueAt);
      return;
    }
    // The device can have entered another zone during the wait, and the announcement must use it.
    this.clock.detectChanges();
    this.listeners.forEach((listener) => listener.onDue());
  }
}
