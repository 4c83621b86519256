import { MAX_DURATION_SEC } from '@/models/limits';
import type { Run } from '@/models/run';
import { getPeriod, type Schedule } from '@/models/schedule';

import { getNextEventAt, getNextPosition, getPeriodSpan } from './timeline';

const EXTENSION_SEC = 60;

export function createRun(id: string, schedule: Schedule, startedAt: number): Run {
  return {
    id,
    scheduleId: schedule.id,
    timetableVersion: schedule.timetableVersion,
    state: 'running',
    startedAt,
    joinedAt: null,
    pausedAt: null,
    roundIndex: 0,
    periodIndex: 0,
    periodStartedAt: startedAt,
    extensionSec: 0,
    nextAnnounceAt: startedAt,
    onTimeCount: 0,
    lateCount: 0,
    missedCount: 0,
  };
}

/** Returns false after an edit, or if unreadable periods were dropped from the schedule. */
export function matchesTimetable(run: Run, schedule: Schedule): boolean {
  return run.timetableVersion === schedule.timetableVersion && run.periodIndex < schedule.periods.length;
}

export function pauseRun(run: Run, now: number): Run {
  return run.state === 'paused' ? run : { ...run, state: 'paused', pausedAt: now };
}

export function resumeRun(run: Run, now: number): Run {
  if (run.pausedAt === null) return run;
  const pausedMs = now - run.pausedAt;
  return {
    ...run,
    state: 'running',
    pausedAt: null,
    periodStartedAt: run.periodStartedAt + pausedMs,
    nextAnnounceAt: run.nextAnnounceAt + pausedMs,
  };
}

export function canExtendPeriod(run: Run, schedule: Schedule): boolean {
  return (
    getPeriod(schedule, run.periodIndex).durationSec + run.extensionSec + EXTENSION_SEC <= MAX_DURATION_SEC
  );
}

/** Adds one minute to the current period. Every event up to `now` must have been handled. */
export function extendPeriod(run: Run, schedule: Schedule, now: number): Run {
  if (!canExtendPeriod(run, schedule)) return run;
  const extendedRun = { ...run, extensionSec: run.extensionSec + EXTENSION_SEC };
  // After a skip during a pause, the announcement at `pausedAt` is still unhandled.
  const handledUntil = Math.min(run.pausedAt ?? now, run.nextAnnounceAt - 1);
  return {
    ...extendedRun,
    nextAnnounceAt: getNextEventAt(getPeriodSpan(extendedRun, schedule), handledUntil),
  };
}

/** Starts the next period without the current one's finish event. Returns null after the last period. */
export function skipPeriod(run: Run, schedule: Schedule, now: number): Run | null {
  const nextPosition = getNextPosition(run, schedule);
  if (!nextPosition) return null;
  const periodStartedAt = run.pausedAt ?? now;
  return { ...run, ...nextPosition, periodStartedAt, extensionSec: 0, nextAnnounceAt: periodStartedAt };
}
