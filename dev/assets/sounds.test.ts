import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BUILT_IN_SOUNDS, FAILURE_BEEP } from '@/models/builtInSounds';

const HEADER_BYTES = 44;

function readSound(soundId: string) {
  const file = readFileSync(path.join(__dirname, '../../assets/sounds', `${soundId}.wav`));
  const sampleCount = file.readUInt32LE(40) / 2;
  return {
    channelCount: file.readUInt16LE(22),
    sampleRateHz: file.readUInt32LE(24),
    bitsPerSample: file.readUInt16LE(34),
    samples: Array.from(
      { length: sampleCount },
      (_, index) => file.readInt16LE(HEADER_BYTES + index * 2) / 32_768,
    ),
  };
}

function getPeakAmplitude(samples: number[]): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

describe.each([...BUILT_IN_SOUNDS, FAILURE_BEEP])('the file of $id', ({ id, durationMs }) => {
  const sound = readSound(id);

  it('is mono 16-bit audio', () => {
    expect(sound).toMatchObject({ channelCount: 1, bitsPerSample: 16 });
  });

  it('has exactly the declared duration', () => {
    expect((sound.samples.length * 1000) / sound.sampleRateHz).toBe(durationMs);
  });

  it('peaks above -8 dBFS', () => {
    expect(getPeakAmplitude(sound.samples)).toBeGreaterThan(0.4);
  });

  it('does not clip', () => {
    expect(getPeakAmplitude(sound.samples)).toBeLessThan(0.95);
  });

  it('starts and ends at zero amplitude, so that it loops without a click', () => {
    const boundarySamples = [...sound.samples.slice(0, 1), ...sound.samples.slice(-24)];

    expect(getPeakAmplitude(boundarySamples)).toBeLessThan(0.001);
  });
});
