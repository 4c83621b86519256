export const LOCALES = [
  'en-US',
  'en-GB',
  'de-DE',
  'fr-FR',
  'ja-JP',
  'es-ES',
  'it-IT',
  'pt-PT',
  'pt-BR',
  'sv-SE',
  'nl-NL',
  'ru-RU',
  'pl-PL',
  'zh-CN',
  'ko-KR',
  'tr-TR',
] as const;

export type Locale = (typeof LOCALES)[number];

export const DEFAULT_LOCALE: Locale = 'en-US';

interface LanguageTag {
  language: string;
  region: string | null;
}

/** Parses a BCP 47 tag ("zh-Hans-CN", "es-419") or a Java locale string ("pt_BR"). */
export function parseLanguageTag(languageTag: string): LanguageTag {
  const [language = '', ...subtags] = languageTag.split(/[-_]/);
  const region = subtags.find((subtag) => /^([a-z]{2}|\d{3})$/i.test(subtag));
  return { language: language.toLowerCase(), region: region?.toUpperCase() ?? null };
}

/** Returns the supported locale for the first of `languageTags` whose language is supported. */
export function matchLocale(languageTags: readonly string[]): Locale {
  for (const languageTag of languageTags) {
    const { language, region } = parseLanguageTag(languageTag);
    const locale =
      LOCALES.find((candidate) => candidate === `${language}-${region}`) ??
      LOCALES.find((candidate) => candidate.startsWith(`${language}-`));
    if (locale) return locale;
  }
  return DEFAULT_LOCALE;
}
