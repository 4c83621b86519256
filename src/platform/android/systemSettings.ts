import type { SystemSettings } from '@/services/device';

import type { AndroidBackgroundModule } from '../../../modules/android-background';

export function createAndroidSystemSettings(
  expoSettings: SystemSettings,
  nativeModule: AndroidBackgroundModule,
): SystemSettings {
  return {
    getNotificationPermission: () => expoSettings.getNotificationPermission(),
    requestNotificationPermission: () => expoSettings.requestNotificationPermission(),
    openPage: (page) => expoSettings.openPage(page),
    canScheduleExactAlarms: () => nativeModule.canScheduleExactAlarms(),

    getBatteryUsage() {
      if (nativeModule.isBackgroundRestricted()) return 'restricted';
      return nativeModule.isIgnoringBatteryOptimizations() ? 'unrestricted' : 'optimized';
    },
  };
}
