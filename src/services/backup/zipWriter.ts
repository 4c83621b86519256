import { Zip, type ZipInputFile } from 'fflate';

import type { ByteWriter, Clock } from '../device';
import type { ManifestEntry } from './backupFormat';
import { type ByteSource, readChunks, updateCrc32, YieldBudget } from './chunks';

/** fflate refuses a modification time outside the years 1980 to 2099, and a device's clock can be wrong. */
const MIN_MODIFIED_AT = Date.UTC(1981, 0);
const MAX_MODIFIED_AT = Date.UTC(2099, 0);

/** Streams a zip archive in constant memory. Entries are not deflated: most audio is already compressed. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) this.pendingChunks.push(chunk);
  });
  private readonly yieldBudget: YieldBudget;
  private readonly modifiedAt: number;

  constructor(
    private readonly writer: ByteWriter,
    clock: Clock,
  ) {
    this.yieldBudget = new YieldBudget(clock);
    this.modifiedAt = Math.min(Math.max(clock.getNow(), MIN_MODIFIED_AT), MAX_MODIFIED_AT);
  }

  async addEntry(path: string, source: ByteSource): Promise<ManifestEntry> {
    const { sizeBytes } = source;
    // fflate's ZipPassThrough does the same with a checksum loop that is slower without a JIT compiler.
    const file: ZipInputFile = {
      filename: path,
      size: sizeBytes,
      crc: 0,
      compression: 0,
      mtime: this.modifiedAt,
    };
    this.zip.add(file);
    await readChunks(source, 0, sizeBytes, async (chunk) => {
      file.crc = updateCrc32(file.crc, chunk);
      file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
      await this.flushChunks();
      await this.yieldBudget.spendBytes(chunk.length);
    });
    file.ondata?.(null, new Uint8Array(), true);
    await this.flushChunks();
    return { path, sizeBytes, crc32: file.crc };
  }

  async writeDirectory(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) await this.writer.write(chunk);
  }
}
