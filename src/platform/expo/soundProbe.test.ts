import { File } from 'expo-file-system';

import { fakeAudio } from '@test/expo/fakeAudio';
import type { FakeSound } from '@test/expo/fakeAudioPlayer';
import { getStatusAfter } from '@test/promiseStatus';

import { soundProbe } from './soundProbe';

jest.mock('expo-audio', () => jest.requireActual('@test/expo/fakeAudio').fakeAudio.module);

const URI = 'file:///mock/cache/sound';
const MP3_BYTES = Buffer.from('fffb90640000000000000000', 'hex');
/** A frame of 400 bytes at 32 kHz, which lasts 32 ms. */
const ADTS_FRAME = Buffer.concat([Buffer.from('fff15440321ffc', 'hex')], 400);
const ID3_TAG = Buffer.concat([Buffer.from('49443304000000000200', 'hex')], 266);

function startProbe(sound: FakeSound, bytes: Uint8Array = MP3_BYTES): Promise<number> {
  new File(URI).write(new Uint8Array(bytes));
  fakeAudio.sounds.set(URI, sound);
  return soundProbe.getDurationMs(URI);
}

async function probeDurationMs(sound: FakeSound, bytes?: Uint8Array): Promise<number> {
  const probing = startProbe(sound, bytes);
  await jest.advanceTimersByTimeAsync(100);
  return probing;
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeAudio.reset();
});

it('returns the duration that the player reports', async () => {
  expect(await probeDurationMs({ durationMs: 2345 })).toBe(2345);
});

it.each([
  ['without a tag', []],
  ['after an ID3 tag', [ID3_TAG]],
])('estimates the unreported duration of raw AAC %s', async (_description, prefix) => {
  const bytes = Buffer.concat([...prefix, ...Array<Buffer>(5000).fill(ADTS_FRAME)]);

  expect(await probeDurationMs({ durationMs: 0 }, bytes)).toBe(160_000);
});

it('rejects an undecodable file that has AAC headers', async () => {
  expect(await getStatusAfter(startProbe('undecodable', ADTS_FRAME), 100)).toBe('rejected');
});

it('rejects an empty file', async () => {
  expect(await getStatusAfter(startProbe('undecodable', new Uint8Array()), 100)).toBe('rejected');
});

it('rejects a file that loads but has no duration', async () => {
  expect(await getStatusAfter(startProbe({ durationMs: 0 }), 10_000)).toBe('rejected');
});

it('rejects after 10 s when the library never calls back', async () => {
  const probing = startProbe('stalled');

  expect(await getStatusAfter(probing, 9999)).toBe('pending');
  expect(await getStatusAfter(probing, 1)).toBe('rejected');
});

it.each<FakeSound>([{ durationMs: 1000 }, 'undecodable', 'stalled'])(
  'releases the native player of a %j sound',
  async (sound) => {
    await getStatusAfter(startProbe(sound), 10_000);

    expect(fakeAudio.players).toMatchObject([{ isReleased: true }]);
  },
);
