import { Linking } from 'react-native';

import type { SpeakOptions } from '@/services/device';
import { loadIdleAdapters } from '@test/android/androidDevice';
import { buildNativeVoice } from '@test/android/fakeAudioModule';
import { trackPromise } from '@test/promiseStatus';

function buildOptions(overrides: Partial<SpeakOptions> = {}): SpeakOptions {
  return {
    language: 'en-US',
    engineId: '',
    voiceId: 'en-us-local',
    rate: 1,
    stream: 'media',
    onStart: jest.fn(),
    ...overrides,
  };
}

async function loadSpeaker() {
  const { phone, device } = await loadIdleAdapters();
  device.wakeLock.acquire();
  return { phone, speaker: device.speaker };
}

describe('speak', () => {
  it('uses the selected engine, voice, rate and stream', async () => {
    const { phone, speaker } = await loadSpeaker();

    void speaker.speak('Hello', buildOptions({ engineId: 'org.example.speech', rate: 1.5, stream: 'alarm' }));
    await phone.advanceTime(10_000);

    expect(phone.audio.utterances).toMatchObject([
      {
        text: 'Hello',
        enginePackage: 'org.example.speech',
        voiceName: 'en-us-local',
        rate: 1.5,
        stream: 'alarm',
      },
    ]);
  });

  it('reports the start of the utterance', async () => {
    const { phone, speaker } = await loadSpeaker();
    const options = buildOptions();

    void speaker.speak('Hello', options);
    await phone.advanceTime(10_000);

    expect(options.onStart).toHaveBeenCalledTimes(1);
  });

  it('resolves when the utterance ends', async () => {
    const { phone, speaker } = await loadSpeaker();
    const options = buildOptions();

    const speech = trackPromise(speaker.speak('Hello', options));
    await phone.advanceTime(10_000);

    expect(speech.status).toBe('resolved');
  });

  it.each(['initializationFails', 'refuses', 'fails'] as const)(
    'rejects on the fault "%s"',
    async (fault) => {
      const { phone, speaker } = await loadSpeaker();
      phone.audio.engineFault = fault;

      const speech = trackPromise(speaker.speak('Hello', buildOptions()));
      await phone.advanceTime(10_000);

      expect(speech.status).toBe('rejected');
    },
  );

  it('connects again after the engine process has ended', async () => {
    const { phone, speaker } = await loadSpeaker();
    void speaker.getVoices('');
    await phone.advanceTime(10_000);
    phone.killSpeechEngine();

    void speaker.speak('Hello', buildOptions());
    await phone.advanceTime(10_000);

    expect(phone.audio.getSpokenTexts()).toEqual(['Hello']);
  });

  it('shares a connection that getVoices is still initializing', async () => {
    const { phone, speaker } = await loadSpeaker();

    void speaker.getVoices('');
    void speaker.speak('Hello', buildOptions());
    await phone.advanceTime(10_000);

    expect(phone.audio.connectionCount).toBe(1);
  });

  it('replaces the connection when engineId changes', async () => {
    const { phone, speaker } = await loadSpeaker();
    void speaker.getVoices('org.example.speech');
    await phone.advanceTime(10_000);

    void speaker.speak('Hello', buildOptions({ engineId: '' }));
    await phone.advanceTime(10_000);

    expect(phone.audio.utterances).toMatchObject([{ enginePackage: null }]);
  });

  it('stops the utterance when a call begins', async () => {
    const { phone, speaker } = await loadSpeaker();
    void speaker.speak('Hello', buildOptions());
    await phone.advanceTime(2000);

    phone.audio.isCallActive = true;
    await phone.advanceTime(500);

    expect(phone.audio.speechStopCount).toBe(1);
  });
});

describe('speak, with a screen reader on the same engine', () => {
  it('submits an utterance again that was flushed before it started', async () => {
    const { phone, speaker } = await loadSpeaker();
    phone.audio.pendingFlushCount = 2;

    void speaker.speak('Hello', buildOptions());
    await phone.advanceTime(10_000);

    expect(phone.audio.getSpokenTexts()).toEqual(['Hello']);
  });

  it('rejects if every submission is flushed', async () => {
    const { phone, speaker } = await loadSpeaker();
    phone.audio.pendingFlushCount = Infinity;

    const speech = trackPromise(speaker.speak('Hello', buildOptions()));
    await phone.advanceTime(10_000);

    expect(speech.status).toBe('rejected');
  });

  it('resolves when an audible utterance is interrupted', async () => {
    const { phone, speaker } = await loadSpeaker();
    const speech = trackPromise(speaker.speak('Hello', buildOptions()));
    await phone.advanceTime(2000);

    phone.interruptUtterance();
    await phone.advanceTime(10_000);

    expect(speech.status).toBe('resolved');
  });

  it('does not repeat an utterance that was interrupted while audible', async () => {
    const { phone, speaker } = await loadSpeaker();
    void speaker.speak('Hello', buildOptions());
    await phone.advanceTime(2000);

    phone.interruptUtterance();
    await phone.advanceTime(10_000);

    expect(phone.audio.getSpokenTexts()).toEqual(['Hello']);
  });
});

describe('stop', () => {
  it.each(['initializationHangs', 'hangs'] as const)(
    'resolves speech that gets no callback on the fault "%s"',
    async (fault) => {
      const { phone, speaker } = await loadSpeaker();
      phone.audio.engineFault = fault;
      const speech = speaker.speak('Hello', buildOptions());
      await phone.advanceTime(10_000);

      speaker.stop();

      await expect(speech).resolves.toBeUndefined();
    },
  );

  it('prevents an utterance that waits for initialization', async () => {
    const { phone, speaker } = await loadSpeaker();
    void speaker.speak('Hello', buildOptions());

    speaker.stop();
    await phone.advanceTime(10_000);

    expect(phone.audio.getSpokenTexts()).toEqual([]);
  });
});

describe('resetEngine', () => {
  it('discards a connection that never initialized', async () => {
    const { phone, speaker } = await loadSpeaker();
    phone.audio.engineFault = 'initializationHangs';
    void speaker.getVoices('');
    phone.audio.engineFault = null;

    speaker.resetEngine();
    void speaker.speak('Hello', buildOptions());
    await phone.advanceTime(10_000);

    expect(phone.audio.getSpokenTexts()).toEqual(['Hello']);
  });
});

describe('getVoices', () => {
  it('sorts by default voice, then quality, then name', async () => {
    const { phone, speaker } = await loadSpeaker();
    phone.audio.voices = [
      buildNativeVoice({ name: 'normal-b', quality: 300 }),
      buildNativeVoice({ name: 'normal-a', quality: 300 }),
      buildNativeVoice({ name: 'very-high', quality: 500 }),
      buildNativeVoice({ name: 'user-default', quality: 200, isDefault: true }),
    ];

    const voices = speaker.getVoices('');
    await phone.advanceTime(10_000);

    expect((await voices).map(({ id }) => id)).toEqual(['user-default', 'very-high', 'normal-a', 'normal-b']);
  });
});

describe('openVoiceInstaller', () => {
  it("opens the selected engine's screen", async () => {
    const { phone, speaker } = await loadSpeaker();

    await speaker.openVoiceInstaller('org.example.speech');

    expect(phone.audio.openedInstallers).toEqual(['org.example.speech']);
  });

  it("opens the system's speech settings if the engine has no such screen", async () => {
    const { phone, speaker } = await loadSpeaker();
    phone.audio.hasVoiceInstaller = false;

    await speaker.openVoiceInstaller('');

    expect(Linking.sendIntent).toHaveBeenCalledWith('com.android.settings.TTS_SETTINGS');
  });
});
