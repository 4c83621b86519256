import * as Notifications from 'expo-notifications';

import type {
  NotificationActionId,
  NotificationContent,
  NotificationLabels,
  Notifier,
  Reminder,
  StatusNotification,
  Unsubscribe,
} from '@/services/device';
import { Mutex } from '@/services/mutex';

import { NotificationResponses } from './notificationResponses';

const STATUS_IDENTIFIER = 'status';
const REMINDER_IDENTIFIER_PREFIX = 'reminder:';
const STATUS_CHANNEL_ID = 'status';
const REMINDER_CHANNEL_ID = 'reminders';

export class ExpoNotifier implements Notifier {
  private readonly mutex = new Mutex();
  private readonly responses = new NotificationResponses();
  private statusChannelName = '';

  constructor() {
    Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  }

  setLabels({ statusChannelName, reminderChannelName }: NotificationLabels): Promise<void> {
    this.statusChannelName = statusChannelName;
    return this.enqueueTask(() =>
      Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
        name: reminderChannelName,
        importance: Notifications.AndroidImportance.HIGH,
      }),
    );
  }

  showStatus(status: StatusNotification | null): Promise<void> {
    return this.enqueueTask(() =>
      status
        ? presentStatus(status, this.statusChannelName)
        : Notifications.dismissNotificationAsync(STATUS_IDENTIFIER),
    );
  }

  setReminders(reminders: Reminder[]): Promise<void> {
    return this.enqueueTask(async () => {
      await cancelObsoleteReminders(reminders).catch(logFailure);
      // iOS rejects a reminder whose time has just passed, which must not affect the others.
      await Promise.all(reminders.map((reminder) => scheduleReminder(reminder).catch(logFailure)));
    });
  }

  showMissedAlarm(content: NotificationContent): Promise<void> {
    return this.enqueueTask(() =>
      Notifications.scheduleNotificationAsync({
        // A sound would overlap the announcements that waited for the alarm.
        content: { ...convertContent(content), sound: false, interruptionLevel: 'timeSensitive' },
        trigger: { channelId: REMINDER_CHANNEL_ID },
      }),
    );
  }

  subscribeToActions(listener: (actionId: NotificationActionId) => void): Unsubscribe {
    return this.responses.actions.subscribe(listener);
  }

  subscribeToTaps(listener: (scheduleId: string) => void): Unsubscribe {
    return this.responses.taps.subscribe(listener);
  }

  private async enqueueTask(task: () => Promise<unknown>): Promise<void> {
    await this.mutex.runExclusive(task).catch(logFailure);
  }
}

/** An open app announces by itself, so it hides reminders and lists the rest without a banner. */
async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  return {
    shouldShowList: !request.identifier.startsWith(REMINDER_IDENTIFIER_PREFIX),
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  };
}

async function presentStatus(status: StatusNotification, channelName: string): Promise<void> {
  // Created on use, because the Android service shows the status in a channel of its own.
  await Notifications.setNotificationChannelAsync(STATUS_CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.LOW,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: STATUS_IDENTIFIER,
    content: {
      ...convertContent(status),
      // Android rejects a category without actions.
      ...(status.actions.length > 0 && { categoryIdentifier: await registerCategory(status.actions) }),
      interruptionLevel: status.isAlarmRinging ? 'timeSensitive' : 'passive',
      sound: false,
      sticky: true,
      autoDismiss: false,
    },
    trigger: { channelId: STATUS_CHANNEL_ID },
  });
}

/** Returns the identifier of a category that has `actions`. */
async function registerCategory(actions: StatusNotification['actions']): Promise<string> {
  const identifier = actions.map(({ id }) => id).join('_');
  await Notifications.setNotificationCategoryAsync(
    identifier,
    actions.map(({ id, label }) => ({
      identifier: id,
      buttonTitle: label,
      // A paused app is suspended, and could be suspended again before its audio session restarts.
      options: { opensAppToForeground: id === 'resume' },
    })),
  );
  return identifier;
}

/** Leaves current reminders pending, so that a process killed during the replacement loses none. */
async function cancelObsoleteReminders(reminders: Reminder[]): Promise<void> {
  const currentIdentifiers = new Set(reminders.map(getReminderIdentifier));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(REMINDER_IDENTIFIER_PREFIX) && !currentIdentifiers.has(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

/** Replaces a pending reminder that has the same ID. */
async function scheduleReminder(reminder: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: getReminderIdentifier(reminder),
    content: { ...convertContent(reminder), sound: true, interruptionLevel: 'timeSensitive' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // On iOS the library truncates to a whole second, which would show the reminder early.
      date: Math.ceil(reminder.dueAt / 1000) * 1000,
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

function getReminderIdentifier({ id }: Reminder): string {
  return `${REMINDER_IDENTIFIER_PREFIX}${id}`;
}

function convertContent({
  title,
  body,
  scheduleId,
}: NotificationContent): Notifications.NotificationContentInput {
  return { title, body, data: scheduleId === null ? {} : { scheduleId } };
}

function logFailure(error: unknown): void {
  console.warn('Notification request failed', error);
}
