import { parseScenarios } from './scenario';

const TIMESTAMP = '2027-01-11T12:00+01:00';
const TEA = { name: 'Tea', kind: 'manual', periods: [{}] };

function parseScenario(overrides: object) {
  return parseScenarios([
    { timeZone: 'Europe/Berlin', startAt: TIMESTAMP, endAt: TIMESTAMP, schedules: [TEA], ...overrides },
  ])[0];
}

it('fills omitted fields with defaults', () => {
  expect(parseScenario({ schedules: [{ ...TEA, kind: 'planned' }] })).toMatchObject({
    timerLatencyMs: 0,
    speechDurationMs: 1500,
    schedules: [
      { active: true, repeat: 'weekly', roundCount: 1, periods: [{ label: '', finishEvent: 'phrase' }] },
    ],
  });
});

it('generates IDs, so that equal ones in the input do not merge schedules', () => {
  const scenario = parseScenario({
    schedules: [
      { ...TEA, id: 'same' },
      { ...TEA, id: 'same' },
    ],
  });

  expect(new Set(scenario?.schedules.map(({ id }) => id)).size).toBe(2);
});

it.each([
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['startAt', { startAt: '2027-01-11T12:00:00' }],
  ['startAt', { startAt: '1969-01-11T12:00:00Z' }],
  ['endAt', { endAt: '2027-01-10T12:00:00Z' }],
  ['timerLatencyMs', { timerLatencyMs: -1 }],
  ['settings.language', { settings: { language: 'fi-FI' } }],
  ['schedules[0].kind', { schedules: [{ ...TEA, kind: 'daily' }] }],
  ['schedules[0].roundCount', { schedules: [{ ...TEA, roundCount: 100 }] }],
  [
    'schedules[0].periods[0].frequencySec',
    { schedules: [{ ...TEA, periods: [{ durationSec: 300, frequencySec: 600 }] }] },
  ],
  ['actions[0].type', { actions: [{ timestamp: TIMESTAMP, type: 'reboot' }] }],
  ['actions[0].timestamp', { actions: [{ timestamp: '2027-01-12T12:00:00Z', type: 'launchApp' }] }],
  [
    'actions[0].scheduleName',
    { actions: [{ timestamp: TIMESTAMP, type: 'startRun', scheduleName: 'Coffee' }] },
  ],
  ['actions[0].state', { actions: [{ timestamp: TIMESTAMP, type: 'setSpeakerState', state: 'slow' }] }],
])('names the field %s in the error for %j', (field, overrides) => {
  expect(() => parseScenario(overrides)).toThrow(`scenarios[0].${field}: `);
});
