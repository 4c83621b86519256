import { EventEmitter } from 'node:events';

import type {
  AndroidBackgroundEvents,
  AndroidBackgroundModule,
  BackgroundEvent,
  ServiceNotification,
} from '../../modules/android-background';
import type { FakeProcess } from './fakeProcess';

const EVENT_WAKE_LOCK_TIMEOUT_MS = 60_000;

/** What the system keeps for the background module across processes. */
export class BackgroundState {
  alarmAt: number | null = null;
  storedNotification: ServiceNotification | null = null;
  /** Null while the service is not running. */
  shownNotification: ServiceNotification | null = null;
  elapsedRealtimeMs = 3_600_000;
  bootCount = 1;
  canScheduleExactAlarms = true;
  isServiceStartRefused = false;
  isBackgroundRestricted = false;
  isIgnoringBatteryOptimizations = false;
}

/** Mirrors the Kotlin of modules/android-background within one process. */
export class FakeBackgroundModule implements AndroidBackgroundModule {
  private readonly emitter = new EventEmitter();
  private readonly events: BackgroundEvent[] = [];
  private readonly cancelTaskByTimerId = new Map<number, () => void>();

  constructor(
    private readonly state: BackgroundState,
    private readonly process: FakeProcess,
  ) {}

  /** EventBuffer.publishEvent. */
  publishEvent(type: BackgroundEvent['type'], value = ''): void {
    this.process.acquireWakeLock('events', EVENT_WAKE_LOCK_TIMEOUT_MS);
    this.events.push({ type, value });
    this.process.postTask(() => this.emitter.emit('onEventBuffered'));
  }

  /** AnnouncementService.requestStart. */
  requestServiceStart(): void {
    const isRunning = this.state.shownNotification !== null;
    if (isRunning || !this.state.isServiceStartRefused) {
      this.state.shownNotification = this.state.storedNotification;
    }
  }

  addListener<Name extends keyof AndroidBackgroundEvents>(
    eventName: Name,
    listener: AndroidBackgroundEvents[Name],
  ): void {
    this.emitter.on(eventName, listener);
  }

  takeEvents(): BackgroundEvent[] {
    this.process.releaseWakeLock('events');
    if (!this.process.isWakeLockHeld()) throw new Error('takeEvents was called without a wake lock');
    return this.events.splice(0);
  }

  async startService(notificationJson: string): Promise<void> {
    this.state.storedNotification = JSON.parse(notificationJson);
    this.requestServiceStart();
  }

  async stopService(nextNotificationJson: string): Promise<void> {
    this.state.storedNotification = JSON.parse(nextNotificationJson);
    this.state.shownNotification = null;
  }

  setAlarm(epochMs: number): void {
    this.state.alarmAt = epochMs;
  }

  cancelAlarm(): void {
    this.state.alarmAt = null;
  }

  canScheduleExactAlarms(): boolean {
    return this.state.canScheduleExactAlarms;
  }

  acquireWakeLock(timeoutMs: number): void {
    this.process.acquireWakeLock('javascript', timeoutMs);
  }

  releaseWakeLock(): void {
    this.process.releaseWakeLock('javascript');
  }

  startTimer(timerId: number, delayMs: number): void {
    const cancelTask = this.process.postTask(
      () => this.emitter.emit('onTimer', { timerId }),
      Math.trunc(delayMs),
    );
    this.cancelTaskByTimerId.set(timerId, cancelTask);
  }

  cancelTimer(timerId: number): void {
    this.cancelTaskByTimerId.get(timerId)?.();
  }

  getElapsedRealtimeMs(): number {
    return this.state.elapsedRealtimeMs;
  }

  getBootCount(): number {
    return this.state.bootCount;
  }

  isBackgroundRestricted(): boolean {
    return this.state.isBackgroundRestricted;
  }

  isIgnoringBatteryOptimizations(): boolean {
    return this.state.isIgnoringBatteryOptimizations;
  }
}
