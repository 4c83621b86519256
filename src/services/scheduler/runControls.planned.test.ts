import { buildEveningSchedule, buildManualSchedule, parseBerlinTime } from '@test/builders';
import { listSpeechTimestamps, listTimedSpeech } from '@test/audioLog';
import { launchApp, pressNotificationAction, relaunchAt } from '@test/launchApp';

const EVENING = buildEveningSchedule();
const TEA = buildManualSchedule('Tea', [{}]);
const TUESDAY_START = parseBerlinTime('15:00', '2027-01-12');

/** Returns the app on Monday at 15:05, with an empty event log. */
async function launchRunningEvening() {
  const app = await launchApp({ schedules: [EVENING, TEA] });
  await app.clock.advanceTo(parseBerlinTime('15:05'));
  app.log.events = [];
  return app;
}

describe('stopping a planned run', () => {
  it('cancels that occurrence only', async () => {
    const { clock, device, services } = await launchRunningEvening();

    services.controls.stopRun(EVENING.id);
    await clock.advanceTo(TUESDAY_START);

    expect(listSpeechTimestamps(device)).toEqual(['2027-01-12T14:00:00.000Z']);
  });

  it('keeps the schedule active', async () => {
    const { clock, services } = await launchRunningEvening();

    services.controls.stopRun(EVENING.id);
    await clock.advanceTime(0);

    expect(services.stores.schedules.findSchedule(EVENING.id)?.active).toBe(true);
  });

  it('persists across a relaunch', async () => {
    const app = await launchRunningEvening();
    app.services.controls.stopRun(EVENING.id);
    await app.clock.advanceTime(0);

    const { stores } = await relaunchAt(app, parseBerlinTime('15:30'));

    expect(stores.runs.getValue().runs).toEqual([]);
  });

  it('persists across a rename', async () => {
    const { services } = await launchRunningEvening();
    services.controls.stopRun(EVENING.id);

    await services.schedules.saveSchedule({ ...EVENING, name: 'Late' });

    expect(services.stores.runs.getValue().runs).toEqual([]);
  });

  it('is undone by switching the schedule off and on', async () => {
    const { clock, device, services } = await launchRunningEvening();
    services.controls.stopRun(EVENING.id);
    await clock.advanceTo(parseBerlinTime('15:35'));

    await services.schedules.setActive(EVENING.id, false);
    await services.schedules.setActive(EVENING.id, true);
    await clock.advanceTime(0);

    expect(listTimedSpeech(device)).toEqual(['15:35:00 85 minutes remaining']);
  });
});

it('cancels a run when its schedule is switched off', async () => {
  const { services } = await launchRunningEvening();

  await services.schedules.setActive(EVENING.id, false);

  expect(services.stores.history.getValue()).toMatchObject([{ outcome: 'cancelled' }]);
});

it('does not repeat a spoken announcement when the schedule is switched off and on', async () => {
  const { clock, device, services } = await launchRunningEvening();

  await Promise.all([false, true].map((active) => services.schedules.setActive(EVENING.id, active)));
  await clock.advanceTo(parseBerlinTime('15:10'));

  expect(listTimedSpeech(device)).toEqual(['15:10:00 110 minutes remaining']);
});

it.each(['pauseRun', 'skipPeriod', 'extendPeriod'] as const)(
  'ignores %s on a planned run',
  async (control) => {
    const { clock, device, services } = await launchRunningEvening();

    services.controls[control](EVENING.id);
    await clock.advanceTo(parseBerlinTime('15:10'));

    expect(listTimedSpeech(device)).toEqual(['15:10:00 110 minutes remaining']);
  },
);

it('cancels all current runs and keeps future occurrences on Stop in the notification', async () => {
  const { clock, device, services } = await launchRunningEvening();
  services.controls.startRun(TEA.id);

  await pressNotificationAction(device, 'stop');
  await clock.advanceTo(TUESDAY_START);

  expect(listSpeechTimestamps(device)).toEqual(['2027-01-12T14:00:00.000Z']);
});
