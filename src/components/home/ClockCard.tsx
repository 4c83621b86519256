import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/appContext';
import { useClockValue, useLocalTime } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSchedule } from '@/hooks/useSchedule';
import { joinDetails, type TextStyle } from '@/i18n/formatter';
import { MINUTE_MS, toLocalTime } from '@/scheduling/localTime';
import { usePalette } from '@/theme/theme';

import { IconButton } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { TimeNumeral } from '../controls/TimeNumeral';
import { SummaryCard } from '../layouts/Card';

/** A later start is given by its day and time instead of a countdown. */
const MAX_COUNTDOWN_MINUTES = 12 * 60;
const CARD_PADDING_WIDTH = 40;
const BUTTON_COLUMN_WIDTH = 72;
const DAY_PERIOD_WIDTH = 60;

function findEarliestStart(
  nextStarts: ReadonlyMap<string, number>,
): { scheduleId: string; startAt: number } | undefined {
  return Array.from(nextStarts, ([scheduleId, startAt]) => ({ scheduleId, startAt })).sort(
    (left, right) => left.startAt - right.startAt,
  )[0];
}

function NextStart({
  scheduleId,
  startAt,
  today,
}: {
  scheduleId: string;
  startAt: number;
  today: string;
}): ReactElement {
  const { device } = useServices();
  const { t, formatter } = useLocalizer();
  const palette = usePalette();
  const { isStacked } = useLayout();
  const name = useSchedule(scheduleId)?.name;
  const minuteCount = useClockValue((now) => Math.max(Math.ceil((startAt - now) / MINUTE_MS), 1), MINUTE_MS);

  const describeStart = (style: TextStyle): string => {
    if (minuteCount <= MAX_COUNTDOWN_MINUTES) {
      return t('home.nextStartIn', { name, duration: formatter.formatDuration(minuteCount * 60, style) });
    }
    const { date, time } = toLocalTime(startAt, device.clock);
    return t('home.nextStartAt', {
      name,
      day: formatter.formatUpcomingDay(date, today, style),
      time: formatter.formatTime(time),
    });
  };
  return (
    <View accessible role="group" aria-label={describeStart('words')} style={styles.nextStart}>
      {!isStacked && <Icon name="alarm" size={22} color={palette.onSummary} />}
      <Text variant="titleSmall" color="onSummary">
        {describeStart('short')}
      </Text>
    </View>
  );
}

export function ClockCard(): ReactElement {
  const { audio, scheduler } = useServices();
  const { t, formatter, hour24 } = useLocalizer();
  const { contentWidth, isStacked } = useLayout();
  const palette = usePalette();
  const { date, time } = useLocalTime(MINUTE_MS);
  const nextStart = useStore(scheduler.nextStarts, useShallow(findEarliestStart));
  const longDate = formatter.formatDate(date, 'longDate');
  const reservedWidth =
    CARD_PADDING_WIDTH + (isStacked ? 0 : BUTTON_COLUMN_WIDTH) + (hour24 ? 0 : DAY_PERIOD_WIDTH);

  return (
    <SummaryCard>
      <View style={isStacked ? styles.clockColumn : styles.clockRow}>
        <View
          accessible
          role="group"
          aria-label={joinDetails([formatter.formatTime(time), longDate], 'words')}
          style={styles.clock}
        >
          <TimeNumeral
            time={time}
            fontSize={52}
            maxWidth={contentWidth - reservedWidth}
            color={palette.onSummary}
          />
          <Text color="onSummary">{longDate}</Text>
        </View>
        <IconButton
          icon="volume-high"
          size={64}
          iconColor={palette.summary}
          label={t('home.speakTime')}
          onPress={() => audio.speakTime()}
          style={[{ backgroundColor: palette.onSummary }, isStacked && styles.wideButton]}
        />
      </View>
      {nextStart && <NextStart {...nextStart} today={date} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  clockRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  clockColumn: { gap: 8 },
  clock: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  wideButton: { width: '100%' },
  nextStart: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 8,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.35)',
  },
});
