import type { HistoryEntry } from '@/models/history';
import type { Occurrence, Run, RunState } from '@/models/run';
import type { Schedule } from '@/models/schedule';

import {
  advanceRun,
  isAlarmEvent,
  isRunDue,
  MAX_FINISH_DELAY_MS,
  type RunAdvance,
  type RunEvent,
} from './advanceRun';
import { createRunEntry } from './historyEntries';
import type { TimeZone } from './localTime';
import { findDueStarts, getEffectiveNextStart } from './plannedStarts';
import { createRun, matchesTimetable } from './runTransitions';

/** Time zone lookups cross into native code, so a next start is kept until its schedule or run changes. */
export type NextStartCache = WeakMap<Schedule, number | null>;

export interface TransactionContext {
  now: number;
  zone: TimeZone;
  nextStarts: NextStartCache;
  createId(): string;
}

/** A working copy of the runs at one instant. It collects what the scheduler must then play and store. */
export class RunTransaction {
  readonly now: number;
  /** Both maps are keyed by schedule ID: a schedule has at most one unfinished run. */
  readonly runs = new Map<string, Run>();
  readonly occurrences = new Map<string, Occurrence>();
  readonly historyEntries: HistoryEntry[] = [];
  /** Runs whose previously enqueued audio must not be played. */
  readonly silencedRunIds: string[] = [];
  readonly missedAlarmEvents: RunEvent[] = [];
  events: RunEvent[] = [];
  hasChanged = false;
  private readonly previousChangeAt: number;

  constructor(
    state: RunState,
    private readonly context: TransactionContext,
  ) {
    this.now = context.now;
    this.previousChangeAt = state.changedAt;
    for (const run of state.runs) this.runs.set(run.scheduleId, run);
    for (const occurrence of state.occurrences) this.occurrences.set(occurrence.scheduleId, occurrence);
  }

  /** Brings the schedule's run up to `now`, which can start, advance or end it. Idempotent. */
  reconcileSchedule(schedule: Schedule): void {
    if (schedule.kind === 'planned' && !schedule.active) {
      this.deactivateSchedule(schedule);
      return;
    }
    const run = this.runs.get(schedule.id);
    if (run && !matchesTimetable(run, schedule)) {
      this.stopRun(schedule);
      this.occurrences.delete(schedule.id);
      if (schedule.kind === 'manual') this.startManualRun(schedule, this.now);
    } else if (run && isRunDue(run, this.now)) {
      this.applyAdvance(schedule, advanceRun(run, schedule, this.now));
    }
    if (schedule.kind === 'planned') this.reconcilePlannedStart(schedule);
  }

  /** `startedAt` can be in the past, as for a timer that counts up from an earlier moment. */
  startManualRun(schedule: Schedule, startedAt: number): void {
    if (this.runs.has(schedule.id)) return;
    this.joinRun(schedule, createRun(this.context.createId(), schedule, startedAt));
  }

  /** Replaces the schedule's run. A null `run` finishes it early. */
  updateRun(schedule: Schedule, getRun: (run: Run) => Run | null): void {
    const currentRun = this.runs.get(schedule.id);
    if (!currentRun) return;
    const run = getRun(currentRun);
    if (run) this.applyAdvance(schedule, advanceRun(run, schedule, this.now));
    else this.endRun(schedule, currentRun, 'finished', this.now);
  }

  stopRun(schedule: Schedule): void {
    const run = this.runs.get(schedule.id);
    if (!run) return;
    this.silenceRun(schedule);
    this.endRun(schedule, run, 'cancelled', this.now);
  }

  silenceRun(schedule: Schedule): void {
    const run = this.runs.get(schedule.id);
    if (!run) return;
    this.silencedRunIds.push(run.id);
    // An alarm that is already due outlives its run.
    this.events = this.events.filter((event) => event.runId !== run.id || isAlarmEvent(event));
  }

  /** Drops the runs and occurrences whose schedule is not among `schedules`. */
  removeOrphans(schedules: readonly Schedule[]): void {
    const scheduleIds = new Set(schedules.map((schedule) => schedule.id));
    for (const records of [this.runs, this.occurrences]) {
      for (const scheduleId of records.keys()) {
        if (scheduleIds.has(scheduleId)) continue;
        records.delete(scheduleId);
        this.hasChanged = true;
      }
    }
  }

  private deactivateSchedule(schedule: Schedule): void {
    this.stopRun(schedule);
    const occurrence = this.occurrences.get(schedule.id);
    if (occurrence?.outcome !== 'stopped') return;
    this.occurrences.set(schedule.id, { ...occurrence, outcome: 'deactivated' });
    this.hasChanged = true;
  }

  private reconcilePlannedStart(schedule: Schedule): void {
    const { now, zone, nextStarts } = this.context;
    const cachedStartAt = nextStarts.get(schedule);
    if (cachedStartAt === null || (cachedStartAt !== undefined && cachedStartAt > now)) return;

    if (!this.runs.has(schedule.id)) {
      const occurrence = this.occurrences.get(schedule.id);
      const armedSince = this.getArmedSince(schedule);
      const { currentStartAt, missedStarts } = findDueStarts(schedule, occurrence, armedSince, now, zone);
      for (const startAt of missedStarts) this.recordMissedStart(schedule, startAt);
      if (currentStartAt !== null) this.startPlannedRun(schedule, currentStartAt);
    }
    const run = this.runs.get(schedule.id);
    nextStarts.set(
      schedule,
      getEffectiveNextStart(schedule, run, this.occurrences.get(schedule.id), now, zone),
    );
  }

  /** An unhandled start before this instant results from an edit or a clock change, not from a late wake-up. */
  private getArmedSince(schedule: Schedule): number {
    return Math.max(schedule.updatedAt, this.previousChangeAt);
  }

  private recordMissedStart(schedule: Schedule, startAt: number): void {
    const { run, finishedAt } = advanceRun(
      createRun(this.context.createId(), schedule, startAt),
      schedule,
      this.now,
    );
    this.endRun(schedule, run, 'missedStart', finishedAt ?? this.now);
  }

  private startPlannedRun(schedule: Schedule, startAt: number): void {
    // When the schedule restarts at its own end, the first announcement replaces the closing one.
    this.events = this.events.filter((event) => event.schedule !== schedule || event.type !== 'announcement');

    const joinedAt = this.now - startAt > MAX_FINISH_DELAY_MS ? this.now : null;
    const run = { ...createRun(this.context.createId(), schedule, startAt), joinedAt };
    const previous = this.occurrences.get(schedule.id);
    if (previous?.startedAt === startAt && previous.timetableVersion === schedule.timetableVersion) {
      // Switched off and on: the announcements up to the end of the previous run were spoken.
      this.joinRun(schedule, run, previous.endedAt);
    } else if (startAt >= Math.max(this.getArmedSince(schedule), previous?.endedAt ?? 0)) {
      this.applyAdvance(schedule, advanceRun(run, schedule, this.now));
    } else {
      this.joinRun(schedule, run);
    }
  }

  /** Starts `run` at the user's request: nothing earlier is replayed or counted as missed. */
  private joinRun(schedule: Schedule, run: Run, spokenUntil = -Infinity): void {
    const advance = advanceRun(run, schedule, this.now);
    const events = advance.events
      .filter((event) => event.type === 'announcement' && event.dueAt > spokenUntil)
      .map((event) => ({ ...event, isMeasured: event.dueAt === this.now }));
    this.applyAdvance(schedule, {
      run: { ...advance.run, missedCount: 0 },
      events,
      finishedAt: advance.finishedAt,
    });
  }

  private applyAdvance(schedule: Schedule, { run, events, finishedAt, missedAlarmEvent }: RunAdvance): void {
    this.events.push(...events);
    if (missedAlarmEvent) this.missedAlarmEvents.push(missedAlarmEvent);
    this.runs.set(schedule.id, run);
    this.hasChanged = true;
    if (finishedAt !== null) this.endRun(schedule, run, 'finished', finishedAt);
  }

  private endRun(schedule: Schedule, run: Run, outcome: HistoryEntry['outcome'], endedAt: number): void {
    this.runs.delete(schedule.id);
    this.historyEntries.push(createRunEntry(run, schedule, outcome, endedAt));
    this.hasChanged = true;
    if (schedule.kind === 'manual') return;
    this.context.nextStarts.delete(schedule);
    this.occurrences.set(schedule.id, {
      scheduleId: schedule.id,
      timetableVersion: run.timetableVersion,
      startedAt: run.startedAt,
      endedAt,
      outcome: outcome === 'cancelled' ? 'stopped' : 'ended',
    });
  }
}
