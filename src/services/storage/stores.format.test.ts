import { parseBerlinTime } from '@test/builders';
import { FakeDevice } from '@test/fakes/fakeDevice';
import { launchWithFixture, STORAGE_FIXTURE, writeStorageFixture } from '@test/fixtures/storageFixture';
import { listTimedAudio } from '@test/audioLog';

import type { StoredValue } from './storedValue';
import { Stores } from './stores';

describe('storage format 1', () => {
  it('has no unreadable, newer or corrupt key', async () => {
    const { services } = await launchWithFixture();

    expect(services.stores.database.status.getState()).toEqual({
      unreadableKeys: [],
      newerFormatKeys: [],
      hasCorruptData: false,
    });
  });

  it('resumes its run, its snoozed alarm and its planned schedule', async () => {
    const { clock, device } = await launchWithFixture();

    await clock.advanceTo(parseBerlinTime('15:01'));

    expect(listTimedAudio(device)).toEqual([
      '12:00:30 1 minute remaining',
      '12:01:27 3',
      '12:01:28 2',
      '12:01:29 1',
      '12:01:30 Boil finished',
      '12:01:31 sound',
      '12:02:30 sound',
      '12:04:00 Eggs finished',
      '12:04:01 alarmStart',
      '12:05:00 alarmStop',
      '15:00:00 sound',
      '15:00:01 120 minutes remaining',
    ]);
  });

  it('is what the stores write', async () => {
    const device = new FakeDevice(0);
    const { values } = device.storage;
    writeStorageFixture(device);
    const stores = new Stores(device);
    await stores.load();
    values.clear();

    await stores.schedules.save((schedules) => schedules);
    const { runs, alarms, history, sounds, settings, prompts } = stores;
    const storedValues: Pick<StoredValue<unknown>, 'save'>[] = [
      runs,
      alarms,
      history,
      sounds,
      settings,
      prompts,
    ];
    for (const storedValue of storedValues) await storedValue.save((value) => value);

    expect(Object.fromEntries([...values].map(([key, text]) => [key, JSON.parse(text)]))).toEqual(
      STORAGE_FIXTURE,
    );
  });
});
