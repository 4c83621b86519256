import { isSingularDuration, selectNoun, splitDuration, type Quantity, type UnitNouns } from '../duration';
import { spellNumber, type Numerals } from '../numerals/spellNumber';
import type { PhraseBook } from '../phraseBook';
import { capitalizeFirstLetter, joinWithCommas, joinWithConjunction } from '../text';
import { convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const NOUNS: UnitNouns = {
  hour: { one: 'heure', other: 'heures' },
  minute: { one: 'minute', other: 'minutes' },
  second: { one: 'seconde', other: 'secondes' },
};

/** 11, 71, 91 and 111 end in "onze", which has no feminine form. */
const FEMININE_NUMERALS: Numerals = {
  words: {
    1: 'une',
    21: 'vingt et une',
    31: 'trente et une',
    41: 'quarante et une',
    51: 'cinquante et une',
    61: 'soixante et une',
    81: 'quatre-vingt-une',
    101: 'cent une',
  },
};

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: 'du matin' },
  { startHour: 12, name: "de l'après-midi" },
  { startHour: 18, name: 'du soir' },
];

function formatQuantity(quantity: Quantity): string {
  return `${spellNumber(FEMININE_NUMERALS, quantity.count)} ${selectNoun(NOUNS, quantity)}`;
}

function formatDuration(durationSec: number): string {
  return joinWithConjunction(splitDuration(durationSec).map(formatQuantity), 'et');
}

function formatClockTime(hourText: string, minute: number): string {
  return minute === 0 ? `Il est ${hourText}` : `Il est ${hourText} ${spellNumber(FEMININE_NUMERALS, minute)}`;
}

export const french: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour === 0) return formatClockTime('minuit', minute);
    if (hour === 12) return formatClockTime('midi', minute);
    const clockHour = hour24 ? hour : convertTo12Hour(hour);
    const time = formatClockTime(formatQuantity({ count: clockHour, unit: 'hour' }), minute);
    return hour24 ? time : `${time} ${getDayPeriodName(DAY_PERIODS, hour)}`;
  },
  formatElapsed(durationSec) {
    const participle = isSingularDuration(durationSec) ? 'écoulée' : 'écoulées';
    return capitalizeFirstLetter(`${formatDuration(durationSec)} ${participle}`);
  },
  formatRemaining: (durationSec) => `Il reste ${formatDuration(durationSec)}`,
  formatStarted: (name) => `${name}, c'est parti`,
  formatFinished: (name) => `${name}, c'est terminé`,
  formatRound: (roundNumber, roundCount) => `Tour ${roundNumber} sur ${roundCount}`,
  formatCount: String,
  formatTimerName: (timerNumber) => `Minuteur ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'en pause',
  noRuns: "Aucun programme n'est en cours",
  voiceSample: 'Voici la voix de vos annonces.',
  timingTest: "Ceci est l'annonce de test avec l'écran éteint.",
};
