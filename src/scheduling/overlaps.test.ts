import { buildManualSchedule, buildPlannedSchedule, EVERY_WEEKDAY, parseBerlinTime } from '@test/builders';
import { FakeClock } from '@test/fakes/fakeClock';

import type { Schedule } from '@/models/schedule';

import { findOverlaps, overlapsItself } from './overlaps';

const BERLIN = new FakeClock(0);
const NOW = parseBerlinTime('12:00');

/** Each schedule lasts two hours. */
function buildWeekly(weekday: number, startTime: string): Schedule {
  return buildPlannedSchedule('Weekly', startTime, [{ durationSec: 7200 }], { weekdays: [weekday] });
}

function buildOnce(onceDate: string, startTime: string): Schedule {
  return { ...buildWeekly(0, startTime), repeat: 'once', onceDate };
}

function countOverlapsBothWays(left: Schedule, right: Schedule): number[] {
  return [left, right].map((schedule) => findOverlaps(schedule, [left, right], NOW, BERLIN).length);
}

it.each([
  ['by one minute', buildWeekly(1, '15:00'), buildWeekly(1, '16:59')],
  ['across midnight', buildWeekly(2, '23:00'), buildWeekly(3, '00:30')],
  ['across the week boundary', buildWeekly(6, '23:00'), buildWeekly(0, '00:30')],
  ['that has passed for this week', buildWeekly(1, '06:00'), buildWeekly(1, '07:00')],
  ['with a once-date months ahead', buildWeekly(1, '15:00'), buildOnce('2027-06-07', '16:00')],
  ['of two once-dates', buildOnce('2027-06-07', '23:00'), buildOnce('2027-06-08', '00:30')],
])('finds an overlap %s', (_, left, right) => {
  expect(countOverlapsBothWays(left, right)).toEqual([1, 1]);
});

it.each([
  ['a span that begins at the end of the other', buildWeekly(1, '17:00')],
  ['another weekday', buildWeekly(2, '15:00')],
  ['an inactive schedule', { ...buildWeekly(1, '15:00'), active: false }],
  ['a manual schedule', buildManualSchedule('Tea', [{}], { startTime: '15:00', weekdays: [1] })],
  ['a once-date on another weekday', buildOnce('2027-06-08', '15:00')],
  ['a once-date in the past', buildOnce('2027-01-04', '15:00')],
])('finds no overlap with %s', (_, other) => {
  expect(countOverlapsBothWays(buildWeekly(1, '15:00'), other)).toEqual([0, 0]);
});

it.each([
  [24, false],
  [25, true],
])('reports that a daily schedule of %i hours overlaps itself: %s', (hourCount, expected) => {
  const periods = Array.from({ length: hourCount }, () => ({ durationSec: 3600 }));
  const schedule = buildPlannedSchedule('Daily', '08:00', periods, { weekdays: EVERY_WEEKDAY });

  expect(overlapsItself(schedule, NOW, BERLIN)).toBe(expected);
});
