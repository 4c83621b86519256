import { excludeQuickTimers } from '@/models/schedule';
import { toLocalTime } from '@/scheduling/localTime';

import type { ByteReader } from '../device';
import { LocalizedError } from '../localizedError';
import { Mutex } from '../mutex';
import { discardFile, localizeFileErrors } from '../sounds/fileOperations';
import type { BackupDependencies } from './backupDependencies';
import { readBackup, type ValidatedBackup } from './readBackup';
import { selectNewSchedules, selectNewSounds } from './restorePlan';
import { type RestoreOptions, RestoreTransaction } from './restoreTransaction';
import { writeBackup } from './writeBackup';

/** In the cache directory. */
const EXPORT_DIRECTORY = 'backups';

interface ExportResult {
  /** The sounds that the backup lacks because their file is missing. */
  missingSoundNames: string[];
}

interface BackupSummary {
  createdAt: number;
  scheduleCount: number;
  newScheduleCount: number;
  soundCount: number;
  /** Includes the stored sounds whose missing file the backup has. */
  newSoundCount: number;
}

/** A validated backup that awaits the user's confirmation. */
export interface OpenedBackup {
  summary: BackupSummary;
  /** Adds the backup's schedules and sounds; an existing ID wins. It can be repeated after a failure. */
  restore(options: RestoreOptions): Promise<void>;
  /** Deletes the temporary copy of the archive, once a current restore has ended. Never rejects. */
  close(): Promise<void>;
}

/** Export and restore. A refusal or a failure is a `LocalizedError`. */
export class BackupService {
  private latestExportName: string | null = null;

  constructor(private readonly dependencies: BackupDependencies) {}

  /** Writes a backup and opens the share sheet. */
  async exportBackup(): Promise<ExportResult> {
    const { device, soundDirectory } = this.dependencies;
    const { files, fileDialogs, clock } = device;
    this.assertFullyRead();
    this.latestExportName = `Hourcall-backup-${toLocalTime(clock.getNow(), clock).date}.zip`;
    const uri = this.getExportUri(this.latestExportName);
    try {
      return await localizeFileErrors(files, async () => {
        await this.deleteOldExports();
        const result = await soundDirectory.mutex.runExclusive(() => this.writeExport(uri));
        await fileDialogs.shareFile(uri, 'application/zip');
        return result;
      });
    } catch (error) {
      await discardFile(files, uri);
      throw error;
    }
  }

  /** Opens the file picker and validates the picked backup. Resolves to null on cancel. Changes nothing. */
  async openBackup(): Promise<OpenedBackup | null> {
    const { files, fileDialogs } = this.dependencies.device;
    this.assertFullyRead();
    const pickedFile = await localizeFileErrors(files, () => fileDialogs.pickFile('backup'));
    if (!pickedFile) return null;
    try {
      return await localizeFileErrors(files, () => this.openArchive(pickedFile.uri));
    } catch (error) {
      await discardFile(files, pickedFile.uri);
      throw error;
    }
  }

  /** Keeps the latest export of this process, which the receiving app can still be reading. */
  async deleteOldExports(): Promise<void> {
    const { files } = this.dependencies.device;
    for (const fileName of await files.listFileNames(files.getCacheUri(EXPORT_DIRECTORY))) {
      if (fileName !== this.latestExportName) await discardFile(files, this.getExportUri(fileName));
    }
  }

  private getExportUri(fileName: string): string {
    return this.dependencies.device.files.getCacheUri(`${EXPORT_DIRECTORY}/${fileName}`);
  }

  /** Otherwise an export would silently lack data, and a restore could not tell which IDs exist. */
  private assertFullyRead(): void {
    if (!this.dependencies.stores.database.isFullyRead()) {
      throw new LocalizedError('errors.backupStorageUnreadable');
    }
  }

  private async writeExport(uri: string): Promise<ExportResult> {
    const { device, stores, soundDirectory } = this.dependencies;
    const missingSounds = await soundDirectory.findMissingSounds();
    const data = {
      schedules: excludeQuickTimers(stores.schedules.getValue()),
      sounds: stores.sounds.getValue().filter((sound) => !missingSounds.some(({ id }) => id === sound.id)),
      settings: stores.settings.getValue(),
    };
    await writeBackup(device, data, uri);
    return { missingSoundNames: missingSounds.map(({ name }) => name) };
  }

  private async openArchive(uri: string): Promise<OpenedBackup> {
    const { files, clock } = this.dependencies.device;
    const reader = await files.openReader(uri);
    try {
      return await this.createOpenedBackup(await readBackup(reader, clock), reader, uri);
    } catch (error) {
      reader.close();
      throw error;
    }
  }

  private async createOpenedBackup(
    backup: ValidatedBackup,
    reader: ByteReader,
    uri: string,
  ): Promise<OpenedBackup> {
    const { device, stores } = this.dependencies;
    const mutex = new Mutex();
    let isClosed = false;
    return {
      summary: {
        createdAt: backup.createdAt,
        scheduleCount: backup.schedules.length,
        newScheduleCount: selectNewSchedules(backup, stores.schedules.getValue()).length,
        soundCount: backup.sounds.length,
        newSoundCount: (await selectNewSounds(backup, this.dependencies)).length,
      },
      restore: (options) =>
        mutex.runExclusive(async () => {
          if (isClosed) throw new LocalizedError('errors.fileFailed');
          this.assertFullyRead();
          await new RestoreTransaction(this.dependencies, backup).commit(options);
        }),
      close: () =>
        mutex.runExclusive(async () => {
          if (isClosed) return;
          isClosed = true;
          reader.close();
          await discardFile(device.files, uri);
        }),
    };
  }
}
