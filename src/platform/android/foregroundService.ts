import type { NotificationLabels, StatusNotification } from '@/services/device';

import type { AndroidBackgroundModule, ServiceNotification } from '../../../modules/android-background';
import type { AndroidWakeLock } from './wakeLock';

const STATUS_CHANNEL_ID = 'status';
const RINGING_ALARM_CHANNEL_ID = 'ringingAlarm';

/**
 * Runs the service while there is a status or an imminent event. It stops only once the wake lock is
 * free: Android can freeze a process without the service, which would cut off a run's finish phrase.
 */
export class ForegroundService {
  private labels: NotificationLabels | null = null;
  private status: StatusNotification | null = null;
  private isEventImminent = false;

  constructor(
    private readonly nativeModule: AndroidBackgroundModule,
    private readonly wakeLock: AndroidWakeLock,
  ) {
    // This also stops a service that the receiver started for an event that needed no announcement.
    wakeLock.addReleaseListener(() => this.applyState());
  }

  setLabels(labels: NotificationLabels): void {
    this.labels = labels;
    this.applyState();
  }

  setStatus(status: StatusNotification | null): void {
    // An imminent event that belonged to the ended status must not be shown as an imminent start.
    if (this.status !== null && status === null) this.isEventImminent = false;
    this.status = status;
    this.applyState();
  }

  setEventImminent(isEventImminent: boolean): void {
    this.isEventImminent = isEventImminent;
    this.applyState();
  }

  hasPendingEvents(): boolean {
    return this.status?.hasPendingEvents ?? false;
  }

  /** The native calls are idempotent, so each repetition is also a retry of a refused start. */
  private applyState(): void {
    if (this.labels === null) return;

    const notificationJson = JSON.stringify(createNotification(this.status, this.labels));
    if (this.status !== null || this.isEventImminent) {
      this.nativeModule.startService(notificationJson).catch(logFailure);
    } else if (!this.wakeLock.isHeld()) {
      this.nativeModule.stopService(notificationJson).catch(logFailure);
    }
  }
}

function createNotification(
  status: StatusNotification | null,
  labels: NotificationLabels,
): ServiceNotification {
  const isUrgent = status?.isAlarmRinging ?? false;
  return {
    channelId: isUrgent ? RINGING_ALARM_CHANNEL_ID : STATUS_CHANNEL_ID,
    channelName: isUrgent ? labels.alarmChannelName : labels.statusChannelName,
    isUrgent,
    title: status?.title ?? labels.imminentStartTitle,
    body: status?.body ?? '',
    tapValue: status?.scheduleId ?? '',
    actions: status?.actions ?? [],
  };
}

function logFailure(error: unknown): void {
  console.warn('The foreground service could not be updated', error);
}
