import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/controls/Button';
import { HeadlineCard } from '@/components/layouts/Card';
import { Screen } from '@/components/layouts/Screen';
import { ScrollContent } from '@/components/layouts/ScrollContent';
import { RowGroup, rowStyles, TextRow } from '@/components/lists/ListRow';
import { TimingTest } from '@/components/settings/TimingTest';
import { useServices } from '@/contexts/appContext';
import { useLayout } from '@/hooks/useLayout';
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
  const { isWide } = useLayout();
  const title = t(`reliability.${id}.title`);
  const isProblem = status === 'problem';
  const buttonProps = {
    icon: 'open-in-new',
    label: joinDetails([t('actions.openSettings'), title], 'words'),
    onPress: () => resolveCheck(id),
  } as const;

  return (
    <View style={(!isProblem || isWide) && rowStyles.rowWithButton}>
      <TextRow
        icon={STATUS_ICONS[status]}
        iconColor={isProblem ? 'error' : 'primary'}
        title={title}
        description={description}
        label={joinDetails([title, t(`reliability.statuses.${status}`), description], 'words')}
      />
      {isProblem ? (
        <View style={isWide ? styles.actionBesideText : styles.actionBelowText}>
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
  const { checks, problems, summary } = useReliabilityReport();
  const { backgroundMode } = device.capabilities;
  // The "service" text says that the app speaks with the screen off, which a failed check contradicts.
  const isDescriptionTrue = backgroundMode !== 'service' || problems.length === 0;
  useEffect(() => void reliability.refreshChecks(), [reliability]);

  return (
    <Screen title={t('reliability.title')} leading="back">
      <ScrollContent>
        <HeadlineCard
          headline={summary}
          description={isDescriptionTrue ? t(`reliability.backgroundModes.${backgroundMode}`) : undefined}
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
  actionBesideText: { paddingRight: 12 },
  actionBelowText: { alignItems: 'flex-end', paddingHorizontal: GUTTER, paddingBottom: 12 },
});
