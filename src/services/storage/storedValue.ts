import { createStore, type StoreApi } from 'zustand/vanilla';

import { Mutex } from '../mutex';
import type { Database, Decoder } from './database';

interface StoredValueOptions<Value> {
  key: string;
  initialValue: Value;
  decode: Decoder<Value>;
  /** Combines the stored value with what was set while the key was unreadable. */
  merge?(storedValue: Value, currentValue: Value): Value;
}

/** One storage key and its observable value. */
export class StoredValue<Value> {
  readonly state: StoreApi<Value>;
  /** True while `state` holds a value from `publish` that could not be written. */
  readonly hasUnsavedChanges = createStore<boolean>(() => false);
  private readonly mutex = new Mutex();
  private pendingFlush: Promise<void> | null = null;

  constructor(
    private readonly database: Database,
    private readonly options: StoredValueOptions<Value>,
  ) {
    this.state = createStore(() => options.initialValue);
  }

  getValue(): Value {
    return this.state.getState();
  }

  load(): Promise<void> {
    const { key, decode, merge } = this.options;
    return this.mutex.runExclusive(async () => {
      const storedValue = await this.database.read(key, decode);
      if (storedValue !== undefined) {
        this.state.setState(merge?.(storedValue, this.getValue()) ?? storedValue, true);
      }
    });
  }

  /** For the user's edits: the value changes only once it is written. Rejects if the write fails. */
  save(getNextValue: (value: Value) => Value): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const value = getNextValue(this.getValue());
      await this.database.write([[this.options.key, value]]);
      this.state.setState(value, true);
    });
  }

  /** For the scheduler: the value changes at once, so that a failed write never stops speech. */
  publish(value: Value): void {
    this.state.setState(value, true);
    void this.flushValue();
  }

  /** Repeats a failed read or write. */
  async retryFailures(): Promise<void> {
    if (this.database.isProtected(this.options.key)) await this.load();
    if (this.hasUnsavedChanges.getState()) await this.flushValue();
  }

  /** Calls that arrive before the write begins share it. */
  private flushValue(): Promise<void> {
    this.pendingFlush ??= this.mutex.runExclusive(async () => {
      this.pendingFlush = null;
      try {
        await this.database.write([[this.options.key, this.getValue()]]);
        this.hasUnsavedChanges.setState(false);
      } catch {
        this.hasUnsavedChanges.setState(true);
      }
    });
    return this.pendingFlush;
  }
}
