import { buildSounds, parseBerlinTime } from '@test/builders';
import { createSoundBytes } from '@test/fakes/fakeFiles';
import { launchApp, type LaunchOptions } from '@test/launchApp';

interface ImportOptions extends LaunchOptions {
  name?: string;
  bytes?: Uint8Array;
}

async function launchWithSelection({
  name = 'Gong.mp3',
  bytes = createSoundBytes(3000),
  ...options
}: ImportOptions = {}) {
  const app = await launchApp(options);
  app.device.fileDialogs.selection = { name, bytes };
  return app;
}

describe('importSound', () => {
  it('stores a record that describes the picked file', async () => {
    const { services } = await launchWithSelection();

    const sound = await services.sounds.importSound();

    expect(services.stores.sounds.getValue()).toEqual([
      {
        id: sound?.id,
        kind: 'imported',
        name: 'Gong',
        filePath: `sounds/${sound?.id}.mp3`,
        durationMs: 3000,
        sizeBytes: 64,
        createdAt: parseBerlinTime('12:00'),
      },
    ]);
  });

  it('keeps one copy, under a path without the display name', async () => {
    const { services, device } = await launchWithSelection({ name: '../100% #1 🎵 朝.WAV' });

    const sound = await services.sounds.importSound();

    expect(device.files.listUris()).toEqual([`file:///documents/sounds/${sound?.id}.wav`]);
  });

  it('corrects the extension before probing', async () => {
    const { services, device } = await launchWithSelection({ bytes: new TextEncoder().encode('fLaC....') });
    const getDurationMs = jest.spyOn(device.soundProbe, 'getDurationMs').mockResolvedValue(1000);

    await services.sounds.importSound();

    expect(getDurationMs).toHaveBeenCalledWith(expect.stringMatching(/\.flac$/));
  });

  it('uses the default name when the file name has no text', async () => {
    const { services } = await launchWithSelection({ name: ' .mp3' });

    expect(await services.sounds.importSound()).toMatchObject({ name: 'Imported sound' });
  });

  it('resolves to null when the picker is cancelled', async () => {
    const { services } = await launchApp();

    expect(await services.sounds.importSound()).toBeNull();
  });

  it('accepts a file of exactly 50 MB', async () => {
    const bytes = Buffer.concat([createSoundBytes(3000)], 50_000_000);
    const { services } = await launchWithSelection({ bytes });

    expect(await services.sounds.importSound()).toMatchObject({ sizeBytes: 50_000_000 });
  });

  it('accepts the 100th sound', async () => {
    const { services } = await launchWithSelection({ sounds: buildSounds(99) });

    expect(await services.sounds.importSound()).toMatchObject({ name: 'Gong' });
  });
});

describe.each<[string, string, ImportOptions]>([
  ['an empty file', 'errors.soundEmpty', { bytes: new Uint8Array() }],
  ['an undecodable file', 'errors.soundUndecodable', { bytes: new TextEncoder().encode('%PDF-1.7') }],
  ['a file over 50 MB', 'errors.soundTooLarge', { bytes: new Uint8Array(50_000_001) }],
  ['100 stored sounds', 'errors.soundLimit', { sounds: buildSounds(100) }],
  [
    'a library that would exceed 450 MB',
    'errors.soundLibraryFull',
    {
      prepareDevice({ storage }) {
        const data = buildSounds(9).map((sound) => ({ ...sound, sizeBytes: 50_000_000 }));
        storage.values.set('sounds', JSON.stringify({ version: 1, data }));
      },
    },
  ],
  ['too little free space', 'errors.diskFull', { prepareDevice: ({ files }) => (files.capacityBytes = 100) }],
  [
    'a disk that fills up during the copy',
    'errors.diskFull',
    {
      prepareDevice({ files }) {
        files.capacityBytes = 100;
        jest.spyOn(files, 'getFreeBytes').mockResolvedValueOnce(1e9);
      },
    },
  ],
  [
    'a failed copy',
    'errors.fileFailed',
    { prepareDevice: ({ files }) => jest.spyOn(files, 'copyFile').mockRejectedValue(new Error('EIO')) },
  ],
  [
    'a failed picker',
    'errors.fileFailed',
    {
      prepareDevice: ({ fileDialogs }) =>
        jest.spyOn(fileDialogs, 'pickFile').mockRejectedValue(new Error('EIO')),
    },
  ],
  [
    'a failed write',
    'errors.storageWriteFailed',
    { prepareDevice: ({ storage }) => (storage.isWriteFailing = true) },
  ],
  [
    'an unreadable sound list',
    'errors.storageProtected',
    { prepareDevice: ({ storage }) => storage.unreadableKeys.add('sounds') },
  ],
])('importSound with %s', (_description, messageKey, options) => {
  it(`rejects with ${messageKey}`, async () => {
    const { services } = await launchWithSelection(options);

    await expect(services.sounds.importSound()).rejects.toMatchObject({ messageKey });
  });

  it('leaves no new file', async () => {
    const { services, device } = await launchWithSelection(options);
    const previousUris = device.files.listUris();

    await Promise.allSettled([services.sounds.importSound()]);

    expect(device.files.listUris()).toEqual(previousUris);
  });
});
