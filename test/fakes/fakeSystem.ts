import type {
  Display,
  Lifecycle,
  NotificationActionId,
  NotificationContent,
  NotificationLabels,
  Notifier,
  PermissionStatus,
  Reminder,
  StatusNotification,
  SystemSettings,
  SystemSettingsPage,
  Unsubscribe,
} from '@/services/device';

import type { EventLog } from './eventLog';
import { Listeners } from './listeners';

export class FakeNotifier implements Notifier {
  labels: NotificationLabels | null = null;
  status: StatusNotification | null = null;
  reminders: Reminder[] = [];
  missedAlarms: NotificationContent[] = [];
  readonly actionListeners = new Listeners<[NotificationActionId]>();
  readonly tapListeners = new Listeners<[string]>();

  constructor(private readonly log: EventLog) {}

  async setLabels(labels: NotificationLabels): Promise<void> {
    this.labels = labels;
  }

  async showStatus(status: StatusNotification | null): Promise<void> {
    if (status && status.title !== this.status?.title) this.log.recordEvent('notification', status.title);
    this.status = status;
  }

  async setReminders(reminders: Reminder[]): Promise<void> {
    this.reminders = reminders;
  }

  async showMissedAlarm(content: NotificationContent): Promise<void> {
    this.missedAlarms.push(content);
  }

  subscribeToActions(listener: (actionId: NotificationActionId) => void): Unsubscribe {
    return this.actionListeners.addListener(listener);
  }

  subscribeToTaps(listener: (scheduleId: string) => void): Unsubscribe {
    return this.tapListeners.addListener(listener);
  }
}

export class FakeSystemSettings implements SystemSettings {
  notificationPermission: PermissionStatus = 'granted';
  /** The user's answer to the system prompt. */
  promptResponse: PermissionStatus = 'granted';
  hasExactAlarms: boolean | null = true;
  batteryUsage: ReturnType<SystemSettings['getBatteryUsage']> = 'optimized';
  openedPages: SystemSettingsPage[] = [];

  async getNotificationPermission(): Promise<PermissionStatus> {
    return this.notificationPermission;
  }

  async requestNotificationPermission(): Promise<PermissionStatus> {
    if (this.notificationPermission === 'undetermined') this.notificationPermission = this.promptResponse;
    return this.notificationPermission;
  }

  canScheduleExactAlarms(): boolean | null {
    return this.hasExactAlarms;
  }

  getBatteryUsage(): ReturnType<SystemSettings['getBatteryUsage']> {
    return this.batteryUsage;
  }

  async openPage(page: SystemSettingsPage): Promise<void> {
    this.openedPages.push(page);
  }
}

export class FakeLifecycle implements Lifecycle {
  private isActive = true;
  private readonly listeners = new Listeners<[boolean]>();

  isForeground(): boolean {
    return this.isActive;
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isActive = isForeground;
    this.listeners.emitEvent(isForeground);
  }
}

export class FakeDisplay implements Display {
  isInClockMode = false;

  enterClockMode(): () => void {
    this.isInClockMode = true;
    return () => {
      this.isInClockMode = false;
    };
  }
}
