import { Inflate } from 'fflate';

import type { Clock } from '../device';
import { LocalizedError } from '../localizedError';
import { type ByteSource, type ChunkHandler, readChunks, YieldBudget } from './chunks';
import { readContentOffset, type ZipEntry } from './zipDirectory';

const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;

/** fflate inflates all of its input at once, and deflate expands up to 1032 times: 1 MB from this slice. */
const INFLATE_SLICE_BYTES = 1024;

/**
 * fflate buffers whatever follows the end of a deflate stream, without limit. A valid stream
 * produces output at least once per uncompressed block, which holds at most 64 KB.
 */
const MAX_BUFFERED_INPUT_BYTES = 128 * 1024;

/** Returns a handler of deflated chunks that passes their content to `handleChunk`. */
function createInflater(handleChunk: ChunkHandler): ChunkHandler {
  const outputChunks: Uint8Array[] = [];
  let bufferedBytes = 0;
  const inflate = new Inflate((output) => {
    if (output.length === 0) return;
    outputChunks.push(output);
    bufferedBytes = 0;
  });

  return async (chunk) => {
    for (let offset = 0; offset < chunk.length; offset += INFLATE_SLICE_BYTES) {
      const slice = chunk.subarray(offset, offset + INFLATE_SLICE_BYTES);
      bufferedBytes += slice.length;
      if (bufferedBytes > MAX_BUFFERED_INPUT_BYTES) throw new LocalizedError('errors.backupDamaged');
      try {
        inflate.push(slice);
      } catch (error) {
        throw new LocalizedError('errors.backupDamaged', {}, { cause: error });
      }
      for (const output of outputChunks.splice(0)) await handleChunk(output);
    }
  };
}

/** Streams the entries of a zip archive in constant memory. */
export class ZipReader {
  private readonly yieldBudget: YieldBudget;

  constructor(
    private readonly source: ByteSource,
    clock: Clock,
  ) {
    this.yieldBudget = new YieldBudget(clock);
  }

  /** Passes exactly `entry.sizeBytes` bytes to `handleChunk`, or refuses the archive. Verifies no checksum. */
  async readEntry(entry: ZipEntry, handleChunk: ChunkHandler): Promise<void> {
    const { compressionMethod, compressedBytes, sizeBytes } = entry;
    if (compressionMethod !== METHOD_STORED && compressionMethod !== METHOD_DEFLATED) {
      throw new LocalizedError('errors.backupDamaged');
    }
    let unpackedBytes = 0;
    const handleContent: ChunkHandler = async (chunk) => {
      unpackedBytes += chunk.length;
      if (unpackedBytes > sizeBytes) throw new LocalizedError('errors.backupDamaged');
      await handleChunk(chunk);
      await this.yieldBudget.spendBytes(chunk.length);
    };

    const offset = await readContentOffset(this.source, entry);
    const handleInput = compressionMethod === METHOD_DEFLATED ? createInflater(handleContent) : handleContent;
    await readChunks(this.source, offset, offset + compressedBytes, handleInput);
    if (unpackedBytes < sizeBytes) throw new LocalizedError('errors.backupDamaged');
  }
}
