import type { Clock, Unsubscribe, WakeLock, WakeUpListener, WakeUpTimer } from '@/services/device';

import type { AndroidBackgroundModule } from '../../../modules/android-background';
import type { ForegroundService } from './foregroundService';

/** An estimate of the time that a new process needs to load JavaScript and the speech engine. */
const ALARM_LEAD_MS = 10_000;
/** An event that is at most this far away is awaited under the wake lock. */
const IMMINENT_THRESHOLD_MS = 30_000;
const RECOVERY_DELAY_MS = 5000;
const STARTUP_TIMEOUT_MS = 60_000;

/**
 * Distant event:  release the wake lock; the alarm fires ALARM_LEAD_MS before it.
 * Imminent event: hold the wake lock and wait on the native timer; the alarm fires after the event,
 *                 to restart the process if it is killed before the next `arm`.
 */
export class AndroidWakeUpTimer implements WakeUpTimer {
  private readonly listeners = new Set<WakeUpListener>();
  private dueAt: number | null = null;
  private reportedImminentDueAt: number | null = null;
  private cancelTimeout: (() => void) | null = null;
  private releaseWakeLock: (() => void) | null = null;

  constructor(
    private readonly nativeModule: AndroidBackgroundModule,
    private readonly clock: Clock,
    private readonly wakeLock: WakeLock,
    private readonly service: ForegroundService,
  ) {
    // The alarm that started this process is spent: the CPU must run until the first `arm` sets another.
    this.setWakeLockHeld(true);
    this.cancelTimeout = clock.startTimeout(() => this.setWakeLockHeld(false), STARTUP_TIMEOUT_MS);
  }

  arm(dueAt: number | null): void {
    this.dueAt = dueAt;
    this.cancelTimeout?.();

    if (dueAt === null) this.disarmAlarm();
    else if (dueAt - this.clock.getNow() > IMMINENT_THRESHOLD_MS) this.armDistantEvent(dueAt);
    else this.armImminentEvent(dueAt);
  }

  subscribe(listener: WakeUpListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Measures the distance to the armed instant again. */
  refreshDeadline(): void {
    if (this.dueAt !== null) this.arm(this.dueAt);
  }

  private disarmAlarm(): void {
    this.nativeModule.cancelAlarm();
    this.service.setEventImminent(false);
    this.setWakeLockHeld(false);
  }

  private armDistantEvent(dueAt: number): void {
    const alarmAt = dueAt - ALARM_LEAD_MS;
    this.nativeModule.setAlarm(alarmAt);
    // An inexact alarm can be many minutes late. The timer is exact as long as the CPU runs: while the
    // app is open, or under a wake lock that then has to span the whole run.
    this.cancelTimeout = this.clock.startTimeout(() => this.refreshDeadline(), alarmAt - this.clock.getNow());
    this.service.setEventImminent(false);
    this.setWakeLockHeld(this.service.hasPendingEvents() && !this.nativeModule.canScheduleExactAlarms());
  }

  private armImminentEvent(dueAt: number): void {
    this.setWakeLockHeld(true);
    const now = this.clock.getNow();
    // While an event stays unhandled, the interval between recovery alarms doubles.
    const overdueMs = now - dueAt;
    this.nativeModule.setAlarm(Math.max(dueAt + RECOVERY_DELAY_MS, now + overdueMs));
    this.cancelTimeout = this.clock.startTimeout(() => this.handleTimeout(dueAt), dueAt - now);
    this.service.setEventImminent(true);

    if (this.reportedImminentDueAt === dueAt) return;
    this.reportedImminentDueAt = dueAt;
    this.listeners.forEach((listener) => listener.onImminent());
  }

  private handleTimeout(dueAt: number): void {
    // The timer counts uptime, which can run ahead of the wall clock.
    if (this.clock.getNow() < dueAt) {
      this.refreshDeadline();
      return;
    }

    // A listener can call `arm`, whose hold must outlast this one.
    const releaseWakeLock = this.releaseWakeLock;
    this.releaseWakeLock = null;
    try {
      this.listeners.forEach((listener) => listener.onDue());
    } finally {
      releaseWakeLock?.();
    }
  }

  private setWakeLockHeld(isHeld: boolean): void {
    if (isHeld) {
      this.releaseWakeLock ??= this.wakeLock.acquire();
    } else {
      this.releaseWakeLock?.();
      this.releaseWakeLock = null;
    }
  }
}
