import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import { useToday } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { HistoryEntry } from '@/models/history';
import { sumDeliveryCounts } from '@/scheduling/historyEntries';
import { addDays, toEpochMs, toLocalTime } from '@/scheduling/localTime';

import { Card, HeadlineCard } from '../layouts/Card';
import { EmptyState } from '../layouts/EmptyState';
import { SectionHeading } from '../layouts/Heading';
import { layoutStyles } from '../layouts/layoutStyles';
import { HistoryRow } from './HistoryRow';
import { VirtualList } from './VirtualList';

function OnTimeCard({ entries, today }: { entries: HistoryEntry[]; today: string }): ReactElement {
  const { stores, device } = useServices();
  const { t } = useLocalizer();
  const runs = useStore(stores.runs.state, (state) => state.runs);
  const weekStartAt = toEpochMs(addDays(today, -6), '00:00', device.clock);
  const { onTimeCount, totalCount } = sumDeliveryCounts([
    ...runs,
    ...entries.filter(({ endedAt }) => endedAt >= weekStartAt),
  ]);
  return (
    <HeadlineCard
      overline={t('history.lastSevenDays')}
      headline={
        totalCount > 0
          ? t('history.onTime', { onTime: onTimeCount, total: totalCount })
          : t('history.noAnnouncements')
      }
      description={t('history.onTimeDescription')}
    />
  );
}

export const HistoryList = memo(function HistoryList({ entries }: { entries: HistoryEntry[] }): ReactElement {
  const services = useServices();
  const { t, formatter } = useLocalizer();
  const today = useToday();
  const getEndDate = (entry: HistoryEntry): string => toLocalTime(entry.endedAt, services.device.clock).date;

  const renderEntry = ({ item, index }: { item: HistoryEntry; index: number }): ReactElement => {
    const newerEntry = entries[index - 1];
    const date = getEndDate(item);
    return (
      <View style={layoutStyles.column}>
        {(!newerEntry || getEndDate(newerEntry) !== date) && (
          <SectionHeading title={formatter.formatPastDay(date, today)} />
        )}
        <Card>
          <HistoryRow entry={item} />
        </Card>
      </View>
    );
  };

  return (
    <VirtualList
      items={entries}
      renderItem={renderEntry}
      header={
        entries.length > 0 ? (
          <OnTimeCard entries={entries} today={today} />
        ) : (
          <EmptyState
            fillsScreen
            icon="history"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        )
      }
    />
  );
});
