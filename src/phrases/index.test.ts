import { MAX_ROUND_COUNT } from '@/models/limits';
import { LOCALES } from '@/models/locale';

import { getPhraseBook } from '.';

const MINUTES_PER_DAY = 1440;

/** Matches "13:05", "13.05" and any zero-padded number. */
const CLOCK_STRING_PATTERN = /\d[:.：]\d|(?<!\d)0\d/;

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

describe.each(LOCALES)('the %s phrase book', (locale) => {
  const phraseBook = getPhraseBook(locale);

  describe.each([true, false])('with hour24 %s', (hour24) => {
    const phrases = createRange(0, MINUTES_PER_DAY - 1).map((minuteOfDay) =>
      phraseBook.formatTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60, hour24),
    );

    it('has a different phrase for every time of day', () => {
      expect(new Set(phrases).size).toBe(1440);
    });

    it('puts no clock string in a time phrase', () => {
      expect(phrases.filter((phrase) => CLOCK_STRING_PATTERN.test(phrase))).toEqual([]);
    });
  });

  it('has a different phrase for every remaining minute up to 24 hours', () => {
    const phrases = createRange(1, MINUTES_PER_DAY).map((minuteCount) =>
      phraseBook.formatRemaining(minuteCount * 60),
    );

    expect(new Set(phrases).size).toBe(1440);
  });

  it.each(['formatStarted', 'formatFinished'] as const)('keeps the name as typed in %s', (method) => {
    expect(phraseBook[method]('iPad  nº 1')).toContain('iPad  nº 1');
  });
});

it.each(['ru-RU', 'pl-PL'] as const)('spells out every possible round count in %s', (locale) => {
  const phrases = createRange(1, MAX_ROUND_COUNT).map((roundCount) =>
    getPhraseBook(locale).formatRound(1, roundCount),
  );

  expect(phrases.filter((phrase) => /\d$/.test(phrase))).toEqual([]);
});
