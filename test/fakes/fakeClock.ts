import { setImmediate } from 'node:timers/promises';

import type { BootReference } from '@/models/run';
import type { Clock, Unsubscribe, WakeLock, WakeUpListener, WakeUpTimer } from '@/services/device';

import { Listeners } from './listeners';

interface PendingTimeout {
  dueElapsedMs: number;
  callback(): void;
}

/** Lets every pending promise continuation run. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

function createOffsetFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
}

/** A virtual clock. As on a device, timeouts follow elapsed real time, which setting the clock does not change. */
export class FakeClock implements Clock {
  /** Null imitates a device without elapsed real time, as on iOS. */
  bootCount: number | null = 1;
  /** The time that passes with each `getNow` call. On a device, no two readings need be equal. */
  readDurationMs = 0;
  private bootedAt: number;
  private elapsedMs = 0;
  private offsetFormat: Intl.DateTimeFormat;
  private readonly timeouts = new Set<PendingTimeout>();
  private readonly changeListeners = new Listeners();

  constructor(now: number, timeZone = 'Europe/Berlin') {
    this.bootedAt = now;
    this.offsetFormat = createOffsetFormat(timeZone);
  }

  getNow(): number {
    this.elapsedMs += this.readDurationMs;
    return this.bootedAt + this.elapsedMs;
  }

  getUtcOffsetMinutes(epochMs: number): number {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d+):(\d+)/.exec(this.offsetFormat.format(epochMs)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }

  getBootReference(): BootReference | null {
    return this.bootCount === null ? null : { bootCount: this.bootCount, bootedAt: this.bootedAt };
  }

  startTimeout(callback: () => void, delayMs: number): () => void {
    const timeout = { callback, dueElapsedMs: this.elapsedMs + Math.max(delayMs, 0) };
    this.timeouts.add(timeout);
    return () => this.timeouts.delete(timeout);
  }

  subscribeToChanges(listener: () => void): Unsubscribe {
    return this.changeListeners.addListener(listener);
  }

  setTime(now: number): void {
    this.bootedAt = now - this.elapsedMs;
    this.changeListeners.emitEvent();
  }

  setTimeZone(timeZone: string): void {
    this.offsetFormat = createOffsetFormat(timeZone);
    this.changeListeners.emitEvent();
  }

  /** Fires each timeout at its own instant, and lets promises settle in between. */
  async advanceTime(durationMs: number): Promise<void> {
    const targetElapsedMs = this.elapsedMs + durationMs;
    await flushPromises();
    for (
      let next = this.findNextTimeout();
      next && next.dueElapsedMs <= targetElapsedMs;
      next = this.findNextTimeout()
    ) {
      this.timeouts.delete(next);
      this.elapsedMs = Math.max(this.elapsedMs, next.dueElapsedMs);
      next.callback();
      await flushPromises();
    }
    this.elapsedMs = Math.max(this.elapsedMs, targetElapsedMs);
  }

  advanceTo(epochMs: number): Promise<void> {
    const now = this.getNow();
    if (epochMs < now) throw new RangeError(`epochMs ${epochMs} is before the current time ${now}`);
    return this.advanceTime(epochMs - now);
  }

  private findNextTimeout(): PendingTimeout | undefined {
    let next: PendingTimeout | undefined;
    for (const timeout of this.timeouts) {
      if (!next || timeout.dueElapsedMs < next.dueElapsedMs) next = timeout;
    }
    return next;
  }
}

export class FakeWakeUpTimer implements WakeUpTimer {
  latencyMs = 0;
  armedAt: number | null = null;
  wakeUpCount = 0;
  private cancelTimeout: (() => void) | undefined;
  private readonly dueListeners = new Listeners();

  constructor(private readonly clock: Clock) {}

  arm(dueAt: number | null): void {
    this.cancelTimeout?.();
    this.armedAt = dueAt;
    if (dueAt === null) return;
    this.cancelTimeout = this.clock.startTimeout(
      () => {
        this.armedAt = null;
        this.wakeUpCount += 1;
        this.dueListeners.emitEvent();
      },
      dueAt - this.clock.getNow() + this.latencyMs,
    );
  }

  subscribe(listener: Pick<WakeUpListener, 'onDue'>): Unsubscribe {
    return this.dueListeners.addListener(() => listener.onDue());
  }
}

export class FakeWakeLock implements WakeLock {
  readonly holds = new Set<symbol>();

  acquire(): () => void {
    const hold = Symbol('hold');
    this.holds.add(hold);
    return () => this.holds.delete(hold);
  }
}
