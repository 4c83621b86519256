import { startActivityAsync } from 'expo-intent-launcher';

import type { SpeakOptions } from '@/services/device';
import { createVoice, fakeSpeech } from '@test/expo/fakeSpeech';
import { getStateAfter } from '@test/expo/promiseState';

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

    expect(await getStateAfter(speaking, 999)).toBe('pending');
    expect(await getStateAfter(speaking, 1)).toBe('resolved');
  });

  it('reports the start of the utterance', async () => {
    const onStart = jest.fn();

    await getStateAfter(speaker.speak('Stretch now', { ...OPTIONS, onStart }), 1);

    expect(onStart).toHaveBeenCalledTimes(1);
  });

  it('uses the default voice when voiceId is empty', async () => {
    expect(await getStateAfter(speaker.speak('Stretch now', { ...OPTIONS, voiceId: '' }), 1000)).toBe(
      'resolved',
    );
  });

  it('rejects when the engine failed to initialize', async () => {
    fakeSpeech.engineState = 'failed';

    expect(await getStateAfter(speaker.speak('Stretch now', OPTIONS), 1)).toBe('rejected');
  });

  it.each(['stop', 'resetEngine'] as const)(
    'resolves on %s when the engine never calls back',
    async (method) => {
      fakeSpeech.engineState = 'stalled';
      const speaking = speaker.speak('Stretch now', OPTIONS);

      speaker[method]();

      expect(await getStateAfter(speaking, 0)).toBe('resolved');
    },
  );
});

describe('getVoices', () => {
  it('lists premium voices first and novelty voices last', async () => {
    fakeSpeech.voices = [
      createVoice('com.apple.speech.synthesis.voice.Bubbles'),
      createVoice('com.apple.voice.compact.en-US.Samantha'),
      createVoice('com.apple.voice.enhanced.en-US.Evan', 'Enhanced'),
      createVoice('com.apple.voice.premium.en-US.Ava'),
    ];

    const voices = await speaker.getVoices();

    expect(voices.map(({ id }) => id.split('.').at(-1))).toEqual(['Ava', 'Evan', 'Samantha', 'Bubbles']);
  });

  it('recognizes a network voice by its identifier', async () => {
    fakeSpeech.voices = [createVoice('en-us-x-iob-network'), createVoice('en-us-x-iob-local')];

    expect(await speaker.getVoices()).toMatchObject([{ requiresNetwork: true }, { requiresNetwork: false }]);
  });
});

it('opens the voice installer through its Android intent', async () => {
  await speaker.openVoiceInstaller();

  expect(startActivityAsync).toHaveBeenCalledWith('android.speech.tts.engine.INSTALL_TTS_DATA');
});
