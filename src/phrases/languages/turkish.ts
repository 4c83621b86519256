import { splitDuration, type TimeUnit } from '../duration';
import type { PhraseBook } from '../phraseBook';
import { capitalizeFirstLetter, joinWithCommas } from '../text';
import { appendDigitalMinute, convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const NOUNS: Record<TimeUnit, string> = { hour: 'saat', minute: 'dakika', second: 'saniye' };

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: 'gece' },
  { startHour: 5, name: 'sabah' },
  { startHour: 12, name: 'öğlen' },
  { startHour: 13, name: 'öğleden sonra' },
  { startHour: 18, name: 'akşam' },
  { startHour: 22, name: 'gece' },
];

function formatDuration(durationSec: number): string {
  return splitDuration(durationSec)
    .map(({ count, unit }) => `${count} ${NOUNS[unit]}`)
    .join(' ');
}

export const turkish: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour === 0 && minute === 0) return 'Saat gece yarısı';
    const clockHour = hour24 ? hour : convertTo12Hour(hour);
    const time = appendDigitalMinute(String(clockHour), minute, 'sıfır');
    if (hour24) return `Saat ${time}`;
    const dayPeriod = getDayPeriodName(DAY_PERIODS, hour);
    return minute === 0 ? `Saat ${dayPeriod} ${time}` : `${capitalizeFirstLetter(dayPeriod)} saat ${time}`;
  },
  formatElapsed: (durationSec) => `${formatDuration(durationSec)} geçti`,
  formatRemaining: (durationSec) => `${formatDuration(durationSec)} kaldı`,
  formatStarted: (name) => `${name}, başladı`,
  formatFinished: (name) => `${name}, süre doldu`,
  formatRound: (roundNumber, roundCount) => `Tur ${roundNumber}, toplam ${roundCount} tur`,
  formatCount: String,
  formatTimerName: (timerNumber) => `Zamanlayıcı ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: 'duraklatıldı',
  noRuns: 'Çalışan program yok',
  voiceSample: 'Duyurularınız bu sesle okunacak.',
  timingTest: 'Bu, ekran kapalıyken yapılan test duyurusudur.',
};
