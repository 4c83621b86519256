import { BYTES_PER_MEGABYTE } from '@/models/limits';

import type { FileStore } from '../device';
import { LocalizedError } from '../localizedError';

/** A write that fails with less free space than this is attributed to a full disk. */
const FULL_DISK_THRESHOLD_BYTES = BYTES_PER_MEGABYTE;

export async function assertFreeBytes(files: FileStore, requiredBytes: number): Promise<void> {
  if ((await files.getFreeBytes()) < requiredBytes) throw new LocalizedError('errors.diskFull');
}

/**
 * Runs `operation` and turns a file error into a `LocalizedError`. The platforms share no error code
 * for a full disk, so the free space decides: delete a partial file only after this has settled.
 */
export async function localizeFileErrors<Result>(
  files: FileStore,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof LocalizedError) throw error;
    const freeBytes = await files.getFreeBytes().catch(() => Infinity);
    const messageKey = freeBytes < FULL_DISK_THRESHOLD_BYTES ? 'errors.diskFull' : 'errors.fileFailed';
    throw new LocalizedError(messageKey, {}, { cause: error });
  }
}

/** Never rejects: a file that remains is removed by the next launch's cleanup, or with the cache. */
export async function discardFile(files: FileStore, uri: string): Promise<void> {
  await files.deleteFile(uri).catch(() => undefined);
}
