import type { Notifier } from '@/services/device';

const APP_TITLE = document.title;

/** Shows the status notification's title in the browser tab. */
export const notifier: Notifier = {
  async showStatus(status) {
    document.title = status?.title ?? APP_TITLE;
  },
  async setLabels() {},
  async setReminders() {},
  async showMissedAlarm() {},
  subscribeToActions: () => () => {},
  subscribeToTaps: () => () => {},
};
