import { type Sound, SOUND_DIRECTORY } from '@/models/sound';

import type { DeviceServices } from '../device';
import { yieldToEventLoop } from '../eventLoop';
import { Mutex } from '../mutex';
import type { Stores } from '../storage/stores';
import { discardFile } from './fileOperations';

/**
 * The sound files. A file is written before its record and deleted after it, so an interruption can
 * leave an orphaned file but never a record without its file.
 */
export class SoundDirectory {
  /** Held from the first change of a file to the matching change of the records, and during an export. */
  readonly mutex = new Mutex();

  constructor(
    private readonly device: Pick<DeviceServices, 'files' | 'clock'>,
    private readonly stores: Stores,
  ) {}

  isReferenced(filePath: string): boolean {
    return this.stores.sounds.getValue().some((sound) => sound.filePath === filePath);
  }

  /** Returns the stored sounds whose file is absent or empty. */
  async findMissingSounds(): Promise<Sound[]> {
    const { files } = this.device;
    const sounds = this.stores.sounds.getValue();
    const fileSizes = await Promise.all(
      sounds.map(({ filePath }) => files.getSizeBytes(files.getDocumentUri(filePath))),
    );
    return sounds.filter((_, index) => !fileSizes[index]);
  }

  /** Never rejects. The caller holds `mutex`. */
  async discardUnreferencedFile(filePath: string): Promise<void> {
    const { files } = this.device;
    if (!this.isReferenced(filePath)) await discardFile(files, files.getDocumentUri(filePath));
  }

  async deleteOrphanedFiles(): Promise<void> {
    const { files, clock } = this.device;
    const { database } = this.stores;
    // In either case a file can belong to a record that is not in memory.
    if (!database.isFullyRead() || (await database.hasRecoveryCopy('sounds'))) return;

    for (const fileName of await files.listFileNames(files.getDocumentUri(SOUND_DIRECTORY))) {
      const filePath = `${SOUND_DIRECTORY}/${fileName}`;
      if (this.isReferenced(filePath)) continue;
      await this.mutex.runExclusive(async () => {
        if (database.isFullyRead()) await this.discardUnreferencedFile(filePath);
      });
      await yieldToEventLoop(clock);
    }
  }
}
