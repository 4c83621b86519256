import { splitDuration, type Quantity } from '../duration';
import { spellNumber, type Numerals } from '../numerals/spellNumber';
import type { PhraseBook } from '../phraseBook';
import { joinWithCommas } from '../text';
import { convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const NATIVE_ONES = ['', '한', '두', '세', '네', '다섯', '여섯', '일곱', '여덟', '아홉'];
const NATIVE_TENS = ['', '열', '스물'];

/** Digits would be read "i" and "il", which are hard to distinguish in isolation. */
const COUNTING_NUMERALS: Numerals = { words: { 1: '하나', 2: '둘', 3: '셋' } };

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: '밤' },
  { startHour: 1, name: '오전' },
  { startHour: 12, name: '낮' },
  { startHour: 13, name: '오후' },
];

/** Returns the native numeral that precedes a counter, for a `value` of 1 to 29. */
function spellNativeNumber(value: number): string {
  return value === 20 ? '스무' : `${NATIVE_TENS[Math.floor(value / 10)]}${NATIVE_ONES[value % 10]}`;
}

function formatQuantity({ count, unit }: Quantity): string {
  if (unit === 'hour') return `${spellNativeNumber(count)} 시간`;
  return unit === 'minute' ? `${count}분` : `${count}초`;
}

function formatDuration(durationSec: number): string {
  return splitDuration(durationSec).map(formatQuantity).join(' ');
}

function formatClockTime(hour: number, minute: number): string {
  const hourText = hour >= 1 && hour <= 12 ? `${spellNativeNumber(hour)} 시` : `${hour}시`;
  return minute === 0 ? `${hourText}입니다` : `${hourText} ${minute}분입니다`;
}

export const korean: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour24) return `지금은 ${formatClockTime(hour, minute)}`;
    return `${getDayPeriodName(DAY_PERIODS, hour)} ${formatClockTime(convertTo12Hour(hour), minute)}`;
  },
  formatElapsed: (durationSec) => `${formatDuration(durationSec)} 지났습니다`,
  formatRemaining: (durationSec) => `${formatDuration(durationSec)} 남았습니다`,
  formatStarted: (name) => `${name}, 시작되었습니다`,
  formatFinished: (name) => `${name}, 끝났습니다`,
  formatRound: (roundNumber, roundCount) => `총 ${roundCount}라운드 중 ${roundNumber}라운드`,
  formatCount: (remainingSec) => spellNumber(COUNTING_NUMERALS, remainingSec),
  formatTimerName: (timerNumber) => `타이머 ${timerNumber}`,
  joinParts: joinWithCommas,
  paused: '일시 정지 중',
  noRuns: '실행 중인 일정이 없습니다',
  voiceSample: '이 목소리로 안내해 드립니다.',
  timingTest: '화면이 꺼진 상태의 테스트 안내입니다.',
};
