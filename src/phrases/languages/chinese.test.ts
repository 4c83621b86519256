import { chinese } from './chinese';

it.each([
  [chinese.formatTime(2, 0, true), '现在是两点整'],
  [chinese.formatTime(22, 22, true), '现在是22点22分'],
  [chinese.formatTime(0, 0, false), '现在是凌晨12点'],
  [chinese.formatTime(7, 30, false), '现在是上午7点30分'],
  [chinese.formatTime(12, 0, false), '现在是中午12点'],
  [chinese.formatTime(13, 5, false), '现在是下午1点零5分'],
  [chinese.formatTime(14, 2, false), '现在是下午两点零2分'],
  [chinese.formatTime(21, 0, false), '现在是晚上9点'],
  [chinese.formatRemaining(2 * 60), '还剩两分钟'],
  [chinese.formatRemaining(22 * 60), '还剩22分钟'],
  [chinese.formatRemaining(102 * 60), '还剩一百零二分钟'],
  [chinese.formatRemaining(110 * 60), '还剩一百一十分钟'],
  [chinese.formatRemaining(119 * 60), '还剩一百一十九分钟'],
  [chinese.formatRemaining(120 * 60), '还剩120分钟'],
  [chinese.formatElapsed(60 + 30), '已经过去1分钟30秒'],
  [chinese.formatElapsed(3 * 3600 + 2 * 60), '已经过去3小时零两分钟'],
  [chinese.formatRound(2, 2), '第2轮，共两轮'],
  [chinese.formatStarted('Tea'), 'Tea，已开始'],
  [chinese.formatFinished('Tea'), 'Tea，已结束'],
  [chinese.formatCount(2), '2'],
  [chinese.formatTimerName(2), '计时器2'],
  [chinese.joinParts(['Pasta', '', 'Work']), 'Pasta，Work'],
  [chinese.paused, '已暂停'],
  [chinese.noRuns, '没有正在运行的计划'],
  [chinese.voiceSample, '播报将使用这个声音。'],
  [chinese.timingTest, '这是屏幕关闭时的测试播报。'],
])('Chinese phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
