import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { Period } from '@/models/period';
import { addAndroidServices } from '@/platform/android';
import { createExpoServices } from '@/platform/expo';
import { addIosServices } from '@/platform/ios';
import { type AppServices, createAppServices } from '@/services/appServices';
import type { DeviceServices } from '@/services/device';
import { buildPlannedSchedule } from '@test/builders';

import { mockAppState, setDeviceTimeZone } from './deviceState';
import { fakeAudio } from './fakeAudio';
import { fakeNotifications } from './fakeNotifications';
import { fakeSpeech } from './fakeSpeech';

jest.mock('expo-audio', () => jest.requireActual('@test/expo/fakeAudio').fakeAudio.module);
jest.mock('expo-speech', () => jest.requireActual('@test/expo/fakeSpeech').fakeSpeech.module);
jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/expo/fakeNotifications').fakeNotifications.module,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(),
  requireOptionalNativeModule: () => null,
}));

const listSpokenTexts = () => fakeSpeech.utterances.map(({ text }) => text);

/** Launches the app at 14:59:50 in Berlin, and saves a three-minute schedule that starts at 15:00. */
async function launchWithSchedule(
  device: DeviceServices,
  mode: Period['mode'] = 'remaining',
): Promise<AppServices> {
  const services = createAppServices(device);
  await services.ready;
  await services.schedules.saveSchedule(
    buildPlannedSchedule('Tea', '15:00', [{ mode, durationSec: 180, frequencySec: 60 }], { weekdays: [1] }),
  );
  return services;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T13:59:50Z') });
  setDeviceTimeZone('Europe/Berlin');
  mockAppState();
  [fakeAudio, fakeNotifications, fakeSpeech].forEach((fake) => fake.reset());
  await AsyncStorage.clear();
});

describe.each([
  ['android', addAndroidServices],
  ['ios', addIosServices],
] as const)('Expo Go on %s', (platform, addPlatformServices) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  });

  it('starts and speaks without the native modules', async () => {
    await launchWithSchedule(addPlatformServices(createExpoServices()));

    await jest.advanceTimersByTimeAsync(200_000);

    expect(listSpokenTexts()).toEqual([
      '3 minutes remaining',
      '2 minutes remaining',
      '1 minute remaining',
      'Tea finished',
    ]);
  });

  it('reports that it announces only while open', () => {
    expect(addPlatformServices(createExpoServices()).capabilities.backgroundMode).toBe('foregroundOnly');
  });
});

describe('an iOS build', () => {
  const createIosServices = () => addIosServices(createExpoServices());

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  });

  it.each([
    ['before', 5000, false],
    ['during', 40_000, true],
    ['after', 200_000, false],
  ])('holds the audio session only for a run: %s', async (_description, elapsedMs, expectedActive) => {
    await launchWithSchedule(createIosServices());

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect([fakeAudio.isPlaying, fakeAudio.isSessionActive]).toEqual([expectedActive, expectedActive]);
  });

  it('ends the silent loop when Stop is pressed in the notification', async () => {
    await launchWithSchedule(createIosServices());
    await jest.advanceTimersByTimeAsync(40_000);

    fakeNotifications.emitResponse({}, 'stop');
    await jest.advanceTimersByTimeAsync(5000);

    expect(fakeAudio.isPlaying).toBe(false);
  });

  it('is silent during a call and speaks again after it', async () => {
    await launchWithSchedule(createIosServices());
    await jest.advanceTimersByTimeAsync(40_000);

    fakeAudio.startCall();
    await jest.advanceTimersByTimeAsync(60_000);
    fakeAudio.endCall();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listSpokenTexts()).toEqual(['3 minutes remaining', '1 minute remaining']);
  });

  it('speaks the time of the new zone without a return to the foreground', async () => {
    await launchWithSchedule(createIosServices(), 'time');
    await jest.advanceTimersByTimeAsync(69_999);

    setDeviceTimeZone('Europe/London');
    await jest.advanceTimersByTimeAsync(1000);

    expect(listSpokenTexts().at(-1)).toBe('It is 2 oh 1 PM');
  });
});
