import type { BootReference, Occurrence, Run, RunState } from '@/models/run';
import type { Schedule } from '@/models/schedule';

import { advanceRun } from './advanceRun';
import { createRun } from './runTransitions';

/** Network time corrections below this size are ignored, so that they repeat no announcement. */
const CLOCK_TOLERANCE_MS = 3000;

/** Returns how far the wall clock was set forward (negative: back), or 0 if that is unknown. */
export function getClockShiftMs(previous: BootReference | null, current: BootReference | null): number {
  if (!previous || previous.bootCount !== current?.bootCount) return 0;
  const shiftMs = Math.round(current.bootedAt - previous.bootedAt);
  return Math.abs(shiftMs) > CLOCK_TOLERANCE_MS ? shiftMs : 0;
}

function shiftRun(run: Run, shiftMs: number): Run {
  return {
    ...run,
    startedAt: run.startedAt + shiftMs,
    periodStartedAt: run.periodStartedAt + shiftMs,
    nextAnnounceAt: run.nextAnnounceAt + shiftMs,
    pausedAt: run.pausedAt === null ? null : run.pausedAt + shiftMs,
  };
}

/** Returns the planned run at the earlier instant `now`, or null if its start is in the future again. */
function rewindRun(run: Run, schedule: Schedule, now: number): Run | null {
  if (run.startedAt > now) return null;
  const { periodIndex, periodStartedAt, nextAnnounceAt } = advanceRun(
    createRun(run.id, schedule, run.startedAt),
    schedule,
    now,
  ).run;
  return { ...run, periodIndex, periodStartedAt, nextAnnounceAt };
}

/** A stopped occurrence stays stopped inside its span, whereas one that ran to its end is joined again. */
function isStillHandled({ outcome, startedAt, endedAt }: Occurrence, now: number): boolean {
  return (outcome === 'stopped' ? startedAt : endedAt) <= now;
}

/**
 * Planned runs and "until" timers follow the wall clock; other manual runs keep their remaining time.
 * Returns `state` itself if the clock was not set.
 */
export function applyClockChange(
  state: RunState,
  schedules: readonly Schedule[],
  shiftMs: number,
  now: number,
): RunState {
  const isSetBack = now < state.changedAt - CLOCK_TOLERANCE_MS;
  if (!isSetBack && shiftMs === 0) return state;

  const adjustRun = (run: Run): Run | null => {
    const schedule = schedules.find(({ id }) => id === run.scheduleId);
    if (schedule?.kind === 'planned') return isSetBack ? rewindRun(run, schedule, now) : run;
    return schedule?.quickTimerType === 'until' ? run : shiftRun(run, shiftMs);
  };
  const { mutedUntil, timingTest } = state;
  return {
    ...state,
    changedAt: now,
    runs: state.runs.map(adjustRun).filter((run) => run !== null),
    occurrences: state.occurrences.filter((occurrence) => isStillHandled(occurrence, now)),
    mutedUntil: mutedUntil !== null && mutedUntil > state.changedAt ? mutedUntil + shiftMs : null,
    timingTest: timingTest && { ...timingTest, dueAt: timingTest.dueAt + shiftMs },
  };
}
