import type { Clock } from './device';

/** Lets due timers run and a committed render reach the screen. Awaiting a settled promise does neither. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.startTimeout(resolve, 0));
}
