import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/controls/Button';
import { HeadlineCard } from '@/components/layouts/Card';
import { Screen } from '@/components/layouts/Screen';
import { ScrollContent } from '@/components/layouts/ScrollContent';
import { RowGroup, rowStyles, TextRow } from '@/components/lists/ListRow';
import { TimingTest } from '@/components/settings/TimingTest';
import { useServices } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { type DescribedCheck, useReliabilityReport, useResolveCheck } from '@/hooks/useReliability';
import { joinDetails } from '@/i18n/formatter';
import { GUTTER } from '@/theme/theme';

const STATUS_ICONS = {
  ok: 'check-circle-outline',
  problem: 'alert-circle',
  unknown: 'help-circle-outline',
} as const;

function CheckRow({ check: { id, status, description } }: { check: DescribedCheck }): ReactElement {
  const { t } = useLocalizer();
  const resolveCheck = useResolveCheck();
  const title = t(`reliability.${id}.title`);
  const isProblem = status === 'problem';
  const buttonProps = {
    icon: 'open-in-new',
    label: joinDetails([t('actions.openSettings'), title], 'words'),
    onPress: () => resolveCheck(id),
  } as const;

  return (
    <View style={!isProblem && rowStyles.rowWithButton}>
      <TextRow
        icon={STATUS_ICONS[status]}
        iconColor={isProblem ? 'error' : 'primary'}
        title={title}
        description={description}
        label={joinDetails([title, t(`reliability.statuses.${status}`), description], 'words')}
      />
      {isProblem ? (
        <View style={styles.problemAction}>
          <Button {...buttonProps} mode="tonal" text={t('actions.openSettings')} />
        </View>
      ) : (
        <IconButton {...buttonProps} />
      )}
    </View>
  );
}

export function ReliabilityScreen(): ReactElement {
  const { reliability, device } = useServices();
  const { t } = useLocalizer();
  const { checks, summary } = useReliabilityReport();
  useEffect(() => void reliability.refreshChecks(), [reliability]);

  return (
    <Screen title={t('reliability.title')} leading="back">
      <ScrollContent>
        <HeadlineCard
          headline={summary}
          description={t(`reliability.backgroundModes.${device.capabilities.backgroundMode}`)}
        />
        <RowGroup>
          {checks.map((check) => (
            <CheckRow key={check.id} check={check} />
          ))}
        </RowGroup>
        <TimingTest />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  problemAction: { alignItems: 'flex-end', paddingHorizontal: GUTTER, paddingBottom: 12 },
});
