type PromiseState = 'pending' | 'resolved' | 'rejected';

/** Advances fake timers by `elapsedMs` and returns the state that `promise` has then. */
export async function getStateAfter(promise: Promise<unknown>, elapsedMs: number): Promise<PromiseState> {
  let state: PromiseState = 'pending';
  promise.then(
    () => (state = 'resolved'),
    () => (state = 'rejected'),
  );
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return state;
}
