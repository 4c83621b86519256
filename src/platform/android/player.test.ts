import type { PlayOptions } from '@/services/device';
import { loadIdleAdapters } from '@test/android/androidDevice';
import { trackPromise } from '@test/promiseStatus';

const URI = 'file:///sounds/bell.mp3';

async function loadPlayer() {
  const { phone, device } = await loadIdleAdapters();
  const options: PlayOptions = { stream: 'alarm', onStart: jest.fn() };
  device.wakeLock.acquire();
  return { phone, player: device.player, options };
}

it('plays on the selected stream', async () => {
  const { phone, player, options } = await loadPlayer();

  void player.play(URI, options);
  await phone.advanceTime(5000);

  expect(phone.audio.sounds).toMatchObject([{ uri: URI, stream: 'alarm', isLooping: false }]);
});

it('reports the start of the sound', async () => {
  const { phone, player, options } = await loadPlayer();

  void player.play(URI, options);
  await phone.advanceTime(5000);

  expect(options.onStart).toHaveBeenCalledTimes(1);
});

it('resolves when the sound ends', async () => {
  const { phone, player, options } = await loadPlayer();

  const playback = trackPromise(player.play(URI, options));
  await phone.advanceTime(5000);

  expect(playback.status).toBe('resolved');
});

it.each(['missingFile', 'undecodableFile'] as const)('rejects on the fault "%s"', async (fault) => {
  const { phone, player, options } = await loadPlayer();
  phone.audio.playbackFault = fault;

  const playback = trackPromise(player.play(URI, options));
  await phone.advanceTime(5000);

  expect(playback.status).toBe('rejected');
});

it('does not end a loop by itself', async () => {
  const { phone, player, options } = await loadPlayer();

  const playback = trackPromise(player.loop(URI, options));
  await phone.advanceTime(60_000);

  expect(playback.status).toBe('pending');
});

it('silences a loop on stop', async () => {
  const { phone, player, options } = await loadPlayer();
  void player.loop(URI, options);
  await phone.advanceTime(5000);

  player.stop();

  expect(phone.audio.isPlaying).toBe(false);
});

it('silences a loop when a call begins', async () => {
  const { phone, player, options } = await loadPlayer();
  void player.loop(URI, options);
  await phone.advanceTime(5000);

  phone.audio.isCallActive = true;
  await phone.advanceTime(500);

  expect(phone.audio.isPlaying).toBe(false);
});

it('resolves on stop when the player never calls back', async () => {
  const { phone, player, options } = await loadPlayer();
  phone.audio.playbackFault = 'hangs';
  const playback = player.play(URI, options);
  await phone.advanceTime(5000);

  player.stop();

  await expect(playback).resolves.toBeUndefined();
});

it('resolves a sound that another replaces', async () => {
  const { player, options } = await loadPlayer();
  const firstPlayback = player.loop(URI, options);

  void player.play(URI, options);

  await expect(firstPlayback).resolves.toBeUndefined();
});
