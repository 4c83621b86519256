// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type ParseKeys, type TFunction } from 'i18next';

import type { Locale } from '@/models/locale';
import type { TimeZone } from '@/scheduling/localTime';

import { Formatter } from './formatter';
import { LOCALE_DATA } from './localeData';

const MAX_CACHED_TEXT_COUNT = 200;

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

  // Translation is a large cost of a reconciliation and of a list, and both repeat most of their texts.
  const texts = new Map<string, string>();
  const translateKey = (key: ParseKeys, values?: Record<string, unknown>): string => {
    if (texts.size >= MAX_CACHED_TEXT_COUNT) texts.clear();
    const cacheKey = `${key}${values ? JSON.stringify(values) : ''}`;
    const text = texts.get(cacheKey) ?? instance.t(key, values);
    texts.set(cacheKey, text);
    return text;
  };
  return translateKey as TFunction;
}

export function createLocalizer(options: LocalizerOptions, zone: TimeZone): Localizer {
  const t = createTranslator(options.locale);
  return { ...options, t, formatter: new Formatter(t, options.locale, options.hour24, zone) };
}
