import { type ReactElement, useCallback } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRowLimit } from '@/hooks/useRowLimit';
import { MAX_PERIOD_COUNT } from '@/models/limits';
import { createDefaultPeriod, type Period } from '@/models/period';
import { getTotalDurationSec, type Schedule } from '@/models/schedule';
import type { ScheduleSource } from '@/navigation/routes';

import { Button } from '../controls/Button';
import { Caption } from '../controls/Text';
import { FieldError } from '../forms/Outline';
import { useFieldFocus } from '../forms/useFieldFocus';
import { useField } from '../forms/useValidatedForm';
import { SectionHeading } from '../layouts/Heading';
import { PeriodTimeline } from '../run/PeriodTimeline';
import { PeriodRow } from './PeriodRow';

/** The rows that can be visible when the editor opens. */
const INITIAL_ROW_COUNT = 6;

interface PeriodsFieldProps {
  form: UseFormReturn<Schedule>;
  source: ScheduleSource;
}

export function PeriodsField({ form: { control, getValues }, source }: PeriodsFieldProps): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const { value: periods, onChange, error, focusRef } = useField(control, 'periods');
  const roundCount = useWatch({ control, name: 'roundCount' });
  const { t, formatter } = useLocalizer();
  const addButtonRef = useFieldFocus<View>(focusRef);
  const rowLimit = useRowLimit(INITIAL_ROW_COUNT);
  const isFull = periods.length >= MAX_PERIOD_COUNT;

  const updatePeriods = useCallback(
    (getPeriods: (periods: Period[]) => Period[]) => onChange(getPeriods(getValues('periods'))),
    [onChange, getValues],
  );
  const editPeriod = useCallback(
    (period: Period, periodIndex: number) => {
      const periodCount = Math.max(getValues('periods').length, periodIndex + 1);
      navigation.navigate('PeriodEditor', {
        draft: { source, period, periodIndex, periodCount, scheduleName: getValues('name').trim() },
      });
    },
    [navigation, source, getValues],
  );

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
      {periods.slice(0, rowLimit).map((period, index) => (
        <PeriodRow
          key={period.id}
          {...period}
          index={index}
          periodCount={periods.length}
          updatePeriods={updatePeriods}
          onEdit={editPeriod}
        />
      ))}
      <FieldError message={error} />
      <Button
        viewRef={addButtonRef}
        mode="tonal"
        icon="plus"
        label={t('scheduleEditor.addPeriod')}
        disabled={isFull}
        opensScreen
        onPress={() => editPeriod(createDefaultPeriod(services.device.createId()), periods.length)}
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
