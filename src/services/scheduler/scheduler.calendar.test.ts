import { buildEveningSchedule, buildPlannedSchedule, EVERY_WEEKDAY, parseBerlinTime } from '@test/builders';
import { listSpeechTimestamps, listTimedSpeech } from '@test/audioLog';
import { launchApp, relaunchAt } from '@test/launchApp';

import type { Period } from '@/models/period';
import { DAY_MS } from '@/scheduling/localTime';

const START_ONLY: Partial<Period> = { durationSec: 60, finishEvent: 'none' };

function launchDailySchedule(now: string, startTime: string, periods = [START_ONLY]) {
  return launchApp({
    now: Date.parse(now),
    schedules: [buildPlannedSchedule('Daily', startTime, periods, { weekdays: EVERY_WEEKDAY })],
  });
}

describe('a weekly schedule', () => {
  it('restarts on each matching weekday, where 0 is Sunday', async () => {
    const { clock, device } = await launchApp({
      schedules: [buildPlannedSchedule('Walk', '15:00', [START_ONLY], { weekdays: [0, 1] })],
    });

    await clock.advanceTime(8 * DAY_MS);

    expect(listSpeechTimestamps(device)).toEqual([
      '2027-01-11T14:00:00.000Z',
      '2027-01-17T14:00:00.000Z',
      '2027-01-18T14:00:00.000Z',
    ]);
  });

  it('never starts while inactive', async () => {
    const { clock, speaker } = await launchApp({
      now: parseBerlinTime('15:00'),
      schedules: [buildEveningSchedule({ active: false })],
    });

    await clock.advanceTime(2 * DAY_MS);

    expect(speaker.spokenTexts).toEqual([]);
  });

  it('runs from Friday 23:30 past midnight and does not start on Saturday', async () => {
    const { clock, device } = await launchApp({
      now: parseBerlinTime('12:00', '2027-01-15'),
      schedules: [
        buildPlannedSchedule(
          'Night',
          '23:30',
          [{ durationSec: 5400, frequencySec: 1800, finishEvent: 'none' }],
          { weekdays: [5] },
        ),
      ],
    });

    await clock.advanceTime(3 * DAY_MS);

    expect(listTimedSpeech(device)).toEqual([
      '23:30:00 90 minutes remaining',
      '00:00:00 60 minutes remaining',
      '00:30:00 30 minutes remaining',
    ]);
  });

  it('skips a start that falls inside its own run', async () => {
    const schedule = buildPlannedSchedule(
      'Long',
      '15:00',
      [{ durationSec: 86_400, frequencySec: 3600 }, {}],
      { weekdays: [1, 2, 3] },
    );
    const { clock, services } = await launchApp({ schedules: [schedule] });

    await clock.advanceTime(5 * DAY_MS);

    expect(services.stores.history.getValue()).toMatchObject([
      { outcome: 'finished', startedAt: parseBerlinTime('15:00', '2027-01-13') },
      { outcome: 'finished', startedAt: parseBerlinTime('15:00', '2027-01-11') },
    ]);
  });
});

describe('daylight saving in Berlin', () => {
  it('starts 08:30 daily at 08:30 local on 2027-03-28', async () => {
    const { clock, device } = await launchDailySchedule('2027-03-27T00:00Z', '08:30');

    await clock.advanceTime(2 * DAY_MS);

    expect(listSpeechTimestamps(device)).toEqual(['2027-03-27T07:30:00.000Z', '2027-03-28T06:30:00.000Z']);
  });

  it('moves the skipped 02:30 on 2027-03-28 to 03:30', async () => {
    const { clock, device } = await launchDailySchedule('2027-03-27T12:00Z', '02:30');

    await clock.advanceTime(DAY_MS);

    expect(listTimedSpeech(device)).toEqual(['03:30:00 1 minute remaining']);
  });

  it('starts the repeated 02:30 on 2027-10-31 once, at the first instant', async () => {
    const { clock, device } = await launchDailySchedule('2027-10-30T12:00Z', '02:30');

    await clock.advanceTime(DAY_MS);

    expect(listSpeechTimestamps(device)).toEqual(['2027-10-31T00:30:00.000Z']);
  });

  it('measures a duration in real seconds', async () => {
    const { clock, device } = await launchDailySchedule('2027-03-27T12:00Z', '01:00', [
      { durationSec: 7200, frequencySec: 3600 },
    ]);

    await clock.advanceTime(DAY_MS);

    expect(listTimedSpeech(device).at(-1)).toBe('04:00:00 Daily finished');
  });
});

describe('a once-only schedule', () => {
  const once = buildEveningSchedule({ repeat: 'once', onceDate: '2027-01-11' });

  it.each([
    ['stays active while it runs', '16:59', true],
    ['turns inactive when it finishes', '17:00', false],
  ])('%s', async (_, time, active) => {
    const { clock, services } = await launchApp({ schedules: [once] });

    await clock.advanceTo(parseBerlinTime(time));

    expect(services.stores.schedules.getValue()).toMatchObject([{ active }]);
  });

  it('turns inactive when it is cancelled', async () => {
    const { clock, services } = await launchApp({ schedules: [once], now: parseBerlinTime('15:30') });

    services.controls.stopRun(once.id);
    await clock.advanceTime(0);

    expect(services.stores.schedules.getValue()).toMatchObject([{ active: false }]);
  });

  it('turns inactive when it is missed', async () => {
    const app = await launchApp({ schedules: [once] });

    const services = await relaunchAt(app, parseBerlinTime('18:00'));

    expect(services.stores.schedules.getValue()).toMatchObject([{ active: false }]);
  });
});

it('keeps a daily 24-hour schedule speaking every hour after a 23-hour day', async () => {
  const period = { durationSec: 86_400, mode: 'time', frequencySec: 3600, finishEvent: 'none' } as const;
  const { device, clock, log } = await launchApp({
    now: Date.parse('2027-03-28T22:30+02:00'),
    schedules: [buildPlannedSchedule('Chime', '00:00', [period], { weekdays: EVERY_WEEKDAY })],
  });
  log.events = [];

  await clock.advanceTime(4 * 3_600_000);

  expect(listTimedSpeech(device)).toEqual([
    '23:00:00 It is 23 hundred',
    '00:00:00 It is midnight',
    '01:00:00 It is oh 1 hundred',
    '02:00:00 It is oh 2 hundred',
  ]);
});
