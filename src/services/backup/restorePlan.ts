import { MAX_SCHEDULE_COUNT, MAX_SOUND_COUNT } from '@/models/limits';
import { excludeQuickTimers, type Schedule } from '@/models/schedule';
import { type Sound, SOUND_DIRECTORY } from '@/models/sound';

import { LocalizedError } from '../localizedError';
import { assertLibraryLimits } from '../sounds/soundLimits';
import type { BackupDependencies } from './backupDependencies';
import type { ArchivedSound, ValidatedBackup } from './readBackup';

/** Returns the backup's schedules whose ID is not in use. Throws if they would exceed the limit. */
export function selectNewSchedules(backup: ValidatedBackup, storedSchedules: Schedule[]): Schedule[] {
  const newSchedules = backup.schedules.filter(
    ({ id }) => !storedSchedules.some((stored) => stored.id === id),
  );
  const savedCount = excludeQuickTimers(storedSchedules).length;
  if (savedCount + newSchedules.length > MAX_SCHEDULE_COUNT) {
    throw new LocalizedError('errors.backupScheduleLimit', { limit: MAX_SCHEDULE_COUNT });
  }
  return newSchedules;
}

/** Returns `storedSounds` with `newSounds` added. A stored sound that regains its file keeps its name. */
export function mergeSounds(storedSounds: Sound[], newSounds: ArchivedSound[]): Sound[] {
  const soundsById = new Map(storedSounds.map((sound) => [sound.id, sound]));
  for (const { sound } of newSounds) {
    soundsById.set(sound.id, { ...sound, name: soundsById.get(sound.id)?.name ?? sound.name });
  }
  return [...soundsById.values()];
}

/**
 * Returns the backup's sounds that the device lacks, or whose file it has lost, each with an unused
 * `filePath`. Throws if they would exceed a limit.
 */
export async function selectNewSounds(
  backup: ValidatedBackup,
  { device, stores, soundDirectory }: BackupDependencies,
): Promise<ArchivedSound[]> {
  const missingIds = (await soundDirectory.findMissingSounds()).map(({ id }) => id);
  const storedSounds = stores.sounds.getValue();

  // An interrupted write to a referenced path would leave a partial file that looks complete.
  const getUnusedPath = (filePath: string): string => {
    if (!soundDirectory.isReferenced(filePath)) return filePath;
    const suffix = /\.\w+$/.exec(filePath)?.[0] ?? '';
    return `${SOUND_DIRECTORY}/${device.createId()}${suffix}`;
  };
  const newSounds = backup.sounds
    .filter(({ sound }) => missingIds.includes(sound.id) || !storedSounds.some(({ id }) => id === sound.id))
    .map(({ sound, readContent }) => ({
      sound: { ...sound, filePath: getUnusedPath(sound.filePath) },
      readContent,
    }));

  const mergedSounds = mergeSounds(storedSounds, newSounds);
  if (mergedSounds.length > MAX_SOUND_COUNT) {
    throw new LocalizedError('errors.backupSoundLimit', { limit: MAX_SOUND_COUNT });
  }
  assertLibraryLimits(mergedSounds);
  return newSounds;
}
