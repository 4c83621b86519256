import {
  BYTES_PER_MEGABYTE,
  MAX_SOUND_COUNT,
  MAX_SOUND_FILE_BYTES,
  MAX_SOUND_LIBRARY_BYTES,
} from '@/models/limits';

import { LocalizedError } from '../localizedError';

interface SizedFile {
  sizeBytes: number;
}

export function sumSizeBytes(files: readonly SizedFile[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

export function assertSoundCount(soundCount: number): void {
  if (soundCount > MAX_SOUND_COUNT) throw new LocalizedError('errors.soundLimit', { limit: MAX_SOUND_COUNT });
}

/** Throws if a library that consists of `sounds` would exceed a limit. */
export function assertLibraryLimits(sounds: readonly SizedFile[]): void {
  assertSoundCount(sounds.length);
  if (sounds.some(({ sizeBytes }) => sizeBytes > MAX_SOUND_FILE_BYTES)) {
    throw new LocalizedError('errors.soundTooLarge', { limit: MAX_SOUND_FILE_BYTES / BYTES_PER_MEGABYTE });
  }
  if (sumSizeBytes(sounds) > MAX_SOUND_LIBRARY_BYTES) {
    throw new LocalizedError('errors.soundLibraryFull', {
      limit: MAX_SOUND_LIBRARY_BYTES / BYTES_PER_MEGABYTE,
    });
  }
}
