import { useLocalizer } from '@/hooks/useLocalizer';
import { useScheduleActions } from '@/hooks/useScheduleActions';
import type { Schedule } from '@/models/schedule';

import type { Command } from '../controls/Touchable';

/** Returns Edit, Duplicate and Delete. */
export function useScheduleCommands(schedule: Schedule): [Command, Command, Command] {
  const { t } = useLocalizer();
  const { openEditor, deleteSchedule } = useScheduleActions();
  const scheduleId = schedule.id;
  return [
    {
      icon: 'pencil-outline',
      label: t('actions.edit'),
      onPress: () => openEditor({ type: 'saved', scheduleId }),
    },
    {
      icon: 'content-copy',
      label: t('actions.duplicate'),
      onPress: () => openEditor({ type: 'duplicate', scheduleId }),
    },
    {
      icon: 'trash-can-outline',
      label: t('actions.delete'),
      isDestructive: true,
      onPress: () => deleteSchedule(schedule),
    },
  ];
}
