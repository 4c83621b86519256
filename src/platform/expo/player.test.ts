import type { PlayOptions } from '@/services/device';
import { fakeAudio } from '@test/expo/fakeAudio';
import { getStatusAfter } from '@test/promiseStatus';

import { ExpoPlayer } from './player';

jest.mock('expo-audio', () => jest.requireActual('@test/expo/fakeAudio').fakeAudio.module);

const URI = 'file:///mock/document/sounds/bell.mp3';
const OPTIONS: PlayOptions = { stream: 'media', onStart() {} };

let player: ExpoPlayer;

beforeEach(() => {
  jest.useFakeTimers();
  fakeAudio.reset();
  fakeAudio.sounds.set(URI, { durationMs: 1000 });
  player = new ExpoPlayer();
});

it('resolves when the sound ends', async () => {
  const playing = player.play(URI, OPTIONS);

  expect(await getStatusAfter(playing, 999)).toBe('pending');
  expect(await getStatusAfter(playing, 1)).toBe('resolved');
});

it.each([50, 1000])('reports the start of a %i ms sound once', async (durationMs) => {
  fakeAudio.sounds.set(URI, { durationMs });
  const onStart = jest.fn();

  await getStatusAfter(player.play(URI, { ...OPTIONS, onStart }), 1000);

  expect(onStart).toHaveBeenCalledTimes(1);
});

it('keeps the session active for the speech that follows a sound', async () => {
  await getStatusAfter(player.play(URI, OPTIONS), 2000);

  expect(fakeAudio.isSessionActive).toBe(true);
});

it('rejects for a missing file', async () => {
  expect(await getStatusAfter(player.play('file:///missing.mp3', OPTIONS), 100)).toBe('rejected');
});

it('rejects when the session cannot be activated', async () => {
  fakeAudio.startCall();

  expect(await getStatusAfter(player.play(URI, OPTIONS), 0)).toBe('rejected');
});

it('resolves on stop when the library never calls back', async () => {
  fakeAudio.sounds.set(URI, 'stalled');
  const playing = player.play(URI, OPTIONS);

  player.stop();

  expect(await getStatusAfter(playing, 0)).toBe('resolved');
});

it.each([URI, 'file:///missing.mp3'])('releases the native player of %s', async (uri) => {
  await getStatusAfter(player.play(uri, OPTIONS), 1000);

  expect(fakeAudio.openPlayerCount).toBe(0);
});

it('resolves a sound that another replaces', async () => {
  const looping = player.loop(URI, OPTIONS);

  void player.play(URI, OPTIONS);

  expect(await getStatusAfter(looping, 0)).toBe('resolved');
});

it('releases the native player of a sound that another replaces', async () => {
  void player.loop(URI, OPTIONS);

  void player.play(URI, OPTIONS);
  await jest.advanceTimersByTimeAsync(0);

  expect(fakeAudio.openPlayerCount).toBe(1);
});

it('does not end a loop by itself', async () => {
  expect(await getStatusAfter(player.loop(URI, OPTIONS), 60_000)).toBe('pending');
});

it('resolves a loop on stop', async () => {
  const looping = player.loop(URI, OPTIONS);
  await jest.advanceTimersByTimeAsync(60_000);

  player.stop();

  expect(await getStatusAfter(looping, 1000)).toBe('resolved');
});

it('silences a loop on stop', async () => {
  void player.loop(URI, OPTIONS);
  await jest.advanceTimersByTimeAsync(60_000);

  player.stop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(fakeAudio.isPlaying).toBe(false);
});

it('continues a loop after headphones are disconnected', async () => {
  await getStatusAfter(player.loop(URI, OPTIONS), 1000);

  fakeAudio.disconnectHeadphones();
  await jest.advanceTimersByTimeAsync(1);

  expect(fakeAudio.isPlaying).toBe(true);
});
