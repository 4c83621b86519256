/** About the noise of a quiet room. */
const SILENCE_DECIBELS = -60;

/** Maps `decibels` relative to full scale onto 0 to 1. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
}
