/** Every spoken phrase of one locale. Durations are whole seconds, 1 to 86,400. */
export interface PhraseBook {
  /** "It is 1 oh 5 PM". `hour` is 0 to 23. */
  formatTime(hour: number, minute: number, hour24: boolean): string;
  /** "1 minute 30 seconds elapsed" */
  formatElapsed(durationSec: number): string;
  /** "120 minutes remaining". The caller has already rounded `durationSec`. */
  formatRemaining(durationSec: number): string;
  /** "Tea started" */
  formatStarted(name: string): string;
  /** "Tea finished" */
  formatFinished(name: string): string;
  /** "Round 3 of 8" */
  formatRound(roundNumber: number, roundCount: number): string;
  /** One step of the final count: "3", "2" or "1". */
  formatCount(remainingSec: number): string;
  /** "Timer 2": the generated name of a quick timer, which is both shown and spoken. */
  formatTimerName(timerNumber: number): string;
  /** "Pasta, Boil, 5 minutes remaining". Empty parts are omitted. */
  joinParts(parts: readonly string[]): string;
  /** "paused": a part of the spoken status. */
  paused: string;
  /** "No schedule is running" */
  noRuns: string;
  /** The sentence for "Test voice". */
  voiceSample: string;
  /** The sentence for "Test with the screen off". */
  timingTest: string;
}
