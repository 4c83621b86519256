import type { TimingTest } from '@/models/run';
import { getPhraseBook } from '@/phrases';
import { MINUTE_MS } from '@/scheduling/localTime';

import type { AudioDependencies } from '../audio/audioDependencies';
import type { QueueOutcome } from '../audio/queueItem';

/** A test that is found later than this has failed, and is not spoken. */
const MAX_TEST_DELAY_MS = 10 * MINUTE_MS;

/** "Test with the screen off". It uses the scheduler's wake-up and the queue, as an announcement does. */
export class TimingTestController {
  private isEnqueued = false;

  constructor(private readonly dependencies: AudioDependencies) {}

  armTest(now: number): void {
    this.publishTest({ dueAt: now + MINUTE_MS, status: 'armed', delayMs: null });
  }

  cancelTest(): void {
    this.publishTest(null);
  }

  getDeadline(): number | null {
    const test = this.dependencies.stores.runs.getValue().timingTest;
    return test?.status === 'armed' ? test.dueAt : null;
  }

  reconcileTest(now: number): void {
    const { stores, queue } = this.dependencies;
    const test = stores.runs.getValue().timingTest;
    // A process that died with the test in its queue never spoke it.
    if (test?.status === 'enqueued' && !this.isEnqueued) {
      return this.publishTest({ ...test, status: 'failed' });
    }
    if (test?.status !== 'armed' || test.dueAt > now) return;

    this.isEnqueued = true;
    this.publishTest({ ...test, status: 'enqueued' });
    queue.enqueueItem({
      kind: 'finish',
      dueAt: test.dueAt,
      expiresAt: test.dueAt + MAX_TEST_DELAY_MS,
      play: (playback) => playback.speak(() => getPhraseBook(stores.settings.getValue().language).timingTest),
      onSettled: (outcome) => this.recordOutcome(outcome),
    });
  }

  private recordOutcome(outcome: QueueOutcome): void {
    this.isEnqueued = false;
    const test = this.dependencies.stores.runs.getValue().timingTest;
    if (test?.status !== 'enqueued') return;
    if (outcome.status === 'played') {
      this.publishTest({ ...test, status: 'spoken', delayMs: outcome.startedAt - test.dueAt });
    } else this.publishTest({ ...test, status: 'failed' });
  }

  private publishTest(timingTest: TimingTest | null): void {
    const { runs } = this.dependencies.stores;
    runs.publish({ ...runs.getValue(), timingTest });
  }
}
