import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useRunTime } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useActiveRuns } from '@/hooks/useRuns';
import { joinDetails } from '@/i18n/formatter';
import { getPeriod } from '@/models/schedule';
import type { ActiveRun } from '@/scheduling/activeRuns';

import { Text } from '../controls/Text';
import { PeriodTimeline } from '../run/PeriodTimeline';
import { describePosition, describeProgress } from '../run/runText';

function RunLine({ activeRun, color }: { activeRun: ActiveRun; color: string }): ReactElement {
  const { run, schedule } = activeRun;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isLandscape } = useLayout();
  const { digits, detail, label } = describeProgress(activeRun, useRunTime(run), localizer);
  const names = [
    schedule.name,
    getPeriod(schedule, run.periodIndex).label || describePosition(activeRun, localizer),
    run.state === 'paused' && t('card.paused'),
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([...names, label], 'words')}
      style={isLandscape && styles.line}
    >
      <Text variant="titleMedium" maxFontSizeMultiplier={1.5} style={{ color }}>
        {joinDetails(names)}
      </Text>
      <Text variant="titleMedium" maxFontSizeMultiplier={1.5} style={{ color }}>
        {joinDetails([detail, t(detail ? 'run.left' : 'run.elapsed', { duration: digits })])}
      </Text>
    </View>
  );
}

export function ClockRuns({ color }: { color: string }): ReactElement {
  const { t } = useLocalizer();
  const activeRuns = useActiveRuns();
  if (activeRuns.length === 0) {
    return (
      <View style={styles.hint}>
        <Text isCentered style={{ color }}>
          {t('clock.tapHint')}
        </Text>
      </View>
    );
  }
  return (
    <FlatList
      data={activeRuns}
      keyExtractor={({ run }) => run.id}
      initialNumToRender={4}
      windowSize={3}
      tabIndex={0}
      persistentScrollbar
      style={styles.list}
      renderItem={({ item }) => (
        <View style={styles.run}>
          <RunLine activeRun={item} color={color} />
          <PeriodTimeline periods={item.schedule.periods} activeRun={item} color={color} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: 12, pointerEvents: 'none' },
  list: { flexGrow: 0, maxHeight: '36%' },
  run: { gap: 4, paddingHorizontal: 16, paddingBottom: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
});
