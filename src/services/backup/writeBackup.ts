import { strToU8 } from 'fflate';

import { MAX_SCHEDULE_COUNT } from '@/models/limits';

import type { DeviceServices } from '../device';
import { LocalizedError } from '../localizedError';
import { assertFreeBytes } from '../sounds/fileOperations';
import { assertLibraryLimits, sumSizeBytes } from '../sounds/soundLimits';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  type BackupData,
  backupDataSchema,
  DATA_PATH,
  type Manifest,
  MANIFEST_PATH,
  type ManifestEntry,
} from './backupFormat';
import { type ByteSource, writeFile } from './chunks';
import { ZipWriter } from './zipWriter';

function createJsonSource(value: BackupData | Manifest): ByteSource {
  const bytes = strToU8(JSON.stringify(value));
  return { sizeBytes: bytes.length, read: async (offset, length) => bytes.slice(offset, offset + length) };
}

/** Writes a backup of `data` to `uri`. Rejects data that a fresh install would refuse to restore. */
export async function writeBackup(
  { files, clock }: Pick<DeviceServices, 'files' | 'clock'>,
  data: BackupData,
  uri: string,
): Promise<void> {
  // A schedule that was unreadable for a while did not count toward the limit.
  if (data.schedules.length > MAX_SCHEDULE_COUNT) {
    throw new LocalizedError('errors.scheduleLimit', { limit: MAX_SCHEDULE_COUNT });
  }
  const dataSource = createJsonSource(backupDataSchema.parse(data));
  await assertFreeBytes(files, sumSizeBytes([dataSource, ...data.sounds]));

  await writeFile(files, uri, async (writer) => {
    const zip = new ZipWriter(writer, clock);
    const dataEntry = await zip.addEntry(DATA_PATH, dataSource);
    const soundEntries: ManifestEntry[] = [];
    for (const { filePath } of data.sounds) {
      const reader = await files.openReader(files.getDocumentUri(filePath));
      soundEntries.push(await zip.addEntry(filePath, reader).finally(() => reader.close()));
      // The library limit also keeps the archive below MAX_BACKUP_BYTES.
      assertLibraryLimits(soundEntries);
    }
    const manifest: Manifest = {
      format: BACKUP_FORMAT_NAME,
      version: BACKUP_FORMAT_VERSION,
      createdAt: clock.getNow(),
      entries: [dataEntry, ...soundEntries],
    };
    await zip.addEntry(MANIFEST_PATH, createJsonSource(manifest));
    await zip.writeDirectory();
  });
}
