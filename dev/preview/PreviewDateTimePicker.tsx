import { type CSSProperties, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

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
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>
          <input
            type={mode}
            aria-label={title}
            lang={locale}
            autoFocus
            required
            max={mode === 'date' ? '9999-12-31' : undefined}
            value={draftValue}
            onChange={(event) => setDraftValue(event.target.value)}
            style={inputStyle}
          />
        </Dialog.Content>
        <Dialog.Actions>
          <Button contentStyle={styles.button} onPress={onCancel}>
            {cancelLabel}
          </Button>
          <Button contentStyle={styles.button} disabled={!draftValue} onPress={() => onConfirm(draftValue)}>
            {confirmLabel}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 400 },
  button: { minHeight: 48, minWidth: 64 },
});
