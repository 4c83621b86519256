import type { ByteReader } from '@/services/device';

const SAMPLE_RATES_HZ = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];
const SAMPLES_PER_FRAME = 1024;
const FRAME_HEADER_BYTES = 7;
const ID3_HEADER_BYTES = 10;
const SAMPLED_BYTES = 1_000_000;

/**
 * Estimates the duration of a raw AAC (ADTS) file from its first frames, because the format stores none.
 * Returns null for any other format.
 */
export async function estimateAdtsDurationMs(reader: ByteReader): Promise<number | null> {
  const audioOffset = getId3TagBytes(await reader.read(0, ID3_HEADER_BYTES));
  const bytes = await reader.read(audioOffset, SAMPLED_BYTES);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

  let offset = 0;
  let durationSec = 0;
  for (let frame = parseFrame(view, 0); frame; frame = parseFrame(view, offset)) {
    offset += frame.sizeBytes;
    durationSec += SAMPLES_PER_FRAME / frame.sampleRateHz;
  }
  if (offset === 0) return null;
  return Math.round((durationSec * 1000 * (reader.sizeBytes - audioOffset)) / offset);
}

function getId3TagBytes(header: Uint8Array): number {
  if (String.fromCharCode(...header.subarray(0, 3)) !== 'ID3') return 0;
  // The last four header bytes hold the size, seven bits each.
  return ID3_HEADER_BYTES + header.subarray(6).reduce((size, byte) => size * 128 + byte, 0);
}

/** Header bits: 0–11 sync word, 13–14 layer (zero), 18–21 sample rate index, 30–42 frame size. */
function parseFrame(view: DataView, offset: number): { sizeBytes: number; sampleRateHz: number } | null {
  if (offset + FRAME_HEADER_BYTES > view.byteLength) return null;
  const isAdtsHeader = (view.getUint16(offset) & 0xfff6) === 0xfff0;
  const sampleRateHz = SAMPLE_RATES_HZ[(view.getUint8(offset + 2) >> 2) & 0xf];
  const sizeBytes = (view.getUint32(offset + 3) >>> 13) & 0x1fff;
  return isAdtsHeader && sampleRateHz && sizeBytes >= FRAME_HEADER_BYTES ? { sizeBytes, sampleRateHz } : null;
}
