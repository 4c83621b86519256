import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MuteBanner } from '@/components/banners/HomeBanners';
import { VoiceBanner } from '@/components/banners/VoiceBanner';
import { Button } from '@/components/controls/Button';
import { Caption } from '@/components/controls/Text';
import { ClockAction } from '@/components/home/HomeActions';
import { EmptyState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { ScrollContent } from '@/components/layouts/ScrollContent';
import { PeriodTimeline } from '@/components/run/PeriodTimeline';
import { ProgressRing } from '@/components/run/ProgressRing';
import { RunButtons } from '@/components/run/RunButtons';
import { RunDetails } from '@/components/run/RunDetails';
import { describeEnd, describePosition } from '@/components/run/runText';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useActiveRuns } from '@/hooks/useRuns';
import { useSchedule } from '@/hooks/useSchedule';
import type { StackScreenProps } from '@/navigation/routes';

export function RunScreen({ route }: StackScreenProps<'Run'>): ReactElement {
  const { scheduleId } = route.params;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isStacked } = useLayout();
  const goBack = useGoBack();
  const name = useSchedule(scheduleId)?.name;
  const activeRun = useActiveRuns().find(({ schedule }) => schedule.id === scheduleId);

  return (
    <Screen title={name ?? t('app.name')} leading="back" actions={<ClockAction />}>
      <ScrollContent>
        {activeRun ? (
          <>
            <VoiceBanner />
            <MuteBanner />
            <ProgressRing {...activeRun} />
            {isStacked && <RunButtons {...activeRun} />}
            <PeriodTimeline periods={activeRun.schedule.periods} activeRun={activeRun} />
            <View style={styles.captions}>
              <Caption>{describePosition(activeRun, localizer, 'words')}</Caption>
              <Caption>{describeEnd(activeRun, localizer)}</Caption>
            </View>
            {!isStacked && <RunButtons {...activeRun} />}
            <RunDetails {...activeRun} />
          </>
        ) : (
          <EmptyState
            fillsScreen
            icon="flag-checkered"
            title={t('run.endedTitle')}
            message={t('run.endedMessage')}
          >
            <Button label={t('actions.close')} onPress={goBack} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: -6,
  },
});
