import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import type { DeviceServices } from '../device';
import { LocalizedError } from '../localizedError';
import { Mutex } from '../mutex';

const STORAGE_FORMAT_VERSION = 1;

/** Stands for the key listing in `unreadableKeys`. */
const KEY_LISTING = '*';

/** Only `version` is required, so that a newer format is recognized whatever else it holds. */
const envelopeSchema = z.object({ version: z.int().check(z.positive()), data: z.optional(z.unknown()) });

export interface Decoded<Value> {
  /** The valid part of the data; undefined if there is none. */
  value: Value | undefined;
  isComplete: boolean;
}

export type Decoder<Value> = (data: unknown) => Decoded<Value>;

export interface StorageStatus {
  /** Keys whose read failed. They are not written until a read succeeds or the user resets them. */
  unreadableKeys: string[];
  /** Keys written by a later app version. They are never written. */
  newerFormatKeys: string[];
  /** Whether invalid data was moved to a recovery key since launch. */
  hasCorruptData: boolean;
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Versioned JSON over key-value storage, which never overwrites a value that it could not read. */
export class Database {
  readonly status = createStore<StorageStatus>(() => ({
    unreadableKeys: [],
    newerFormatKeys: [],
    hasCorruptData: false,
  }));
  private readonly writeMutex = new Mutex();

  constructor(private readonly device: Pick<DeviceServices, 'storage' | 'clock' | 'wakeLock'>) {}

  async listKeys(): Promise<readonly string[]> {
    return (await this.trackRead(KEY_LISTING, () => this.device.storage.getAllKeys())) ?? [];
  }

  /** Never rejects. Resolves to undefined if the key is absent or unusable; `status` has the cause. */
  read<Value>(key: string, decode: Decoder<Value>): Promise<Value | undefined> {
    return this.trackRead(key, async () => {
      const text = await this.device.storage.getItem(key);
      if (text === null) return undefined;
      const envelope = parseEnvelope(text);
      if (envelope && envelope.version > STORAGE_FORMAT_VERSION) {
        this.setKeyStatus('newerFormatKeys', key, true);
        return undefined;
      }
      const { value, isComplete } = envelope
        ? decode(envelope.data)
        : { value: undefined, isComplete: false };
      if (!isComplete) await this.moveToRecoveryKey(key, text, value);
      return value;
    });
  }

  write(entries: [key: string, data: unknown][]): Promise<void> {
    return this.runMutation(
      entries.map(([key]) => key),
      () => this.device.storage.multiSet(entries.map(([key, data]) => [key, this.serializeData(data)])),
    );
  }

  remove(keys: string[]): Promise<void> {
    return this.runMutation(keys, () => this.device.storage.multiRemove(keys));
  }

  isProtected(key: string): boolean {
    const { unreadableKeys, newerFormatKeys } = this.status.getState();
    return unreadableKeys.includes(key) || newerFormatKeys.includes(key);
  }

  /** While this is false, data that looks unreferenced may be referenced, so nothing is cleaned up. */
  isFullyRead(): boolean {
    const { unreadableKeys, newerFormatKeys } = this.status.getState();
    return unreadableKeys.length === 0 && newerFormatKeys.length === 0;
  }

  /** Returns whether `key` ever held invalid data. Rejects if the keys cannot be listed. */
  async hasRecoveryCopy(key: string): Promise<boolean> {
    return (await this.device.storage.getAllKeys()).some((storedKey) =>
      storedKey.startsWith(`recovery:${key}:`),
    );
  }

  /** Deletes the values that could not be read. Call it only after the user has confirmed. */
  async resetUnreadableKeys(): Promise<void> {
    const { unreadableKeys } = this.status.getState();
    await this.runMutation([], () => this.device.storage.multiRemove(unreadableKeys));
    // A failed listing hides schedules that still exist, so only a successful listing clears it.
    this.status.setState({ unreadableKeys: unreadableKeys.filter((key) => key === KEY_LISTING) });
  }

  acknowledgeCorruptData(): void {
    this.status.setState({ hasCorruptData: false });
  }

  private async trackRead<Value>(key: string, operation: () => Promise<Value>): Promise<Value | undefined> {
    try {
      const value = await operation();
      this.setKeyStatus('unreadableKeys', key, false);
      return value;
    } catch {
      this.setKeyStatus('unreadableKeys', key, true);
      return undefined;
    }
  }

  /** If the copy fails, this rejects before `key` is changed, and the key counts as unreadable. */
  private async moveToRecoveryKey(key: string, text: string, validPart: unknown): Promise<void> {
    const { storage, clock } = this.device;
    await this.runMutation([], async () => {
      await storage.multiSet([[`recovery:${key}:${clock.getNow()}`, text]]);
      if (validPart === undefined) await storage.multiRemove([key]);
      else await storage.multiSet([[key, this.serializeData(validPart)]]);
    });
    this.status.setState({ hasCorruptData: true });
  }

  private async runMutation(keys: string[], operation: () => Promise<void>): Promise<void> {
    if (keys.some((key) => this.isProtected(key))) throw new LocalizedError('errors.storageProtected');
    const releaseWakeLock = this.device.wakeLock.acquire();
    try {
      await this.writeMutex.runExclusive(operation);
    } catch (error) {
      throw new LocalizedError('errors.storageWriteFailed', {}, { cause: error });
    } finally {
      releaseWakeLock();
    }
  }

  private serializeData(data: unknown): string {
    return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
  }

  private setKeyStatus(field: 'unreadableKeys' | 'newerFormatKeys', key: string, isListed: boolean): void {
    const keys = this.status.getState()[field];
    if (keys.includes(key) === isListed) return;
    this.status.setState({
      [field]: isListed ? [...keys, key] : keys.filter((listedKey) => listedKey !== key),
    });
  }
}
