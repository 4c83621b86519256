import type { SystemSettings } from '@/services/device';

import type { Conditions } from './conditions';

export function createSystemSettings(conditions: Conditions): SystemSettings {
  const isAndroid = conditions.device === 'android';
  let notificationPermission = conditions.notifications;

  return {
    getNotificationPermission: async () => notificationPermission,
    async requestNotificationPermission() {
      if (notificationPermission === 'undetermined') notificationPermission = 'granted';
      return notificationPermission;
    },
    canScheduleExactAlarms: () => (isAndroid ? conditions.exactAlarms !== 'denied' : null),
    getBatteryUsage: () => (isAndroid ? conditions.battery : null),
    openPage: async (page) => window.alert(`A phone opens its system settings here (${page}).`),
  };
}
