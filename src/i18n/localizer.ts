// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type ParseKeys, type TFunction } from 'i18next';

import type { Locale } from '@/models/locale';
import type { TimeZone } from '@/scheduling/localTime';

import { Formatter } from './formatter';
import { LOCALE_DATA } from './localeData';

export interface LocalizerOptions {
  locale: Locale;
  hour24: boolean;
}

export interface Localizer extends LocalizerOptions {
  t: TFunction;
  formatter: Formatter;
}

export function createTranslator(locale: Locale): TFunction {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    load: 'currentOnly',
    fallbackLng: false,
    resources: { [locale]: { translation: LOCALE_DATA[locale].loadCatalog() } },
    // Asynchronous initialization needs setTimeout, which never fires on Android without an activity.
    initAsync: false,
    // The output is native text, not HTML.
    interpolation: { escapeValue: false },
  });

  // Most texts have no placeholders, and each i18next lookup resolves the language anew.
  const fixedTexts = new Map<ParseKeys, string>();
  const translate = (key: ParseKeys, values?: Record<string, unknown>): string => {
    if (values || typeof key !== 'string') return instance.t(key, values);
    const text = fixedTexts.get(key) ?? instance.t(key);
    fixedTexts.set(key, text);
    return text;
  };
  return translate as TFunction;
}

export function createLocalizer(options: LocalizerOptions, zone: TimeZone): Localizer {
  const t = createTranslator(options.locale);
  return { ...options, t, formatter: new Formatter(t, options.locale, options.hour24, zone) };
}
