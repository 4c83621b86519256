import { type DeliveryCounts, ON_TIME_TOLERANCE_MS } from '@/models/history';
import type { RunEvent } from '@/scheduling/advanceRun';

import type { QueueOutcome } from '../audio/queueItem';
import type { Stores } from '../storage/stores';

function getCountField(outcome: QueueOutcome, dueAt: number): keyof DeliveryCounts | null {
  if (outcome.status === 'dropped') return null;
  if (outcome.status !== 'played') return 'missedCount';
  return outcome.startedAt - dueAt <= ON_TIME_TOLERANCE_MS ? 'onTimeCount' : 'lateCount';
}

/** Counts the measured outcome on the run, or on its history entry if the run has ended. */
export function recordDelivery(
  { runs, history }: Stores,
  { runId, dueAt }: RunEvent,
  outcome: QueueOutcome,
): void {
  const field = getCountField(outcome, dueAt);
  if (!field) return;
  const incrementCount = <Counted extends DeliveryCounts & { id: string }>(record: Counted): Counted =>
    record.id === runId ? { ...record, [field]: record[field] + 1 } : record;

  const state = runs.getValue();
  if (state.runs.some((run) => run.id === runId)) {
    runs.publish({ ...state, runs: state.runs.map(incrementCount) });
  } else history.publish(history.getValue().map(incrementCount));
}
