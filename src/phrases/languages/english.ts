import { selectNoun, splitDuration, type Quantity, type UnitNouns } from '../duration';
import type { PhraseBook } from '../phraseBook';
import { joinWithCommas, joinWithConjunction } from '../text';
import { appendDigitalMinute, convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const NOUNS: UnitNouns = {
  hour: { one: 'hour', other: 'hours' },
  minute: { one: 'minute', other: 'minutes' },
  second: { one: 'second', other: 'seconds' },
};

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: 'in the morning' },
  { startHour: 12, name: 'in the afternoon' },
  { startHour: 18, name: 'in the evening' },
];

function formatQuantity(quantity: Quantity): string {
  return `${quantity.count} ${selectNoun(NOUNS, quantity)}`;
}

function formatAmericanDuration(durationSec: number): string {
  return splitDuration(durationSec).map(formatQuantity).join(' ');
}

function formatBritishDuration(durationSec: number): string {
  return joinWithConjunction(splitDuration(durationSec).map(formatQuantity), 'and');
}

function formatDigitalTime(hour: number, minute: number): string {
  return `It is ${appendDigitalMinute(String(hour), minute, 'oh')}`;
}

function formatAmericanTime(hour: number, minute: number, hour24: boolean): string {
  if (hour === 0 && minute === 0) return 'It is midnight';
  // Without "oh", 1:00 is heard as the number 100.
  if (hour24 && minute === 0) return `It is ${hour < 10 ? `oh ${hour}` : hour} hundred`;
  if (hour24) return formatDigitalTime(hour, minute);
  if (hour === 12 && minute === 0) return 'It is noon';
  return `${formatDigitalTime(convertTo12Hour(hour), minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

function formatBritishTime(hour: number, minute: number, hour24: boolean): string {
  const clockHour = convertTo12Hour(hour);
  const isMidnightOrNoon = clockHour === 12 && minute === 0;
  if (hour24 || isMidnightOrNoon) return formatAmericanTime(hour, minute, hour24);
  if (minute === 0) return `It is ${clockHour} o'clock ${getDayPeriodName(DAY_PERIODS, hour)}`;
  return `${formatDigitalTime(clockHour, minute)} ${hour < 12 ? 'am' : 'pm'}`;
}

export const americanEnglish: PhraseBook = {
  formatTime: formatAmericanTime,
  formatElapsed: (durationSec) => `${formatAmericanDuration(durationSec)} elapsed`,
  formatRemaining: (durationSec) => `${formatAmericanDuration(durationSec)} remaining`,
  formatStarted: (name) => `${name} started`,
  formatFinished: (name) => `${name} finished`,
  formatRound: (roundNumber, roundCount) => `Round ${roundNumber} of ${roundCount}`,
  formatCount: String,
  formatTimerName: (timerNumber) => `Timer ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'paused',
  noRuns: 'No schedule is running',
  voiceSample: 'This is how your announcements will sound.',
  timingTest: 'This is the test announcement with the screen off.',
};

export const britishEnglish: PhraseBook = {
  ...americanEnglish,
  formatTime: formatBritishTime,
  formatElapsed: (durationSec) => `${formatBritishDuration(durationSec)} elapsed`,
  formatRemaining: (durationSec) => `${formatBritishDuration(durationSec)} remaining`,
};
