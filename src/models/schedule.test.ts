import { buildEveningSchedule, buildManualSchedule, buildPeriod } from '@test/builders';

import { getTotalDurationSec, hasTimetableChanged, type Schedule, scheduleSchema } from './schedule';

const MANUAL: Partial<Schedule> = { kind: 'manual', active: false, weekdays: [] };

function buildPeriods(periodCount: number) {
  return Array.from({ length: periodCount }, () => buildPeriod());
}

function listIssues(overrides: Partial<Schedule>) {
  return scheduleSchema.safeParse(buildEveningSchedule(overrides)).error?.issues ?? [];
}

describe('scheduleSchema', () => {
  it.each<[string, Partial<Schedule>]>([
    ['the defaults with a name', {}],
    ['a name of 40 emoji', { name: '🍵'.repeat(40) }],
    ['30 periods', { periods: buildPeriods(30) }],
    ['a once-only schedule without weekdays', { repeat: 'once', onceDate: '2028-02-29', weekdays: [] }],
    ['a manual schedule of 99 rounds without weekdays', { ...MANUAL, roundCount: 99 }],
  ])('accepts %s', (_, overrides) => {
    expect(listIssues(overrides)).toEqual([]);
  });

  it.each<[string, Partial<Schedule>, string, string]>([
    ['a blank name', { name: '  ' }, 'name', 'nameRequired'],
    ['a name of 41 characters', { name: 'a'.repeat(41) }, 'name', 'nameTooLong'],
    ['no period', { periods: [] }, 'periods', 'periodRequired'],
    ['31 periods', { periods: buildPeriods(31) }, 'periods', 'tooManyPeriods'],
    ['a weekly schedule without a weekday', { weekdays: [] }, 'weekdays', 'weekdayRequired'],
    ['a once-only schedule without a date', { repeat: 'once' }, 'onceDate', 'dateRequired'],
    ['a date that does not exist', { repeat: 'once', onceDate: '2027-02-29' }, 'onceDate', 'dateRequired'],
  ])('reports %s at its field', (_, overrides, field, message) => {
    expect(listIssues(overrides)).toMatchObject([{ path: [field], message }]);
  });

  it.each<[string, Partial<Schedule>]>([
    ['the start time 24:00', { startTime: '24:00' }],
    ['weekday 7', { weekdays: [7] }],
    ['0 rounds', { ...MANUAL, roundCount: 0 }],
    ['100 rounds', { ...MANUAL, roundCount: 100 }],
    ['rounds in a planned schedule', { roundCount: 2 }],
    ['an ID with a path separator', { id: '../settings' }],
  ])('rejects %s', (_, overrides) => {
    expect(listIssues(overrides)).toHaveLength(1);
  });
});

describe('hasTimetableChanged', () => {
  const saved = buildEveningSchedule();

  it.each<[boolean, string, Partial<Schedule>]>([
    [false, 'a rename', { name: 'Late' }],
    [false, 'the same weekdays in another order', { weekdays: [2, 3, 4, 5, 1] }],
    [false, 'an equal period with another ID', { periods: buildEveningSchedule().periods }],
    [true, 'another start time', { startTime: '15:01' }],
    [true, 'other weekdays', { weekdays: [1] }],
    [true, 'another duration', { periods: [buildPeriod({ durationSec: 3600, frequencySec: 600 })] }],
  ])('is %s for %s', (expected, _, changes) => {
    expect(hasTimetableChanged(saved, { ...saved, ...changes })).toBe(expected);
  });
});

it('counts every round in the total duration', () => {
  const tabata = buildManualSchedule('Tabata', [{ durationSec: 20 }, { durationSec: 10 }], { roundCount: 8 });

  expect(getTotalDurationSec(tabata)).toBe(240);
});
