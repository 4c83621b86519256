import type {
  Notification,
  NotificationAction,
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
  NotificationResponse,
} from 'expo-notifications';

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true };

type Request = NotificationRequestInput & { identifier: string };
type ResponseListener = (response: NotificationResponse) => void;

function createNotification(request: Request): Notification {
  return { date: 0, request } as unknown as Notification;
}

/** Stands in for expo-notifications. Where the platforms differ, it fails as the stricter one does. */
class FakeNotifications {
  readonly pending = new Map<string, Request>();
  readonly presented = new Map<string, Request>();
  readonly channels = new Map<string, NotificationChannelInput>();
  readonly categories = new Map<string, NotificationAction[]>();
  permission = GRANTED_PERMISSION;
  isForeground = false;
  lastResponse: NotificationResponse | null = null;
  private handler: NotificationHandler | null = null;
  private responseListeners: ResponseListener[] = [];

  readonly module = {
    AndroidImportance: { LOW: 4, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: async () => this.permission,
    requestPermissionsAsync: async () => this.permission,
    setNotificationHandler: (handler: NotificationHandler) => (this.handler = handler),
    setNotificationChannelAsync: async (id: string, channel: NotificationChannelInput) =>
      this.channels.set(id, channel),
    setNotificationCategoryAsync: async (id: string, actions: NotificationAction[]) => {
      if (actions.length === 0) throw new Error('Must provide at least one action');
      this.categories.set(id, actions);
    },
    scheduleNotificationAsync: jest.fn<Promise<string>, [NotificationRequestInput]>(),
    getAllScheduledNotificationsAsync: async () => [...this.pending.values()],
    cancelScheduledNotificationAsync: async (identifier: string) => this.pending.delete(identifier),
    dismissNotificationAsync: async (identifier: string) => this.presented.delete(identifier),
    getLastNotificationResponse: () => this.lastResponse,
    clearLastNotificationResponse: () => (this.lastResponse = null),
    addNotificationResponseReceivedListener: (listener: ResponseListener) =>
      this.responseListeners.push(listener),
  };

  reset(): void {
    [this.pending, this.presented, this.channels, this.categories].forEach((map) => map.clear());
    this.permission = GRANTED_PERMISSION;
    this.isForeground = false;
    this.lastResponse = null;
    this.handler = null;
    this.responseListeners = [];
    this.module.scheduleNotificationAsync
      .mockReset()
      .mockImplementation((input) => this.scheduleRequest(input));
  }

  /** Taps a notification, or presses one of its actions. */
  emitResponse(
    data: Record<string, unknown> | undefined,
    actionIdentifier = DEFAULT_ACTION_IDENTIFIER,
  ): void {
    const notification = createNotification({ identifier: 'tapped', content: { data }, trigger: null });
    const response = { actionIdentifier, notification };
    this.lastResponse = response;
    this.responseListeners.forEach((listener) => listener(response));
  }

  async deliverPendingRequests(): Promise<void> {
    for (const request of this.pending.values()) await this.presentRequest(request);
    this.pending.clear();
  }

  private async scheduleRequest(input: NotificationRequestInput): Promise<string> {
    const request = { ...input, identifier: input.identifier ?? `generated-${this.presented.size}` };
    const { trigger } = request;
    if (trigger && 'date' in trigger) {
      const truncatedEpochMs = Math.floor(Number(trigger.date) / 1000) * 1000;
      if (truncatedEpochMs <= Date.now()) throw new Error('time interval must be greater than 0');
      this.pending.set(request.identifier, request);
    } else {
      await this.presentRequest(request);
    }
    return request.identifier;
  }

  /** In the foreground, nothing is shown unless the handler asks for it. */
  private async presentRequest(request: Request): Promise<void> {
    if (this.isForeground) {
      const behavior = await this.handler?.handleNotification(createNotification(request));
      if (!behavior?.shouldShowList && !behavior?.shouldShowBanner) return;
    }
    this.presented.set(request.identifier, request);
  }
}

export const fakeNotifications = new FakeNotifications();
