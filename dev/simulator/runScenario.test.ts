import { runScenario } from './runScenario';
import { parseScenarios } from './scenario';

function createAction(time: string, type: string, parameters: object = {}) {
  return { timestamp: `2027-01-11T${time}Z`, type, scheduleName: 'Tea', ...parameters };
}

/** Starts a 2-minute run at 12:00 UTC, and returns the audible events after its first one. */
async function simulateRun(actions: object[], period: object = {}, options: object = {}): Promise<string[]> {
  const [scenario] = parseScenarios([
    {
      timeZone: 'UTC',
      startAt: '2027-01-11T12:00:00Z',
      endAt: '2027-01-11T12:08:00Z',
      schedules: [{ name: 'Tea', kind: 'manual', periods: [{ durationSec: 120, ...period }] }],
      actions: [...actions, createAction('12:00:00', 'startRun')],
      ...options,
    },
  ]);
  const { events } = await runScenario(scenario!);
  return events
    .filter(({ type }) => type !== 'notification')
    .slice(1)
    .map(({ timestamp, type, text }) => `${timestamp.slice(11, 19)} ${type === 'speech' ? text : type}`);
}

it.each([
  ['stopRun', []],
  ['pauseRun', []],
  ['skipPeriod', []],
  ['forceStopApp', []],
  ['killProcess', ['12:01:00 1 minute remaining', '12:02:00 Tea finished']],
  ['launchApp', ['12:01:00 1 minute remaining', '12:02:00 Tea finished']],
  ['extendPeriod', ['12:01:00 2 minutes remaining', '12:02:00 1 minute remaining', '12:03:00 Tea finished']],
])('applies %s after 30 s', async (type, expectedEvents) => {
  expect(await simulateRun([createAction('12:00:30', type)])).toEqual(expectedEvents);
});

it('applies resumeRun after pauseRun', async () => {
  const events = await simulateRun([
    createAction('12:00:30', 'pauseRun'),
    createAction('12:03:00', 'resumeRun'),
  ]);

  expect(events).toEqual(['12:03:30 1 minute remaining', '12:04:30 Tea finished']);
});

it('applies launchApp after forceStopApp', async () => {
  const events = await simulateRun([
    createAction('12:00:30', 'forceStopApp'),
    createAction('12:01:45', 'launchApp'),
  ]);

  expect(events).toEqual(['12:01:45 15 seconds remaining', '12:02:00 Tea finished']);
});

it.each([
  ['dismissAlarm', ['12:02:00 alarmStart', '12:02:10 alarmStop']],
  ['snoozeAlarm', ['12:02:00 alarmStart', '12:02:10 alarmStop', '12:07:10 alarmStart']],
])('applies %s', async (type, expectedEvents) => {
  const events = await simulateRun([createAction('12:02:10', type)], {
    finishEvent: 'alarm',
    frequencySec: 120,
  });

  expect(events).toEqual(expectedEvents);
});

it('applies setTimeZone', async () => {
  const events = await simulateRun([createAction('12:00:30', 'setTimeZone', { timeZone: 'Asia/Kolkata' })], {
    mode: 'time',
  });

  expect(events[0]).toBe('12:01:00 It is 17 31');
});

it.each([
  ['failing', '12:01:00 beep'],
  ['hanging', '12:01:07 beep'],
])('reports a beep and no speech while the speaker is %s', async (state, expectedEvent) => {
  const events = await simulateRun([
    createAction('12:00:30', 'setSpeakerState', { state }),
    createAction('12:01:30', 'setSpeakerState', { state: 'ready' }),
  ]);

  expect(events).toEqual([expectedEvent, '12:02:00 Tea finished']);
});

it('delays every wake-up by timerLatencyMs', async () => {
  expect(await simulateRun([], {}, { timerLatencyMs: 2000 })).toEqual([
    '12:01:02 1 minute remaining',
    '12:02:02 Tea finished',
  ]);
});

it('makes each utterance last speechDurationMs', async () => {
  const events = await simulateRun([], { frequencySec: 119 }, { speechDurationMs: 4000 });

  expect(events).toEqual(['12:01:59 1 second remaining', '12:02:03 Tea finished']);
});
