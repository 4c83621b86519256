import { splitDuration, type TimeUnit } from '../duration';
import type { PhraseBook } from '../phraseBook';
import { joinNonEmpty } from '../text';

/** A counter follows its digits without a space, so that the engine chooses readings such as "ippun". */
const COUNTERS: Record<TimeUnit, string> = { hour: '時間', minute: '分', second: '秒' };

function formatDuration(durationSec: number): string {
  return splitDuration(durationSec)
    .map(({ count, unit }) => `${count}${COUNTERS[unit]}`)
    .join('');
}

function formatClockTime(hour: number, minute: number): string {
  return minute === 0 ? `${hour}時です` : `${hour}時${minute}分です`;
}

/** A comma between digits would be read as a range: "2、3分" is "two or three minutes". */
function appendPart(text: string, part: string): string {
  const isBetweenDigits = /[\d０-９]$/.test(text) && /^[\d０-９]/.test(part);
  return joinNonEmpty([text, part], isBetweenDigits ? '。' : '、');
}

export const japanese: PhraseBook = {
  formatTime(hour, minute, hour24) {
    if (hour24) return formatClockTime(hour, minute);
    if (hour === 12 && minute === 0) return '正午です';
    // The Japanese 12-hour clock counts from 0 to 11.
    return `${hour < 12 ? '午前' : '午後'}${formatClockTime(hour % 12, minute)}`;
  },
  formatElapsed: (durationSec) => `${formatDuration(durationSec)}経過しました`,
  formatRemaining: (durationSec) => `残り${formatDuration(durationSec)}です`,
  formatStarted: (name) => `${name}、開始しました`,
  formatFinished: (name) => `${name}、終了しました`,
  formatRound: (roundNumber, roundCount) => `全${roundCount}ラウンドの第${roundNumber}ラウンド`,
  formatCount: String,
  formatTimerName: (timerNumber) => `タイマー${timerNumber}`,
  joinParts: (parts) => parts.reduce(appendPart, ''),
  paused: '一時停止中',
  noRuns: '実行中のスケジュールはありません',
  voiceSample: 'この声でお知らせします。',
  timingTest: 'これは画面をオフにした状態でのテストです。',
};
