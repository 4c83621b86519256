import { type Alarm, alarmSchema } from '@/models/alarm';
import { type HistoryEntry, historyEntrySchema } from '@/models/history';
import { DEFAULT_PROMPTS, type Prompts, promptsSchema } from '@/models/prompts';
import { EMPTY_RUN_STATE, type RunState } from '@/models/run';
import { createDefaultSettings, type Settings, settingsSchema } from '@/models/settings';
import { type Sound, soundSchema } from '@/models/sound';
import { addHistoryEntries } from '@/scheduling/historyEntries';

import type { DeviceServices } from '../device';
import { Mutex } from '../mutex';
import { Database } from './database';
import { createFieldDecoder, createListDecoder, decodeRunState } from './decoders';
import { ScheduleStore } from './scheduleStore';
import { StoredValue } from './storedValue';

function mergeByScheduleId<Item extends { scheduleId: string }>(stored: Item[], current: Item[]): Item[] {
  return [...new Map([...stored, ...current].map((item) => [item.scheduleId, item])).values()];
}

function mergeRunStates(stored: RunState, current: RunState): RunState {
  const endedScheduleIds = current.occurrences.map((occurrence) => occurrence.scheduleId);
  const unendedRuns = stored.runs.filter((run) => !endedScheduleIds.includes(run.scheduleId));
  return {
    ...stored,
    mutedUntil: current.mutedUntil ?? stored.mutedUntil,
    runs: mergeByScheduleId(unendedRuns, current.runs),
    occurrences: mergeByScheduleId(stored.occurrences, current.occurrences),
  };
}

/** All persistent data. docs/formats.md describes the keys. */
export class Stores {
  readonly database: Database;
  readonly schedules: ScheduleStore;
  readonly settings: StoredValue<Settings>;
  readonly sounds: StoredValue<Sound[]>;
  readonly runs: StoredValue<RunState>;
  readonly alarms: StoredValue<Alarm[]>;
  readonly history: StoredValue<HistoryEntry[]>;
  readonly prompts: StoredValue<Prompts>;
  private readonly retryMutex = new Mutex();

  constructor(device: DeviceServices) {
    const database = new Database(device);
    const defaultSettings = createDefaultSettings(device.getPreferences());
    this.database = database;
    this.schedules = new ScheduleStore(database);
    this.settings = new StoredValue(database, {
      key: 'settings',
      initialValue: defaultSettings,
      decode: createFieldDecoder(settingsSchema, defaultSettings),
    });
    this.sounds = new StoredValue<Sound[]>(database, {
      key: 'sounds',
      initialValue: [],
      decode: createListDecoder(soundSchema),
    });
    this.runs = new StoredValue(database, {
      key: 'runs',
      initialValue: EMPTY_RUN_STATE,
      decode: decodeRunState,
      merge: mergeRunStates,
    });
    this.alarms = new StoredValue<Alarm[]>(database, {
      key: 'alarms',
      initialValue: [],
      decode: createListDecoder(alarmSchema),
      merge: (stored, current) => [...stored, ...current],
    });
    this.history = new StoredValue<HistoryEntry[]>(database, {
      key: 'history',
      initialValue: [],
      decode: createListDecoder(historyEntrySchema),
      merge: addHistoryEntries,
    });
    this.prompts = new StoredValue(database, {
      key: 'prompts',
      initialValue: DEFAULT_PROMPTS,
      decode: createFieldDecoder(promptsSchema, DEFAULT_PROMPTS),
    });
  }

  /** Never rejects: `database.status` reports what could not be read. */
  async load(): Promise<void> {
    await Promise.all([this.schedules.load(), ...this.listStoredValues().map((value) => value.load())]);
  }

  /** Repeats the reads and background writes that failed. */
  retryFailures(): Promise<void> {
    return this.retryMutex.runExclusive(async () => {
      await this.schedules.load();
      await Promise.all(this.listStoredValues().map((value) => value.retryFailures()));
    });
  }

  private listStoredValues(): Pick<StoredValue<unknown>, 'load' | 'retryFailures'>[] {
    return [this.settings, this.sounds, this.runs, this.alarms, this.history, this.prompts];
  }
}
