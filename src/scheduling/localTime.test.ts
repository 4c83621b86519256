import { parseBerlinTime } from '@test/builders';
import { FakeClock } from '@test/fakes/fakeClock';

import {
  addDays,
  countDaysBetween,
  getLatestInstantOfTime,
  getNextInstantOfTime,
  getWeekday,
  toEpochMs,
  toLocalTime,
} from './localTime';

const BERLIN = new FakeClock(0);

it.each([
  ['an ordinary time', 'Europe/Berlin', '2027-01-11', '15:00', '2027-01-11T15:00+01:00'],
  ['a skipped time forward by the gap', 'Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T03:30+02:00'],
  ['the first time after a gap', 'Europe/Berlin', '2027-03-28', '03:00', '2027-03-28T03:00+02:00'],
  ['a repeated time to its first instant', 'Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T02:30+02:00'],
  ['the first time after a repeated hour', 'Europe/Berlin', '2027-10-31', '03:00', '2027-10-31T03:00+01:00'],
  ['a skipped time west of UTC', 'America/New_York', '2027-03-14', '02:30', '2027-03-14T03:30-04:00'],
  ['a time in a 30-minute gap', 'Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-03T02:45+11:00'],
  ['a time at UTC+14', 'Pacific/Kiritimati', '2027-01-11', '00:00', '2027-01-11T00:00+14:00'],
])('resolves %s', (_, timeZone, date, time, expectedInstant) => {
  expect(toEpochMs(date, time, new FakeClock(0, timeZone))).toBe(Date.parse(expectedInstant));
});

it('reads the local date and time in a zone with a fractional offset', () => {
  const localTime = toLocalTime(Date.parse('2027-01-11T18:20:07Z'), new FakeClock(0, 'Asia/Kathmandu'));

  expect(localTime).toEqual({ date: '2027-01-12', time: '00:05', hour: 0, minute: 5, second: 7 });
});

it('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('finds the next instant of the current time tomorrow', () => {
  expect(getNextInstantOfTime('12:00', parseBerlinTime('12:00'), BERLIN)).toBe(
    parseBerlinTime('12:00', '2027-01-12'),
  );
});

it('finds the latest instant of a later time yesterday', () => {
  expect(getLatestInstantOfTime('12:01', parseBerlinTime('12:00'), BERLIN)).toBe(
    parseBerlinTime('12:01', '2027-01-10'),
  );
});
