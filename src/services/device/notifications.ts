import type { Unsubscribe } from './time';

export const NOTIFICATION_ACTION_IDS = ['stop', 'pause', 'resume', 'dismiss', 'snooze'] as const;
export type NotificationActionId = (typeof NOTIFICATION_ACTION_IDS)[number];

export interface NotificationContent {
  title: string;
  body: string;
  /** The schedule whose run screen a tap opens; null opens the app as it is. */
  scheduleId: string | null;
}

/** The persistent notification. It exists while a run is running or paused, or an alarm is ringing or snoozed. */
export interface StatusNotification extends NotificationContent {
  /** At most three. */
  actions: { id: NotificationActionId; label: string }[];
  isAlarmRinging: boolean;
  /** False while everything is paused, when no event can fall due. */
  hasPendingEvents: boolean;
}

/** A notification that the system shows at `dueAt` without running the app. */
export interface Reminder extends NotificationContent {
  id: string;
  dueAt: number;
}

/** Text that the system needs in advance, in the interface language. */
export interface NotificationLabels {
  statusChannelName: string;
  alarmChannelName: string;
  reminderChannelName: string;
  /** Title of the Android service's notification while a start is imminent and no status exists. */
  imminentStartTitle: string;
}

/** No method rejects: a notification failure must not stop an announcement. Calls take effect in order. */
export interface Notifier {
  /** Called before any other method, and again when the interface language changes. */
  setLabels(labels: NotificationLabels): Promise<void>;
  /** Called at launch, on return to the foreground and when the content changes; null removes it. */
  showStatus(status: StatusNotification | null): Promise<void>;
  /** Replaces all pending reminders, including those of an earlier process. */
  setReminders(reminders: Reminder[]): Promise<void>;
  showMissedAlarm(content: NotificationContent): Promise<void>;
  /** Presses that precede the subscription are delivered when it is made. */
  subscribeToActions(listener: (actionId: NotificationActionId) => void): Unsubscribe;
  /** Reports taps on a notification with a `scheduleId`, including the tap that launched the app. */
  subscribeToTaps(listener: (scheduleId: string) => void): Unsubscribe;
}
