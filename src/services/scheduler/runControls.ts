import type { Schedule } from '@/models/schedule';
import { findRingingAlarm } from '@/scheduling/alarms';
import type { RunTransaction } from '@/scheduling/runTransaction';
import { extendPeriod, pauseRun, resumeRun, skipPeriod } from '@/scheduling/runTransitions';

import type { AudioDependencies } from '../audio/audioDependencies';
import type { NotificationActionId } from '../device';
import type { Scheduler } from './scheduler';

/** The user's controls over runs and alarms. A control that does not apply does nothing. */
export class RunControls {
  constructor(
    private readonly dependencies: AudioDependencies,
    private readonly scheduler: Scheduler,
  ) {}

  startRun(scheduleId: string): void {
    this.applyToManual(scheduleId, (transaction, schedule) =>
      transaction.startManualRun(schedule, transaction.now),
    );
  }

  /** For a planned schedule this cancels the current occurrence only. */
  stopRun(scheduleId: string): void {
    const schedule = this.dependencies.stores.schedules.findSchedule(scheduleId);
    if (schedule) this.scheduler.reconcileRuns((transaction) => transaction.stopRun(schedule));
  }

  pauseRun(scheduleId: string): void {
    this.applyToManual(scheduleId, (transaction, schedule) => {
      transaction.silenceRun(schedule);
      transaction.updateRun(schedule, (run) => pauseRun(run, transaction.now));
    });
  }

  resumeRun(scheduleId: string): void {
    this.applyToManual(scheduleId, (transaction, schedule) =>
      transaction.updateRun(schedule, (run) => resumeRun(run, transaction.now)),
    );
  }

  skipPeriod(scheduleId: string): void {
    this.applyToManual(scheduleId, (transaction, schedule) => {
      transaction.silenceRun(schedule);
      transaction.updateRun(schedule, (run) => skipPeriod(run, schedule, transaction.now));
    });
  }

  extendPeriod(scheduleId: string): void {
    this.applyToManual(scheduleId, (transaction, schedule) =>
      transaction.updateRun(schedule, (run) => {
        // A waiting value was derived from the previous period end.
        this.dependencies.queue.removeItems((item) => item.runId === run.id && item.kind === 'value');
        return extendPeriod(run, schedule, transaction.now);
      }),
    );
  }

  dismissAlarm(alarmId: string): void {
    this.scheduler.reconcileRuns(() => this.scheduler.alarms.removeAlarms((alarm) => alarm.id === alarmId));
  }

  snoozeAlarm(alarmId: string): void {
    this.scheduler.reconcileRuns(({ now }) => this.scheduler.alarms.snoozeAlarm(alarmId, now));
  }

  /** Silences announcements for `durationMs`. Runs continue and alarms still ring. */
  muteAnnouncements(durationMs: number): void {
    const { stores, device, queue } = this.dependencies;
    stores.runs.publish({ ...stores.runs.getValue(), mutedUntil: device.clock.getNow() + durationMs });
    queue.removeItems((item) => item.runId !== undefined);
  }

  unmuteAnnouncements(): void {
    const { runs } = this.dependencies.stores;
    runs.publish({ ...runs.getValue(), mutedUntil: null });
  }

  startTimingTest(): void {
    this.scheduler.reconcileRuns(({ now }) => this.scheduler.timingTest.armTest(now));
  }

  cancelTimingTest(): void {
    this.scheduler.reconcileRuns(() => this.scheduler.timingTest.cancelTest());
  }

  handleNotificationAction(actionId: NotificationActionId): void {
    const { runs, alarms, schedules } = this.dependencies.stores;
    // The notification offers Pause and Resume only while there is exactly one run.
    const scheduleId = runs.getValue().runs[0]?.scheduleId ?? '';
    const alarmId = findRingingAlarm(alarms.getValue())?.id ?? '';
    switch (actionId) {
      case 'stop':
        return this.scheduler.reconcileRuns((transaction) =>
          schedules.getValue().forEach((schedule) => transaction.stopRun(schedule)),
        );
      case 'pause':
        return this.pauseRun(scheduleId);
      case 'resume':
        return this.resumeRun(scheduleId);
      case 'snooze':
        return this.snoozeAlarm(alarmId);
      case 'dismiss':
        return this.dismissAlarm(alarmId || (alarms.getValue()[0]?.id ?? ''));
    }
  }

  private applyToManual(
    scheduleId: string,
    command: (transaction: RunTransaction, schedule: Schedule) => void,
  ): void {
    const schedule = this.dependencies.stores.schedules.findSchedule(scheduleId);
    this.scheduler.reconcileRuns((transaction) => {
      if (schedule?.kind === 'manual') command(transaction, schedule);
    });
  }
}
