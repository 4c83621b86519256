import type { Alarm } from '@/models/alarm';
import type { DeliveryCounts, HistoryEntry } from '@/models/history';
import { MAX_HISTORY_ENTRY_COUNT } from '@/models/limits';
import type { Run } from '@/models/run';
import type { Schedule } from '@/models/schedule';

export function createRunEntry(
  run: Run,
  schedule: Schedule,
  outcome: HistoryEntry['outcome'],
  endedAt: number,
): HistoryEntry {
  return {
    id: run.id,
    scheduleId: schedule.id,
    scheduleName: schedule.name,
    outcome,
    startedAt: run.startedAt,
    endedAt,
    joinedAt: run.joinedAt,
    roundNumber: schedule.roundCount > 1 ? run.roundIndex + 1 : null,
    onTimeCount: run.onTimeCount,
    lateCount: run.lateCount,
    missedCount: run.missedCount,
  };
}

export function createMissedAlarmEntry(alarm: Alarm): HistoryEntry {
  return {
    id: alarm.id,
    scheduleId: alarm.scheduleId,
    scheduleName: alarm.scheduleName,
    outcome: 'missedAlarm',
    startedAt: alarm.dueAt,
    endedAt: alarm.timeoutAt ?? alarm.dueAt,
    joinedAt: null,
    roundNumber: null,
    onTimeCount: 0,
    lateCount: 0,
    missedCount: 0,
  };
}

/** Returns the bounded history, newest first. */
export function addHistoryEntries(
  history: readonly HistoryEntry[],
  entries: readonly HistoryEntry[],
): HistoryEntry[] {
  // After the run state is lost, starts that did run are found again and would appear as missed.
  const isFalseMiss = (entry: HistoryEntry): boolean =>
    entry.outcome === 'missedStart' &&
    history.some(
      ({ scheduleId, startedAt }) => scheduleId === entry.scheduleId && startedAt === entry.startedAt,
    );
  return [...entries.filter((entry) => !isFalseMiss(entry)), ...history]
    .sort((left, right) => right.endedAt - left.endedAt)
    .slice(0, MAX_HISTORY_ENTRY_COUNT);
}

export function sumDeliveryCounts(records: readonly DeliveryCounts[]): {
  onTimeCount: number;
  totalCount: number;
} {
  let onTimeCount = 0;
  let totalCount = 0;
  for (const record of records) {
    onTimeCount += record.onTimeCount;
    totalCount += record.onTimeCount + record.lateCount + record.missedCount;
  }
  return { onTimeCount, totalCount };
}
