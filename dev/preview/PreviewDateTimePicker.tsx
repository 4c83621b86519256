import { type CSSProperties, type ReactElement, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { Dialog, DialogActions, DialogContent } from '@/components/dialogs/Dialog';
import type { DateTimePickerProps } from '@/services/device';

/** Stands in for the phone's picker, which renders nothing in a browser. */
export function PreviewDateTimePicker({
  mode,
  title,
  value,
  locale,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, dark, fonts } = useTheme();
  // The input's value is empty while it is incomplete.
  const [draftValue, setDraftValue] = useState(value);

  const inputStyle: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 56,
    padding: '0 16px',
    border: `1px solid ${colors.outline}`,
    borderRadius: 8,
    background: colors.surface,
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    outlineColor: colors.primary,
    fontFamily: fonts.titleLarge.fontFamily,
    fontSize: 24,
  };

  return (
    <Dialog title={title} onClose={onCancel}>
      <DialogContent>
        <input
          type={mode}
          aria-label={title}
          lang={locale}
          autoFocus
          required
          max={mode === 'date' ? '9999-12-31' : undefined}
          defaultValue={value}
          onChange={(event) => setDraftValue(event.target.value)}
          style={inputStyle}
        />
      </DialogContent>
      <DialogActions
        cancelLabel={cancelLabel}
        confirmLabel={confirmLabel}
        onCancel={onCancel}
        onConfirm={() => draftValue && onConfirm(draftValue)}
      />
    </Dialog>
  );
}
