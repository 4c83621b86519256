import type { QueueItem } from './queueItem';
import { WaitingList } from './waitingList';

type ItemFields = [runId: string, kind: QueueItem['kind'], dueAt: number];

function listPlayOrder(...items: ItemFields[]): string[] {
  const waitingList = new WaitingList();
  for (const [runId, kind, dueAt] of items) waitingList.addItem({ runId, kind, dueAt, play: jest.fn() });
  return waitingList.removeItems(() => true).map(({ runId, kind, dueAt }) => `${runId} ${kind} ${dueAt}`);
}

it('orders by dueAt', () => {
  expect(listPlayOrder(['A', 'finish', 2], ['B', 'value', 1])).toEqual(['B value 1', 'A finish 2']);
});

it('puts a finish event before an announcement with the same dueAt', () => {
  expect(listPlayOrder(['A', 'value', 1], ['B', 'finish', 1])).toEqual(['B finish 1', 'A value 1']);
});

it('otherwise keeps the order of arrival', () => {
  expect(listPlayOrder(['B', 'value', 1], ['A', 'message', 1])).toEqual(['B value 1', 'A message 1']);
});

it('puts an alarm first', () => {
  expect(listPlayOrder(['A', 'finish', 1], ['B', 'alarm', 2])).toEqual(['B alarm 2', 'A finish 1']);
});

it('replaces the waiting announcement of a run and keeps its position', () => {
  expect(listPlayOrder(['A', 'value', 1], ['B', 'value', 2], ['A', 'value', 3])).toEqual([
    'A value 3',
    'B value 2',
  ]);
});

it('never replaces a finish event', () => {
  expect(listPlayOrder(['A', 'finish', 1], ['A', 'finish', 2])).toEqual(['A finish 1', 'A finish 2']);
});

it('does not announce the next period before the finish event of the previous one', () => {
  expect(listPlayOrder(['A', 'value', 1], ['A', 'finish', 2], ['A', 'value', 2])).toEqual([
    'A finish 2',
    'A value 2',
  ]);
});
