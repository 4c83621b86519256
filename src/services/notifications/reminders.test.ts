import { buildEveningSchedule, EVERY_WEEKDAY, parseBerlinTime } from '@test/builders';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import { launchApp, startManualRun } from '@test/launchApp';

import { toLocalTime } from '@/scheduling/localTime';

const EVENING = buildEveningSchedule();

function listReminders({ notifier, clock }: FakeDevice): string[] {
  return notifier.reminders.map(({ dueAt, title }) => {
    const { date, time } = toLocalTime(dueAt, clock);
    return `${date} ${time} ${title}`;
  });
}

describe('on Android', () => {
  it('arms a reminder one minute after the next planned start', async () => {
    const { device } = await launchApp({ schedules: [EVENING] });

    expect(device.notifier.reminders).toMatchObject([
      { dueAt: parseBerlinTime('15:01'), title: 'Evening did not start', scheduleId: EVENING.id },
    ]);
  });

  it('replaces the reminder when the run starts', async () => {
    const { clock, device } = await launchApp({ schedules: [EVENING] });

    await clock.advanceTo(parseBerlinTime('15:00'));

    expect(listReminders(device)).toEqual(['2027-01-12 15:01 Evening did not start']);
  });

  it('cancels the reminder when the schedule is switched off', async () => {
    const { device, services } = await launchApp({ schedules: [EVENING] });

    await services.schedules.setActive(EVENING.id, false);

    expect(listReminders(device)).toEqual([]);
  });

  it('arms none for a period end', async () => {
    const { device } = await startManualRun([{}]);

    expect(listReminders(device)).toEqual([]);
  });
});

describe('on iOS', () => {
  function prepareDevice(device: FakeDevice): void {
    device.capabilities.backgroundMode = 'audioSession';
    device.clock.bootCount = null;
  }

  it('arms planned starts first, then period ends', async () => {
    const { device } = await launchApp({
      schedules: [buildEveningSchedule({ weekdays: [1, 4] })],
      prepareDevice,
    });

    expect(listReminders(device)).toEqual([
      '2027-01-11 15:00 Evening starts now',
      '2027-01-14 15:00 Evening starts now',
      '2027-01-18 15:00 Evening starts now',
      '2027-01-11 17:00 Evening',
    ]);
  });

  describe('with 50 daily schedules', () => {
    const schedules = Array.from({ length: 50 }, () => buildEveningSchedule({ weekdays: EVERY_WEEKDAY }));

    it('arms 60 reminders', async () => {
      const { device } = await launchApp({ schedules, prepareDevice });

      expect(new Set(device.notifier.reminders.map(({ id }) => id)).size).toBe(60);
    });

    it('arms a start of every schedule', async () => {
      const { device } = await launchApp({ schedules, prepareDevice });

      expect(new Set(device.notifier.reminders.map(({ scheduleId }) => scheduleId)).size).toBe(50);
    });
  });

  it('arms each period end that has a finish event, in every round', async () => {
    const { device } = await startManualRun([{}, { finishEvent: 'none' }], {
      schedule: { roundCount: 2 },
      prepareDevice,
    });

    expect(listReminders(device)).toEqual(['2027-01-11 12:10 Tea', '2027-01-11 12:30 Tea']);
  });

  it('cancels a period end that the app has announced', async () => {
    const { clock, device } = await startManualRun([{}, {}], { prepareDevice });

    await clock.advanceTime(600_000);

    expect(listReminders(device)).toEqual(['2027-01-11 12:20 Tea']);
  });

  it('cancels the period ends of a paused run', async () => {
    const { device, schedule, services } = await startManualRun([{}], { prepareDevice });

    services.controls.pauseRun(schedule.id);

    expect(listReminders(device)).toEqual([]);
  });

  it('moves the end of an extended period', async () => {
    const { device, schedule, services } = await startManualRun([{}], { prepareDevice });

    services.controls.extendPeriod(schedule.id);

    expect(listReminders(device)).toEqual(['2027-01-11 12:11 Tea']);
  });
});
