import * as z from 'zod/mini';

import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from './limits';
import { LOCALES, matchLocale } from './locale';

export const CLOCK_THEME_IDS = [
  'ocean',
  'sunset',
  'forest',
  'aurora',
  'daylight',
  'highContrast',
  'night',
] as const;
export type ClockThemeId = (typeof CLOCK_THEME_IDS)[number];

export const settingsSchema = z.object({
  /** The spoken language. */
  language: z.enum(LOCALES),
  interfaceLanguage: z.enum(['system', ...LOCALES]),
  /** Empty for the device's default engine. */
  engineId: z.string(),
  /** Empty for the best installed voice of `language`. */
  voiceId: z.string(),
  rate: z.number().check(z.gte(MIN_SPEECH_RATE), z.lte(MAX_SPEECH_RATE)),
  hour24: z.boolean(),
  /** Whether remaining time is exact instead of rounded down to minutes. */
  speakSeconds: z.boolean(),
  /** Whether each announcement also vibrates. */
  vibrate: z.boolean(),
  stream: z.enum(['alarm', 'media']),
  /** The Clock Display theme. */
  theme: z.enum(CLOCK_THEME_IDS),
  appearance: z.enum(['system', 'light', 'dark']),
});

export type Settings = z.infer<typeof settingsSchema>;
export type AudioStream = Settings['stream'];

export interface DevicePreferences {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  hour24: boolean;
}

export function createDefaultSettings({ languageTags, hour24 }: DevicePreferences): Settings {
  return {
    language: matchLocale(languageTags),
    interfaceLanguage: 'system',
    engineId: '',
    voiceId: '',
    rate: 1,
    hour24,
    speakSeconds: false,
    vibrate: false,
    stream: 'media',
    theme: 'ocean',
    appearance: 'system',
  };
}
