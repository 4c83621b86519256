import type { Settings } from '@/models/settings';

import { assertFreeBytes, localizeFileErrors } from '../sounds/fileOperations';
import { sumSizeBytes } from '../sounds/soundLimits';
import { waitForResult } from '../waitForResult';
import type { BackupDependencies } from './backupDependencies';
import { writeFile } from './chunks';
import type { ArchivedSound, ValidatedBackup } from './readBackup';
import { mergeSounds, selectNewSchedules, selectNewSounds } from './restorePlan';

const ENGINE_LIST_TIMEOUT_MS = 3000;

export interface RestoreOptions {
  withSettings: boolean;
}

/**
 * One attempt to restore a backup. It writes files, sound records, settings and schedules in that
 * order, so whatever an interruption leaves is usable, and restoring again completes it. A failure
 * reverts the steps before it.
 */
export class RestoreTransaction {
  private readonly rollbackSteps: (() => Promise<void>)[] = [];
  private newSounds: ArchivedSound[] = [];

  constructor(
    private readonly dependencies: BackupDependencies,
    private readonly backup: ValidatedBackup,
  ) {}

  commit({ withSettings }: RestoreOptions): Promise<void> {
    const { device, scheduler, soundDirectory } = this.dependencies;
    return soundDirectory.mutex.runExclusive(async () => {
      try {
        await localizeFileErrors(device.files, () => this.extractSoundFiles());
        await this.saveSounds();
        if (withSettings) await this.saveSettings();
        await this.saveSchedules();
      } catch (error) {
        await this.rollBack();
        throw error;
      }
      scheduler.reconcileRuns();
    });
  }

  private async extractSoundFiles(): Promise<void> {
    const { files } = this.dependencies.device;
    this.newSounds = await selectNewSounds(this.backup, this.dependencies);
    await assertFreeBytes(files, sumSizeBytes(this.newSounds.map(({ sound }) => sound)));
    for (const { sound, readContent } of this.newSounds) {
      const uri = files.getDocumentUri(sound.filePath);
      await writeFile(files, uri, (writer) => readContent((chunk) => writer.write(chunk)));
    }
  }

  private async saveSounds(): Promise<void> {
    if (this.newSounds.length === 0) return;
    const { sounds } = this.dependencies.stores;
    const previousSounds = sounds.getValue();
    await sounds.save((storedSounds) => mergeSounds(storedSounds, this.newSounds));
    this.rollbackSteps.unshift(() => sounds.save(() => previousSounds));
  }

  private async saveSettings(): Promise<void> {
    const { settings } = this.dependencies.stores;
    const restoredSettings = await this.adaptSettings(this.backup.settings);
    const previousSettings = settings.getValue();
    await settings.save(() => restoredSettings);
    this.rollbackSteps.unshift(() => settings.save(() => previousSettings));
  }

  /** Selects the default speech engine if this device lacks the backup's. */
  private async adaptSettings(settings: Settings): Promise<Settings> {
    if (settings.engineId === '') return settings;
    const { speaker, clock } = this.dependencies.device;
    const engines = await waitForResult(() => speaker.getEngines(), {
      clock,
      timeoutMs: ENGINE_LIST_TIMEOUT_MS,
    });
    const isInstalled =
      engines.status === 'completed' && engines.value.some(({ id }) => id === settings.engineId);
    return isInstalled ? settings : { ...settings, engineId: '', voiceId: '' };
  }

  private async saveSchedules(): Promise<void> {
    const { device, stores } = this.dependencies;
    await stores.schedules.save((storedSchedules) => {
      const newSchedules = selectNewSchedules(this.backup, storedSchedules);
      // Registered before the write, because on iOS a failed write can have stored the first schedules.
      this.rollbackSteps.unshift(() => stores.schedules.remove(newSchedules.map(({ id }) => id)));
      // A schedule is armed from `updatedAt` on, so the starts before the restore do not count as missed.
      const updatedAt = device.clock.getNow();
      return newSchedules.map((schedule) => ({ ...schedule, updatedAt }));
    });
  }

  private async rollBack(): Promise<void> {
    try {
      for (const revertStep of this.rollbackSteps) await revertStep();
    } catch {
      // The earlier steps stay, because whatever could not be reverted may refer to them.
    }
    for (const { sound } of this.newSounds) {
      await this.dependencies.soundDirectory.discardUnreferencedFile(sound.filePath);
    }
  }
}
