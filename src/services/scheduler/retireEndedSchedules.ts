import type { Run } from '@/models/run';
import { isQuickTimer } from '@/models/schedule';

import type { Stores } from '../storage/stores';

/** The next reconciliation finds the same schedules and writes again. */
function ignoreWriteFailure(): void {}

/** Deletes the quick timers whose run has ended, and deactivates the once-only schedules that have no start left. */
export function retireEndedSchedules(
  stores: Stores,
  runs: ReadonlyMap<string, Run>,
  nextStarts: ReadonlyMap<string, number>,
): void {
  if (stores.database.isProtected('runs')) return;
  const idleSchedules = stores.schedules.getValue().filter(({ id }) => !runs.has(id) && !nextStarts.has(id));

  const timerIds = idleSchedules.filter(isQuickTimer).map(({ id }) => id);
  if (timerIds.length > 0) stores.schedules.remove(timerIds).catch(ignoreWriteFailure);

  const expiredSchedules = idleSchedules.filter(({ active, repeat }) => active && repeat === 'once');
  if (expiredSchedules.length === 0) return;
  stores.schedules
    .save((schedules) =>
      // A schedule that the user saved in the meantime is a new object, and stays as it is.
      expiredSchedules
        .filter((schedule) => schedules.includes(schedule))
        .map((schedule) => ({ ...schedule, active: false })),
    )
    .catch(ignoreWriteFailure);
}
