import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  captureDeviceData,
  createArchive,
  editData,
  editManifest,
  openArchive,
  restoreArchive,
  SAMPLE_DATA,
} from '@test/fixtures/backups';
import { launchApp } from '@test/launchApp';

type ArchiveEdit = (archive: Uint8Array) => Uint8Array;

function setEntry(archive: Uint8Array, path: string, text: string): Uint8Array {
  return zipSync({ ...unzipSync(archive), [path]: strToU8(text) });
}

function renameEntries(archive: Uint8Array, getPath: (path: string) => string): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(unzipSync(archive)).map(([path, bytes]) => [getPath(path), bytes])),
  );
}

function replaceText(archive: Uint8Array, text: string, replacement: string): Uint8Array {
  return strToU8(Buffer.from(archive).toString('latin1').replaceAll(text, replacement), true);
}

/** Overwrites the unpacked size that the central directory states for `path`. */
function setDeclaredSize(archive: Uint8Array, path: string, sizeBytes: number): Uint8Array {
  const buffer = Buffer.from(archive);
  const directoryHeaderOffset = buffer.lastIndexOf(path) - 46;
  buffer.writeUInt32LE(sizeBytes, directoryHeaderOffset + 24);
  return new Uint8Array(buffer);
}

function editRecords(list: 'schedules' | 'sounds', fields: object): ArchiveEdit {
  return (archive) =>
    editData(archive, (data) => ({
      ...data,
      [list]: data[list].map((record) => ({ ...record, ...fields })),
    }));
}

async function restoreOnFreshInstall(archive: Uint8Array) {
  const app = await launchApp();
  await restoreArchive(app, archive);
  return captureDeviceData(app.device);
}

describe('a backup that was unpacked and zipped again', () => {
  it.each<[string, ArchiveEdit]>([
    ['deflated entries', (archive) => zipSync(unzipSync(archive), { level: 9 })],
    [
      'reordered entries',
      (archive) => zipSync(Object.fromEntries(Object.entries(unzipSync(archive)).reverse())),
    ],
    ['an enclosing directory', (archive) => zipSync({ 'Sauvegarde été': unzipSync(archive) })],
    ['backslashes', (archive) => renameEntries(archive, (path) => `backup/${path}`.replaceAll('/', '\\'))],
    ['paths that start with ./', (archive) => renameEntries(archive, (path) => `./${path}`)],
    [
      'macOS metadata',
      (archive) => setEntry(setEntry(archive, '__MACOSX/._manifest.json', 'x'), 'sounds/.DS_Store', 'x'),
    ],
    [
      'extra fields and comments',
      (archive) => zipSync(unzipSync(archive), { comment: 'Copy', extra: { 0x5455: new Uint8Array(9) } }),
    ],
  ])('restores with %s', async (_description, editArchive) => {
    const archive = await createArchive();

    expect(await restoreOnFreshInstall(editArchive(archive))).toEqual(await restoreOnFreshInstall(archive));
  });
});

it('restores a sound whose bytes contain every zip signature', async () => {
  const uri = 'file:///documents/sounds/gong.mp3';
  const soundBytes = await createArchive();
  const app = await launchApp();

  await restoreArchive(
    app,
    await createArchive({
      ...SAMPLE_DATA,
      prepareDevice: ({ files }) => files.contents.set(uri, soundBytes),
    }),
  );

  expect(app.device.files.contents.get(uri)).toEqual(soundBytes);
});

const REFUSALS: Record<string, [string, ArchiveEdit][]> = {
  'errors.backupForeign': [
    ['an empty file', () => new Uint8Array()],
    ['a file that is not a zip archive', () => strToU8('%PDF-1.7'.repeat(20))],
    ['an archive without a manifest', () => zipSync({ 'photo.jpg': new Uint8Array(9) })],
    ["another app's manifest", (archive) => setEntry(archive, 'manifest.json', '{"version":3}')],
  ],
  'errors.backupNewerFormat': [
    ['format 2', (archive) => setEntry(archive, 'manifest.json', '{"format":"hourcall-backup","version":2}')],
  ],
  'errors.backupUnsafePath': [
    ['a parent directory in a path', (archive) => setEntry(archive, 'sounds/../../x.mp3', 'x')],
    ['a parent directory before a backslash', (archive) => setEntry(archive, '..\\x.mp3', 'x')],
    ['an absolute path', (archive) => setEntry(archive, '/data/x.mp3', 'x')],
    ['a drive letter', (archive) => setEntry(archive, 'C:\\x.mp3', 'x')],
    [
      'a parent directory in the manifest',
      (archive) =>
        editManifest(archive, (manifest) => ({
          ...manifest,
          entries: [{ path: '../x', sizeBytes: 1, crc32: 1 }],
        })),
    ],
  ],
  'errors.backupTooLarge': [
    ['more than 500 MB unpacked', (archive) => setDeclaredSize(archive, 'sounds/gong.mp3', 500_000_000)],
  ],
  'errors.backupDamaged': [
    ['a truncated file', (archive) => archive.slice(0, -1)],
    ['a changed byte in a sound', (archive) => replaceText(archive, 'SOUND 3000', 'SOUND 3001')],
    ['a changed byte in the data', (archive) => replaceText(archive, 'Evening', 'Evenins')],
    ['a changed byte in the manifest', (archive) => replaceText(archive, '"version":1', '"version":2')],
    [
      'a sound that was replaced before zipping',
      (archive) => setEntry(archive, 'sounds/gong.mp3', 'x'.repeat(64)),
    ],
    ['an absent sound', (archive) => renameEntries(archive, (path) => path.replace('gong', 'bell'))],
    [
      'a repeated path',
      (archive) => replaceText(setEntry(archive, 'copy.json', '{}'), 'copy.json', 'data.json'),
    ],
    ['a manifest too large to parse', (archive) => setDeclaredSize(archive, 'manifest.json', 4_000_000_000)],
    ['a schedule without periods', editRecords('schedules', { periods: [] })],
    ['a repeated schedule ID', editRecords('schedules', { id: 'tea' })],
    ['a quick timer', editRecords('schedules', { kind: 'manual', active: false, quickTimerType: 'until' })],
    ['a repeated sound path', editRecords('sounds', { filePath: 'sounds/gong.mp3' })],
  ],
};

describe.each(Object.entries(REFUSALS))('%s', (messageKey, cases) => {
  it.each(cases)('refuses %s and changes nothing', async (_description, editArchive) => {
    const app = await launchApp();
    const previousData = captureDeviceData(app.device);

    await expect(openArchive(app, editArchive(await createArchive()))).rejects.toMatchObject({ messageKey });

    expect(captureDeviceData(app.device)).toEqual(previousData);
  });
});
