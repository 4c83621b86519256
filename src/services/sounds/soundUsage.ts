import { getSoundIds } from '@/models/period';
import type { Schedule } from '@/models/schedule';

/** Schedules are immutable, and every card of the library searches all of them. */
const soundIdsBySchedule = new WeakMap<Schedule, Set<string>>();

export function findSchedulesUsingSound(soundId: string, schedules: readonly Schedule[]): Schedule[] {
  return schedules.filter((schedule) => {
    const soundIds = soundIdsBySchedule.get(schedule) ?? new Set(schedule.periods.flatMap(getSoundIds));
    soundIdsBySchedule.set(schedule, soundIds);
    return soundIds.has(soundId);
  });
}
