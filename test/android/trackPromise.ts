interface PromiseState {
  status: 'pending' | 'resolved' | 'rejected';
}

/** Returns an object whose `status` follows `promise`. */
export function trackPromise(promise: Promise<unknown>): PromiseState {
  const state: PromiseState = { status: 'pending' };
  promise.then(
    () => (state.status = 'resolved'),
    () => (state.status = 'rejected'),
  );
  return state;
}
