import { korean } from './korean';

it.each([
  [korean.formatTime(0, 0, true), '지금은 0시입니다'],
  [korean.formatTime(1, 1, true), '지금은 한 시 1분입니다'],
  [korean.formatTime(13, 5, true), '지금은 13시 5분입니다'],
  [korean.formatTime(0, 0, false), '밤 열두 시입니다'],
  [korean.formatTime(10, 0, false), '오전 열 시입니다'],
  [korean.formatTime(12, 0, false), '낮 열두 시입니다'],
  [korean.formatTime(13, 5, false), '오후 한 시 5분입니다'],
  [korean.formatRemaining(2 * 60), '2분 남았습니다'],
  [korean.formatRemaining(24 * 3600), '스물네 시간 남았습니다'],
  [korean.formatElapsed(60 + 30), '1분 30초 지났습니다'],
  [korean.formatElapsed(11 * 60), '11분 지났습니다'],
  [korean.formatElapsed(20 * 3600 + 60), '스무 시간 1분 지났습니다'],
  [korean.formatRound(3, 8), '총 8라운드 중 3라운드'],
  [korean.formatStarted('Tea'), 'Tea, 시작되었습니다'],
  [korean.formatFinished('Tea'), 'Tea, 끝났습니다'],
  [korean.formatCount(2), '둘'],
  [korean.formatTimerName(2), '타이머 2'],
  [korean.joinParts(['Pasta', '', 'Work']), 'Pasta, Work'],
  [korean.paused, '일시 정지 중'],
  [korean.noRuns, '실행 중인 일정이 없습니다'],
  [korean.voiceSample, '이 목소리로 안내해 드립니다.'],
  [korean.timingTest, '화면이 꺼진 상태의 테스트 안내입니다.'],
])('Korean phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
