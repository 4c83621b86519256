import { buildEveningSchedule, buildSound, parseBerlinTime } from '@test/builders';
import { createSoundBytes } from '@test/fakes/fakeFiles';
import { launchApp, type LaunchOptions } from '@test/launchApp';

const GONG_URI = 'file:///documents/sounds/gong.mp3';
const ORPHAN_URI = 'file:///documents/sounds/orphan.mp3';

function launchWithOrphan({ prepareDevice, ...options }: LaunchOptions = {}) {
  return launchApp({
    ...options,
    sounds: [buildSound('Gong')],
    prepareDevice(device) {
      device.files.contents.set(ORPHAN_URI, createSoundBytes(1000));
      prepareDevice?.(device);
    },
  });
}

describe('the cleanup after launch', () => {
  it('deletes only the files that no sound refers to', async () => {
    const { device } = await launchWithOrphan();

    expect(device.files.listUris()).toEqual([GONG_URI]);
  });

  it.each<[string, LaunchOptions['prepareDevice']]>([
    ['the sound list is unreadable', ({ storage }) => storage.unreadableKeys.add('sounds')],
    [
      'the sound list has a newer format',
      ({ storage }) => storage.values.set('sounds', '{"version":2,"data":[]}'),
    ],
    ['the sound list is corrupt', ({ storage }) => storage.values.set('sounds', '{')],
    ['an earlier launch left a recovery copy', ({ storage }) => storage.values.set('recovery:sounds:1', '{')],
    ['the app is in the background', ({ lifecycle }) => lifecycle.setForeground(false)],
  ])('deletes nothing when %s', async (_description, prepareDevice) => {
    const { device, clock } = await launchWithOrphan({ prepareDevice });

    await clock.advanceTime(60_000);

    expect(device.files.listUris()).toEqual([GONG_URI, ORPHAN_URI]);
  });

  it('waits for the end of the speech that is due at launch', async () => {
    const { device, clock } = await launchWithOrphan({
      now: parseBerlinTime('15:00'),
      schedules: [buildEveningSchedule()],
    });
    expect(device.files.listUris()).toContain(ORPHAN_URI);

    await clock.advanceTime(5000);

    expect(device.files.listUris()).not.toContain(ORPHAN_URI);
  });

  it('keeps the file of an import that is in progress', async () => {
    const { device, services, clock } = await launchApp({
      prepareDevice: ({ lifecycle }) => lifecycle.setForeground(false),
    });
    device.fileDialogs.selection = { name: 'Bell.mp3', bytes: createSoundBytes(1000) };
    device.soundProbe.getDurationMs = () =>
      new Promise((resolve) => clock.startTimeout(() => resolve(1000), 500));
    const pendingImport = services.sounds.importSound();
    await clock.advanceTime(100);

    device.lifecycle.setForeground(true);
    await clock.advanceTime(1000);

    expect(device.files.listUris()).toEqual([`file:///documents/${(await pendingImport)?.filePath}`]);
  });
});
