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

const FEMININE_NUMERALS: Numerals = { words: { 1: 'uma', 2: 'duas', 21: 'vinte e uma', 22: 'vinte e duas' } };

const NAMED_HOURS: Record<number, string> = { 0: 'É meia-noite', 12: 'É meio-dia' };

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: 'da madrugada' },
  { startHour: 6, name: 'da manhã' },
  { startHour: 12, name: 'da tarde' },
  { startHour: 19, name: 'da noite' },
];

function formatQuantity(quantity: Quantity): string {
  const numeral = quantity.unit === 'hour' ? spellNumber(FEMININE_NUMERALS, quantity.count) : quantity.count;
  return `${numeral} ${selectNoun(NOUNS, quantity)}`;
}

function formatDuration(durationSec: number): string {
  return joinWithConjunction(splitDuration(durationSec).map(formatQuantity), 'e');
}

function getClockVerb(hour: number): string {
  return hour === 1 ? 'É' : 'São';
}

/** "São 20 horas e 1 minuto". The 24-hour clock always needs the nouns, because "20 e 1" is heard as 21. */
function formatTimeWithNouns(hour: number, minute: number): string {
  const hourText =
    NAMED_HOURS[hour] ?? `${getClockVerb(hour)} ${formatQuantity({ count: hour, unit: 'hour' })}`;
  return minute === 0 ? hourText : `${hourText} e ${formatQuantity({ count: minute, unit: 'minute' })}`;
}

function format12HourTime(hour: number, minute: number, { hasNouns }: { hasNouns: boolean }): string {
  const namedHour = NAMED_HOURS[hour];
  if (namedHour) return minute === 0 ? namedHour : `${namedHour} e ${minute}`;
  const clockHour = convertTo12Hour(hour);
  const time = hasNouns
    ? formatTimeWithNouns(clockHour, minute)
    : `${getClockVerb(clockHour)} ${spellNumber(FEMININE_NUMERALS, clockHour)} e ${minute}`;
  return `${time} ${getDayPeriodName(DAY_PERIODS, hour)}`;
}

export const europeanPortuguese: PhraseBook = {
  formatTime: (hour, minute, hour24) =>
    hour24 ? formatTimeWithNouns(hour, minute) : format12HourTime(hour, minute, { hasNouns: minute === 0 }),
  formatElapsed: (durationSec) =>
    `${isSingularDuration(durationSec) ? 'Passou' : 'Passaram'} ${formatDuration(durationSec)}`,
  formatRemaining: (durationSec) =>
    `${isSingularDuration(durationSec) ? 'Falta' : 'Faltam'} ${formatDuration(durationSec)}`,
  formatStarted: (name) => `${name}, início`,
  formatFinished: (name) => `${name}, o tempo acabou`,
  formatRound: (roundNumber, roundCount) => `Ronda ${roundNumber} de ${roundCount}`,
  formatCount: String,
  formatTimerName: (timerNumber) => `Temporizador ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'em pausa',
  noRuns: 'Nenhum programa está em curso',
  voiceSample: 'É assim que os avisos vão soar.',
  timingTest: 'Este é o aviso de teste com o ecrã desligado.',
};

export const brazilianPortuguese: PhraseBook = {
  ...europeanPortuguese,
  formatTime: (hour, minute, hour24) =>
    hour24 ? formatTimeWithNouns(hour, minute) : format12HourTime(hour, minute, { hasNouns: true }),
  formatRound: (roundNumber, roundCount) => `Rodada ${roundNumber} de ${roundCount}`,
  noRuns: 'Nenhuma rotina está em andamento',
  timingTest: 'Este é o aviso de teste com a tela desligada.',
};
