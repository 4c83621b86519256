export const SAMPLE_RATE_HZ = 24_000;

/** Partials at or above half the sample rate would alias, so they are omitted. */
const NYQUIST_FREQUENCY_HZ = SAMPLE_RATE_HZ / 2;

/** One exponentially decaying sine wave of an instrument. */
interface SinePartial {
  frequencyRatio: number;
  gain: number;
  /** The time in which the amplitude falls to 1/e. */
  decaySec: number;
}

export interface Instrument {
  attackSec: number;
  releaseSec: number;
  partials: readonly SinePartial[];
}

export interface Note {
  startSec: number;
  durationSec: number;
  frequencyHz: number;
  gain: number;
}

export interface Score {
  instrument: Instrument;
  /** The peak level relative to full scale. */
  peakDb: number;
  /** Every note must end within the sound, or the sound ends and loops with a click. */
  notes: readonly Note[];
}

/** Returns a raised-cosine gain: 0 for a `progress` of 0, and 1 for a `progress` of 1 or more. */
function getFadeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function getNoteSample(instrument: Instrument, note: Note, timeSec: number): number {
  const elapsedSec = timeSec - note.startSec;
  const remainingSec = note.durationSec - elapsedSec;
  if (elapsedSec < 0 || remainingSec < 0) return 0;

  let sample = 0;
  for (const { frequencyRatio, gain, decaySec } of instrument.partials) {
    const frequencyHz = note.frequencyHz * frequencyRatio;
    if (frequencyHz >= NYQUIST_FREQUENCY_HZ) continue;
    sample += gain * Math.exp(-elapsedSec / decaySec) * Math.sin(2 * Math.PI * frequencyHz * elapsedSec);
  }
  const attackGain = getFadeGain(elapsedSec / instrument.attackSec);
  const releaseGain = getFadeGain(remainingSec / instrument.releaseSec);
  return sample * note.gain * attackGain * releaseGain;
}

function normalizePeak(samples: Float64Array, peakDb: number): Float64Array {
  const currentPeak = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  const gain = 10 ** (peakDb / 20) / currentPeak;
  return samples.map((sample) => sample * gain);
}

/** Renders exactly `durationMs` of `score` by additive synthesis, as samples in the range -1 to 1. */
export function renderScore(score: Score, durationMs: number): Float64Array {
  const sampleCount = (durationMs * SAMPLE_RATE_HZ) / 1000;
  const samples = Float64Array.from({ length: sampleCount }, (_, index) =>
    score.notes.reduce((sum, note) => sum + getNoteSample(score.instrument, note, index / SAMPLE_RATE_HZ), 0),
  );
  return normalizePeak(samples, score.peakDb);
}
