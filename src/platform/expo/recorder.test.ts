import { fakeAudio } from '@test/expo/fakeAudio';

import { ExpoAudioSession } from './audioSession';
import { ExpoRecorder } from './recorder';

jest.mock('expo-audio', () => jest.requireActual('@test/expo/fakeAudio').fakeAudio.module);

let session: ExpoAudioSession;
let recorder: ExpoRecorder;

beforeEach(() => {
  jest.useFakeTimers();
  fakeAudio.reset();
  session = new ExpoAudioSession();
  recorder = new ExpoRecorder(session);
});

it('passes the encoder options at the top level', async () => {
  await recorder.start(60_000);

  expect(fakeAudio.recorders).toMatchObject([
    { options: { extension: '.m4a', outputFormat: 'mpeg4', audioEncoder: 'aac' } },
  ]);
});

it('stops capturing after maxDurationMs', async () => {
  await recorder.start(60_000);

  jest.advanceTimersByTime(59_999);
  expect(fakeAudio.recorders).toMatchObject([{ isRecording: true }]);
  jest.advanceTimersByTime(1);
  expect(fakeAudio.recorders).toMatchObject([{ isRecording: false }]);
});

it.each([5000, 61_000])('returns the recording when stopped after %i ms', async (elapsedMs) => {
  await recorder.start(60_000);
  jest.advanceTimersByTime(elapsedMs);

  expect(await recorder.stop()).toEqual({
    uri: 'file:///mock/cache/Audio/recording-1.m4a',
    extension: 'm4a',
  });
});

it('releases the microphone after a recording', async () => {
  await recorder.start(60_000);
  await recorder.stop();

  expect(fakeAudio).toMatchObject({ recorders: [{ isReleased: true }], mode: { allowsRecording: false } });
});

it('releases the microphone when it cannot start', async () => {
  fakeAudio.isMicrophoneGranted = false;

  await expect(recorder.start(60_000)).rejects.toThrow('RECORD_AUDIO');

  expect(fakeAudio).toMatchObject({ recorders: [{ isReleased: true }], mode: { allowsRecording: false } });
});

it('keeps recording when an interrupted announcement releases focus', async () => {
  await session.acquireFocus();
  await recorder.start(60_000);

  session.releaseFocus();
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeAudio).toMatchObject({ recorders: [{ isRecording: true }], isSessionActive: true });
});

it.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('maps an input of %i dB to the level %d', async (decibels, expectedLevel) => {
  await recorder.start(60_000);
  fakeAudio.inputDecibels = decibels;

  expect(recorder.getLevel()).toBe(expectedLevel);
});

it('has a level of zero while idle', () => {
  expect(recorder.getLevel()).toBe(0);
});

it('reports a denied permission', async () => {
  fakeAudio.isMicrophoneGranted = false;

  expect([await recorder.requestPermission(), await recorder.hasPermission()]).toEqual([false, false]);
});
