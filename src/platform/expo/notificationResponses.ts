import * as Notifications from 'expo-notifications';

import { NOTIFICATION_ACTION_IDS, type NotificationActionId, type Unsubscribe } from '@/services/device';

/** Keeps the values that are emitted while nothing listens, for the next listener. */
class BufferedEmitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();
  private readonly pendingValues: Value[] = [];

  emitValue(value: Value): void {
    if (this.listeners.size === 0) this.pendingValues.push(value);
    this.listeners.forEach((listener) => listener(value));
  }

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    this.pendingValues.splice(0).forEach((value) => listener(value));
    return () => this.listeners.delete(listener);
  }
}

/** Separates the user's responses to notifications into action presses and taps. */
export class NotificationResponses {
  readonly actions = new BufferedEmitter<NotificationActionId>();
  /** Emits schedule IDs. */
  readonly taps = new BufferedEmitter<string>();

  constructor() {
    // The response that launched the app can precede any listener, or also arrive as the first event.
    const launchResponse = Notifications.getLastNotificationResponse();
    let handledKey = launchResponse && getResponseKey(launchResponse);
    if (launchResponse) this.handleResponse(launchResponse);

    Notifications.addNotificationResponseReceivedListener((response) => {
      if (getResponseKey(response) !== handledKey) this.handleResponse(response);
      handledKey = null;
    });
  }

  private handleResponse({ actionIdentifier, notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const actionId = NOTIFICATION_ACTION_IDS.find((id) => id === actionIdentifier);
    const scheduleId = notification.request.content.data?.scheduleId;
    if (actionId) this.actions.emitValue(actionId);
    else if (typeof scheduleId === 'string') this.taps.emitValue(scheduleId);
  }
}

function getResponseKey({ actionIdentifier, notification }: Notifications.NotificationResponse): string {
  return `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
}
