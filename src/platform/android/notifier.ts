import { NOTIFICATION_ACTION_IDS, type Notifier } from '@/services/device';

import type { BackgroundEvents } from './backgroundEvents';
import type { ForegroundService } from './foregroundService';

/** Shows the status as the service's notification and leaves the other notifications to `expoNotifier`. */
export function createAndroidNotifier(
  expoNotifier: Notifier,
  service: ForegroundService,
  events: BackgroundEvents,
): Notifier {
  return {
    setLabels(labels) {
      service.setLabels(labels);
      return expoNotifier.setLabels(labels);
    },

    async showStatus(status) {
      service.setStatus(status);
    },

    setReminders: (reminders) => expoNotifier.setReminders(reminders),

    showMissedAlarm: (content) => expoNotifier.showMissedAlarm(content),

    subscribeToActions(listener) {
      return events.subscribe('action', (value) => {
        const actionId = NOTIFICATION_ACTION_IDS.find((id) => id === value);
        if (actionId !== undefined) listener(actionId);
      });
    },

    subscribeToTaps(listener) {
      const unsubscribeFromStatus = events.subscribe('tap', listener);
      const unsubscribeFromOthers = expoNotifier.subscribeToTaps(listener);
      return () => {
        unsubscribeFromStatus();
        unsubscribeFromOthers();
      };
    },
  };
}
