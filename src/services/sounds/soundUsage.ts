import { getSoundIds } from '@/models/period';
import type { Schedule } from '@/models/schedule';

export function findSchedulesUsingSound(soundId: string, schedules: readonly Schedule[]): Schedule[] {
  return schedules.filter(({ periods }) => periods.some((period) => getSoundIds(period).includes(soundId)));
}
