import type { SoundAssetId } from '@/models/builtInSounds';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  /** Atomic on Android only; elsewhere an interruption can leave the first entries written. */
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface ByteReader {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface ByteWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Operations that create a file also create its directory and replace an existing file. */
export interface FileStore {
  /** Returns the URI of `relativePath` in the persistent document directory. */
  getDocumentUri(relativePath: string): string;
  /** Returns the URI of `relativePath` in the cache directory, which the system can clear. */
  getCacheUri(relativePath: string): string;
  /** Returns a URI that `Player` can play. */
  getSoundAssetUri(assetId: SoundAssetId): Promise<string>;
  /** Resolves to null if the file does not exist. */
  getSizeBytes(uri: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Resolves to an empty list if the directory does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  openReader(uri: string): Promise<ByteReader>;
  openWriter(uri: string): Promise<ByteWriter>;
}

export interface PickedFile {
  /** A temporary copy, which the caller deletes. */
  uri: string;
  /** The display name: any text, with or without an extension. */
  name: string;
  mimeType: string | null;
}

export interface FileDialogs {
  /** Resolves to null if the user cancels. */
  pickFile(type: 'sound' | 'backup'): Promise<PickedFile | null>;
  /** Opens the share sheet. The receiving app can still be reading `uri` when this resolves. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
