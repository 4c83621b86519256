import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { fakeNotifications } from '@test/expo/fakeNotifications';

import { createSystemSettings } from './systemSettings';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/expo/fakeNotifications').fakeNotifications.module,
);
jest.mock('expo-application', () => ({ applicationId: 'app.hourcall' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    SOUND_SETTINGS: 'android.settings.SOUND_SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['disabled notifications', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('converts the permission of %s', async (_description, permission, expectedStatus) => {
  fakeNotifications.permission = permission;

  expect(await createSystemSettings().getNotificationPermission()).toBe(expectedStatus);
});

it('reports a first refusal on Android 13 as denied', async () => {
  fakeNotifications.permission = { status: 'denied', granted: false, canAskAgain: true };

  expect(await createSystemSettings().requestNotificationPermission()).toBe('denied');
});

it('returns denied from a query that follows a first refusal on Android 13', async () => {
  fakeNotifications.permission = { status: 'denied', granted: false, canAskAgain: true };
  const settings = createSystemSettings();

  await settings.requestNotificationPermission();

  expect(await settings.getNotificationPermission()).toBe('denied');
});

it.each([
  [
    'notifications',
    [
      'android.settings.APP_NOTIFICATION_SETTINGS',
      { extra: { 'android.provider.extra.APP_PACKAGE': 'app.hourcall' } },
    ],
  ],
  ['exactAlarms', ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.hourcall' }]],
  ['sound', ['android.settings.SOUND_SETTINGS']],
] as const)('opens the %s page on Android', async (page, expectedArguments) => {
  await createSystemSettings().openPage(page);

  expect(startActivityAsync).toHaveBeenLastCalledWith(...expectedArguments);
});

it.each([
  ['android', 'battery'],
  ['ios', 'notifications'],
] as const)("opens the app's own page on %s for %s", async (platform, page) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();

  await createSystemSettings().openPage(page);

  expect(openSettings).toHaveBeenCalledTimes(1);
});
