import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { MAX_PERIOD_COUNT } from '@/models/limits';
import { type Period, periodSchema } from '@/models/period';
import { type Schedule, scheduleRecordSchema } from '@/models/schedule';

import { Mutex } from '../mutex';
import type { Database, Decoded } from './database';
import { createListDecoder, createRecordDecoder } from './decoders';

const SCHEDULE_KEY_PREFIX = 'schedule:';
const PERIODS_KEY_PREFIX = 'periods:';

// A launch validates up to 1,500 periods, and an interpreter runs the compiled schema seven times faster.
const decodePeriodList = createListDecoder(z.compile(periodSchema));
const decodeScheduleRecord = createRecordDecoder(scheduleRecordSchema);

function decodePeriods(data: unknown): Decoded<Period[]> {
  const { value = [], isComplete } = decodePeriodList(data);
  if (value.length === 0) return { value: undefined, isComplete: false };
  return {
    value: value.slice(0, MAX_PERIOD_COUNT),
    isComplete: isComplete && value.length <= MAX_PERIOD_COUNT,
  };
}

/** The periods come first, so an interrupted write never leaves a schedule without them. */
function toEntries({ periods, ...record }: Schedule): [string, unknown][] {
  return [
    [
      PERIODS_KEY_PREFIX + record.id,
      periods.map((period, order) => ({ ...period, scheduleId: record.id, order })),
    ],
    [SCHEDULE_KEY_PREFIX + record.id, record],
  ];
}

/** Each schedule has its own two keys, because Android cannot read a value above about 2 MB. */
export class ScheduleStore {
  /** In order of creation. */
  readonly state = createStore<Schedule[]>(() => []);
  private readonly mutex = new Mutex();

  constructor(private readonly database: Database) {}

  getValue(): Schedule[] {
    return this.state.getState();
  }

  findSchedule(scheduleId: string): Schedule | undefined {
    return this.getValue().find((schedule) => schedule.id === scheduleId);
  }

  /** Reads the schedules that are not in memory yet. */
  load(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const scheduleIds = (await this.database.listKeys())
        .filter((key) => key.startsWith(SCHEDULE_KEY_PREFIX))
        .map((key) => key.slice(SCHEDULE_KEY_PREFIX.length))
        .filter((scheduleId) => !this.findSchedule(scheduleId));
      const schedules = await Promise.all(scheduleIds.map((scheduleId) => this.readSchedule(scheduleId)));
      this.upsertSchedules(schedules.filter((schedule) => schedule !== undefined));
    });
  }

  /**
   * Adds or replaces the schedules that `getChanges` derives from the current ones; it can throw to
   * refuse. The state changes only once they are written. Rejects if the write fails.
   */
  save(getChanges: (schedules: Schedule[]) => Schedule[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const changes = getChanges(this.getValue());
      if (changes.length === 0) return;
      await this.database.write(changes.flatMap(toEntries));
      this.upsertSchedules(changes);
    });
  }

  /** Adds `schedule` at once and keeps it in memory even if the returned write rejects. */
  publish(schedule: Schedule): Promise<void> {
    this.upsertSchedules([schedule]);
    return this.database.write(toEntries(schedule));
  }

  remove(scheduleIds: string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.database.remove(
        scheduleIds.flatMap((id) => [SCHEDULE_KEY_PREFIX + id, PERIODS_KEY_PREFIX + id]),
      );
      this.state.setState(
        this.getValue().filter(({ id }) => !scheduleIds.includes(id)),
        true,
      );
    });
  }

  private async readSchedule(scheduleId: string): Promise<Schedule | undefined> {
    const periodsKey = PERIODS_KEY_PREFIX + scheduleId;
    const periods = await this.database.read(periodsKey, decodePeriods);
    if (this.database.isProtected(periodsKey)) return undefined;

    // A schedule that has lost its periods is invalid too, and moves to a recovery key.
    return this.database.read(SCHEDULE_KEY_PREFIX + scheduleId, (data): Decoded<Schedule> => {
      const record = decodeScheduleRecord(data).value;
      const schedule = periods && record?.id === scheduleId ? { ...record, periods } : undefined;
      return { value: schedule, isComplete: schedule !== undefined };
    });
  }

  private upsertSchedules(changes: Schedule[]): void {
    const schedulesById = new Map(
      [...this.getValue(), ...changes].map((schedule) => [schedule.id, schedule]),
    );
    const schedules = [...schedulesById.values()].sort(
      (left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1),
    );
    this.state.setState(schedules, true);
  }
}
