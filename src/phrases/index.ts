import type { Locale } from '@/models/locale';

import { chinese } from './languages/chinese';
import { dutch } from './languages/dutch';
import { americanEnglish, britishEnglish } from './languages/english';
import { french } from './languages/french';
import { german } from './languages/german';
import { italian } from './languages/italian';
import { japanese } from './languages/japanese';
import { korean } from './languages/korean';
import { polish } from './languages/polish';
import { brazilianPortuguese, europeanPortuguese } from './languages/portuguese';
import { russian } from './languages/russian';
import { spanish } from './languages/spanish';
import { swedish } from './languages/swedish';
import { turkish } from './languages/turkish';
import type { PhraseBook } from './phraseBook';

/** The translations are model-written, and no native speaker has reviewed them. */
const PHRASE_BOOKS: Record<Locale, PhraseBook> = {
  'en-US': americanEnglish,
  'en-GB': britishEnglish,
  'de-DE': german,
  'fr-FR': french,
  'ja-JP': japanese,
  'es-ES': spanish,
  'it-IT': italian,
  'pt-PT': europeanPortuguese,
  'pt-BR': brazilianPortuguese,
  'sv-SE': swedish,
  'nl-NL': dutch,
  'ru-RU': russian,
  'pl-PL': polish,
  'zh-CN': chinese,
  'ko-KR': korean,
  'tr-TR': turkish,
};

export function getPhraseBook(locale: Locale): PhraseBook {
  return PHRASE_BOOKS[locale];
}
