import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import type { Run } from '@/models/run';
import type { Schedule } from '@/models/schedule';
import { type ActiveRun, listActiveRuns } from '@/scheduling/activeRuns';
import { matchesTimetable } from '@/scheduling/runTransitions';

// A render can fall between an edit and its reconciliation, when the run still has the old timetable.

export function useRun(schedule: Schedule): Run | undefined {
  return useStore(useServices().stores.runs.state, ({ runs }) =>
    runs.find((run) => run.scheduleId === schedule.id && matchesTimetable(run, schedule)),
  );
}

export function useActiveRuns(): ActiveRun[] {
  const { stores } = useServices();
  const runs = useStore(stores.runs.state, (state) => state.runs);
  return listActiveRuns(runs, useStore(stores.schedules.state)).filter(({ run, schedule }) =>
    matchesTimetable(run, schedule),
  );
}
