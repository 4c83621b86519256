interface Task {
  runAtUptimeMs: number;
  callback(): void;
}

/** The app's process. Its uptime, and with it every pending task, advances only while the CPU runs. */
export class FakeProcess {
  private uptimeMs = 0;
  private tasks: Task[] = [];
  private readonly cancelExpiryByLockTag = new Map<string, () => void>();

  /** Returns a cancel function. */
  postTask(callback: () => void, delayMs = 0): () => void {
    const task = { runAtUptimeMs: this.uptimeMs + delayMs, callback };
    this.tasks.push(task);
    this.tasks.sort((first, second) => first.runAtUptimeMs - second.runAtUptimeMs);
    return () => {
      this.tasks = this.tasks.filter((other) => other !== task);
    };
  }

  /** Runs `operation` later, as a native asynchronous function does. It never settles after a kill. */
  async callAsync<Result>(operation: () => Result | Promise<Result>, delayMs = 0): Promise<Result> {
    await new Promise<void>((resolve) => this.postTask(resolve, delayMs));
    return operation();
  }

  getNextTaskDelayMs(): number {
    return (this.tasks[0]?.runAtUptimeMs ?? Infinity) - this.uptimeMs;
  }

  runNextTask(): void {
    this.tasks.shift()?.callback();
  }

  advanceUptime(durationMs: number): void {
    this.uptimeMs += durationMs;
  }

  acquireWakeLock(tag: string, timeoutMs: number): void {
    this.releaseWakeLock(tag);
    const cancelExpiry = this.postTask(() => this.releaseWakeLock(tag), timeoutMs);
    this.cancelExpiryByLockTag.set(tag, cancelExpiry);
  }

  releaseWakeLock(tag: string): void {
    this.cancelExpiryByLockTag.get(tag)?.();
    this.cancelExpiryByLockTag.delete(tag);
  }

  isWakeLockHeld(): boolean {
    return this.cancelExpiryByLockTag.size > 0;
  }
}
