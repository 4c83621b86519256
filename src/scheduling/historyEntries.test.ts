import { buildEveningSchedule } from '@test/builders';

import type { HistoryEntry } from '@/models/history';

import { addHistoryEntries, createRunEntry, sumDeliveryCounts } from './historyEntries';
import { createRun } from './runTransitions';

const EVENING = buildEveningSchedule();

function buildEntry(startedAt: number, outcome: HistoryEntry['outcome'] = 'finished'): HistoryEntry {
  return createRunEntry(createRun(`run-${startedAt}`, EVENING, startedAt), EVENING, outcome, startedAt + 1);
}

it('keeps the newest 200 entries, newest first', () => {
  const history = addHistoryEntries(
    [],
    Array.from({ length: 201 }, (_, index) => buildEntry(index)),
  );

  expect([history.length, history[0]?.id, history.at(-1)?.id]).toEqual([200, 'run-200', 'run-1']);
});

it('records no missed start for an occurrence that is already in the history', () => {
  expect(addHistoryEntries([buildEntry(5)], [buildEntry(5, 'missedStart')])).toMatchObject([
    { outcome: 'finished' },
  ]);
});

it('includes late and missed announcements in the total', () => {
  const counts = { onTimeCount: 4, lateCount: 2, missedCount: 1 };

  expect(sumDeliveryCounts([counts, counts])).toEqual({ onTimeCount: 8, totalCount: 14 });
});
