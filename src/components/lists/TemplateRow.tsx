import type { ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { TemplateId } from '@/i18n/templates';

import type { IconName } from '../controls/Icon';
import { ListRow } from './ListRow';

const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
  hourly: 'bell-ring-outline',
  morning: 'weather-sunset-up',
  leaveWork: 'briefcase-clock-outline',
  tabata: 'run-fast',
  pomodoro: 'head-lightbulb-outline',
  tea: 'tea-outline',
};

export function TemplateRow({
  templateId,
  onPress,
}: {
  templateId: TemplateId;
  onPress(): void;
}): ReactElement {
  const { t } = useLocalizer();
  return (
    <ListRow
      icon={TEMPLATE_ICONS[templateId]}
      title={t(`templates.${templateId}.name`)}
      description={t(`templates.${templateId}.description`)}
      onPress={onPress}
    />
  );
}
