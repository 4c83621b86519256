import { MINUTE_MS } from '@/scheduling/localTime';

import type { Database } from '../storage/database';

/**
 * Repeats a failed read at doubling intervals. A process that a wake-up started has no screen to report
 * the failure on, and without a deadline it would stay silent until the user opens the app.
 */
export class StorageRetry {
  private dueAt: number | null = null;
  private delayMs = MINUTE_MS;

  constructor(
    private readonly database: Database,
    private readonly retryStorage: () => void,
  ) {}

  getDeadline(): number | null {
    return this.dueAt;
  }

  reconcileRetry(now: number): void {
    if (this.database.status.getState().unreadableKeys.length === 0) {
      this.dueAt = null;
      return;
    }
    this.dueAt ??= now + this.delayMs;
    if (this.dueAt > now) return;
    this.delayMs *= 2;
    this.dueAt = now + this.delayMs;
    this.retryStorage();
  }
}
