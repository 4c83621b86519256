import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRunTime } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/formatter';
import type { ActiveRun } from '@/scheduling/activeRuns';
import { usePalette } from '@/theme/theme';

import { type Chip, Chips } from '../controls/Chips';
import { Numeral } from '../controls/Numeral';
import { Caption, Text } from '../controls/Text';
import { type Command, Touchable } from '../controls/Touchable';
import { PeriodTimeline } from '../run/PeriodTimeline';
import { describeProgress } from '../run/runText';

export interface CardContent {
  numeral?: { digits: string; suffix?: string; caption: string; minWidth: number };
  description: string;
  chips: Chip[];
  /** The numeral and the description in words. */
  detailLabels: string[];
}

interface CardSummaryProps extends CardContent {
  title: string;
  commands: Command[];
  onPress(): void;
}

/** The part of a schedule card that opens it. */
export function CardSummary({
  numeral,
  title,
  description,
  chips,
  detailLabels,
  commands,
  onPress,
}: CardSummaryProps): ReactElement {
  const palette = usePalette();
  const { fontScale, contentWidth } = useLayout();
  const hasNumeralColumn = contentWidth / fontScale >= 320;
  const label = joinDetails(
    [title, ...detailLabels, ...chips.map((chip) => chip.label ?? chip.text)],
    'words',
  );

  return (
    <Touchable
      label={label}
      commands={commands}
      opensScreen
      onPress={onPress}
      style={[styles.summary, hasNumeralColumn && cardStyles.row]}
    >
      {numeral && (
        <View
          style={
            hasNumeralColumn
              ? [styles.numeralColumn, { minWidth: numeral.minWidth, borderColor: palette.outlineVariant }]
              : styles.numeralRow
          }
        >
          <Numeral digits={numeral.digits} fontSize={22} maxWidth={170} />
          {numeral.suffix ? <Text variant="labelMedium">{numeral.suffix}</Text> : null}
          <Caption>{numeral.caption}</Caption>
        </View>
      )}
      <View style={styles.text}>
        <Text variant="titleMedium" style={styles.title}>
          {title}
        </Text>
        <Caption>{description}</Caption>
        {chips.length > 0 && <Chips chips={chips} />}
      </View>
    </Touchable>
  );
}

interface CardProgressProps extends ActiveRun {
  fontSize: number;
}

function TickingProgress({
  fontSize,
  children,
  ...activeRun
}: CardProgressProps & { children: ReactNode }): ReactElement {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { contentWidth } = useLayout();
  const { digits, digitsCaption, detail, label } = describeProgress(
    activeRun,
    useRunTime(activeRun.run),
    localizer,
  );
  const { id: scheduleId, name } = activeRun.schedule;
  return (
    <Touchable
      label={joinDetails([localizer.t('card.openRun', { name }), label], 'words')}
      opensScreen
      onPress={() => navigation.navigate('Run', { scheduleId })}
      style={styles.progress}
    >
      <View style={styles.numeralRow}>
        <Numeral digits={digits} fontSize={fontSize} maxWidth={contentWidth - 104} />
        <Caption>{joinDetails([digitsCaption, detail])}</Caption>
      </View>
      {children}
    </Touchable>
  );
}

/** The part of a running card that opens the run screen. The timeline is a child, so a tick does not render it. */
export function CardProgress({ fontSize, ...activeRun }: CardProgressProps): ReactElement {
  return (
    <TickingProgress {...activeRun} fontSize={fontSize}>
      <PeriodTimeline periods={activeRun.schedule.periods} activeRun={activeRun} />
    </TickingProgress>
  );
}

export const cardStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  controls: {
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 68,
    paddingVertical: 4,
    paddingRight: 8,
  },
  runControl: { justifyContent: 'flex-end', paddingTop: 0, paddingBottom: 10 },
});

const styles = StyleSheet.create({
  summary: { flex: 1, columnGap: 10, paddingVertical: 12, paddingLeft: 12 },
  numeralColumn: {
    alignItems: 'center',
    justifyContent: 'center',

    paddingRight: 10,
    borderRightWidth: 1,
  },
  numeralRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  text: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  title: { paddingRight: 4 },
  progress: {
    flex: 1,
    justifyContent: 'center',
    gap: 6,
    paddingLeft: 12,
    paddingRight: 4,
    paddingBottom: 14,
  },
});
