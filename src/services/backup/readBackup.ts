import { strFromU8 } from 'fflate';

import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES, MAX_SOUND_FILE_BYTES } from '@/models/limits';
import type { Sound } from '@/models/sound';

import type { Clock } from '../device';
import { LocalizedError } from '../localizedError';
import { sumSizeBytes } from '../sounds/soundLimits';
import {
  BACKUP_FORMAT_VERSION,
  type BackupData,
  backupDataSchema,
  DATA_PATH,
  type Manifest,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  MAX_JSON_BYTES,
} from './backupFormat';
import { type ByteSource, type ChunkHandler, updateCrc32 } from './chunks';
import { readZipDirectory, type ZipEntry } from './zipDirectory';
import { ZipReader } from './zipReader';

export interface ArchivedSound {
  sound: Sound;
  /** Streams the sound's file. The archive must still be open. */
  readContent(handleChunk: ChunkHandler): Promise<void>;
}

export interface ValidatedBackup extends Omit<BackupData, 'sounds'> {
  createdAt: number;
  sounds: ArchivedSound[];
}

function assertSafePaths(entries: { path: string }[]): void {
  const isUnsafe = entries.some(({ path }) => /^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..'));
  if (isUnsafe) throw new LocalizedError('errors.backupUnsafePath');
}

function assertValidDirectory(entries: ZipEntry[]): void {
  assertSafePaths(entries);
  if (sumSizeBytes(entries) > MAX_BACKUP_BYTES) {
    throw new LocalizedError('errors.backupTooLarge', { limit: MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE });
  }
  if (new Set(entries.map(({ path }) => path)).size < entries.length) {
    throw new LocalizedError('errors.backupDamaged');
  }
}

/** Zipping an unpacked backup again usually puts everything inside a directory. The outermost manifest counts. */
function findManifestEntry(entries: ZipEntry[]): ZipEntry {
  const [entry] = entries
    .filter(({ path }) => path === MANIFEST_PATH || path.endsWith(`/${MANIFEST_PATH}`))
    .sort((left, right) => left.path.length - right.path.length);
  if (!entry) throw new LocalizedError('errors.backupForeign');
  return entry;
}

async function verifyEntry(
  zip: ZipReader,
  entry: ZipEntry,
  onChunk?: (chunk: Uint8Array) => void,
): Promise<void> {
  let crc32 = 0;
  await zip.readEntry(entry, (chunk) => {
    crc32 = updateCrc32(crc32, chunk);
    onChunk?.(chunk);
  });
  if (crc32 !== entry.crc32) throw new LocalizedError('errors.backupDamaged');
}

/** Resolves to undefined if the entry is intact but is not JSON. */
async function readJson(zip: ZipReader, entry: ZipEntry): Promise<unknown> {
  if (entry.sizeBytes > MAX_JSON_BYTES) throw new LocalizedError('errors.backupDamaged');
  const bytes = new Uint8Array(entry.sizeBytes);
  let offset = 0;
  await verifyEntry(zip, entry, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}

function parseManifest(json: unknown): Manifest {
  const header = manifestHeaderSchema.safeParse(json).data;
  if (!header) throw new LocalizedError('errors.backupForeign');
  if (header.version > BACKUP_FORMAT_VERSION) throw new LocalizedError('errors.backupNewerFormat');
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw new LocalizedError('errors.backupDamaged');
  assertSafePaths(manifest.entries);
  return manifest;
}

/** Validates the structure, the records and every checksum of the archive in `source`. Writes nothing. */
export async function readBackup(source: ByteSource, clock: Clock): Promise<ValidatedBackup> {
  const zip = new ZipReader(source, clock);
  const entries = await readZipDirectory(source);
  const manifestEntry = findManifestEntry(entries);
  const manifest = parseManifest(await readJson(zip, manifestEntry));
  assertValidDirectory(entries);

  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const getListedEntry = (path: string): ZipEntry => {
    const expected = manifest.entries.find((candidate) => candidate.path === path);
    const entry = entries.find((candidate) => candidate.path === rootPath + path);
    if (!expected || !entry || entry.sizeBytes !== expected.sizeBytes || entry.crc32 !== expected.crc32) {
      throw new LocalizedError('errors.backupDamaged');
    }
    return entry;
  };

  const data = backupDataSchema.safeParse(await readJson(zip, getListedEntry(DATA_PATH))).data;
  if (!data) throw new LocalizedError('errors.backupDamaged');

  const sounds: ArchivedSound[] = [];
  for (const sound of data.sounds) {
    const entry = getListedEntry(sound.filePath);
    if (entry.sizeBytes > MAX_SOUND_FILE_BYTES) throw new LocalizedError('errors.backupDamaged');
    await verifyEntry(zip, entry);
    sounds.push({
      sound: { ...sound, sizeBytes: entry.sizeBytes },
      readContent: (handleChunk) => zip.readEntry(entry, handleChunk),
    });
  }
  return { ...data, createdAt: manifest.createdAt, sounds };
}
