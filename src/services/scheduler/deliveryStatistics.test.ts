import { buildEveningSchedule, parseBerlinTime } from '@test/builders';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import { launchApp, relaunchAt, startManualRun } from '@test/launchApp';

describe('the counts of a run with two announcements and a finish phrase', () => {
  it.each<[string, (device: FakeDevice) => void, number[]]>([
    ['on time when they begin 1 s late', ({ wakeUpTimer }) => (wakeUpTimer.latencyMs = 1000), [3, 0, 0]],
    [
      'late when they begin more than 1 s late',
      ({ wakeUpTimer }) => (wakeUpTimer.latencyMs = 1001),
      [1, 2, 0],
    ],
    ['missed when the engine refuses', ({ speaker }) => (speaker.state = 'failing'), [0, 0, 3]],
    ['zero during a call', ({ audioSession }) => (audioSession.hasCall = true), [0, 0, 0]],
  ])('are %s', async (_, prepareDevice, [onTimeCount, lateCount, missedCount]) => {
    const { clock, services } = await startManualRun([{ durationSec: 120 }], { prepareDevice });

    await clock.advanceTime(180_000);

    expect(services.stores.history.getValue()).toMatchObject([{ onTimeCount, lateCount, missedCount }]);
  });
});

it('records a finished run with its scheduled start and end', async () => {
  const { clock, services } = await launchApp({
    schedules: [buildEveningSchedule()],
    prepareDevice: ({ wakeUpTimer }) => (wakeUpTimer.latencyMs = 3),
  });

  await clock.advanceTo(parseBerlinTime('18:00'));

  expect(services.stores.history.getValue()).toMatchObject([
    {
      scheduleName: 'Evening',
      outcome: 'finished',
      startedAt: parseBerlinTime('15:00'),
      endedAt: parseBerlinTime('17:00'),
      onTimeCount: 13,
    },
  ]);
});

it('counts the announcements that passed during a force stop as missed', async () => {
  const app = await launchApp({ schedules: [buildEveningSchedule()] });

  const { stores } = await relaunchAt(app, parseBerlinTime('15:34'));
  await app.clock.advanceTo(parseBerlinTime('18:00'));

  expect(stores.history.getValue()).toMatchObject([{ onTimeCount: 9, lateCount: 1, missedCount: 3 }]);
});

it('counts nothing as missed or late when the user activates a schedule inside its span', async () => {
  const schedule = buildEveningSchedule({ active: false });
  const { clock, services } = await launchApp({ schedules: [schedule] });
  await clock.advanceTo(parseBerlinTime('15:34'));

  await services.schedules.setActive(schedule.id, true);
  await clock.advanceTo(parseBerlinTime('18:00'));

  expect(services.stores.history.getValue()).toMatchObject([
    { onTimeCount: 9, lateCount: 0, missedCount: 0 },
  ]);
});

it('records each missed start once', async () => {
  const app = await launchApp({ schedules: [buildEveningSchedule()] });

  await relaunchAt(app, parseBerlinTime('09:00', '2027-01-13'));
  const { stores } = await relaunchAt(app, parseBerlinTime('10:00', '2027-01-13'));

  expect(stores.history.getValue()).toMatchObject([
    { outcome: 'missedStart', startedAt: parseBerlinTime('15:00', '2027-01-12') },
    { outcome: 'missedStart', startedAt: parseBerlinTime('15:00', '2027-01-11') },
  ]);
});

it('records an alarm that timed out', async () => {
  const { clock, services } = await startManualRun([{ durationSec: 60, finishEvent: 'alarm' }]);

  await clock.advanceTime(120_000);

  expect(services.stores.history.getValue()).toMatchObject([
    { outcome: 'missedAlarm' },
    { outcome: 'finished' },
  ]);
});

it('records the round in which a run was stopped', async () => {
  const { clock, schedule, services } = await startManualRun([{ durationSec: 60 }], {
    schedule: { roundCount: 8 },
  });
  await clock.advanceTime(150_000);

  services.controls.stopRun(schedule.id);

  expect(services.stores.history.getValue()).toMatchObject([{ outcome: 'cancelled', roundNumber: 3 }]);
});
