import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import englishCatalog from '@/i18n/catalogs/en-US.json';

const PROJECT_ROOT = path.resolve(__dirname, '..');

interface ModResults {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

function introspectConfig(): ExpoConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { android, ios }: ModResults = config._internal?.modResults;

it('identifies the app on both platforms', () => {
  expect(config).toMatchObject({
    name: 'Hourcall',
    scheme: 'hourcall',
    android: { package: 'app.hourcall' },
    ios: { bundleIdentifier: 'app.hourcall' },
  });
});

// Introspection does not merge the manifests of libraries or of modules/.
describe('Android', () => {
  const { manifest } = android.manifest;
  const application = manifest.application?.[0];

  function listPermissions(mergeRule: 'remove' | undefined): string[] {
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('requests only audio, notification and vibration permissions', () => {
    expect(listPermissions(undefined)).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('removes the network, storage and overlay permissions that libraries add', () => {
    expect(listPermissions('remove')).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables cloud backup', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
  });

  it('declares no media service', () => {
    expect(application?.service ?? []).toEqual([]);
  });

  it('has the notification icon that the foreground service looks up by name', () => {
    expect(application?.['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });
});

describe('iOS', () => {
  it('declares audio as its only background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('has the time-sensitive entitlement and no push entitlement', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  it('takes the microphone usage text from the English catalog', () => {
    expect(ios.infoPlist.NSMicrophoneUsageDescription).toBe(englishCatalog.permissions.microphoneUsage);
  });

  it('has a microphone usage text for each catalog', () => {
    const catalogNames = readdirSync(path.join(PROJECT_ROOT, 'src/i18n/catalogs')).filter((name) =>
      name.endsWith('.json'),
    );

    expect(Object.values(config.locales ?? {})).toEqual(
      catalogNames.map(() => ({ ios: { NSMicrophoneUsageDescription: expect.any(String) } })),
    );
  });

  it('starts in portrait and permits the landscape lock', () => {
    expect(ios.infoPlist).toMatchObject({
      EXDefaultScreenOrientationMask: 'UIInterfaceOrientationMaskPortrait',
      UISupportedInterfaceOrientations: expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    });
  });

  it('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});
