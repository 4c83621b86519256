import type { BootReference } from '@/models/run';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns the wall time in epoch milliseconds. */
  getNow(): number;
  /** Returns local time minus UTC at `epochMs` (60 for Berlin in winter). The only source of local time. */
  getUtcOffsetMinutes(epochMs: number): number;
  /** Returns null where the device does not expose elapsed real time. */
  getBootReference(): BootReference | null;
  /** Calls `callback` after `delayMs`, also with the screen off while a wake lock is held. Returns a cancel function. */
  startTimeout(callback: () => void, delayMs: number): () => void;
  /** Notifies when the wall clock or the time zone may have changed. The new zone is already in effect. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export interface WakeUpListener {
  /** The armed instant has been reached. The listener acquires its own wake lock before it returns. */
  onDue(): void;
  /** The device woke up shortly before the armed instant. Not every platform reports this. */
  onImminent(): void;
}

/** The scheduler's single deadline. On Android it also restarts a dead process. */
export interface WakeUpTimer {
  /**
   * Replaces the armed instant; null disarms. Every reconciliation calls this, after
   * `Notifier.showStatus`, and often with an unchanged `dueAt`.
   */
  arm(dueAt: number | null): void;
  subscribe(listener: WakeUpListener): Unsubscribe;
}

export interface WakeLock {
  /** Keeps the process running until the returned release function is called. Holds are counted. */
  acquire(): () => void;
}
