import { isSingularDuration, selectNoun, splitDuration, type Quantity, type UnitNouns } from '../duration';
import type { PhraseBook } from '../phraseBook';
import { joinWithCommas, joinWithConjunction } from '../text';
import { convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const NOUNS: UnitNouns = {
  hour: { one: 'uur', other: 'uur' },
  minute: { one: 'minuut', other: 'minuten' },
  second: { one: 'seconde', other: 'seconden' },
};

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: "'s nachts" },
  { startHour: 6, name: "'s ochtends" },
  { startHour: 12, name: "'s middags" },
  { startHour: 18, name: "'s avonds" },
];

function formatQuantity(quantity: Quantity): string {
  return `${quantity.count} ${selectNoun(NOUNS, quantity)}`;
}

function formatDuration(durationSec: number): string {
  return joinWithConjunction(splitDuration(durationSec).map(formatQuantity), 'en');
}

function formatClockTime(hour: number, minute: number): string {
  // Without its accents, "een" is read as the unstressed article.
  const hourText = `Het is ${hour === 1 ? 'één' : hour} uur`;
  return minute === 0 ? hourText : `${hourText} ${minute}`;
}

export const dutch: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour === 0 && minute === 0) return 'Het is middernacht';
    if (hour24) return formatClockTime(hour, minute);
    return `${formatClockTime(convertTo12Hour(hour), minute)} ${getDayPeriodName(DAY_PERIODS, hour)}`;
  },
  formatElapsed: (durationSec) =>
    `Er ${isSingularDuration(durationSec) ? 'is' : 'zijn'} ${formatDuration(durationSec)} verstreken`,
  formatRemaining: (durationSec) => `Nog ${formatDuration(durationSec)}`,
  formatStarted: (name) => `${name}, gestart`,
  formatFinished: (name) => `${name}, afgelopen`,
  formatRound: (roundNumber, roundCount) => `Ronde ${roundNumber} van ${roundCount}`,
  formatCount: String,
  formatTimerName: (timerNumber) => `Timer ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'gepauzeerd',
  noRuns: 'Er loopt geen schema',
  voiceSample: 'Zo zullen de aankondigingen klinken.',
  timingTest: 'Dit is de testaankondiging met het scherm uit.',
};
