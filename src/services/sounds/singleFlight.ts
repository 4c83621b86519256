/** Makes overlapping calls share one task and its result, as a double tap requires. */
export class SingleFlight<Result> {
  private pendingResult: Promise<Result> | null = null;

  runTask(task: () => Promise<Result>): Promise<Result> {
    this.pendingResult ??= task().finally(() => {
      this.pendingResult = null;
    });
    return this.pendingResult;
  }
}
