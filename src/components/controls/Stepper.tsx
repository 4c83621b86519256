import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { GUTTER } from '@/theme/theme';

import { RowContent, rowStyles } from '../lists/ListRow';
import { IconButton } from './Button';
import type { IconName } from './Icon';

const MIN_VALUE_WIDTH = 160;

interface StepperProps {
  icon: IconName;
  label: string;
  /** An integer, because Android's accessibility range holds only integers. */
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
}

/** A screen reader adjusts the value by swiping on the label, or with the two buttons. */
export function Stepper({
  icon,
  label,
  value,
  valueText,
  minimum,
  maximum,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useLocalizer();
  const { fontScale } = useLayout();
  const increaseLabel = t('fields.increase', { name: label });
  const decreaseLabel = t('fields.decrease', { name: label });
  const changeBy = (step: number): void => {
    if (value + step >= minimum && value + step <= maximum) onChange(value + step);
  };

  return (
    <View style={styles.stepper}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[
          { name: 'increment', label: increaseLabel },
          { name: 'decrement', label: decreaseLabel },
        ]}
        onAccessibilityAction={({ nativeEvent }) => changeBy(nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={[rowStyles.row, styles.value, { flexBasis: MIN_VALUE_WIDTH * fontScale }]}
      >
        <RowContent icon={icon} title={label} description={valueText} />
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="minus"
          mode="tonal"
          label={decreaseLabel}
          disabled={value <= minimum}
          onPress={() => changeBy(-1)}
        />
        <IconButton
          icon="plus"
          mode="tonal"
          label={increaseLabel}
          disabled={value >= maximum}
          onPress={() => changeBy(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  value: { flexGrow: 1, maxWidth: '100%', paddingRight: 0 },
  buttons: { flexDirection: 'row', gap: 8, paddingVertical: 8, paddingRight: GUTTER },
});
