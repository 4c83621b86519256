import { buildManualSchedule, buildPlannedSchedule, EVERY_WEEKDAY, parseBerlinTime } from '@test/builders';
import { FakeClock } from '@test/fakes/fakeClock';

import type { Schedule } from '@/models/schedule';

import { findOverlaps, overlapsItself } from './overlaps';

const BERLIN = new FakeClock(0);
const NOW = parseBerlinTime('12:00');

/** Each schedule lasts two hours. */
function buildWeeklySchedule(weekday: number, startTime: string): Schedule {
  return buildPlannedSchedule('Weekly', startTime, [{ durationSec: 7200 }], { weekdays: [weekday] });
}

function buildOnceSchedule(onceDate: string, startTime: string): Schedule {
  return { ...buildWeeklySchedule(0, startTime), repeat: 'once', onceDate };
}

function countOverlapsBothWays(left: Schedule, right: Schedule): number[] {
  return [left, right].map((schedule) => findOverlaps(schedule, [left, right], NOW, BERLIN).length);
}

it.each([
  ['by one minute', buildWeeklySchedule(1, '15:00'), buildWeeklySchedule(1, '16:59')],
  ['across midnight', buildWeeklySchedule(2, '23:00'), buildWeeklySchedule(3, '00:30')],
  ['across the week boundary', buildWeeklySchedule(6, '23:00'), buildWeeklySchedule(0, '00:30')],
  ['that has passed for this week', buildWeeklySchedule(1, '06:00'), buildWeeklySchedule(1, '07:00')],
  [
    'with a once-date months ahead',
    buildWeeklySchedule(1, '15:00'),
    buildOnceSchedule('2027-06-07', '16:00'),
  ],
  ['of two once-dates', buildOnceSchedule('2027-06-07', '23:00'), buildOnceSchedule('2027-06-08', '00:30')],
])('finds an overlap %s', (_, left, right) => {
  expect(countOverlapsBothWays(left, right)).toEqual([1, 1]);
});

it.each([
  ['a span that begins at the end of the other', buildWeeklySchedule(1, '17:00')],
  ['another weekday', buildWeeklySchedule(2, '15:00')],
  ['an inactive schedule', { ...buildWeeklySchedule(1, '15:00'), active: false }],
  ['a manual schedule', buildManualSchedule('Tea', [{}], { startTime: '15:00', weekdays: [1] })],
  ['a once-date on another weekday', buildOnceSchedule('2027-06-08', '15:00')],
  ['a once-date in the past', buildOnceSchedule('2027-01-04', '15:00')],
])('finds no overlap with %s', (_, other) => {
  expect(countOverlapsBothWays(buildWeeklySchedule(1, '15:00'), other)).toEqual([0, 0]);
});

it.each([
  [24, false],
  [25, true],
])('reports that a daily schedule of %i hours overlaps itself: %s', (hourCount, expected) => {
  const periods = Array.from({ length: hourCount }, () => ({ durationSec: 3600 }));
  const schedule = buildPlannedSchedule('Daily', '08:00', periods, { weekdays: EVERY_WEEKDAY });

  expect(overlapsItself(schedule, NOW, BERLIN)).toBe(expected);
});
