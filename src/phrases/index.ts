import type { Locale } from '@/models/locale';

import { americanEnglish, britishEnglish } from './languages/english';
import type { PhraseBook } from './phraseBook';

export function getPhraseBook(locale: Locale): PhraseBook {
  return locale === 'en-GB' ? britishEnglish : americanEnglish;
}
