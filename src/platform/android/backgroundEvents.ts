import type { Unsubscribe, WakeLock } from '@/services/device';

import type { AndroidBackgroundModule, BackgroundEvent } from '../../../modules/android-background';

interface Subscription {
  type: BackgroundEvent['type'];
  listener(value: string): void;
}

/** Delivers the module's events under a wake lock. An event waits until its type has a subscriber. */
export class BackgroundEvents {
  private readonly subscriptions = new Set<Subscription>();
  private pendingEvents: BackgroundEvent[] = [];

  constructor(
    private readonly nativeModule: AndroidBackgroundModule,
    private readonly wakeLock: WakeLock,
  ) {
    nativeModule.addListener('onEventBuffered', () => this.deliverEvents());
  }

  subscribe(type: BackgroundEvent['type'], listener: (value: string) => void): Unsubscribe {
    const subscription = { type, listener };
    this.subscriptions.add(subscription);
    this.deliverEvents();
    return () => this.subscriptions.delete(subscription);
  }

  private deliverEvents(): void {
    // `takeEvents` releases the receiver's wake lock, so this one must be acquired first.
    const releaseWakeLock = this.wakeLock.acquire();
    try {
      const events = [...this.pendingEvents, ...this.nativeModule.takeEvents()];
      this.pendingEvents = [];
      events.forEach((event) => this.deliverEvent(event));
    } finally {
      releaseWakeLock();
    }
  }

  private deliverEvent(event: BackgroundEvent): void {
    const subscriptions = [...this.subscriptions].filter(({ type }) => type === event.type);
    if (subscriptions.length === 0) this.pendingEvents.push(event);
    subscriptions.forEach(({ listener }) => listener(event.value));
  }
}
