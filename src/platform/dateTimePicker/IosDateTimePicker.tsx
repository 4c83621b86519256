import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Dialog, DialogActions } from '@/components/dialogs/Dialog';
import type { DateTimePickerProps } from '@/services/device';

import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from './pickerValue';

/** The iOS picker is an inline view, so a dialog supplies its title and buttons. */
export function IosDateTimePicker({
  mode,
  title,
  value,
  locale,
  hour24,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, dark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, value));
  // The picker takes its clock format from its locale, which the ICU keyword "hours" overrides.
  const localeIdentifier = `${locale.replace('-', '_')}@hours=${hour24 ? 'h23' : 'h12'}`;

  return (
    <Dialog title={title} onClose={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={selectedDate}
        timeZoneName={PICKER_TIME_ZONE}
        locale={localeIdentifier}
        textColor={colors.onSurface}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <DialogActions
        cancelLabel={cancelLabel}
        confirmLabel={confirmLabel}
        onCancel={onCancel}
        onConfirm={() => onConfirm(formatPickerValue(mode, selectedDate))}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
