import type { KeyValueStorage } from '@/services/device';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly unreadableKeys = new Set<string>();
  isWriteFailing = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) throw new Error(`Key ${key} is unreadable`);
    return this.values.get(key) ?? null;
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    this.assertWritable();
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async multiRemove(keys: string[]): Promise<void> {
    this.assertWritable();
    for (const key of keys) this.values.delete(key);
  }

  private assertWritable(): void {
    if (this.isWriteFailing) throw new Error('SQLITE_FULL: database or disk is full');
  }
}
