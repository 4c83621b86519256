import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PermissionStatus, SystemSettings, SystemSettingsPage } from '@/services/device';

export function createSystemSettings(): SystemSettings {
  let hasPrompted = false;

  /** Android 13 reports "denied" with `canAskAgain` both before the first prompt and after one refusal. */
  function convertPermission({
    status,
    granted,
    canAskAgain,
  }: Notifications.NotificationPermissionsStatus): PermissionStatus {
    if (status === 'granted') return 'granted';
    return canAskAgain && !granted && !hasPrompted ? 'undetermined' : 'denied';
  }

  return {
    getNotificationPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestNotificationPermission() {
      const permission = await Notifications.requestPermissionsAsync();
      hasPrompted = true;
      return convertPermission(permission);
    },

    canScheduleExactAlarms: () => null,
    getBatteryUsage: () => null,

    async openPage(page) {
      // iOS lets an app open only its own settings page.
      await (Platform.OS === 'android' ? openAndroidPage(page) : Linking.openSettings());
    },
  };
}

function openAndroidPage(page: SystemSettingsPage): Promise<unknown> {
  switch (page) {
    case 'notifications':
      return startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
        extra: { 'android.provider.extra.APP_PACKAGE': applicationId },
      });
    case 'exactAlarms':
      return startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${applicationId}`,
      });
    case 'sound':
      return startActivityAsync(ActivityAction.SOUND_SETTINGS);
    // An app's battery usage setting has no public intent. The app's page links to it.
    case 'battery':
    case 'app':
      return Linking.openSettings();
  }
}
