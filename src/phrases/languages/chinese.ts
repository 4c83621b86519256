import { splitDuration, type TimeUnit } from '../duration';
import type { PhraseBook } from '../phraseBook';
import { joinNonEmpty } from '../text';
import { convertTo12Hour, getDayPeriodName, type DayPeriods } from '../timeOfDay';

const NOUNS: Record<TimeUnit, string> = { hour: '小时', minute: '分钟', second: '秒' };

const DIGIT_CHARACTERS = ['', '一', '二', '三', '四', '五', '六', '七', '八', '九'];

const DAY_PERIODS: DayPeriods = [
  { startHour: 0, name: '凌晨' },
  { startHour: 6, name: '上午' },
  { startHour: 12, name: '中午' },
  { startHour: 13, name: '下午' },
  { startHour: 19, name: '晚上' },
];

/** Returns the numeral that precedes a measure word. */
function spellCount(count: number): string {
  if (count === 2) return '两';
  // An engine can drop the tens of 101 to 119, and 102 read as 一百二 means 120.
  if (count > 100 && count < 120) return `一百${count < 110 ? '零' : '一十'}${DIGIT_CHARACTERS[count % 10]}`;
  return String(count);
}

function formatDuration(durationSec: number): string {
  return splitDuration(durationSec)
    .map(({ count, unit }, index) => {
      const zeroMarker = index > 0 && count < 10 ? '零' : '';
      return `${zeroMarker}${spellCount(count)}${NOUNS[unit]}`;
    })
    .join('');
}

function formatClockTime(hour: number, minute: number): string {
  const hourText = `${spellCount(hour)}点`;
  if (minute === 0) return hourText;
  return minute < 10 ? `${hourText}零${minute}分` : `${hourText}${minute}分`;
}

export const chinese: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour24) return `现在是${formatClockTime(hour, minute)}${minute === 0 ? '整' : ''}`;
    return `现在是${getDayPeriodName(DAY_PERIODS, hour)}${formatClockTime(convertTo12Hour(hour), minute)}`;
  },
  formatElapsed: (durationSec) => `已经过去${formatDuration(durationSec)}`,
  formatRemaining: (durationSec) => `还剩${formatDuration(durationSec)}`,
  formatStarted: (name) => `${name}，已开始`,
  formatFinished: (name) => `${name}，已结束`,
  formatRound: (roundNumber, roundCount) => `第${roundNumber}轮，共${spellCount(roundCount)}轮`,
  formatCount: String,
  formatTimerName: (timerNumber) => `计时器${timerNumber}`,
  joinParts: (parts) => joinNonEmpty(parts, '，'),
  paused: '已暂停',
  noRuns: '没有正在运行的计划',
  voiceSample: '播报将使用这个声音。',
  timingTest: '这是屏幕关闭时的测试播报。',
};
