import { truncateText } from '@/models/fields';
import { MAX_NAME_LENGTH } from '@/models/limits';

import type { ByteReader, PickedFile } from '../device';

const HEADER_BYTES = 12;
const ID3_HEADER_BYTES = 10;
const ID3_FOOTER_FLAG = 0x10;

/** MP3 is the one common format whose first frame can follow arbitrary bytes. */
const DEFAULT_EXTENSION = 'mp3';

interface SoundFormat {
  extension: string;
  /** Matches the first bytes of the audio, read as Latin-1. */
  signature: RegExp;
  /** Other extensions and MIME subtypes of the format. */
  aliases: string[];
}

/** The first matching signature wins. */
const SOUND_FORMATS: SoundFormat[] = [
  { extension: 'wav', signature: /^RIFF[^]{4}WAVE/, aliases: ['wave'] },
  { extension: '3gp', signature: /^[^]{4}ftyp3g/, aliases: ['3gpp', '3ga'] },
  { extension: 'm4a', signature: /^[^]{4}ftyp/, aliases: ['mp4', 'm4b', 'm4r'] },
  { extension: 'ogg', signature: /^OggS/, aliases: ['oga', 'opus'] },
  { extension: 'flac', signature: /^fLaC/, aliases: [] },
  { extension: 'aiff', signature: /^FORM[^]{4}AIF/, aliases: ['aif', 'aifc'] },
  { extension: 'caf', signature: /^caff/, aliases: [] },
  { extension: 'amr', signature: /^#!AMR/, aliases: [] },
  { extension: 'mid', signature: /^MThd/, aliases: ['midi'] },
  { extension: 'webm', signature: /^\x1a\x45\xdf\xa3/, aliases: ['weba', 'mka'] },
  { extension: 'aac', signature: /^\xff[\xf0\xf1\xf8\xf9]/, aliases: ['adts'] },
  { extension: 'mp3', signature: /^\xff[\xe0-\xff]/, aliases: ['mpeg'] },
];

function findFormatByLabel(label = ''): SoundFormat | undefined {
  return SOUND_FORMATS.find(({ extension, aliases }) =>
    [extension, ...aliases].includes(label.toLowerCase()),
  );
}

function findFormatByFileName(fileName: string): SoundFormat | undefined {
  return findFormatByLabel(/\.(\w+)$/.exec(fileName)?.[1]);
}

function findFormatByMimeType(mimeType: string | null): SoundFormat | undefined {
  return findFormatByLabel(/\/(?:x-|vnd\.)?(\w+)/.exec(mimeType ?? '')?.[1]);
}

/** Returns the first bytes after the ID3 tag that can precede MP3, AAC and FLAC audio. */
async function readAudioHeader(reader: ByteReader): Promise<string> {
  const bytes = await reader.read(0, HEADER_BYTES);
  const header = String.fromCharCode(...bytes);
  if (!header.startsWith('ID3')) return header;

  // The tag size is stored in four bytes of seven bits each.
  const tagBytes = bytes.subarray(6, ID3_HEADER_BYTES).reduce((size, byte) => size * 128 + byte, 0);
  const footerBytes = header.charCodeAt(5) & ID3_FOOTER_FLAG ? ID3_HEADER_BYTES : 0;
  const audioOffset = Math.min(ID3_HEADER_BYTES + tagBytes + footerBytes, reader.sizeBytes);
  return String.fromCharCode(...(await reader.read(audioOffset, HEADER_BYTES)));
}

/**
 * AVPlayer on iOS selects its parser by the extension of a local file, and a picked file's extension
 * can be absent or wrong. The content decides, then the name, then the MIME type.
 */
export async function resolveExtension(reader: ByteReader, { name, mimeType }: PickedFile): Promise<string> {
  const header = await readAudioHeader(reader);
  const format =
    SOUND_FORMATS.find(({ signature }) => signature.test(header)) ??
    findFormatByFileName(name) ??
    findFormatByMimeType(mimeType);
  return format?.extension ?? DEFAULT_EXTENSION;
}

/** Returns `fileName` without its audio extension, within the name limit. The result can be empty. */
export function deriveSoundName(fileName: string): string {
  const stem = findFormatByFileName(fileName) ? fileName.slice(0, fileName.lastIndexOf('.')) : fileName;
  // iOS reports decomposed names, in which an accent would count as a code point of its own.
  const name = stem.normalize('NFC').replace(/\s+/g, ' ').trim();
  return truncateText(name, MAX_NAME_LENGTH).trimEnd();
}
