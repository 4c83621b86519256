import { BUILT_IN_SOUNDS, FAILURE_BEEP, type SoundAssetId } from '@/models/builtInSounds';
import type { ByteReader, ByteWriter, FileDialogs, FileStore, PickedFile } from '@/services/device';

/** Returns the content of a decodable fake sound: a header that states its duration, then padding. */
export function createSoundBytes(durationMs: number, sizeBytes = 64): Uint8Array {
  return new TextEncoder().encode(`SOUND ${durationMs};`.padEnd(sizeBytes, '.'));
}

export class FakeFileStore implements FileStore {
  /** File contents by URI. */
  readonly contents = new Map<string, Uint8Array>();
  capacityBytes = 64e9;
  /** The readers and writers that have not been closed. */
  openHandleCount = 0;

  getDocumentUri(relativePath: string): string {
    return `file:///documents/${relativePath}`;
  }

  getCacheUri(relativePath: string): string {
    return `file:///cache/${relativePath}`;
  }

  async getSoundAssetUri(assetId: SoundAssetId): Promise<string> {
    return `asset:///${assetId}.wav`;
  }

  async getSizeBytes(uri: string): Promise<number | null> {
    return this.contents.get(uri)?.length ?? null;
  }

  async getFreeBytes(): Promise<number> {
    return this.countFreeBytes();
  }

  async listFileNames(directoryUri: string): Promise<string[]> {
    const prefix = `${directoryUri.replace(/\/$/, '')}/`;
    return [...this.contents.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length));
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.writeContent(destinationUri, this.readContent(sourceUri));
  }

  async deleteFile(uri: string): Promise<void> {
    this.contents.delete(uri);
  }

  async openReader(uri: string): Promise<ByteReader> {
    const bytes = this.readContent(uri);
    this.openHandleCount += 1;
    return {
      sizeBytes: bytes.length,
      read: async (offset, length) => bytes.slice(offset, offset + length),
      close: () => this.closeHandle(),
    };
  }

  async openWriter(uri: string): Promise<ByteWriter> {
    this.writeContent(uri, new Uint8Array());
    this.openHandleCount += 1;
    return {
      write: async (bytes) =>
        this.writeContent(uri, new Uint8Array(Buffer.concat([this.readContent(uri), bytes]))),
      close: async () => this.closeHandle(),
    };
  }

  listUris(): string[] {
    return [...this.contents.keys()].sort();
  }

  /** Throws if `uri` is missing or is not a fake sound. */
  decodeDurationMs(uri: string): number {
    const asset = [...BUILT_IN_SOUNDS, FAILURE_BEEP].find(({ id }) => uri === `asset:///${id}.wav`);
    if (asset) return asset.durationMs;
    const header = /^SOUND (\d+);/.exec(String.fromCharCode(...this.readContent(uri).subarray(0, 32)));
    if (!header) throw new Error(`${uri} is not decodable`);
    return Number(header[1]);
  }

  private closeHandle(): void {
    this.openHandleCount -= 1;
  }

  private readContent(uri: string): Uint8Array {
    const bytes = this.contents.get(uri);
    if (!bytes) throw new Error(`ENOENT: ${uri}`);
    return bytes;
  }

  /** As on a device, a full disk leaves a partial file. */
  private writeContent(uri: string, bytes: Uint8Array): void {
    this.contents.delete(uri);
    const freeBytes = this.countFreeBytes();
    this.contents.set(uri, bytes.subarray(0, freeBytes));
    if (bytes.length > freeBytes) throw new Error(`ENOSPC: ${uri}`);
  }

  private countFreeBytes(): number {
    const usedBytes = [...this.contents.values()].reduce((total, bytes) => total + bytes.length, 0);
    return Math.max(this.capacityBytes - usedBytes, 0);
  }
}

export class FakeFileDialogs implements FileDialogs {
  /** What the user picks next; null cancels the picker. */
  selection: { name: string; bytes: Uint8Array; mimeType?: string } | null = null;
  sharedBytes: Uint8Array | undefined;
  private pickCount = 0;

  constructor(private readonly files: FakeFileStore) {}

  async pickFile(): Promise<PickedFile | null> {
    if (!this.selection) return null;
    const uri = this.files.getCacheUri(`picked-${++this.pickCount}`);
    this.files.contents.set(uri, this.selection.bytes);
    return { uri, name: this.selection.name, mimeType: this.selection.mimeType ?? null };
  }

  async shareFile(uri: string): Promise<void> {
    this.sharedBytes = this.files.contents.get(uri);
  }
}
