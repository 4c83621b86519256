import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppBarAction } from '@/components/layouts/AppBar';
import { Card, HeadlineCard } from '@/components/layouts/Card';
import { EmptyState } from '@/components/layouts/EmptyState';
import { SectionHeading } from '@/components/layouts/Heading';
import { Screen } from '@/components/layouts/Screen';
import { layoutStyles } from '@/components/layouts/layoutStyles';
import { HistoryRow } from '@/components/lists/HistoryRow';
import { VirtualList } from '@/components/lists/VirtualList';
import { useAppContext, useServices } from '@/contexts/appContext';
import { useToday } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { HistoryEntry } from '@/models/history';
import { sumDeliveryCounts } from '@/scheduling/historyEntries';
import { addDays, toEpochMs, toLocalTime } from '@/scheduling/localTime';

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

export function HistoryScreen(): ReactElement {
  const { services, overlays } = useAppContext();
  const { history } = services.stores;
  const { t, formatter } = useLocalizer();
  const today = useToday();
  const entries = useStore(history.state);
  const getEndDate = (entry: HistoryEntry): string => toLocalTime(entry.endedAt, services.device.clock).date;

  const clearHistory = async (): Promise<void> => {
    const confirmation = {
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      confirmLabel: t('history.clear'),
      isDestructive: true,
    };
    if (!(await overlays.requestConfirmation(confirmation))) return;
    history.publish([]);
    overlays.showMessage(t('history.cleared'));
  };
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

  const hasEntries = entries.length > 0;
  return (
    <Screen
      title={t('navigation.history')}
      leading="menu"
      actions={
        hasEntries && (
          <AppBarAction icon="delete-sweep-outline" label={t('history.clear')} onPress={clearHistory} />
        )
      }
    >
      <VirtualList
        items={entries}
        renderItem={renderEntry}
        header={
          hasEntries ? (
            <OnTimeCard entries={entries} today={today} />
          ) : (
            <EmptyState icon="history" title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
          )
        }
      />
    </Screen>
  );
}
