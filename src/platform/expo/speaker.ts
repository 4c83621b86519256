import { startActivityAsync } from 'expo-intent-launcher';
import * as Speech from 'expo-speech';

import type { Speaker, SpeakOptions, SpeechEngine, Voice } from '@/services/device';

const INSTALL_VOICE_DATA_ACTION = 'android.speech.tts.engine.INSTALL_TTS_DATA';
/** iOS lists sound effects ("Bubbles") and robotic voices among the natural ones. */
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

/** Speaks with the device's default engine on the media stream: expo-speech can select neither. */
export class ExpoSpeaker implements Speaker {
  private resolveUtterance: (() => void) | null = null;

  speak(text: string, { language, voiceId, rate, onStart }: SpeakOptions): Promise<void> {
    return new Promise((resolve, reject) => {
      this.resolveUtterance = resolve;
      Speech.speak(text, {
        language,
        // iOS drops an utterance whose voice identifier is unknown, which includes the empty string.
        voice: voiceId || undefined,
        rate,
        onStart,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  }

  stop(): void {
    // A stalled engine does not report that it stopped.
    this.resolveUtterance?.();
    this.resolveUtterance = null;
    Speech.stop().catch((error: unknown) => console.warn('Speech.stop failed', error));
  }

  async getVoices(): Promise<Voice[]> {
    const voices = await Speech.getAvailableVoicesAsync();
    return [...voices].sort((first, second) => getVoiceRank(first) - getVoiceRank(second)).map(convertVoice);
  }

  async getEngines(): Promise<SpeechEngine[]> {
    return [];
  }

  /** expo-speech keeps one engine connection for the life of the process. Only its queue can be cleared. */
  resetEngine(): void {
    this.stop();
  }

  async openVoiceInstaller(): Promise<void> {
    await startActivityAsync(INSTALL_VOICE_DATA_ACTION);
  }
}

/** A lower rank is preferred. */
function getVoiceRank({ identifier, quality }: Speech.Voice): number {
  if (NOVELTY_VOICE_PATTERN.test(identifier)) return 3;
  // expo-speech reports the quality of an iOS premium voice as "Default".
  if (identifier.includes('.premium.')) return 0;
  return quality === Speech.VoiceQuality.Enhanced ? 1 : 2;
}

/** expo-speech omits Android's installed and network flags. Google's engine marks the latter in the name. */
function convertVoice({ identifier, name, language }: Speech.Voice): Voice {
  return {
    id: identifier,
    name,
    language,
    isInstalled: true,
    requiresNetwork: identifier.endsWith('-network'),
  };
}
