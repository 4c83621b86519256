import type { Clock, KeyValueStorage } from '@/services/device';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly unreadableKeys = new Set<string>();
  isWriteFailing = false;
  writeDurationMs = 0;

  constructor(private readonly clock: Clock) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) throw new Error(`Key ${key} is unreadable`);
    return this.values.get(key) ?? null;
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (this.writeDurationMs > 0) await this.waitForWrite();
    this.assertWritable();
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async multiRemove(keys: string[]): Promise<void> {
    if (this.writeDurationMs > 0) await this.waitForWrite();
    this.assertWritable();
    for (const key of keys) this.values.delete(key);
  }

  private waitForWrite(): Promise<void> {
    return new Promise((resolve) => this.clock.startTimeout(resolve, this.writeDurationMs));
  }

  private assertWritable(): void {
    if (this.isWriteFailing) throw new Error('SQLITE_FULL: database or disk is full');
  }
}
