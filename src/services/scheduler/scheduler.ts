import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { HistoryEntry } from '@/models/history';
import type { BootReference } from '@/models/run';
import { isAlarmEvent } from '@/scheduling/advanceRun';
import { createAlarm, getAlarmDeadline } from '@/scheduling/alarms';
import { applyClockChange, getClockShiftMs } from '@/scheduling/clockChange';
import { addHistoryEntries, createMissedAlarmEntry } from '@/scheduling/historyEntries';
import { type NextStartCache, RunTransaction } from '@/scheduling/runTransaction';

import type { AudioDependencies } from '../audio/audioDependencies';
import { RunAnnouncer } from '../audio/runAnnouncer';
import type { NotificationUpdater } from '../notifications/notificationUpdater';
import { AlarmController } from './alarmController';
import { retireEndedSchedules } from './retireEndedSchedules';
import { StorageRetry } from './storageRetry';
import { TimingTestController } from './timingTest';

/** Lives outside React, because on Android it runs with no screen mounted. It never polls. */
export class Scheduler {
  /** The next start of each active planned schedule, by schedule ID. */
  readonly nextStarts = createStore<ReadonlyMap<string, number>>(() => new Map());
  readonly alarms: AlarmController;
  readonly timingTest: TimingTestController;
  private readonly announcer: RunAnnouncer;
  private readonly storageRetry: StorageRetry;
  private nextStartCache: NextStartCache = new WeakMap();

  constructor(
    private readonly dependencies: AudioDependencies,
    private readonly notifications: NotificationUpdater,
  ) {
    this.alarms = new AlarmController(dependencies);
    this.timingTest = new TimingTestController(dependencies);
    this.announcer = new RunAnnouncer(dependencies);
    this.storageRetry = new StorageRetry(dependencies.stores.database, () => void this.retryStorage());
  }

  /**
   * The one entry point: derives what is due from stored timestamps, applies `command`, enqueues audio,
   * stores the changes, updates the notification and arms the next wake-up. It is idempotent, and it is
   * synchronous, so calls cannot interleave and a slow write cannot delay speech.
   */
  reconcileRuns(command?: (transaction: RunTransaction) => void): void {
    const { device, stores } = this.dependencies;
    const releaseWakeLock = device.wakeLock.acquire();
    const now = device.clock.getNow();
    try {
      const bootReference = device.clock.getBootReference();
      this.adjustForClockChange(bootReference, now);
      const transaction = this.beginTransaction(now);
      this.reconcileSchedules(transaction);
      if (command) {
        command(transaction);
        // A planned run that the command ended needs its next start.
        this.reconcileSchedules(transaction);
      }
      if (stores.database.isFullyRead()) transaction.removeOrphans(stores.schedules.getValue());
      this.commitTransaction(transaction, bootReference);
      this.timingTest.reconcileTest(now);
      this.storageRetry.reconcileRetry(now);
      this.publishNextStarts();
      retireEndedSchedules(stores, transaction.runs, this.nextStarts.getState());
      this.notifications.sendChanges(this.nextStarts.getState());
    } finally {
      // Each wake-up arms the next one, so an error above must not skip this.
      device.wakeUpTimer.arm(this.getNextWakeUpAt(now));
      releaseWakeLock();
    }
  }

  /** Reconciles without cached local times, as needed after the clock or the time zone may have changed. */
  reconcileWithoutCaches(): void {
    this.nextStartCache = new WeakMap();
    this.notifications.invalidateInputs();
    this.reconcileRuns();
  }

  /** Repeats the failed reads and background writes, and arms what was recovered. */
  async retryStorage(): Promise<void> {
    const { device, stores } = this.dependencies;
    const releaseWakeLock = device.wakeLock.acquire();
    try {
      await stores.retryFailures();
      this.reconcileWithoutCaches();
    } finally {
      releaseWakeLock();
    }
  }

  private adjustForClockChange(bootReference: BootReference | null, now: number): void {
    const { stores, queue } = this.dependencies;
    const state = stores.runs.getValue();
    const shiftMs = getClockShiftMs(state.bootReference, bootReference);
    const adjustedState = applyClockChange(state, stores.schedules.getValue(), shiftMs, now);
    if (adjustedState !== state || bootReference?.bootCount !== state.bootReference?.bootCount) {
      stores.runs.publish({ ...adjustedState, bootReference });
    }
    if (adjustedState === state) return;
    this.nextStartCache = new WeakMap();
    this.alarms.applyClockShift(shiftMs);
    queue.removeItems((item) => item.kind === 'value');
  }

  private beginTransaction(now: number): RunTransaction {
    const { device, stores } = this.dependencies;
    return new RunTransaction(stores.runs.getValue(), {
      now,
      zone: device.clock,
      nextStarts: this.nextStartCache,
      createId: () => device.createId(),
    });
  }

  private reconcileSchedules(transaction: RunTransaction): void {
    for (const schedule of this.dependencies.stores.schedules.getValue()) {
      transaction.reconcileSchedule(schedule);
    }
  }

  private commitTransaction(transaction: RunTransaction, bootReference: BootReference | null): void {
    const { device, stores, queue } = this.dependencies;
    const { now, events, silencedRunIds } = transaction;
    const runs = [...transaction.runs.values()];
    if (transaction.hasChanged) {
      stores.runs.publish({
        ...stores.runs.getValue(),
        runs,
        occurrences: [...transaction.occurrences.values()],
        changedAt: now,
        bootReference,
      });
    }
    // The queue counts an outcome of an ended run on its history entry, which must exist by then.
    this.addToHistory(transaction.historyEntries);
    for (const runId of silencedRunIds) queue.removeItems((item) => item.runId === runId);

    const runningCount = new Set([
      ...runs.filter((run) => run.state === 'running').map((run) => run.scheduleId),
      ...events.map((event) => event.schedule.id),
    ]).size;
    const missedAlarms = [
      ...this.alarms.reconcileAlarms(events.filter(isAlarmEvent), runningCount, now),
      ...transaction.missedAlarmEvents.map((event) => createAlarm(device.createId(), event, false)),
    ];
    this.announcer.announceEvents(
      events.filter((event) => !isAlarmEvent(event)),
      runningCount,
    );

    for (const alarm of missedAlarms) this.notifications.showMissedAlarm(alarm);
    this.addToHistory(missedAlarms.map(createMissedAlarmEntry));
  }

  private addToHistory(entries: readonly HistoryEntry[]): void {
    const { history } = this.dependencies.stores;
    if (entries.length > 0) history.publish(addHistoryEntries(history.getValue(), entries));
  }

  private publishNextStarts(): void {
    const nextStarts = new Map<string, number>();
    for (const schedule of this.dependencies.stores.schedules.getValue()) {
      const startAt = this.nextStartCache.get(schedule);
      if (typeof startAt === 'number') nextStarts.set(schedule.id, startAt);
    }
    if (!shallow(nextStarts, this.nextStarts.getState())) this.nextStarts.setState(nextStarts, true);
  }

  private getNextWakeUpAt(now: number): number | null {
    const { runs, alarms } = this.dependencies.stores;
    const deadlines = [
      ...runs.getValue().runs.map((run) => (run.state === 'running' ? run.nextAnnounceAt : null)),
      ...this.nextStarts.getState().values(),
      ...alarms.getValue().map(getAlarmDeadline),
      this.timingTest.getDeadline(),
      this.storageRetry.getDeadline(),
      // Only a run whose schedule could not be read still has a deadline in the past.
    ].filter((deadline): deadline is number => deadline !== null && deadline > now);
    return deadlines.length > 0 ? Math.min(...deadlines) : null;
  }
}
