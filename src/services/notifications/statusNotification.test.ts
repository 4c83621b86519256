import { buildEveningSchedule, buildManualSchedule, parseBerlinTime } from '@test/builders';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import { launchApp, pressNotificationAction, startManualRun, startManualRuns } from '@test/launchApp';

const PASTA = buildManualSchedule('Pasta', [{}]);
const RICE = buildManualSchedule('Rice', [{}]);

function listActionLabels({ notifier }: FakeDevice) {
  return notifier.status?.actions.map((action) => action.label);
}

it('counts the running schedules', async () => {
  const { log } = await startManualRuns([PASTA, RICE]);

  expect(log.listEvents('notification').map(({ text }) => text)).toEqual([
    '1 schedule running',
    '2 schedules running',
  ]);
});

it('lists a paused run separately', async () => {
  const { device, services } = await startManualRuns([PASTA, RICE]);

  services.controls.pauseRun(PASTA.id);

  expect(device.notifier.status).toMatchObject({
    title: '1 schedule running',
    body: 'Rice, until 12:10\nPaused: Pasta',
  });
});

it('shows the current period and its end', async () => {
  const { clock, device } = await startManualRun([{ label: 'Boil' }, { label: 'Steep' }]);

  await clock.advanceTime(600_000);

  expect(device.notifier.status?.body).toBe('Tea · Steep, until 12:20');
});

it('follows each skip during a pause', async () => {
  const { device, schedule, services } = await startManualRun([{}, {}, { label: 'Pour' }]);
  services.controls.pauseRun(schedule.id);

  services.controls.skipPeriod(schedule.id);
  services.controls.skipPeriod(schedule.id);

  expect(device.notifier.status?.body).toBe('Paused: Tea · Pour');
});

it('shows the end in the new time zone after a change', async () => {
  const { clock, device } = await startManualRun([{}]);

  clock.setTimeZone('Europe/London');

  expect(device.notifier.status?.body).toBe('Tea, until 11:10');
});

it('is removed when the last run ends', async () => {
  const { clock, device } = await startManualRun([{}]);

  await clock.advanceTime(600_000);

  expect(device.notifier.status).toBeNull();
});

it('is not posted again for an announcement', async () => {
  const { clock, device } = await startManualRun([{}]);
  const showStatus = jest.spyOn(device.notifier, 'showStatus');

  await clock.advanceTime(590_000);

  expect(showStatus).not.toHaveBeenCalled();
});

it('reports no pending events while everything is paused', async () => {
  const { device } = await startManualRun([{}]);

  await pressNotificationAction(device, 'pause');

  expect(device.notifier.status).toMatchObject({ title: '1 schedule paused', hasPendingEvents: false });
});

it('names a ringing alarm', async () => {
  const { clock, device } = await startManualRun([{ finishEvent: 'alarm' }]);

  await clock.advanceTime(600_000);

  expect(device.notifier.status).toMatchObject({ title: 'Alarm: Tea', isAlarmRinging: true });
});

it('offers Dismiss and Snooze while an alarm rings', async () => {
  const { clock, device } = await startManualRun([{ finishEvent: 'alarm' }]);

  await clock.advanceTime(600_000);

  expect(listActionLabels(device)).toEqual(['Dismiss', 'Snooze']);
});

it('reports pending events during the timing test on a device without a service', async () => {
  const { device, services } = await launchApp({
    prepareDevice: ({ capabilities }) => (capabilities.backgroundMode = 'audioSession'),
  });

  services.controls.startTimingTest();

  expect(device.notifier.status?.hasPendingEvents).toBe(true);
});

describe('the actions', () => {
  it.each([
    [['Pause', 'Stop'], []],
    [['Resume', 'Stop'], ['pause']],
    [
      ['Pause', 'Stop'],
      ['pause', 'resume'],
    ],
  ] as const)('are %j for one manual run after the presses %j', async (expectedLabels, actionIds) => {
    const { device } = await startManualRun([{}]);

    for (const actionId of actionIds) await pressNotificationAction(device, actionId);

    expect(listActionLabels(device)).toEqual(expectedLabels);
  });

  it('are only Stop for two runs', async () => {
    const { device } = await startManualRuns([PASTA, RICE]);

    expect(listActionLabels(device)).toEqual(['Stop']);
  });

  it('are only Stop for a planned run', async () => {
    const { device } = await launchApp({
      now: parseBerlinTime('15:00'),
      schedules: [buildEveningSchedule()],
    });

    expect(listActionLabels(device)).toEqual(['Stop']);
  });
});
