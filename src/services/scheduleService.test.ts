import { buildEveningSchedule, buildManualSchedule, buildPeriod, parseBerlinTime } from '@test/builders';
import { listSpeechTimestamps, listTimedSpeech } from '@test/audioLog';
import { launchApp, relaunchAt, startManualRun } from '@test/launchApp';

const EVENING = buildEveningSchedule();

/** Returns the app on Monday at 15:05, with an empty event log. */
async function launchRunningEvening() {
  const app = await launchApp({ schedules: [EVENING], now: parseBerlinTime('15:00') });
  await app.clock.advanceTime(300_000);
  app.log.events = [];
  return app;
}

describe('saving', () => {
  it('stores the schedule with its periods in order', async () => {
    const app = await launchApp();
    await app.services.schedules.saveSchedule(
      buildManualSchedule(' Tea ', [{ label: 'Boil' }, { label: 'Steep' }]),
    );

    const { stores } = await relaunchAt(app, parseBerlinTime('13:00'));

    expect(stores.schedules.getValue()).toMatchObject([
      { name: 'Tea', periods: [{ label: 'Boil' }, { label: 'Steep' }] },
    ]);
  });

  it('arms a new planned schedule', async () => {
    const { device, services } = await launchApp();

    await services.schedules.saveSchedule(EVENING);

    expect(device.wakeUpTimer.armedAt).toBe(parseBerlinTime('15:00'));
  });

  it('starts a schedule whose start passes during the write', async () => {
    const { clock, device, services } = await launchApp({ now: parseBerlinTime('14:59:59.900') });
    device.storage.writeDurationMs = 200;

    void services.schedules.saveSchedule(EVENING);
    await clock.advanceTime(5000);

    expect(listTimedSpeech(device)).toEqual(['15:00:00 120 minutes remaining']);
  });

  it('is not blocked by an overlap', async () => {
    const { services } = await launchApp({ schedules: [EVENING] });

    await services.schedules.saveSchedule(buildEveningSchedule());

    expect(services.stores.schedules.getValue()).toHaveLength(2);
  });

  it('clears sound references that the period does not use', async () => {
    const { services } = await launchApp();

    await services.schedules.saveSchedule(buildManualSchedule('Tea', [{ recordId: 'gong' }]));

    expect(services.stores.schedules.getValue()).toMatchObject([{ periods: [{ recordId: null }] }]);
  });

  it('rejects an invalid draft', async () => {
    const { services } = await launchApp();

    await expect(services.schedules.saveSchedule({ ...EVENING, name: '' })).rejects.toThrow('nameRequired');
  });

  it('refuses the 51st schedule, also while the 50th is being written', async () => {
    const { services } = await launchApp({
      schedules: Array.from({ length: 49 }, () => buildEveningSchedule()),
    });

    void services.schedules.saveSchedule(buildEveningSchedule());

    await expect(services.schedules.saveSchedule(EVENING)).rejects.toThrow('errors.scheduleLimit');
  });

  it('rejects if the write fails', async () => {
    const { device, services } = await launchApp({ schedules: [EVENING] });
    device.storage.isWriteFailing = true;

    await expect(services.schedules.saveSchedule({ ...EVENING, name: 'Late' })).rejects.toThrow(
      'errors.storageWriteFailed',
    );
  });

  it('changes nothing if the write fails', async () => {
    const { device, services } = await launchApp({ schedules: [EVENING] });
    device.storage.isWriteFailing = true;

    await Promise.allSettled([services.schedules.saveSchedule({ ...EVENING, name: 'Late' })]);

    expect(services.stores.schedules.getValue()).toMatchObject([{ name: 'Evening' }]);
  });
});

describe('saving a running schedule', () => {
  it('rejoins a planned run by the new timetable', async () => {
    const { clock, device, services } = await launchRunningEvening();

    await services.schedules.saveSchedule({ ...EVENING, startTime: '14:02' });
    await clock.advanceTo(parseBerlinTime('15:12'));

    expect(listTimedSpeech(device)).toEqual([
      '15:05:00 57 minutes remaining',
      '15:12:00 50 minutes remaining',
    ]);
  });

  it('waits for a start that has moved into the future', async () => {
    const { clock, device, services } = await launchRunningEvening();

    await services.schedules.saveSchedule({ ...EVENING, startTime: '15:30' });
    await clock.advanceTo(parseBerlinTime('15:30'));

    expect(listTimedSpeech(device)).toEqual(['15:30:00 120 minutes remaining']);
  });

  it('restarts a manual run whose periods changed', async () => {
    const { clock, device, schedule, services } = await startManualRun([{}]);
    await clock.advanceTime(30_000);

    await services.schedules.saveSchedule({ ...schedule, periods: [buildPeriod({ durationSec: 60 })] });
    await clock.advanceTime(600_000);

    expect(listTimedSpeech(device).slice(1)).toEqual([
      '12:00:30 1 minute remaining',
      '12:01:30 Tea finished',
    ]);
  });

  it('changes only the name after a rename', async () => {
    const { clock, device, schedule, services } = await startManualRun([{ durationSec: 60 }]);
    await clock.advanceTime(30_000);

    await services.schedules.saveSchedule({ ...schedule, name: 'Coffee' });
    await clock.advanceTime(600_000);

    expect(listTimedSpeech(device).slice(1)).toEqual(['12:01:00 Coffee finished']);
  });
});

it('refuses to activate a once-only schedule whose span has ended', async () => {
  const schedule = buildEveningSchedule({ repeat: 'once', onceDate: '2027-01-10', active: false });
  const { services } = await launchApp({ schedules: [schedule] });

  await expect(services.schedules.setActive(schedule.id, true)).rejects.toThrow('validation.onceDatePassed');
});

describe('deleting', () => {
  it('cancels the run first', async () => {
    const { services } = await launchRunningEvening();

    await services.schedules.deleteSchedule(EVENING.id);

    expect(services.stores.history.getValue()).toMatchObject([
      { scheduleName: 'Evening', outcome: 'cancelled' },
    ]);
  });

  it('cancels a run that starts during the write', async () => {
    const { clock, device, services } = await launchApp({
      schedules: [EVENING],
      now: parseBerlinTime('14:59:59.900'),
    });
    device.storage.writeDurationMs = 200;

    void services.schedules.deleteSchedule(EVENING.id);
    await clock.advanceTime(1000);

    expect(services.stores.history.getValue()).toMatchObject([{ outcome: 'cancelled' }]);
  });

  it('disarms the wake-up', async () => {
    const { device, services } = await launchRunningEvening();

    await services.schedules.deleteSchedule(EVENING.id);

    expect(device.wakeUpTimer.armedAt).toBeNull();
  });

  it('leaves the schedule ID in the history only', async () => {
    const { clock, device, services } = await launchRunningEvening();

    await services.schedules.deleteSchedule(EVENING.id);
    await clock.advanceTime(0);

    const entries = [...device.storage.values].filter(([, value]) => value.includes(EVENING.id));
    expect(entries.map(([key]) => key)).toEqual(['history']);
  });
});

describe('Skip next', () => {
  async function skipMonday() {
    const app = await launchApp({ schedules: [EVENING] });
    await app.services.schedules.setSkippedStart(EVENING.id, parseBerlinTime('15:00'));
    return app;
  }

  it('omits one start, also across a relaunch inside its span', async () => {
    const app = await skipMonday();

    await relaunchAt(app, parseBerlinTime('15:30'));
    await app.clock.advanceTo(parseBerlinTime('15:00', '2027-01-12'));

    expect(listSpeechTimestamps(app.device)).toEqual(['2027-01-12T14:00:00.000Z']);
  });

  it('is not recorded as a missed start', async () => {
    const { stores } = await relaunchAt(await skipMonday(), parseBerlinTime('18:00'));

    expect(stores.history.getValue()).toEqual([]);
  });

  it('is reversible', async () => {
    const { services } = await skipMonday();

    await services.schedules.setSkippedStart(EVENING.id, null);

    expect(services.scheduler.nextStarts.getState().get(EVENING.id)).toBe(parseBerlinTime('15:00'));
  });
});
