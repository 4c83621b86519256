import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import { useRunTime } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails, type TextStyle } from '@/i18n/formatter';
import { getPeriod } from '@/models/schedule';
import type { ActiveRun } from '@/scheduling/activeRuns';
import { SECOND_MS } from '@/scheduling/localTime';
import { countAnnouncements, getAnnouncementAt, getNextPosition, getPeriodSpan } from '@/scheduling/timeline';

import { IconButton } from '../controls/Button';
import { RowGroup, rowStyles, TextRow } from '../lists/ListRow';

function AnnouncementText({ run, schedule, title }: ActiveRun & { title: string }): ReactElement {
  const { t, formatter } = useLocalizer();
  const now = useRunTime(run);
  const span = getPeriodSpan(run, schedule);
  const nextAt = getAnnouncementAt(span, countAnnouncements(span, now));
  const endsSilently =
    nextAt === span.endAt && span.period.finishEvent === 'none' && !getNextPosition(run, schedule);

  const describeNext = (style: TextStyle): string => {
    if (run.state === 'paused') return t('card.paused');
    const duration = formatter.formatDuration(Math.max(Math.round((nextAt - now) / SECOND_MS), 0), style);
    return t(endsSilently ? 'run.left' : 'run.nextAnnouncementIn', { duration });
  };
  return (
    <TextRow
      icon="volume-high"
      title={title}
      description={describeNext('short')}
      label={joinDetails([title, describeNext('words')], 'words')}
    />
  );
}

function NextPeriodRow({ run, schedule }: ActiveRun): ReactElement {
  const { t, formatter } = useLocalizer();
  const position = getNextPosition(run, schedule);
  const period = getPeriod(schedule, (position ?? run).periodIndex);
  const finishSummary = t(`periodEditor.finishSummaries.${period.finishEvent}`);
  if (!position) return <TextRow icon="flag-checkered" title={finishSummary} />;

  const title = t('run.nextPeriod', { name: formatter.formatPeriodName(period, position.periodIndex) });
  const describePeriod = (style: TextStyle): string =>
    joinDetails([formatter.formatDuration(period.durationSec, style), finishSummary], style);
  return (
    <TextRow
      icon="arrow-right-bottom"
      title={title}
      description={describePeriod('short')}
      label={joinDetails([title, describePeriod('words')], 'words')}
    />
  );
}

/** The last announcement, the next one and the next period. */
export function RunDetails(activeRun: ActiveRun): ReactElement {
  const { transcript, audio } = useServices();
  const { t } = useLocalizer();
  const lastText = useStore(transcript.state, (state) => state.lastTextByRunId[activeRun.run.id]);
  return (
    <RowGroup>
      <View style={rowStyles.rowWithButton}>
        <AnnouncementText
          {...activeRun}
          title={lastText ? t('formats.quote', { text: lastText }) : t('run.announcements')}
        />
        {lastText && (
          <IconButton icon="replay" label={t('run.repeat')} onPress={() => audio.repeatText(lastText)} />
        )}
      </View>
      <NextPeriodRow {...activeRun} />
    </RowGroup>
  );
}
