import { memo, type ReactElement } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails, type TextStyle } from '@/i18n/formatter';
import type { Localizer } from '@/i18n/localizer';
import type { HistoryEntry } from '@/models/history';
import { sumDeliveryCounts } from '@/scheduling/historyEntries';

import { Text } from '../controls/Text';
import { ListRow, TextRow } from './ListRow';

function describeEntry(entry: HistoryEntry, { t, formatter }: Localizer, style: TextStyle): string {
  const { outcome, roundNumber, joinedAt, missedCount } = entry;
  const startTime = formatter.formatInstant(entry.startedAt);
  if (outcome === 'missedStart' || outcome === 'missedAlarm') {
    return joinDetails([startTime, t(`history.outcomes.${outcome}`)], style);
  }

  const { onTimeCount, totalCount } = sumDeliveryCounts([entry]);
  const summary = [
    formatter.formatRange(startTime, formatter.formatInstant(entry.endedAt), style),
    outcome === 'cancelled' && roundNumber !== null
      ? t('history.stoppedInRound', { number: roundNumber })
      : t(`history.outcomes.${outcome}`),
  ];
  const delivery = [
    joinedAt !== null && t('history.joinedAt', { time: formatter.formatInstant(joinedAt) }),
    totalCount > 0 && t('history.onTime', { onTime: onTimeCount, total: totalCount }),
    missedCount > 0 && t('history.missedCount', { count: missedCount }),
  ];
  if (style === 'words') return joinDetails([...summary, ...delivery], style);
  return [joinDetails(summary), ...delivery].filter(Boolean).join('\n');
}

/** An entry with a miss links to the reliability checks. */
export const HistoryRow = memo(function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { isStacked } = useLayout();
  const { outcome, scheduleName, missedCount } = entry;
  const content = { title: scheduleName, description: describeEntry(entry, localizer, 'short') };
  const labelParts = [scheduleName, describeEntry(entry, localizer, 'words')];

  if (missedCount === 0 && (outcome === 'finished' || outcome === 'cancelled')) {
    return (
      <TextRow
        {...content}
        icon={outcome === 'finished' ? 'check-circle-outline' : 'stop-circle-outline'}
        label={joinDetails(labelParts, 'words')}
      />
    );
  }
  const linkText = localizer.t('history.why');
  return (
    <ListRow
      {...content}
      icon="alert-circle-outline"
      iconColor="error"
      label={joinDetails([...labelParts, linkText], 'words')}
      trailing={
        isStacked ? undefined : (
          <Text variant="labelLarge" color="primaryText" style={{ flexShrink: 0 }}>
            {linkText}
          </Text>
        )
      }
      opensScreen
      onPress={() => navigation.navigate('Reliability')}
    />
  );
});
