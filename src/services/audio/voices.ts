import { createStore } from 'zustand/vanilla';

import { type Locale, parseLanguageTag } from '@/models/locale';
import type { Settings } from '@/models/settings';

import type { DeviceServices, Voice } from '../device';
import { waitForResult } from '../waitForResult';

const VOICE_LIST_TIMEOUT_MS = 8000;

/** Their "zh" voices speak Cantonese. */
const CANTONESE_REGIONS = ['HK', 'MO'];

function speaksLanguage(voice: Voice, locale: Locale): boolean {
  const { language, region } = parseLanguageTag(voice.language);
  if (locale !== 'zh-CN') return language === parseLanguageTag(locale).language;
  const isCantonese = CANTONESE_REGIONS.includes(region ?? '') || /yue/i.test(voice.language);
  return language === 'cmn' || (language === 'zh' && !isCantonese);
}

export function matchesRegion(voice: Voice, locale: Locale): boolean {
  const { region } = parseLanguageTag(voice.language);
  return region === null || region === parseLanguageTag(locale).region;
}

/** Returns the offline voices of the locale's language, those of its own region first. */
export function listUsableVoices(voices: readonly Voice[], locale: Locale): Voice[] {
  const usableVoices = voices.filter(
    (voice) => voice.isInstalled && !voice.requiresNetwork && speaksLanguage(voice, locale),
  );
  return [
    ...usableVoices.filter((voice) => matchesRegion(voice, locale)),
    ...usableVoices.filter((voice) => !matchesRegion(voice, locale)),
  ];
}

export function selectVoice(usableVoices: readonly Voice[], voiceId: string): Voice | undefined {
  return usableVoices.find((voice) => voice.id === voiceId) ?? usableVoices[0];
}

export interface VoiceState {
  /** The voices for the current engine and language; null until they are known. */
  usableVoices: Voice[] | null;
  /** True from a refusal or timeout until speech works again. */
  hasEngineFailed: boolean;
}

export function getVoiceProblem({
  usableVoices,
  hasEngineFailed,
}: VoiceState): 'missing' | 'engineFailed' | null {
  if (usableVoices?.length === 0) return 'missing';
  return hasEngineFailed ? 'engineFailed' : null;
}

/** Engines substitute another language without an error, so the voice list decides what can be spoken. */
export class VoiceCatalog {
  readonly state = createStore<VoiceState>(() => ({ usableVoices: null, hasEngineFailed: false }));

  constructor(
    private readonly device: Pick<DeviceServices, 'speaker' | 'clock'>,
    private readonly getSettings: () => Settings,
  ) {}

  async refreshList(): Promise<void> {
    const { speaker, clock } = this.device;
    const { engineId } = this.getSettings();
    const result = await waitForResult(() => speaker.getVoices(engineId), {
      clock,
      timeoutMs: VOICE_LIST_TIMEOUT_MS,
    });
    const settings = this.getSettings();
    if (settings.engineId !== engineId) return this.refreshList();
    if (result.status === 'completed') {
      this.state.setState({ usableVoices: listUsableVoices(result.value, settings.language) });
    } else this.reportFailure();
  }

  /** Resolves to undefined if the language has no voice or the engine is unavailable. */
  async resolveVoice(): Promise<Voice | undefined> {
    if (!this.state.getState().usableVoices?.length) await this.refreshList();
    return selectVoice(this.state.getState().usableVoices ?? [], this.getSettings().voiceId);
  }

  invalidateList(): void {
    this.state.setState({ usableVoices: null });
  }

  reportFailure(): void {
    this.device.speaker.resetEngine();
    this.state.setState({ usableVoices: null, hasEngineFailed: true });
  }

  reportSuccess(): void {
    if (this.state.getState().hasEngineFailed) this.state.setState({ hasEngineFailed: false });
  }
}
