import {
  buildEveningSchedule,
  buildManualSchedule,
  buildManualSchedules,
  buildSound,
  buildSounds,
  parseBerlinTime,
} from '@test/builders';
import {
  captureDeviceData,
  createArchive,
  openArchive,
  restoreArchive,
  SAMPLE_DATA,
} from '@test/fixtures/backups';
import { launchApp, type LaunchOptions } from '@test/launchApp';

async function launchAndRestore(options: LaunchOptions = {}, backupData: LaunchOptions = SAMPLE_DATA) {
  const app = await launchApp(options);
  await restoreArchive(app, await createArchive(backupData));
  return { ...app, stores: app.services.stores };
}

describe('restored schedules', () => {
  it('are armed and play their recording', async () => {
    const { clock, log } = await launchAndRestore();

    await clock.advanceTo(parseBerlinTime('15:00'));

    expect(log.listAudio()).toEqual(['sound: stretch.mp3']);
  });

  it('have no missed starts from before the restore', async () => {
    const { stores } = await launchAndRestore({ now: parseBerlinTime('12:00', '2027-01-15') });

    expect(stores.history.getValue()).toEqual([]);
  });

  it('turn inactive when their only date has passed', async () => {
    const schedules = [buildEveningSchedule({ repeat: 'once', onceDate: '2027-01-12' })];

    const { stores } = await launchAndRestore({ now: parseBerlinTime('12:00', '2027-01-15') }, { schedules });

    expect(stores.schedules.getValue()).toMatchObject([{ active: false }]);
  });

  it('do not replace a schedule with the same ID', async () => {
    const { stores } = await launchAndRestore({
      schedules: [buildManualSchedule('My tea', [{}], { id: 'tea' })],
    });

    expect(stores.schedules.getValue()).toMatchObject([{ name: 'Evening' }, { name: 'My tea' }]);
  });
});

describe('restored sounds', () => {
  it.each([
    ['ID', buildSound('Gong', { durationMs: 777 })],
    ['file path', buildSound('Bell', { durationMs: 777, filePath: 'sounds/gong.mp3' })],
  ])('do not replace a sound with the same %s', async (_field, sound) => {
    const { stores, device } = await launchAndRestore({ sounds: [sound] });

    expect(stores.sounds.getValue()).toContainEqual(sound);
    expect(device.files.decodeDurationMs('file:///documents/sounds/gong.mp3')).toBe(777);
  });

  it('supply the missing file of a stored sound, which keeps its name', async () => {
    const { services, stores } = await launchAndRestore({
      sounds: [buildSound('Gong', { name: 'My gong' })],
      prepareDevice: ({ files }) => files.contents.clear(),
    });

    expect(await services.sounds.findMissingSoundIds()).toEqual([]);
    expect(stores.sounds.getValue()).toMatchObject([{ name: 'My gong' }, { name: 'Stretch' }]);
  });
});

describe('settings', () => {
  it.each([
    [true, 1.5],
    [false, 1],
  ])('withSettings %s leaves the rate at %d', async (withSettings, expectedRate) => {
    const app = await launchApp();

    await restoreArchive(app, await createArchive(), { withSettings });

    expect(app.services.stores.settings.getValue().rate).toBe(expectedRate);
  });

  it('keep an engine that this device has', async () => {
    const { stores } = await launchAndRestore({}, { settings: { engineId: 'engine.espeak' } });

    expect(stores.settings.getValue().engineId).toBe('engine.espeak');
  });

  it('select the default engine instead of one that this device lacks', async () => {
    const { stores } = await launchAndRestore(
      {},
      { settings: { engineId: 'engine.other', voiceId: 'anna' } },
    );

    expect(stores.settings.getValue()).toMatchObject({ engineId: '', voiceId: '' });
  });
});

describe('limits', () => {
  it('accept a result of exactly 50 schedules and 100 sounds beside a quick timer', async () => {
    const app = await launchApp({ schedules: buildManualSchedules(48), sounds: buildSounds(98) });
    app.services.schedules.startQuickTimer({ type: 'duration', durationSec: 300 });

    await expect(restoreArchive(app, await createArchive())).resolves.toBeUndefined();
  });

  it.each([
    ['errors.backupScheduleLimit', { schedules: buildManualSchedules(49) }],
    ['errors.backupSoundLimit', { sounds: buildSounds(99) }],
  ])('cause %s when the backup is opened', async (messageKey, options) => {
    await expect(openArchive(await launchApp(options), await createArchive())).rejects.toMatchObject({
      messageKey,
    });
  });

  it('include the size of the library', async () => {
    const app = await launchApp();
    await app.services.stores.sounds.save(() =>
      buildSounds(9).map((sound) => ({ ...sound, sizeBytes: 50_000_000 })),
    );

    await expect(openArchive(app, await createArchive())).rejects.toMatchObject({
      messageKey: 'errors.soundLibraryFull',
    });
  });

  it('are checked again at the restore', async () => {
    const app = await launchApp({ schedules: buildManualSchedules(48) });
    const backup = await openArchive(app, await createArchive());
    await app.services.schedules.saveSchedule(buildManualSchedule('Pasta', [{}]));

    await expect(backup.restore({ withSettings: false })).rejects.toMatchObject({
      messageKey: 'errors.backupScheduleLimit',
    });
  });
});

describe('restore', () => {
  it('changes nothing when the disk is full', async () => {
    const archive = await createArchive();
    const app = await launchApp({
      prepareDevice: ({ files }) => (files.capacityBytes = archive.length + 100),
    });
    const previousData = captureDeviceData(app.device);

    await expect(restoreArchive(app, archive)).rejects.toMatchObject({ messageKey: 'errors.diskFull' });

    expect(captureDeviceData(app.device)).toEqual(previousData);
  });

  it('can be repeated after a failed write', async () => {
    const app = await launchApp();
    const backup = await openArchive(app, await createArchive());
    app.device.storage.isWriteFailing = true;
    await expect(backup.restore({ withSettings: true })).rejects.toMatchObject({
      messageKey: 'errors.storageWriteFailed',
    });
    app.device.storage.isWriteFailing = false;

    await backup.restore({ withSettings: true });

    expect(app.services.stores.sounds.getValue()).toEqual(SAMPLE_DATA.sounds);
  });

  it('adds each sound once when called twice in quick succession', async () => {
    const app = await launchApp();
    const backup = await openArchive(app, await createArchive());

    await Promise.all([backup.restore({ withSettings: true }), backup.restore({ withSettings: true })]);

    expect(app.services.stores.sounds.getValue()).toEqual(SAMPLE_DATA.sounds);
  });

  it('completes when the backup is closed meanwhile', async () => {
    const app = await launchApp();
    const backup = await openArchive(app, await createArchive());

    await Promise.all([backup.restore({ withSettings: true }), backup.close()]);

    expect(app.device.files.listUris()).toEqual([
      'file:///documents/sounds/gong.mp3',
      'file:///documents/sounds/stretch.mp3',
    ]);
  });
});
