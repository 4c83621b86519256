import type { Clock } from './device';

export type WaitResult<Value> =
  { status: 'completed'; value: Value } | { status: 'failed' | 'timedOut' | 'aborted' };

interface WaitOptions {
  clock: Clock;
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Runs a device operation that can throw, reject or never settle. A late result is ignored. */
export function waitForResult<Value>(
  operation: () => Promise<Value>,
  { clock, timeoutMs, signal }: WaitOptions,
): Promise<WaitResult<Value>> {
  if (signal?.aborted) return Promise.resolve({ status: 'aborted' });

  return new Promise((resolve) => {
    const settleResult = (result: WaitResult<Value>): void => {
      cancelTimeout();
      signal?.removeEventListener('abort', handleAbort);
      resolve(result);
    };
    const handleAbort = (): void => settleResult({ status: 'aborted' });
    const cancelTimeout = clock.startTimeout(() => settleResult({ status: 'timedOut' }), timeoutMs);
    signal?.addEventListener('abort', handleAbort);

    new Promise<Value>((resolveOperation) => resolveOperation(operation())).then(
      (value) => settleResult({ status: 'completed', value }),
      () => settleResult({ status: 'failed' }),
    );
  });
}
