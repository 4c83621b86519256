import { nameSchema } from '@/models/fields';
import { type Sound, SOUND_DIRECTORY, soundSchema } from '@/models/sound';

import type { AnnouncementQueue } from '../audio/announcementQueue';
import type { DeviceServices, PickedFile } from '../device';
import type { Localization } from '../localization';
import { LocalizedError } from '../localizedError';
import type { Stores } from '../storage/stores';
import { assertFreeBytes, discardFile, localizeFileErrors } from './fileOperations';
import { RecordingSession } from './recordingSession';
import type { SoundDirectory } from './soundDirectory';
import { deriveSoundName, resolveExtension } from './soundFileType';
import { assertLibraryLimits, assertSoundCount } from './soundLimits';
import { findSchedulesUsingSound } from './soundUsage';

interface SoundLibraryDependencies {
  device: DeviceServices;
  stores: Stores;
  queue: AnnouncementQueue;
  localization: Localization;
  soundDirectory: SoundDirectory;
}

/** A temporary file to add to the library. */
interface SoundSource extends Pick<Sound, 'kind' | 'name'> {
  uri: string;
  extension: string;
  /** Absent if the file has not been decoded yet. */
  durationMs?: number;
}

function parseName(text: string): string {
  const result = nameSchema.safeParse(text);
  if (result.success) return result.data;
  throw new LocalizedError(text.trim() === '' ? 'validation.nameRequired' : 'validation.nameTooLong');
}

/** The user's recordings and imported sounds. A refusal or a failure is a `LocalizedError`, and changes nothing. */
export class SoundLibrary {
  constructor(private readonly dependencies: SoundLibraryDependencies) {}

  /** Throws if no further sound can be added. */
  assertBelowLimit(): void {
    assertSoundCount(this.dependencies.stores.sounds.getValue().length + 1);
  }

  /** Opens the file picker and copies the picked file into the library. Resolves to null on cancel. */
  async importSound(): Promise<Sound | null> {
    const { files, fileDialogs } = this.dependencies.device;
    this.assertBelowLimit();
    const pickedFile = await localizeFileErrors(files, () => fileDialogs.pickFile('sound'));
    if (!pickedFile) return null;
    try {
      return await this.addSound(await localizeFileErrors(files, () => this.inspectFile(pickedFile)));
    } finally {
      await discardFile(files, pickedFile.uri);
    }
  }

  createRecordingSession(): RecordingSession {
    const { device, queue } = this.dependencies;
    return new RecordingSession(device, queue, {
      assertBelowLimit: () => this.assertBelowLimit(),
      addRecording: (recording, name) =>
        this.addSound({ ...recording, kind: 'record', name: parseName(name) }),
    });
  }

  async renameSound(soundId: string, name: string): Promise<void> {
    const validName = parseName(name);
    await this.dependencies.stores.sounds.save((sounds) =>
      sounds.map((sound) => (sound.id === soundId ? { ...sound, name: validName } : sound)),
    );
  }

  deleteSound(soundId: string): Promise<void> {
    const { stores, soundDirectory } = this.dependencies;
    return soundDirectory.mutex.runExclusive(async () => {
      const sound = stores.sounds.getValue().find(({ id }) => id === soundId);
      if (!sound) return;
      await stores.sounds.save((sounds) => {
        this.assertUnused(soundId);
        return sounds.filter(({ id }) => id !== soundId);
      });
      await soundDirectory.discardUnreferencedFile(sound.filePath);
    });
  }

  /** Never rejects: if the files cannot be examined, none is reported as missing. */
  async findMissingSoundIds(): Promise<string[]> {
    const missingSounds = await this.dependencies.soundDirectory.findMissingSounds().catch(() => []);
    return missingSounds.map(({ id }) => id);
  }

  private assertUnused(soundId: string): void {
    const { stores, localization } = this.dependencies;
    const names = findSchedulesUsingSound(soundId, stores.schedules.getValue()).map(({ name }) => name);
    if (names.length > 0) {
      const { formatter } = localization.getLocalizer();
      throw new LocalizedError('sounds.usedBy', { names: formatter.formatList(names) });
    }
    // A schedule that could not be read may use the sound.
    if (!stores.database.isFullyRead()) throw new LocalizedError('errors.storageProtected');
  }

  private async inspectFile(pickedFile: PickedFile): Promise<SoundSource> {
    const { device, localization } = this.dependencies;
    const reader = await device.files.openReader(pickedFile.uri);
    const extension = await resolveExtension(reader, pickedFile).finally(() => reader.close());
    const name = deriveSoundName(pickedFile.name) || localization.getLocalizer().t('sounds.importedName');
    return { kind: 'imported', name, uri: pickedFile.uri, extension };
  }

  private addSound(source: SoundSource): Promise<Sound> {
    const { device, stores, soundDirectory } = this.dependencies;
    const id = device.createId();
    const filePath = `${SOUND_DIRECTORY}/${id}.${source.extension}`;
    const uri = device.files.getDocumentUri(filePath);

    return soundDirectory.mutex.runExclusive(async () => {
      try {
        const sizeBytes = await localizeFileErrors(device.files, () => this.copySoundFile(source.uri, uri));
        const sound = soundSchema.parse({
          id,
          kind: source.kind,
          name: source.name,
          filePath,
          durationMs: Math.round(source.durationMs ?? (await this.probeDurationMs(uri))),
          sizeBytes,
          createdAt: device.clock.getNow(),
        });
        await stores.sounds.save((sounds) => [...sounds, sound]);
        return sound;
      } catch (error) {
        await soundDirectory.discardUnreferencedFile(filePath);
        throw error;
      }
    });
  }

  /** Copies the file if it fits the limits, and returns its size in bytes. */
  private async copySoundFile(sourceUri: string, destinationUri: string): Promise<number> {
    const { files } = this.dependencies.device;
    const sizeBytes = await files.getSizeBytes(sourceUri);
    if (sizeBytes === null) throw new LocalizedError('errors.fileFailed');
    if (sizeBytes === 0) throw new LocalizedError('errors.soundEmpty');
    assertLibraryLimits([...this.dependencies.stores.sounds.getValue(), { sizeBytes }]);
    await assertFreeBytes(files, sizeBytes);
    await files.copyFile(sourceUri, destinationUri);
    return sizeBytes;
  }

  private async probeDurationMs(uri: string): Promise<number> {
    try {
      return await this.dependencies.device.soundProbe.getDurationMs(uri);
    } catch (error) {
      throw new LocalizedError('errors.soundUndecodable', {}, { cause: error });
    }
  }
}
