import { fakeAudio } from '@test/expo/fakeAudio';

import { ExpoAudioSession } from './audioSession';

jest.mock('expo-audio', () => jest.requireActual('@test/expo/fakeAudio').fakeAudio.module);

let session: ExpoAudioSession;

beforeEach(() => {
  jest.useFakeTimers();
  fakeAudio.reset();
  session = new ExpoAudioSession();
});

it('ducks other apps while it has focus', async () => {
  await session.acquireFocus();

  expect(fakeAudio.isDuckingOthers).toBe(true);
});

it('restores other apps when focus is released before it was granted', async () => {
  void session.acquireFocus();
  session.releaseFocus();
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeAudio.isDuckingOthers).toBe(false);
});

it('stays audible in silent mode and in the background after every change', async () => {
  await session.acquireFocus();
  await session.setRecording(true);
  await session.setRecording(false);

  expect(fakeAudio.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
});

it('resolves when the system refuses focus', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  fakeAudio.startCall();

  await expect(session.acquireFocus()).resolves.toBeUndefined();
});
