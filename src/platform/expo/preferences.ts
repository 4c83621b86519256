import { getCalendars, getLocales } from 'expo-localization';

import type { DevicePreferences } from '@/models/settings';

export function getPreferences(): DevicePreferences {
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    hour24: getCalendars()[0].uses24hourClock ?? false,
  };
}
