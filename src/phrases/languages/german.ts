import { isSingularDuration, selectNoun, splitDuration, type Quantity, type UnitNouns } from '../duration';
import { spellNumber, type Numerals } from '../numerals/spellNumber';
import type { PhraseBook } from '../phraseBook';
import { capitalizeFirstLetter, joinWithCommas, joinWithConjunction } from '../text';
import { convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const NOUNS: UnitNouns = {
  hour: { one: 'Stunde', other: 'Stunden' },
  minute: { one: 'Minute', other: 'Minuten' },
  second: { one: 'Sekunde', other: 'Sekunden' },
};

/** Before a plural noun, 101 ends in the uninflected "ein". */
const FEMININE_NUMERALS: Numerals = { words: { 1: 'eine', 101: 'hundertundein' } };
const CLOCK_HOUR_NUMERALS: Numerals = { words: { 0: 'null', 1: 'ein' } };
const CLOCK_MINUTE_NUMERALS: Numerals = { words: { 1: 'eins' } };

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: 'nachts' },
  { startHour: 5, name: 'morgens' },
  { startHour: 10, name: 'vormittags' },
  { startHour: 12, name: 'mittags' },
  { startHour: 13, name: 'nachmittags' },
  { startHour: 18, name: 'abends' },
];

function formatQuantity(quantity: Quantity): string {
  return `${spellNumber(FEMININE_NUMERALS, quantity.count)} ${selectNoun(NOUNS, quantity)}`;
}

function formatDuration(durationSec: number): string {
  return joinWithConjunction(splitDuration(durationSec).map(formatQuantity), 'und');
}

function formatClockTime(hour: number, minute: number): string {
  const hourText = `Es ist ${spellNumber(CLOCK_HOUR_NUMERALS, hour)} Uhr`;
  return minute === 0 ? hourText : `${hourText} ${spellNumber(CLOCK_MINUTE_NUMERALS, minute)}`;
}

export const german: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour24) return formatClockTime(hour, minute);
    return `${formatClockTime(convertTo12Hour(hour), minute)} ${getDayPeriodName(DAY_PERIODS, hour)}`;
  },
  formatElapsed(durationSec) {
    const verb = isSingularDuration(durationSec) ? 'ist' : 'sind';
    return capitalizeFirstLetter(`${formatDuration(durationSec)} ${verb} vergangen`);
  },
  formatRemaining: (durationSec) => `Noch ${formatDuration(durationSec)}`,
  formatStarted: (name) => `${name}, gestartet`,
  formatFinished: (name) => `${name}, beendet`,
  formatRound: (roundNumber, roundCount) => `Runde ${roundNumber} von ${roundCount}`,
  formatCount: String,
  formatTimerName: (timerNumber) => `Timer ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'pausiert',
  noRuns: 'Es läuft kein Zeitplan',
  voiceSample: 'So werden die Ansagen klingen.',
  timingTest: 'Dies ist die Testansage bei ausgeschaltetem Bildschirm.',
};
