import type { Instrument } from './synthesizer';

/** A free metal bar (modes 1 : 2.76 : 5.40) struck with a soft mallet. The detuned partial adds slow beating. */
export const CHIME_BAR: Instrument = {
  attackSec: 0.008,
  releaseSec: 0.35,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySec: 0.34 },
    { frequencyRatio: 1.004, gain: 0.2, decaySec: 0.4 },
    { frequencyRatio: 2.76, gain: 0.18, decaySec: 0.13 },
    { frequencyRatio: 5.4, gain: 0.04, decaySec: 0.05 },
  ],
};

export const WOOD_BLOCK: Instrument = {
  attackSec: 0.0015,
  releaseSec: 0.1,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySec: 0.045 },
    { frequencyRatio: 1.58, gain: 0.35, decaySec: 0.018 },
    { frequencyRatio: 2.57, gain: 0.4, decaySec: 0.014 },
    { frequencyRatio: 4.64, gain: 0.15, decaySec: 0.006 },
  ],
};

/** The partials of a tuned bell: hum, prime, tierce, quint, nominal, superquint and octave nominal. */
export const BELL: Instrument = {
  attackSec: 0.003,
  releaseSec: 0.4,
  partials: [
    { frequencyRatio: 0.5, gain: 0.25, decaySec: 0.6 },
    { frequencyRatio: 1, gain: 1, decaySec: 0.42 },
    { frequencyRatio: 1.2, gain: 0.25, decaySec: 0.25 },
    { frequencyRatio: 1.5, gain: 0.12, decaySec: 0.2 },
    { frequencyRatio: 2, gain: 0.65, decaySec: 0.3 },
    { frequencyRatio: 3.01, gain: 0.28, decaySec: 0.15 },
    { frequencyRatio: 4.16, gain: 0.14, decaySec: 0.08 },
  ],
};

/** An undercut wooden bar (modes 1 : 4 : 10) over a resonator. */
export const MARIMBA: Instrument = {
  attackSec: 0.003,
  releaseSec: 0.15,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySec: 0.2 },
    { frequencyRatio: 4, gain: 0.3, decaySec: 0.05 },
    { frequencyRatio: 10, gain: 0.06, decaySec: 0.015 },
  ],
};

/** The sustained harmonic tone of a digital alarm clock. */
export const BUZZER: Instrument = {
  attackSec: 0.006,
  releaseSec: 0.02,
  partials: [
    { frequencyRatio: 1, gain: 1, decaySec: Infinity },
    { frequencyRatio: 2, gain: 0.3, decaySec: Infinity },
    { frequencyRatio: 3, gain: 0.15, decaySec: Infinity },
  ],
};
