import { unzipSync } from 'fflate';

import {
  buildManualSchedule,
  buildManualSchedules,
  buildSound,
  buildSounds,
  parseBerlinTime,
} from '@test/builders';
import { flushPromises } from '@test/fakes/fakeClock';
import {
  captureDeviceData,
  createArchive,
  exportArchive,
  openArchive,
  SAMPLE_DATA,
} from '@test/fixtures/backups';
import { launchApp } from '@test/launchApp';

const EXPORT_URI = 'file:///cache/backups/Hourcall-backup-2027-01-11.zip';

describe('exportBackup', () => {
  it('shares a zip file named after the local date', async () => {
    const { services, device } = await launchApp({ now: parseBerlinTime('00:30') });
    const shareFile = jest.spyOn(device.fileDialogs, 'shareFile');

    await services.backup.exportBackup();

    expect(shareFile).toHaveBeenCalledWith(EXPORT_URI, 'application/zip');
  });

  it('stores each entry without compression', async () => {
    const methods: Record<string, number> = {};

    unzipSync(await createArchive(), {
      filter({ name, compression }) {
        methods[name] = compression;
        return false;
      },
    });

    expect(methods).toEqual({
      'data.json': 0,
      'sounds/stretch.mp3': 0,
      'sounds/gong.mp3': 0,
      'manifest.json': 0,
    });
  });

  it('omits quick timers', async () => {
    const app = await launchApp(SAMPLE_DATA);
    app.services.schedules.startQuickTimer({ type: 'duration', durationSec: 300 });

    const { summary } = await openArchive(await launchApp(), await exportArchive(app));

    expect(summary.scheduleCount).toBe(2);
  });

  it('names the sounds whose file is missing', async () => {
    const { services, device } = await launchApp(SAMPLE_DATA);
    device.files.contents.delete('file:///documents/sounds/gong.mp3');

    expect(await services.backup.exportBackup()).toEqual({ missingSoundNames: ['Gong'] });
  });

  it('writes a valid backup although a used sound is missing', async () => {
    const archive = await createArchive({
      ...SAMPLE_DATA,
      prepareDevice: ({ files }) => files.contents.delete('file:///documents/sounds/stretch.mp3'),
    });

    const { summary } = await openArchive(await launchApp(), archive);

    expect(summary).toMatchObject({ scheduleCount: 2, soundCount: 1 });
  });

  it('writes a valid backup at the count and text limits', async () => {
    // JSON escapes a control character as six bytes, the most for one code point.
    const [name, message] = ['\u0001'.repeat(40), '\u0001'.repeat(200)];
    const id = 'x'.repeat(64);
    const period = {
      id,
      label: name,
      message,
      finishMessage: message,
      recordId: id,
      preSoundId: id,
      finishRecordId: id,
      alarmSoundId: id,
    };
    const archive = await createArchive({
      schedules: Array.from({ length: 50 }, () => buildManualSchedule(name, Array(30).fill(period))),
      sounds: buildSounds(100, { name }),
    });

    const { summary } = await openArchive(await launchApp(), archive);

    expect(summary).toMatchObject({ newScheduleCount: 50, newSoundCount: 100 });
  });

  it('writes a valid backup when the clock is set to 1970', async () => {
    const { summary } = await openArchive(await launchApp(), await createArchive({ now: 1000 }));

    expect(summary.createdAt).toBe(1000);
  });

  it('refuses more schedules than a restore accepts', async () => {
    const { services } = await launchApp({ schedules: buildManualSchedules(51) });

    await expect(services.backup.exportBackup()).rejects.toMatchObject({
      messageKey: 'errors.scheduleLimit',
    });
  });

  describe('on a disk that becomes full', () => {
    function launchWithSmallDisk() {
      return launchApp({ prepareDevice: ({ files }) => (files.capacityBytes = 400) });
    }

    it('rejects with errors.diskFull', async () => {
      const { services } = await launchWithSmallDisk();

      await expect(services.backup.exportBackup()).rejects.toMatchObject({ messageKey: 'errors.diskFull' });
    });

    it('deletes the partial archive', async () => {
      const { services, device } = await launchWithSmallDisk();

      await Promise.allSettled([services.backup.exportBackup()]);

      expect(device.files.listUris()).toEqual([]);
    });
  });

  it('yields to timers while it writes a large sound', async () => {
    const { services, device, clock } = await launchApp({
      sounds: [buildSound('Song', { sizeBytes: 1_000_000 })],
    });
    void services.backup.exportBackup();
    await flushPromises();
    expect(device.fileDialogs.sharedBytes).toBeUndefined();

    await clock.advanceTime(0);

    expect(device.fileDialogs.sharedBytes).toBeDefined();
  });

  it('keeps the archive for the receiving app until the next launch', async () => {
    const { services, device, appProcess } = await launchApp();
    await services.backup.exportBackup();
    expect(device.files.listUris()).toEqual([EXPORT_URI]);

    appProcess.killProcess();
    await appProcess.launchProcess();

    expect(device.files.listUris()).toEqual([]);
  });
});

describe('openBackup', () => {
  it('resolves to null when the picker is cancelled', async () => {
    const { services } = await launchApp();

    expect(await services.backup.openBackup()).toBeNull();
  });

  it('summarizes what the backup contains and what is new', async () => {
    const app = await launchApp({
      schedules: [buildManualSchedule('My tea', [{}], { id: 'tea' })],
      sounds: [buildSound('Gong')],
    });

    const { summary } = await openArchive(
      app,
      await createArchive({ ...SAMPLE_DATA, now: parseBerlinTime('09:00') }),
    );

    expect(summary).toEqual({
      createdAt: parseBerlinTime('09:00'),
      scheduleCount: 2,
      newScheduleCount: 1,
      soundCount: 2,
      newSoundCount: 1,
    });
  });

  it('changes nothing when the backup is closed without a restore', async () => {
    const app = await launchApp();
    const previousData = captureDeviceData(app.device);
    const backup = await openArchive(app, await createArchive());

    await Promise.all([backup.close(), backup.close()]);

    expect(captureDeviceData(app.device)).toEqual(previousData);
  });
});

it.each(['exportBackup', 'openBackup'] as const)(
  '%s refuses while stored data is unreadable',
  async (method) => {
    const { services } = await launchApp({
      ...SAMPLE_DATA,
      prepareDevice: ({ storage }) => storage.unreadableKeys.add('schedule:tea'),
    });

    await expect(services.backup[method]()).rejects.toMatchObject({
      messageKey: 'errors.backupStorageUnreadable',
    });
  },
);
