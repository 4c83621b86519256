import { FakeClock } from '@test/fakes/fakeClock';

import { waitForResult } from './waitForResult';

it.each([
  [999, { status: 'completed', value: 'done' }],
  [1001, { status: 'timedOut' }],
])('reports an operation of %i ms with a timeout of 1 s as %j', async (durationMs, expectedResult) => {
  const clock = new FakeClock(0);
  const operation = () => new Promise((resolve) => clock.startTimeout(() => resolve('done'), durationMs));

  const result = waitForResult(operation, { clock, timeoutMs: 1000 });
  await clock.advanceTime(2000);

  expect(await result).toEqual(expectedResult);
});

it('reports a synchronous error as a failure', async () => {
  const operation = () => {
    throw new Error('operation failed');
  };

  expect(await waitForResult(operation, { clock: new FakeClock(0), timeoutMs: 1000 })).toEqual({
    status: 'failed',
  });
});

it('ends the wait when the signal is aborted', async () => {
  const controller = new AbortController();
  const result = waitForResult(() => new Promise(() => undefined), {
    clock: new FakeClock(0),
    timeoutMs: 1000,
    signal: controller.signal,
  });

  controller.abort();

  expect(await result).toEqual({ status: 'aborted' });
});
