import { buildEveningSchedule, parseBerlinTime } from '@test/builders';
import { FakeClock } from '@test/fakes/fakeClock';

import { getNextStart, getSkippedStart, hasExpired, listStarts } from './recurrence';

const BERLIN = new FakeClock(0);
const ONCE = buildEveningSchedule({ repeat: 'once', onceDate: '2027-01-11' });

describe('getNextStart', () => {
  it.each([
    ['today before the start time', parseBerlinTime('14:59:59.999'), '2027-01-11'],
    ['tomorrow at the start time', parseBerlinTime('15:00'), '2027-01-12'],
    ['on Monday after the start on Friday', parseBerlinTime('16:00', '2027-01-15'), '2027-01-18'],
  ])('is %s', (_, now, expectedDate) => {
    expect(getNextStart(buildEveningSchedule(), now, BERLIN)).toBe(parseBerlinTime('15:00', expectedDate));
  });

  it('omits the skipped date', () => {
    const schedule = buildEveningSchedule({ weekdays: [1], skippedDate: '2027-01-18' });

    expect(getNextStart(schedule, parseBerlinTime('16:00'), BERLIN)).toBe(
      parseBerlinTime('15:00', '2027-01-25'),
    );
  });

  it('is null once a once-only schedule has started', () => {
    expect(getNextStart(ONCE, parseBerlinTime('15:00'), BERLIN)).toBeNull();
  });

  it('is null for a draft without weekdays', () => {
    expect(getNextStart(buildEveningSchedule({ weekdays: [] }), 0, BERLIN)).toBeNull();
  });
});

it('lists the starts after the first bound and up to the second', () => {
  const tuesdayStart = parseBerlinTime('15:00', '2027-01-12');

  expect(listStarts(buildEveningSchedule(), parseBerlinTime('15:00'), tuesdayStart, BERLIN)).toEqual([
    tuesdayStart,
  ]);
});

it.each([
  ['16:59:59.999', false],
  ['17:00', true],
])('reports a once-only 15:00–17:00 schedule at %s as expired: %s', (time, expected) => {
  expect(hasExpired(ONCE, parseBerlinTime(time), BERLIN)).toBe(expected);
});

describe('getSkippedStart', () => {
  const schedule = buildEveningSchedule({ skippedDate: '2027-01-11' });

  it('returns the start during its span', () => {
    expect(getSkippedStart(schedule, parseBerlinTime('16:59'), BERLIN)).toBe(parseBerlinTime('15:00'));
  });

  it('is null after its span', () => {
    expect(getSkippedStart(schedule, parseBerlinTime('17:00'), BERLIN)).toBeNull();
  });

  it('is null once that weekday is deselected', () => {
    expect(getSkippedStart({ ...schedule, weekdays: [2] }, parseBerlinTime('12:00'), BERLIN)).toBeNull();
  });
});
