import { selectNoun, splitDuration, type Quantity, type UnitNouns } from '../duration';
import { spellNumber, type Numerals } from '../numerals/spellNumber';
import type { PhraseBook } from '../phraseBook';
import { capitalizeFirstLetter, joinWithCommas, joinWithConjunction } from '../text';
import { appendDigitalMinute, convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const NOUNS: UnitNouns = {
  hour: { one: 'timme', other: 'timmar' },
  minute: { one: 'minut', other: 'minuter' },
  second: { one: 'sekund', other: 'sekunder' },
};

const COMMON_GENDER_NUMERALS: Numerals = {
  words: {
    1: 'en',
    21: 'tjugoen',
    31: 'trettioen',
    41: 'fyrtioen',
    51: 'femtioen',
    61: 'sextioen',
    71: 'sjuttioen',
    81: 'åttioen',
    91: 'nittioen',
    101: 'hundraen',
  },
};

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: 'på natten' },
  { startHour: 5, name: 'på morgonen' },
  { startHour: 10, name: 'på förmiddagen' },
  { startHour: 12, name: 'på dagen' },
  { startHour: 13, name: 'på eftermiddagen' },
  { startHour: 18, name: 'på kvällen' },
];

function formatQuantity(quantity: Quantity): string {
  return `${spellNumber(COMMON_GENDER_NUMERALS, quantity.count)} ${selectNoun(NOUNS, quantity)}`;
}

function formatDuration(durationSec: number): string {
  return joinWithConjunction(splitDuration(durationSec).map(formatQuantity), 'och');
}

function formatClockTime(hour: number, minute: number): string {
  return appendDigitalMinute(`Klockan är ${hour === 1 ? 'ett' : hour}`, minute, 'noll');
}

export const swedish: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour === 0 && minute === 0) return 'Det är midnatt';
    if (hour24) return formatClockTime(hour, minute);
    return `${formatClockTime(convertTo12Hour(hour), minute)} ${getDayPeriodName(DAY_PERIODS, hour)}`;
  },
  formatElapsed: (durationSec) => capitalizeFirstLetter(`${formatDuration(durationSec)} har gått`),
  formatRemaining: (durationSec) => capitalizeFirstLetter(`${formatDuration(durationSec)} kvar`),
  formatStarted: (name) => `${name}, start`,
  formatFinished: (name) => `${name}, tiden är ute`,
  formatRound: (roundNumber, roundCount) => `Runda ${roundNumber} av ${roundCount}`,
  formatCount: String,
  formatTimerName: (timerNumber) => `Timer ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'på paus',
  noRuns: 'Inget schema är igång',
  voiceSample: 'Så här kommer dina meddelanden att låta.',
  timingTest: 'Det här är testmeddelandet med släckt skärm.',
};
