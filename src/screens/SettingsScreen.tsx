import type { ReactElement } from 'react';

import { StorageBanners } from '@/components/banners/StorageBanners';
import { SectionHeading } from '@/components/layouts/Heading';
import { Screen } from '@/components/layouts/Screen';
import { ScrollContent } from '@/components/layouts/ScrollContent';
import { ListRow, RowGroup } from '@/components/lists/ListRow';
import { BackupSettings } from '@/components/settings/BackupSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { VoiceSettings } from '@/components/settings/VoiceSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useReliabilityReport } from '@/hooks/useReliability';

function ReliabilityRow(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { summary, problems } = useReliabilityReport();
  return (
    <ListRow
      icon={problems.length > 0 ? 'shield-alert-outline' : 'shield-check-outline'}
      title={t('reliability.title')}
      description={summary}
      opensScreen
      onPress={() => navigation.navigate('Reliability')}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen title={t('navigation.settings')} leading="menu">
      <ScrollContent>
        <StorageBanners />
        <VoiceSettings />
        <DisplaySettings />
        <SectionHeading title={t('settings.reliabilitySection')} />
        <RowGroup>
          <ReliabilityRow />
        </RowGroup>
        <BackupSettings />
      </ScrollContent>
    </Screen>
  );
}
