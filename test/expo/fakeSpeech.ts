import type { SpeechOptions, Voice } from 'expo-speech';

const UTTERANCE_DURATION_MS = 1000;

export function buildExpoVoice(identifier: string, quality: 'Default' | 'Enhanced' = 'Default'): Voice {
  return { identifier, name: identifier, language: 'en-US', quality: quality as Voice['quality'] };
}

/** Stands in for expo-speech. It needs fake timers. */
class FakeSpeech {
  /** "failed" is an Android engine that did not initialize; a "stalled" engine never calls back. */
  engineState: 'ready' | 'failed' | 'stalled' = 'ready';
  voices: Voice[] = [];
  utterances: { text: string; options: SpeechOptions }[] = [];
  private stopUtterance: (() => void) | null = null;

  readonly module = {
    VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
    speak: (text: string, options: SpeechOptions) => this.speak(text, options),
    stop: async () => this.stopUtterance?.(),
    getAvailableVoicesAsync: () => this.getVoices(),
  };

  reset(): void {
    this.engineState = 'ready';
    this.voices = [buildExpoVoice('en-us-x-iob-local')];
    this.utterances = [];
    this.stopUtterance = null;
  }

  private speak(text: string, options: SpeechOptions): void {
    if (this.engineState === 'failed') {
      setTimeout(() => options.onError?.(new Error()));
      return;
    }
    // iOS throws for an unknown voice, inside a promise that the library discards.
    const isVoiceKnown =
      options.voice === undefined || this.voices.some(({ identifier }) => identifier === options.voice);
    if (this.engineState === 'stalled' || !isVoiceKnown) return;

    this.utterances.push({ text, options });
    setTimeout(() => options.onStart?.());
    const timeoutId = setTimeout(() => options.onDone?.(), UTTERANCE_DURATION_MS);
    this.stopUtterance = () => {
      clearTimeout(timeoutId);
      options.onStopped?.();
    };
  }

  private getVoices(): Promise<Voice[]> {
    if (this.engineState === 'stalled') return new Promise(() => {});
    return Promise.resolve(this.engineState === 'ready' ? this.voices : []);
  }
}

export const fakeSpeech = new FakeSpeech();
