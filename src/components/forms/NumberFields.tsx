import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';

import { carrySeconds, type DurationInput, type IntervalInput } from './numberInput';
import { FieldError } from './Outline';
import { OptionField } from './SelectField';
import { TextField } from './TextField';
import type { FieldProps } from './fieldProps';

export function DurationField({ value, onChange, error, focusRef }: FieldProps<DurationInput>): ReactElement {
  const { t } = useLocalizer();
  const { isStacked } = useLayout();
  return (
    <View>
      <View style={isStacked ? styles.column : styles.row}>
        {(['hours', 'minutes', 'seconds'] as const).map((unit) => (
          <TextField
            key={unit}
            type="number"
            label={t(`fields.${unit}`)}
            value={value[unit]}
            onChange={(text) => onChange({ ...value, [unit]: text })}
            onBlur={() => onChange(carrySeconds(value))}
            error={error}
            showsError={isStacked && unit === 'minutes'}
            focusRef={unit === 'minutes' ? focusRef : undefined}
            style={!isStacked && styles.cell}
          />
        ))}
      </View>
      {!isStacked && <FieldError message={error} />}
    </View>
  );
}

export function IntervalField({
  label,
  unitLabel,
  value,
  onChange,
  error,
  focusRef,
}: FieldProps<IntervalInput> & { label: string; unitLabel: string }): ReactElement {
  const { t } = useLocalizer();
  const { isStacked } = useLayout();
  return (
    <View>
      <View style={isStacked ? styles.column : styles.row}>
        <TextField
          type="number"
          label={label}
          value={value.amount}
          onChange={(amount) => onChange({ ...value, amount })}
          error={error}
          showsError={isStacked}
          focusRef={focusRef}
          style={!isStacked && styles.cell}
        />
        <OptionField
          label={unitLabel}
          options={(['seconds', 'minutes'] as const).map((unit) => ({
            value: unit,
            label: t(`periodEditor.units.${unit}`),
          }))}
          value={value.unit}
          onChange={(unit) => onChange({ ...value, unit })}
          style={!isStacked && styles.cell}
        />
      </View>
      {!isStacked && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  column: { gap: 8 },
  cell: { flex: 1 },
});
