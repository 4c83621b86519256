import { splitDuration, type Quantity, type TimeUnit } from '../duration';
import { FEMININE_NUMERALS, FEMININE_ORDINALS, GENITIVE_NUMERALS } from '../numerals/polish';
import { getPolishPluralCategory, type PluralForms } from '../numerals/slavicPlural';
import { spellNumber } from '../numerals/spellNumber';
import type { PhraseBook } from '../phraseBook';
import { joinWithCommas, joinWithConjunction } from '../text';
import { appendDigitalMinute, convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const NOUNS: Record<TimeUnit, PluralForms> = {
  hour: { one: 'godzina', few: 'godziny', many: 'godzin' },
  minute: { one: 'minuta', few: 'minuty', many: 'minut' },
  second: { one: 'sekunda', few: 'sekundy', many: 'sekund' },
};

const ELAPSED_VERB: PluralForms = { one: 'Minęła', few: 'Minęły', many: 'Minęło' };
const REMAINING_VERB: PluralForms = { one: 'Została', few: 'Zostały', many: 'Zostało' };

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: 'w nocy' },
  { startHour: 5, name: 'rano' },
  { startHour: 12, name: 'po południu' },
  { startHour: 18, name: 'wieczorem' },
];

function formatQuantity({ count, unit }: Quantity): string {
  const numeral = count === 1 ? 'jedna' : spellNumber(FEMININE_NUMERALS, count);
  return `${numeral} ${NOUNS[unit][getPolishPluralCategory(count)]}`;
}

/** The `verb` agrees with the first component of the duration. */
function formatDurationSentence(verb: PluralForms, durationSec: number): string {
  const quantities = splitDuration(durationSec);
  const verbForm = verb[getPolishPluralCategory(quantities[0].count)];
  return `${verbForm} ${joinWithConjunction(quantities.map(formatQuantity), 'i')}`;
}

function formatClockTime(hour: number, minute: number): string {
  // Hour 0 has no ordinal in everyday use.
  if (hour === 0) return `Jest ${formatQuantity({ count: minute, unit: 'minute' })} po północy`;
  const ordinal = spellNumber(FEMININE_ORDINALS, hour);
  return minute === 0 ? `Jest godzina ${ordinal}` : `Jest ${appendDigitalMinute(ordinal, minute, 'zero')}`;
}

export const polish: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour === 0 && minute === 0) return 'Jest północ';
    if (hour24) return formatClockTime(hour, minute);
    if (hour === 12 && minute === 0) return 'Jest południe';
    return `${formatClockTime(convertTo12Hour(hour), minute)} ${getDayPeriodName(DAY_PERIODS, hour)}`;
  },
  formatElapsed: (durationSec) => formatDurationSentence(ELAPSED_VERB, durationSec),
  formatRemaining: (durationSec) => formatDurationSentence(REMAINING_VERB, durationSec),
  formatStarted: (name) => `${name}, start`,
  formatFinished: (name) => `${name}, koniec`,
  formatRound(roundNumber, roundCount) {
    const total = roundCount === 1 ? 'jednej' : spellNumber(GENITIVE_NUMERALS, roundCount);
    return `Runda ${spellNumber(FEMININE_ORDINALS, roundNumber)} z ${total}`;
  },
  formatCount: String,
  formatTimerName: (timerNumber) => `Minutnik ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'wstrzymano',
  noRuns: 'Żaden plan nie jest uruchomiony',
  voiceSample: 'Tak będą brzmiały komunikaty.',
  timingTest: 'To jest komunikat testowy przy wyłączonym ekranie.',
};
