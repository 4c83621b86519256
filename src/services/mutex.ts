/** Runs asynchronous tasks one at a time, in call order. */
export class Mutex {
  private tail: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
