import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/services/device';

import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from './pickerValue';

/** Opens the system dialog. The library's component would reset the selection whenever a callback changes. */
export function AndroidDateTimePicker({
  mode,
  value,
  hour24,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const handleConfirm = useEffectEvent((date: Date) => onConfirm(formatPickerValue(mode, date)));
  const handleCancel = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: hour24,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, hour24, confirmLabel, cancelLabel]);

  return null;
}
