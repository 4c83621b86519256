import { japanese } from './japanese';

it.each([
  [japanese.formatTime(0, 0, false), '午前0時です'],
  [japanese.formatTime(12, 0, false), '正午です'],
  [japanese.formatTime(12, 30, false), '午後0時30分です'],
  [japanese.formatTime(13, 5, false), '午後1時5分です'],
  [japanese.formatTime(0, 0, true), '0時です'],
  [japanese.formatTime(13, 5, true), '13時5分です'],
  [japanese.formatRemaining(10 * 60), '残り10分です'],
  [japanese.formatRemaining(3 * 3600 + 60), '残り3時間1分です'],
  [japanese.formatElapsed(60), '1分経過しました'],
  [japanese.formatElapsed(60 + 30), '1分30秒経過しました'],
  [japanese.formatRound(3, 8), '全8ラウンドの第3ラウンド'],
  [japanese.formatStarted('Tea'), 'Tea、開始しました'],
  [japanese.formatFinished('Tea'), 'Tea、終了しました'],
  [japanese.formatCount(2), '2'],
  [japanese.formatTimerName(2), 'タイマー2'],
  [japanese.joinParts(['タイマー2', '3分経過しました']), 'タイマー2。3分経過しました'],
  [japanese.joinParts(['Pasta', '', 'Work']), 'Pasta、Work'],
  [japanese.paused, '一時停止中'],
  [japanese.noRuns, '実行中のスケジュールはありません'],
  [japanese.voiceSample, 'この声でお知らせします。'],
  [japanese.timingTest, 'これは画面をオフにした状態でのテストです。'],
])('Japanese phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
