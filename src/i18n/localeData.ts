import type { Locale as DateLocale } from 'date-fns';

import type { Locale } from '@/models/locale';

type OmitSingularKeys<Section> = {
  [Key in keyof Section as Exclude<Key, `${string}_one`>]: OmitSingularKeys<Section[Key]>;
};

/** The keys that all catalogs share. Of the plural categories, only `other` exists in every language. */
export type Catalog = OmitSingularKeys<typeof import('./catalogs/en-US.json')>;

/** The data is loaded by functions, so that only the locale in use is evaluated. */
interface LocaleData {
  /** The language's name in that language. */
  endonym: string;
  loadDateLocale(): DateLocale;
  loadCatalog(): Catalog;
  /** Replaces the abbreviations of date-fns where they are not the customary ones. Index 0 is Sunday. */
  weekdayAbbreviations?: readonly string[];
  /** Whether "Monday to Friday" needs a grammatical case. date-fns has only the nominative. */
  inflectsWeekdayRange?: boolean;
  /** Separates the hours, minutes and seconds of a duration. Defaults to a space. */
  unitSeparator?: string;
}

export const LOCALE_DATA: Record<Locale, LocaleData> = {
  'en-US': {
    endonym: 'English (US)',
    loadDateLocale: () => require('date-fns/locale/en-US').enUS,
    loadCatalog: () => require('./catalogs/en-US.json'),
  },
  'en-GB': {
    endonym: 'English (UK)',
    loadDateLocale: () => require('date-fns/locale/en-GB').enGB,
    loadCatalog: () => require('./catalogs/en-GB.json'),
  },
  'de-DE': {
    endonym: 'Deutsch',
    loadDateLocale: () => require('date-fns/locale/de').de,
    loadCatalog: () => require('./catalogs/de-DE.json'),
  },
  'fr-FR': {
    endonym: 'Français',
    loadDateLocale: () => require('date-fns/locale/fr').fr,
    loadCatalog: () => require('./catalogs/fr-FR.json'),
  },
  'ja-JP': {
    endonym: '日本語',
    loadDateLocale: () => require('date-fns/locale/ja').ja,
    loadCatalog: () => require('./catalogs/ja-JP.json'),
    unitSeparator: '',
  },
  'es-ES': {
    endonym: 'Español',
    loadDateLocale: () => require('date-fns/locale/es').es,
    loadCatalog: () => require('./catalogs/es-ES.json'),
  },
  'it-IT': {
    endonym: 'Italiano',
    loadDateLocale: () => require('date-fns/locale/it').it,
    loadCatalog: () => require('./catalogs/it-IT.json'),
  },
  'pt-PT': {
    endonym: 'Português (Portugal)',
    loadDateLocale: () => require('date-fns/locale/pt').pt,
    loadCatalog: () => require('./catalogs/pt-PT.json'),
  },
  'pt-BR': {
    endonym: 'Português (Brasil)',
    loadDateLocale: () => require('date-fns/locale/pt-BR').ptBR,
    loadCatalog: () => require('./catalogs/pt-BR.json'),
    weekdayAbbreviations: ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sáb'],
  },
  'sv-SE': {
    endonym: 'Svenska',
    loadDateLocale: () => require('date-fns/locale/sv').sv,
    loadCatalog: () => require('./catalogs/sv-SE.json'),
  },
  'nl-NL': {
    endonym: 'Nederlands',
    loadDateLocale: () => require('date-fns/locale/nl').nl,
    loadCatalog: () => require('./catalogs/nl-NL.json'),
    weekdayAbbreviations: ['zo', 'ma', 'di', 'wo', 'do', 'vr', 'za'],
  },
  'ru-RU': {
    endonym: 'Русский',
    loadDateLocale: () => require('date-fns/locale/ru').ru,
    loadCatalog: () => require('./catalogs/ru-RU.json'),
    weekdayAbbreviations: ['Вс', 'Пн', 'Вт', 'Ср', 'Чт', 'Пт', 'Сб'],
    inflectsWeekdayRange: true,
  },
  'pl-PL': {
    endonym: 'Polski',
    loadDateLocale: () => require('date-fns/locale/pl').pl,
    loadCatalog: () => require('./catalogs/pl-PL.json'),
    weekdayAbbreviations: ['Nd', 'Pn', 'Wt', 'Śr', 'Cz', 'Pt', 'Sb'],
    inflectsWeekdayRange: true,
  },
  'zh-CN': {
    endonym: '简体中文',
    loadDateLocale: () => require('date-fns/locale/zh-CN').zhCN,
    loadCatalog: () => require('./catalogs/zh-CN.json'),
    unitSeparator: '',
  },
  'ko-KR': {
    endonym: '한국어',
    loadDateLocale: () => require('date-fns/locale/ko').ko,
    loadCatalog: () => require('./catalogs/ko-KR.json'),
  },
  'tr-TR': {
    endonym: 'Türkçe',
    loadDateLocale: () => require('date-fns/locale/tr').tr,
    loadCatalog: () => require('./catalogs/tr-TR.json'),
    weekdayAbbreviations: ['Paz', 'Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt'],
  },
};
