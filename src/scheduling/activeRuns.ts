import type { Run } from '@/models/run';
import type { Schedule } from '@/models/schedule';

export interface ActiveRun {
  run: Run;
  schedule: Schedule;
}

/** Pairs each run with its schedule. A run whose schedule could not be read is left out. */
export function listActiveRuns(runs: readonly Run[], schedules: readonly Schedule[]): ActiveRun[] {
  const schedulesById = new Map(schedules.map((schedule) => [schedule.id, schedule]));
  return runs
    .map((run) => ({ run, schedule: schedulesById.get(run.scheduleId) }))
    .filter((activeRun): activeRun is ActiveRun => activeRun.schedule !== undefined);
}
