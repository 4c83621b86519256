import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.hourcall';
const BRAND_COLOR = '#0088CE';
const CATALOG_DIRECTORY = 'src/i18n/catalogs';

function readMicrophoneUsage(projectRoot: string, locale: string): string {
  const catalogPath = path.join(projectRoot, CATALOG_DIRECTORY, `${locale}.json`);
  const catalog: { permissions?: { microphoneUsage?: string } } = JSON.parse(
    readFileSync(catalogPath, 'utf8'),
  );
  const text = catalog.permissions?.microphoneUsage;
  if (!text) throw new Error(`${catalogPath} has no permissions.microphoneUsage`);
  return text;
}

/** Returns the iOS permission texts of every interface catalog. */
function readLocales(projectRoot: string): ExpoConfig['locales'] {
  const locales = readdirSync(path.join(projectRoot, CATALOG_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'));

  return Object.fromEntries(
    locales.map((locale) => {
      // iOS identifies Chinese localizations by script.
      const localization = locale === 'zh-CN' ? 'zh-Hans' : locale;
      // Expo writes the text between the quotes of a .strings file without escaping it.
      const escapedText = readMicrophoneUsage(projectRoot, locale).replaceAll('"', '\\"');
      return [localization, { ios: { NSMicrophoneUsageDescription: escapedText } }];
    }),
  );
}

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return {
    name: 'Hourcall',
    slug: 'hourcall',
    description: 'Talking clock and timer',
    version: '1.0.0',
    scheme: 'hourcall',
    platforms: ['android', 'ios'],
    // Clock Display and tablets need landscape. src/platform/expo/display.ts keeps phones in portrait.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/images/icon.png',
    locales: readLocales(projectRoot),
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      // Schedules and recordings must stay on the device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // The manifests in modules/ declare the service, alarm, boot and wake lock permissions.
      permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.VIBRATE'],
      blockedPermissions: [
        'android.permission.INTERNET',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { UIBackgroundModes: ['audio'], CFBundleAllowMixedLocalizations: true },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    plugins: [
      './plugins/withDebugInternetPermission.ts',
      './plugins/withoutPushEntitlement.ts',
      ['./plugins/withAccentColor.ts', { light: '#006FAB', dark: '#8CCDFF' }],
      [
        'expo-audio',
        {
          microphonePermission: readMicrophoneUsage(projectRoot, 'en-US'),
          // This option would also add an Android media service, so `ios.infoPlist` declares the mode.
          enableBackgroundPlayback: false,
        },
      ],
      'expo-localization',
      ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
      ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
      [
        'expo-splash-screen',
        { image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
    ],
  };
}
