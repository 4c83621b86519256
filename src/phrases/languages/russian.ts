import { splitDuration, type Quantity, type TimeUnit } from '../duration';
import { FEMININE_NUMERALS, GENITIVE_NUMERALS } from '../numerals/russian';
import { getRussianPluralCategory, type PluralForms } from '../numerals/slavicPlural';
import { spellNumber } from '../numerals/spellNumber';
import type { PhraseBook } from '../phraseBook';
import { joinWithCommas } from '../text';
import { convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

type VerbForms = Record<'masculine' | 'feminine' | 'neuter', string>;

const NOUNS: Record<TimeUnit, PluralForms> = {
  hour: { one: 'час', few: 'часа', many: 'часов' },
  minute: { one: 'минута', few: 'минуты', many: 'минут' },
  second: { one: 'секунда', few: 'секунды', many: 'секунд' },
};

const ELAPSED_VERB: VerbForms = { masculine: 'Прошёл', feminine: 'Прошла', neuter: 'Прошло' };
const REMAINING_VERB: VerbForms = { masculine: 'Остался', feminine: 'Осталась', neuter: 'Осталось' };

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: 'ночи' },
  { startHour: 4, name: 'утра' },
  { startHour: 12, name: 'дня' },
  { startHour: 17, name: 'вечера' },
];

function formatQuantity({ count, unit }: Quantity): string {
  const numeral = unit === 'hour' ? count : spellNumber(FEMININE_NUMERALS, count);
  return `${numeral} ${NOUNS[unit][getRussianPluralCategory(count)]}`;
}

function selectVerbForm(verb: VerbForms, { count, unit }: Quantity): string {
  if (getRussianPluralCategory(count) !== 'one') return verb.neuter;
  return unit === 'hour' ? verb.masculine : verb.feminine;
}

/** The `verb` agrees with the first component of the duration. */
function formatDurationSentence(verb: VerbForms, durationSec: number): string {
  const quantities = splitDuration(durationSec);
  return `${selectVerbForm(verb, quantities[0])} ${quantities.map(formatQuantity).join(' ')}`;
}

function formatClockTime(hour: number, minute: number): string {
  const hourText = `Сейчас ${formatQuantity({ count: hour, unit: 'hour' })}`;
  return minute === 0 ? hourText : `${hourText} ${formatQuantity({ count: minute, unit: 'minute' })}`;
}

export const russian: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour === 0 && minute === 0) return 'Сейчас полночь';
    if (hour === 12 && minute === 0) return 'Сейчас полдень';
    if (hour24) return formatClockTime(hour, minute);
    const clockHour = convertTo12Hour(hour);
    // Before a day period, one o'clock has no numeral: "час ночи".
    const time = clockHour === 1 && minute === 0 ? 'Сейчас час' : formatClockTime(clockHour, minute);
    return `${time} ${getDayPeriodName(DAY_PERIODS, hour)}`;
  },
  formatElapsed: (durationSec) => formatDurationSentence(ELAPSED_VERB, durationSec),
  formatRemaining: (durationSec) => formatDurationSentence(REMAINING_VERB, durationSec),
  formatStarted: (name) => `${name}, старт`,
  formatFinished: (name) => `${name}, время вышло`,
  formatRound: (roundNumber, roundCount) =>
    `Раунд ${roundNumber} из ${spellNumber(GENITIVE_NUMERALS, roundCount)}`,
  formatCount: String,
  formatTimerName: (timerNumber) => `Таймер ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'на паузе',
  noRuns: 'Нет запущенных расписаний',
  voiceSample: 'Так будут звучать ваши оповещения.',
  timingTest: 'Это проверочное оповещение при выключенном экране.',
};
