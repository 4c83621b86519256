import { strFromU8 } from 'fflate';

import { BYTES_PER_MEGABYTE } from '@/models/limits';

import { LocalizedError } from '../localizedError';
import type { ByteSource } from './chunks';

// fflate's streaming reader finds the end of an entry by scanning for a signature, which audio can
// contain, and its other reader needs the whole archive in memory. The central directory has exact offsets.

const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const MAX_COMMENT_BYTES = 0xffff;

/** The directory of a full backup takes about 10 KB. */
const MAX_DIRECTORY_BYTES = BYTES_PER_MEGABYTE;

export interface ZipEntry {
  /** Separated by forward slashes. A directory's path ends with one. */
  path: string;
  compressionMethod: number;
  crc32: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

/** Refuses the archive unless it contains the whole range. */
async function readView(source: ByteSource, offset: number, length: number): Promise<DataView> {
  if (offset + length > source.sizeBytes) throw new LocalizedError('errors.backupDamaged');
  const bytes = await source.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function startsWithLocalHeader(source: ByteSource): Promise<boolean> {
  return (
    source.sizeBytes >= 4 && (await readView(source, 0, 4)).getUint32(0, true) === LOCAL_HEADER.signature
  );
}

/** The end record is last in the archive, except for a comment of unknown length. */
async function locateDirectory(source: ByteSource): Promise<{ offset: number; sizeBytes: number }> {
  const tailBytes = Math.min(source.sizeBytes, END_RECORD.sizeBytes + MAX_COMMENT_BYTES);
  const tail = await readView(source, source.sizeBytes - tailBytes, tailBytes);
  for (let offset = tail.byteLength - END_RECORD.sizeBytes; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return { sizeBytes: tail.getUint32(offset + 12, true), offset: tail.getUint32(offset + 16, true) };
    }
  }
  const isTruncatedArchive = await startsWithLocalHeader(source);
  throw new LocalizedError(isTruncatedArchive ? 'errors.backupDamaged' : 'errors.backupForeign');
}

function parseEntry(directory: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  const pathOffset = offset + DIRECTORY_HEADER.sizeBytes;
  if (pathOffset > directory.byteLength || directory.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
    throw new LocalizedError('errors.backupDamaged');
  }
  const pathLength = directory.getUint16(offset + 28, true);
  const extraLength = directory.getUint16(offset + 30, true);
  const commentLength = directory.getUint16(offset + 32, true);
  const nextOffset = pathOffset + pathLength + extraLength + commentLength;
  if (nextOffset > directory.byteLength) throw new LocalizedError('errors.backupDamaged');

  // A backup's own paths are ASCII, so decoding as Latin-1 suits every encoding that a zip tool uses.
  const path = strFromU8(
    new Uint8Array(directory.buffer, directory.byteOffset + pathOffset, pathLength),
    true,
  );
  const entry = {
    // Some Windows tools write backslashes.
    path: path.replace(/\\/g, '/'),
    compressionMethod: directory.getUint16(offset + 10, true),
    crc32: directory.getUint32(offset + 16, true),
    compressedBytes: directory.getUint32(offset + 20, true),
    sizeBytes: directory.getUint32(offset + 24, true),
    headerOffset: directory.getUint32(offset + 42, true),
  };
  return { entry, nextOffset };
}

export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  const location = await locateDirectory(source);
  if (location.offset + location.sizeBytes > source.sizeBytes) {
    throw new LocalizedError('errors.backupDamaged');
  }
  if (location.sizeBytes > MAX_DIRECTORY_BYTES) throw new LocalizedError('errors.backupForeign');

  const directory = await readView(source, location.offset, location.sizeBytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.byteLength) {
    const { entry, nextOffset } = parseEntry(directory, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  return entries;
}

/** Returns the offset of the entry's compressed bytes, which follow a local header of variable length. */
export async function readContentOffset(source: ByteSource, entry: ZipEntry): Promise<number> {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER.sizeBytes);
  const pathLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  const contentOffset = entry.headerOffset + LOCAL_HEADER.sizeBytes + pathLength + extraLength;
  if (
    header.getUint32(0, true) !== LOCAL_HEADER.signature ||
    contentOffset + entry.compressedBytes > source.sizeBytes
  ) {
    throw new LocalizedError('errors.backupDamaged');
  }
  return contentOffset;
}
