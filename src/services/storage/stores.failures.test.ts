import { buildEveningSchedule, parseBerlinTime } from '@test/builders';
import { launchWithFixture, STORAGE_FIXTURE } from '@test/fixtures/storageFixture';
import { listTimedSpeech } from '@test/audioLog';
import { launchApp, relaunchAt, startManualRun } from '@test/launchApp';

const EVENING = buildEveningSchedule();

describe.each(Object.keys(STORAGE_FIXTURE))('key %s', (key) => {
  it('is not overwritten while it cannot be read', async () => {
    const { clock, device } = await launchWithFixture(({ storage }) => storage.unreadableKeys.add(key));

    await clock.advanceTo(parseBerlinTime('18:00'));

    expect(device.storage.values.get(key)).toBe(JSON.stringify(STORAGE_FIXTURE[key]));
  });

  it('is not overwritten or reset in a newer format', async () => {
    const { clock, device, services } = await launchWithFixture(({ storage }) =>
      storage.values.set(key, '{"version":2,"content":[]}'),
    );

    await services.stores.database.resetUnreadableKeys();
    await clock.advanceTo(parseBerlinTime('18:00'));

    expect(device.storage.values.get(key)).toBe('{"version":2,"content":[]}');
  });
});

describe('a failed read', () => {
  function launchWithUnreadableKey(key: string) {
    return launchApp({
      schedules: [EVENING],
      prepareDevice: ({ storage }) => storage.unreadableKeys.add(key),
    });
  }

  it('refuses an edit of that key', async () => {
    const { services } = await launchWithUnreadableKey('sounds');

    await expect(services.stores.sounds.save(() => [])).rejects.toThrow('errors.storageProtected');
  });

  it('permits the edit after a confirmed reset', async () => {
    const { services } = await launchWithUnreadableKey('sounds');

    await services.stores.database.resetUnreadableKeys();

    await expect(services.stores.sounds.save(() => [])).resolves.toBeUndefined();
  });

  it('is retried automatically, so that the schedule still starts', async () => {
    const { clock, device } = await launchWithUnreadableKey(`periods:${EVENING.id}`);

    device.storage.unreadableKeys.clear();
    await clock.advanceTo(parseBerlinTime('15:00'));

    expect(listTimedSpeech(device)).toEqual(['15:00:00 120 minutes remaining']);
  });

  it('causes 10 wake-ups in a day if it never succeeds', async () => {
    const { clock, device } = await launchWithUnreadableKey(`periods:${EVENING.id}`);

    await clock.advanceTime(86_400_000);

    expect(device.wakeUpTimer.wakeUpCount).toBe(10);
  });

  it('keeps the run of an unreadable schedule until a retry succeeds', async () => {
    const { clock, device, services } = await launchWithFixture(({ storage }) =>
      storage.unreadableKeys.add('schedule:tea'),
    );
    device.storage.unreadableKeys.clear();

    await services.scheduler.retryStorage();
    await clock.advanceTime(30_000);

    expect(listTimedSpeech(device)).toEqual(['12:00:30 1 minute remaining']);
  });

  it('merges the stored runs with those started in the meantime', async () => {
    const { device, services } = await launchWithFixture(({ storage }) => storage.unreadableKeys.add('runs'));
    const timer = services.schedules.startQuickTimer({ type: 'duration', durationSec: 60 });
    device.storage.unreadableKeys.clear();

    await services.scheduler.retryStorage();

    expect(services.stores.runs.getValue().runs).toMatchObject([
      { scheduleId: 'tea' },
      { scheduleId: timer.id },
    ]);
  });

  it('does not restore a planned run that was stopped in the meantime', async () => {
    const app = await launchApp({ schedules: [EVENING], now: parseBerlinTime('15:00') });
    app.device.storage.unreadableKeys.add('runs');
    const { controls, scheduler, stores } = await relaunchAt(app, parseBerlinTime('15:05'));
    controls.stopRun(EVENING.id);
    app.device.storage.unreadableKeys.clear();

    await scheduler.retryStorage();

    expect(stores.runs.getValue().runs).toEqual([]);
  });

  it('of the key listing still prevents cleanup after a reset', async () => {
    const { services } = await launchWithFixture(({ storage }) =>
      jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('getAllKeys failed')),
    );

    await services.stores.database.resetUnreadableKeys();

    expect(services.stores.database.isFullyRead()).toBe(false);
  });
});

describe('a failed write', () => {
  function startRunOnFullDisk() {
    return startManualRun([{ durationSec: 120 }], {
      prepareDevice: ({ storage }) => (storage.isWriteFailing = true),
    });
  }

  it('never stops speech', async () => {
    const { clock, speaker } = await startRunOnFullDisk();

    await clock.advanceTime(120_000);

    expect(speaker.spokenTexts).toEqual(['2 minutes remaining', '1 minute remaining', 'Tea finished']);
  });

  it('is reported until a retry succeeds', async () => {
    const { device, services } = await startRunOnFullDisk();
    const { hasUnsavedChanges } = services.stores.runs;
    const wasReported = hasUnsavedChanges.getState();
    device.storage.isWriteFailing = false;

    await services.scheduler.retryStorage();

    expect([wasReported, hasUnsavedChanges.getState()]).toEqual([true, false]);
  });
});

describe('a slow write', () => {
  function startRunOnSlowDisk() {
    return startManualRun([{ durationSec: 20, frequencySec: 10 }], {
      prepareDevice: ({ storage }) => (storage.writeDurationMs = 15_000),
    });
  }

  it('never delays speech', async () => {
    const { clock, device } = await startRunOnSlowDisk();

    await clock.advanceTime(20_000);

    expect(listTimedSpeech(device)).toEqual([
      '12:00:00 20 seconds remaining',
      '12:00:10 10 seconds remaining',
      '12:00:20 Tea finished',
    ]);
  });

  it('holds the wake lock', async () => {
    const { clock, device } = await startRunOnSlowDisk();

    await clock.advanceTime(5000);

    expect(device.wakeLock.holds.size).toBeGreaterThan(0);
  });

  it('ends with the latest state stored', async () => {
    const app = await startRunOnSlowDisk();
    await app.clock.advanceTo(parseBerlinTime('12:05'));

    const { stores } = await relaunchAt(app, parseBerlinTime('12:05'));

    expect(stores.history.getValue()).toMatchObject([{ outcome: 'finished', onTimeCount: 3 }]);
  });
});
