import { useAppContext } from '@/contexts/appContext';
import type { Schedule } from '@/models/schedule';
import type { ScheduleSource } from '@/navigation/routes';

import { useAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useLocalizer } from './useLocalizer';

interface ScheduleActions {
  /** Refuses a new schedule at the limit before the user has typed anything. */
  openEditor(source: ScheduleSource): void;
  /** Asks first. */
  deleteSchedule(schedule: Schedule): void;
}

export function useScheduleActions(): ScheduleActions {
  const { services, overlays } = useAppContext();
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const runAction = useAction();

  return {
    openEditor: (source) =>
      void runAction(() => {
        if (source.type !== 'saved') services.schedules.assertBelowLimit();
        navigation.navigate('ScheduleEditor', { source });
      }),
    deleteSchedule: ({ id, name }) =>
      void runAction(async () => {
        const isConfirmed = await overlays.requestConfirmation({
          title: t('scheduleEditor.deleteTitle', { name }),
          message: t('scheduleEditor.deleteMessage'),
          confirmLabel: t('actions.delete'),
          isDestructive: true,
        });
        if (!isConfirmed) return;
        await services.schedules.deleteSchedule(id);
        overlays.showMessage(t('status.deleted', { name }));
      }),
  };
}
