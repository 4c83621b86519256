import type { ReactElement } from 'react';

import { useAppContext } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { DateTimePickerProps } from '@/services/device';

import { SelectField } from './SelectField';
import type { FieldProps } from './fieldProps';

interface DateTimeDialogProps extends Pick<DateTimePickerProps, 'mode' | 'title' | 'value' | 'onConfirm'> {
  confirmLabel?: string;
  onClose(): void;
}

export function DateTimeDialog({
  confirmLabel,
  onConfirm,
  onClose,
  ...props
}: DateTimeDialogProps): ReactElement {
  const { DateTimePicker } = useAppContext().nativeViews;
  const { t, locale, hour24 } = useLocalizer();
  return (
    <DateTimePicker
      {...props}
      locale={locale}
      hour24={hour24}
      confirmLabel={confirmLabel ?? t('actions.ok')}
      cancelLabel={t('actions.cancel')}
      onCancel={onClose}
      onConfirm={(value) => {
        onClose();
        onConfirm(value);
      }}
    />
  );
}

interface DateTimeFieldProps extends FieldProps<string> {
  mode: DateTimePickerProps['mode'];
  label: string;
  detail?: string;
}

export function DateTimeField({ mode, value, onChange, ...props }: DateTimeFieldProps): ReactElement {
  const { formatter } = useLocalizer();
  return (
    <SelectField
      {...props}
      valueText={mode === 'time' ? formatter.formatTime(value) : formatter.formatDate(value, 'fullDate')}
      icon={mode === 'time' ? 'clock-outline' : 'calendar-blank-outline'}
      isProminent={mode === 'time'}
      renderPicker={(closePicker) => (
        <DateTimeDialog
          mode={mode}
          title={props.label}
          value={value}
          onConfirm={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
