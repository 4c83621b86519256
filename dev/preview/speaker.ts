import { LOCALES } from '@/models/locale';
import { ExpoSpeaker } from '@/platform/expo/speaker';
import type { Speaker, SpeakOptions, SpeechEngine, Voice } from '@/services/device';

import type { Conditions } from './conditions';

/** A browser loads its voices asynchronously, and may never report that it has none. */
const VOICE_LIST_TIMEOUT_MS = 500;
const SILENT_MS_PER_CHARACTER = 60;

const SILENT_VOICES: Voice[] = LOCALES.map((locale) => ({
  id: `silent-${locale}`,
  name: 'Silent preview voice',
  language: locale,
  isInstalled: true,
  requiresNetwork: false,
}));

/** Speaks with the browser's voices, and completes silently where the browser cannot speak. */
export class PreviewSpeaker implements Speaker {
  private readonly browserSpeaker = new ExpoSpeaker();
  private readonly voiceListLoaded = Promise.race([
    this.browserSpeaker.getVoices(),
    new Promise((resolve) => setTimeout(resolve, VOICE_LIST_TIMEOUT_MS)),
  ]);
  private resolveSilentUtterance: (() => void) | null = null;

  constructor(private readonly conditions: Conditions) {}

  async speak(text: string, options: SpeakOptions): Promise<void> {
    if (this.conditions.speech === 'failing') throw new Error('Simulated failure: speech=failing');
    // A browser refuses to speak until the user has interacted with the page.
    if (hasBrowserVoices() && navigator.userActivation.hasBeenActive) {
      return this.browserSpeaker.speak(text, options);
    }

    options.onStart();
    return new Promise((resolve) => {
      this.resolveSilentUtterance = resolve;
      setTimeout(resolve, (text.length * SILENT_MS_PER_CHARACTER) / options.rate);
    });
  }

  stop(): void {
    this.resolveSilentUtterance?.();
    this.browserSpeaker.stop();
  }

  async getVoices(): Promise<Voice[]> {
    if (this.conditions.voices === 'none') return [];
    await this.voiceListLoaded;
    return hasBrowserVoices() ? this.browserSpeaker.getVoices() : SILENT_VOICES;
  }

  async getEngines(): Promise<SpeechEngine[]> {
    return this.conditions.device === 'android' ? [{ id: 'browser', name: 'Browser speech' }] : [];
  }

  resetEngine(): void {
    this.stop();
  }

  async openVoiceInstaller(): Promise<void> {
    if (this.conditions.device === 'ios') throw new Error('device=ios has no voice installer');
    window.alert('A phone opens the voice data screen of its speech engine here.');
  }
}

function hasBrowserVoices(): boolean {
  return window.speechSynthesis.getVoices().length > 0;
}
