import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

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
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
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
        <Dialog.Actions style={styles.actions}>
          <Button contentStyle={styles.button} onPress={onCancel}>
            {cancelLabel}
          </Button>
          <Button
            contentStyle={styles.button}
            onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
          >
            {confirmLabel}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // The wheels are 320 points wide and do not fit inside the dialog's default margins.
  dialog: { alignSelf: 'center', width: '100%', maxWidth: 344, marginHorizontal: 0 },
  picker: { alignSelf: 'center' },
  actions: { flexWrap: 'wrap' },
  button: { minHeight: 48, minWidth: 64 },
});
