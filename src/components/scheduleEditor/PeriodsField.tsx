import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAppContext } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MAX_PERIOD_COUNT } from '@/models/limits';
import { createDefaultPeriod, type Period } from '@/models/period';
import { getTotalDurationSec } from '@/models/schedule';

import { Button } from '../controls/Button';
import { Caption } from '../controls/Text';
import type { Command } from '../controls/Touchable';
import { FieldError } from '../forms/Outline';
import { useFieldFocus } from '../forms/useFieldFocus';
import type { FieldProps } from '../forms/fieldProps';
import { SectionHeading } from '../layouts/Heading';
import { ROW_TRANSITION } from '../lists/VirtualList';
import { PeriodTimeline } from '../run/PeriodTimeline';
import { PeriodRow } from './PeriodRow';

/** The rows that can be visible when the editor opens. The others follow in a background render. */
const INITIAL_ROW_COUNT = 6;

interface PeriodsFieldProps extends FieldProps<Period[]> {
  roundCount: number;
  onEdit(period: Period, periodIndex: number): void;
}

export function PeriodsField({
  value: periods,
  onChange,
  error,
  focusRef,
  roundCount,
  onEdit,
}: PeriodsFieldProps): ReactElement {
  const { services, screenReader } = useAppContext();
  const { t, formatter } = useLocalizer();
  const addButtonRef = useFieldFocus<View>(focusRef);
  const rowCount = useDeferredValue(MAX_PERIOD_COUNT, INITIAL_ROW_COUNT);
  const isFull = periods.length >= MAX_PERIOD_COUNT;

  const listCommands = (period: Period, index: number): Command[] => {
    const otherPeriods = periods.filter(({ id }) => id !== period.id);
    const movePeriod = (targetIndex: number): void => {
      onChange(otherPeriods.toSpliced(targetIndex, 0, period));
      screenReader.announce(
        t('scheduleEditor.periodMoved', { number: targetIndex + 1, total: periods.length }),
      );
    };
    const duplicatePeriod = (): void => {
      onChange(periods.toSpliced(index + 1, 0, { ...period, id: services.device.createId() }));
      screenReader.announce(t('scheduleEditor.periodDuplicated'));
    };
    const deletePeriod = (): void => {
      onChange(otherPeriods);
      screenReader.announce(t('status.deleted', { name: formatter.formatPeriodName(period, index) }));
    };

    const commands: Command[] = [];
    if (index > 0)
      commands.push({
        icon: 'arrow-up',
        label: t('scheduleEditor.moveUp'),
        onPress: () => movePeriod(index - 1),
      });
    if (index < periods.length - 1)
      commands.push({
        icon: 'arrow-down',
        label: t('scheduleEditor.moveDown'),
        onPress: () => movePeriod(index + 1),
      });
    if (!isFull)
      commands.push({ icon: 'content-copy', label: t('actions.duplicate'), onPress: duplicatePeriod });
    return [
      ...commands,
      { icon: 'trash-can-outline', label: t('actions.delete'), isDestructive: true, onPress: deletePeriod },
    ];
  };

  const totalSec = getTotalDurationSec({ periods, roundCount });
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <SectionHeading title={t('scheduleEditor.periods')} />
        <View
          accessible
          role="group"
          aria-label={t('scheduleEditor.total', { duration: formatter.formatDuration(totalSec, 'words') })}
          style={styles.total}
        >
          <Caption>{t('scheduleEditor.total', { duration: formatter.formatDuration(totalSec) })}</Caption>
        </View>
      </View>
      <PeriodTimeline periods={periods} />
      {periods.slice(0, rowCount).map((period, index) => (
        <Animated.View key={period.id} layout={ROW_TRANSITION}>
          <PeriodRow
            period={period}
            periodIndex={index}
            commands={listCommands(period, index)}
            onPress={() => onEdit(period, index)}
          />
        </Animated.View>
      ))}
      <FieldError message={error} />
      <Button
        viewRef={addButtonRef}
        mode="tonal"
        icon="plus"
        label={t('scheduleEditor.addPeriod')}
        disabled={isFull}
        onPress={() => onEdit(createDefaultPeriod(services.device.createId()), periods.length)}
      />
      {isFull && <Caption isCentered>{t('validation.tooManyPeriods')}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  total: { maxWidth: '100%' },
});
