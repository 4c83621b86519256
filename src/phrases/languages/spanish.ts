import { isSingularDuration, selectNoun, splitDuration, type Quantity, type UnitNouns } from '../duration';
import { spellNumber, type Numerals } from '../numerals/spellNumber';
import type { PhraseBook } from '../phraseBook';
import { joinWithCommas, joinWithConjunction } from '../text';
import { convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const NOUNS: UnitNouns = {
  hour: { one: 'hora', other: 'horas' },
  minute: { one: 'minuto', other: 'minutos' },
  second: { one: 'segundo', other: 'segundos' },
};

const FEMININE_NUMERALS: Numerals = { words: { 1: 'una', 21: 'veintiuna' } };

const MASCULINE_NUMERALS: Numerals = {
  words: {
    1: 'un',
    21: 'veintiún',
    31: 'treinta y un',
    41: 'cuarenta y un',
    51: 'cincuenta y un',
    61: 'sesenta y un',
    71: 'setenta y un',
    81: 'ochenta y un',
    91: 'noventa y un',
    101: 'ciento un',
  },
};

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: 'de la noche' },
  { startHour: 1, name: 'de la madrugada' },
  { startHour: 6, name: 'de la mañana' },
  { startHour: 12, name: 'de la tarde' },
  { startHour: 20, name: 'de la noche' },
];

function formatQuantity(quantity: Quantity): string {
  const numerals = quantity.unit === 'hour' ? FEMININE_NUMERALS : MASCULINE_NUMERALS;
  return `${spellNumber(numerals, quantity.count)} ${selectNoun(NOUNS, quantity)}`;
}

function formatDuration(durationSec: number): string {
  return joinWithConjunction(splitDuration(durationSec).map(formatQuantity), 'y');
}

function formatHour(hour: number): string {
  return hour === 1 ? 'Es la una' : `Son las ${spellNumber(FEMININE_NUMERALS, hour)}`;
}

function format24HourTime(hour: number, minute: number): string {
  if (minute === 0) return `${formatHour(hour)} en punto`;
  const hourText = hour === 1 ? formatHour(hour) : `${formatHour(hour)} horas`;
  return `${hourText} y ${formatQuantity({ count: minute, unit: 'minute' })}`;
}

function format12HourTime(hour: number, minute: number): string {
  if (hour === 12 && minute === 0) return 'Es mediodía';
  const hourText = formatHour(convertTo12Hour(hour));
  const dayPeriod = getDayPeriodName(DAY_PERIODS, hour);
  if (minute === 0) return `${hourText} ${dayPeriod}`;
  return `${hourText} y ${minute === 1 ? 'un minuto' : minute} ${dayPeriod}`;
}

export const spanish: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour === 0 && minute === 0) return 'Es medianoche';
    return hour24 ? format24HourTime(hour, minute) : format12HourTime(hour, minute);
  },
  formatElapsed: (durationSec) =>
    `${isSingularDuration(durationSec) ? 'Ha' : 'Han'} pasado ${formatDuration(durationSec)}`,
  formatRemaining: (durationSec) =>
    `${isSingularDuration(durationSec) ? 'Queda' : 'Quedan'} ${formatDuration(durationSec)}`,
  formatStarted: (name) => `${name}, en marcha`,
  formatFinished: (name) => `${name}, se acabó el tiempo`,
  formatRound: (roundNumber, roundCount) => `Ronda ${roundNumber} de ${roundCount}`,
  formatCount: String,
  formatTimerName: (timerNumber) => `Temporizador ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'en pausa',
  noRuns: 'No hay ningún programa en marcha',
  voiceSample: 'Así sonarán los avisos.',
  timingTest: 'Este es el aviso de prueba con la pantalla apagada.',
};
