import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import type { Schedule } from '@/models/schedule';

export function useSchedule(scheduleId: string | null): Schedule | undefined {
  return useStore(useServices().stores.schedules.state, (schedules) =>
    schedules.find(({ id }) => id === scheduleId),
  );
}
