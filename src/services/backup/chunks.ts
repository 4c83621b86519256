import { buf as calculateSignedCrc32 } from 'crc-32';

import type { ByteReader, ByteWriter, Clock, FileStore } from '../device';
import { yieldToEventLoop } from '../eventLoop';

const CHUNK_BYTES = 256 * 1024;

export type ByteSource = Pick<ByteReader, 'sizeBytes' | 'read'>;
export type ChunkHandler = (chunk: Uint8Array) => Promise<void> | void;

/** Returns the unsigned CRC-32 of the bytes that produced `crc32`, followed by `chunk`. Start with 0. */
export function updateCrc32(crc32: number, chunk: Uint8Array): number {
  return calculateSignedCrc32(chunk, crc32) >>> 0;
}

/** Passes the bytes from `startOffset` up to `endOffset` to `handleChunk`, one chunk at a time. */
export async function readChunks(
  source: ByteSource,
  startOffset: number,
  endOffset: number,
  handleChunk: ChunkHandler,
): Promise<void> {
  for (let offset = startOffset; offset < endOffset; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, endOffset - offset);
    const chunk = await source.read(offset, length);
    if (chunk.length !== length) {
      throw new Error(`Read ${chunk.length} of ${length} bytes at offset ${offset}`);
    }
    await handleChunk(chunk);
  }
}

/** Creates the file at `uri`, and closes it also if `writeContent` rejects. */
export async function writeFile(
  files: FileStore,
  uri: string,
  writeContent: (writer: ByteWriter) => Promise<void>,
): Promise<void> {
  const writer = await files.openWriter(uri);
  try {
    await writeContent(writer);
  } finally {
    await writer.close();
  }
}

/** Yields once per `CHUNK_BYTES`. Most file operations are synchronous, and would otherwise delay announcements. */
export class YieldBudget {
  private spentBytes = 0;

  constructor(private readonly clock: Clock) {}

  async spendBytes(byteCount: number): Promise<void> {
    this.spentBytes += byteCount;
    if (this.spentBytes < CHUNK_BYTES) return;
    this.spentBytes = 0;
    await yieldToEventLoop(this.clock);
  }
}
