import type { SoundAssetId } from '@/models/builtInSounds';

import { BELL, BUZZER, CHIME_BAR, MARIMBA, WOOD_BLOCK } from './instruments';
import type { Note, Score } from './synthesizer';

/** Phone speakers reproduce little below 500 Hz, so every pitch is higher. */
const PITCH_HZ = {
  C5: 523.25,
  FSharp5: 739.99,
  G5: 783.99,
  B5: 987.77,
  C6: 1046.5,
  E6: 1318.51,
  G6: 1567.98,
  C7: 2093,
  E7: 2637.02,
};

/** Four ascending arpeggios, one a second, each louder than the previous one. */
function createRisingAlarmNotes(): Note[] {
  const { G5, C6, E6, G6, C7, E7 } = PITCH_HZ;
  const arpeggios = [
    { startSec: 0, gain: 0.55, frequenciesHz: [G5, C6, E6, G6] },
    { startSec: 1, gain: 0.7, frequenciesHz: [G5, C6, E6, C7] },
    { startSec: 2, gain: 0.85, frequenciesHz: [C6, E6, G6, C7] },
    { startSec: 3, gain: 1, frequenciesHz: [E6, G6, C7, E7] },
  ];
  return arpeggios.flatMap(({ startSec, gain, frequenciesHz }) =>
    frequenciesHz.map((frequencyHz, index) => ({
      startSec: startSec + index * 0.16,
      durationSec: 0.5,
      frequencyHz,
      gain,
    })),
  );
}

/** Two groups of four beeps. */
function createClassicAlarmNotes(): Note[] {
  const startTimesSec = [0, 0.15, 0.3, 0.45, 1, 1.15, 1.3, 1.45];
  return startTimesSec.map((startSec) => ({ startSec, durationSec: 0.1, frequencyHz: PITCH_HZ.G6, gain: 1 }));
}

export const SCORES: Record<SoundAssetId, Score> = {
  soft_chime: {
    instrument: CHIME_BAR,
    peakDb: -5,
    notes: [
      { startSec: 0, durationSec: 1, frequencyHz: PITCH_HZ.C6, gain: 1 },
      { startSec: 0.12, durationSec: 0.88, frequencyHz: PITCH_HZ.G6, gain: 0.6 },
    ],
  },
  wood_block: {
    instrument: WOOD_BLOCK,
    peakDb: -2,
    notes: [
      { startSec: 0, durationSec: 0.4, frequencyHz: PITCH_HZ.C6, gain: 1 },
      { startSec: 0.2, durationSec: 0.4, frequencyHz: PITCH_HZ.G5, gain: 1 },
    ],
  },
  two_bells: {
    instrument: BELL,
    peakDb: -3,
    notes: [
      { startSec: 0, durationSec: 1.2, frequencyHz: PITCH_HZ.B5, gain: 1 },
      { startSec: 0.36, durationSec: 1.04, frequencyHz: PITCH_HZ.G5, gain: 1 },
    ],
  },
  rising_alarm: { instrument: MARIMBA, peakDb: -1, notes: createRisingAlarmNotes() },
  classic_alarm: { instrument: BUZZER, peakDb: -1.5, notes: createClassicAlarmNotes() },
  // A descending tritone, which resembles none of the selectable sounds.
  failure_beep: {
    instrument: BUZZER,
    peakDb: -6,
    notes: [
      { startSec: 0, durationSec: 0.14, frequencyHz: PITCH_HZ.FSharp5, gain: 1 },
      { startSec: 0.17, durationSec: 0.22, frequencyHz: PITCH_HZ.C5, gain: 1 },
    ],
  },
};
