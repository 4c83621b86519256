import { startActivityAsync } from 'expo-intent-launcher';

import type { SpeakOptions } from '@/services/device';
import { buildExpoVoice, fakeSpeech } from '@test/expo/fakeSpeech';
import { getStatusAfter } from '@test/promiseStatus';

import { ExpoSpeaker } from './speaker';

jest.mock('expo-speech', () => jest.requireActual('@test/expo/fakeSpeech').fakeSpeech.module);
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const OPTIONS: SpeakOptions = {
  language: 'en-US',
  engineId: '',
  voiceId: 'en-us-x-iob-local',
  rate: 1.5,
  stream: 'media',
  onStart() {},
};

const speaker = new ExpoSpeaker();

beforeEach(() => {
  jest.useFakeTimers();
  fakeSpeech.reset();
});

describe('speak', () => {
  it('passes the language, voice and rate', () => {
    void speaker.speak('Stretch now', OPTIONS);

    expect(fakeSpeech.utterances).toMatchObject([
      { text: 'Stretch now', options: { language: 'en-US', voice: 'en-us-x-iob-local', rate: 1.5 } },
    ]);
  });

  it('resolves when the utterance ends', async () => {
    const speaking = speaker.speak('Stretch now', OPTIONS);

    expect(await getStatusAfter(speaking, 999)).toBe('pending');
    expect(await getStatusAfter(speaking, 1)).toBe('resolved');
  });

  it('reports the start of the utterance', async () => {
    const onStart = jest.fn();

    await getStatusAfter(speaker.speak('Stretch now', { ...OPTIONS, onStart }), 1);

    expect(onStart).toHaveBeenCalledTimes(1);
  });

  it('passes no voice when voiceId is empty', () => {
    void speaker.speak('Stretch now', { ...OPTIONS, voiceId: '' });

    expect(fakeSpeech.utterances.map(({ options }) => options.voice)).toEqual([undefined]);
  });

  it('resolves when voiceId is empty', async () => {
    expect(await getStatusAfter(speaker.speak('Stretch now', { ...OPTIONS, voiceId: '' }), 1000)).toBe(
      'resolved',
    );
  });

  it('rejects when the engine failed to initialize', async () => {
    fakeSpeech.engineState = 'failed';

    expect(await getStatusAfter(speaker.speak('Stretch now', OPTIONS), 1)).toBe('rejected');
  });

  it.each(['stop', 'resetEngine'] as const)(
    'resolves on %s when the engine never calls back',
    async (method) => {
      fakeSpeech.engineState = 'stalled';
      const speaking = speaker.speak('Stretch now', OPTIONS);

      speaker[method]();

      expect(await getStatusAfter(speaking, 0)).toBe('resolved');
    },
  );
});

describe('getVoices', () => {
  it('lists premium voices first and novelty voices last', async () => {
    fakeSpeech.voices = [
      buildExpoVoice('com.apple.speech.synthesis.voice.Bubbles'),
      buildExpoVoice('com.apple.voice.compact.en-US.Samantha'),
      buildExpoVoice('com.apple.voice.enhanced.en-US.Evan', 'Enhanced'),
      buildExpoVoice('com.apple.voice.premium.en-US.Ava'),
    ];

    const voices = await speaker.getVoices();

    expect(voices.map(({ id }) => id.split('.').at(-1))).toEqual(['Ava', 'Evan', 'Samantha', 'Bubbles']);
  });

  it('recognizes a network voice by its identifier', async () => {
    fakeSpeech.voices = [buildExpoVoice('en-us-x-iob-network'), buildExpoVoice('en-us-x-iob-local')];

    expect(await speaker.getVoices()).toMatchObject([{ requiresNetwork: true }, { requiresNetwork: false }]);
  });
});

it('opens the voice installer through its Android intent', async () => {
  await speaker.openVoiceInstaller();

  expect(startActivityAsync).toHaveBeenCalledWith('android.speech.tts.engine.INSTALL_TTS_DATA');
});
