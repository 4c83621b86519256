type PromiseStatus = 'pending' | 'resolved' | 'rejected';

/** Returns an object whose `status` follows `promise`. */
export function trackPromise(promise: Promise<unknown>): { status: PromiseStatus } {
  const state: { status: PromiseStatus } = { status: 'pending' };
  promise.then(
    () => (state.status = 'resolved'),
    () => (state.status = 'rejected'),
  );
  return state;
}

/** Advances Jest's fake timers by `elapsedMs` and returns the status that `promise` has then. */
export async function getStatusAfter(promise: Promise<unknown>, elapsedMs: number): Promise<PromiseStatus> {
  const state = trackPromise(promise);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return state.status;
}
