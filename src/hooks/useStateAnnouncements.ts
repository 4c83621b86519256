import { useEffect } from 'react';

import { type AppContextValue, useAppContext } from '@/contexts/appContext';
import type { Run } from '@/models/run';
import type { Schedule } from '@/models/schedule';
import { matchesTimetable } from '@/scheduling/runTransitions';
import { getRunEndAt } from '@/scheduling/timeline';
import { getVoiceProblem } from '@/services/audio/voices';
import type { Unsubscribe } from '@/services/device';

type RunChange = 'started' | 'paused' | 'resumed' | 'stopped' | 'finished';

function getRunChange(
  previous: Run | undefined,
  current: Run | undefined,
  schedule: Schedule,
  now: number,
): RunChange | null {
  if (previous?.state === current?.state) return null;
  if (!previous) return 'started';
  if (current) return current.state === 'paused' ? 'paused' : 'resumed';
  const hasReachedEnd =
    previous.state === 'running' &&
    matchesTimetable(previous, schedule) &&
    now >= getRunEndAt(previous, schedule);
  if (!hasReachedEnd) return 'stopped';
  // A finish event is its own announcement.
  return schedule.periods.at(-1)?.finishEvent === 'none' ? 'finished' : null;
}

function announceRunChanges({
  services: { stores, localization, device },
  screenReader,
}: AppContextValue): Unsubscribe {
  return stores.runs.state.subscribe((state, previousState) => {
    if (!device.lifecycle.isForeground()) return;
    const now = device.clock.getNow();
    const runs = new Map(state.runs.map((run) => [run.scheduleId, run]));
    const previousRuns = new Map(previousState.runs.map((run) => [run.scheduleId, run]));
    for (const schedule of stores.schedules.getValue()) {
      const change = getRunChange(previousRuns.get(schedule.id), runs.get(schedule.id), schedule, now);
      if (change) {
        screenReader.announceText(localization.getLocalizer().t(`status.${change}`, { name: schedule.name }));
      }
    }
  });
}

function announceVoiceProblems({
  services: { voices, localization },
  screenReader,
}: AppContextValue): Unsubscribe {
  return voices.state.subscribe((state, previousState) => {
    const problem = getVoiceProblem(state);
    if (problem && problem !== getVoiceProblem(previousState)) {
      screenReader.announceText(localization.getLocalizer().t(`voice.${problem}`));
    }
  });
}

function announceWriteFailures({
  services: { stores, localization },
  screenReader,
}: AppContextValue): Unsubscribe {
  return stores.runs.hasUnsavedChanges.subscribe((hasUnsavedChanges) => {
    if (hasUnsavedChanges) screenReader.announceText(localization.getLocalizer().t('storage.writeFailed'));
  });
}

/** Tells the screen reader once of each change in a run, the voice or storage, whichever control or timer caused it. */
export function useStateAnnouncements(): void {
  const context = useAppContext();
  useEffect(() => announceRunChanges(context), [context]);
  useEffect(() => announceVoiceProblems(context), [context]);
  useEffect(() => announceWriteFailures(context), [context]);
}
