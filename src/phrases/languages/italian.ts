import { isSingularDuration, splitDuration, type Quantity, type TimeUnit } from '../duration';
import type { PhraseBook } from '../phraseBook';
import { joinWithCommas, joinWithConjunction } from '../text';
import { convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const SINGULAR_QUANTITIES: Record<TimeUnit, string> = {
  hour: "un'ora",
  minute: 'un minuto',
  second: 'un secondo',
};

const PLURAL_NOUNS: Record<TimeUnit, string> = { hour: 'ore', minute: 'minuti', second: 'secondi' };

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: 'di notte' },
  { startHour: 5, name: 'del mattino' },
  { startHour: 12, name: 'del pomeriggio' },
  { startHour: 18, name: 'di sera' },
];

function formatQuantity({ count, unit }: Quantity): string {
  return count === 1 ? SINGULAR_QUANTITIES[unit] : `${count} ${PLURAL_NOUNS[unit]}`;
}

function formatDuration(durationSec: number): string {
  return joinWithConjunction(splitDuration(durationSec).map(formatQuantity), 'e');
}

/** The participle takes the gender of the first component of the duration. */
function getElapsedVerb(durationSec: number): string {
  const isFeminine = splitDuration(durationSec)[0].unit === 'hour';
  if (isSingularDuration(durationSec)) return isFeminine ? 'È passata' : 'È passato';
  return isFeminine ? 'Sono passate' : 'Sono passati';
}

function appendMinute(hourText: string, minute: number): string {
  if (minute === 0) return hourText;
  return `${hourText} e ${minute === 1 ? SINGULAR_QUANTITIES.minute : minute}`;
}

export const italian: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour === 0) return appendMinute('È mezzanotte', minute);
    if (hour === 12) return appendMinute('È mezzogiorno', minute);
    const clockHour = hour24 ? hour : convertTo12Hour(hour);
    const time = appendMinute(clockHour === 1 ? "È l'una" : `Sono le ${clockHour}`, minute);
    return hour24 ? time : `${time} ${getDayPeriodName(DAY_PERIODS, hour)}`;
  },
  formatElapsed: (durationSec) => `${getElapsedVerb(durationSec)} ${formatDuration(durationSec)}`,
  formatRemaining: (durationSec) =>
    `${isSingularDuration(durationSec) ? 'Manca' : 'Mancano'} ${formatDuration(durationSec)}`,
  formatStarted: (name) => `${name}, si comincia`,
  formatFinished: (name) => `${name}, tempo scaduto`,
  formatRound: (roundNumber, roundCount) => `Round ${roundNumber} di ${roundCount}`,
  formatCount: String,
  formatTimerName: (timerNumber) => `Timer ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'in pausa',
  noRuns: 'Nessun programma è in corso',
  voiceSample: 'Questa è la voce degli annunci.',
  timingTest: "Questo è l'annuncio di prova a schermo spento.",
};
