import type { Unsubscribe } from '@/services/device';

export class Listeners<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...values: Arguments) => void>();

  addListener(listener: (...values: Arguments) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(...values: Arguments): void {
    for (const listener of [...this.listeners]) listener(...values);
  }
}
