import { type ReactElement, useId, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { NUNITO } from '@/theme/fonts';
import { MIN_TARGET_SIZE, useAppTheme } from '@/theme/theme';

import { Caption } from '../controls/Text';
import { FieldError, FieldOutline } from './Outline';
import { useFieldFocus } from './useFieldFocus';
import type { FieldProps } from './fieldProps';

interface TextFieldProps extends FieldProps<string> {
  label: string;
  type?: 'line' | 'paragraph' | 'number';
  hint?: string;
  /** False where a group of fields shows `error` once, below all of them. */
  showsError?: boolean;
  onBlur?(): void;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  type = 'line',
  hint,
  showsError = true,
  value,
  onChange,
  onBlur,
  error,
  focusRef,
  style,
}: TextFieldProps): ReactElement {
  const { colors: palette, fonts } = useAppTheme();
  const inputRef = useFieldFocus<TextInput>(focusRef);
  const labelId = useId();
  const { t } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={style}>
      <FieldOutline label={label} labelId={labelId} isInvalid={error !== undefined} isFocused={isFocused}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          // TalkBack reads aria-label only while the field is empty.
          aria-labelledby={labelId}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          inputMode={type === 'number' ? 'numeric' : 'text'}
          // The iOS number pad has no key that closes it.
          inputAccessoryViewButtonLabel={type === 'number' ? t('actions.ok') : undefined}
          selectTextOnFocus={type === 'number'}
          multiline={type === 'paragraph'}
          cursorColor={palette.primary}
          style={[
            styles.input,
            { fontFamily: fonts.bodyLarge.fontFamily, color: palette.onSurface },
            type !== 'line' && styles[type],
          ]}
        />
      </FieldOutline>
      {showsError && <FieldError message={error} />}
      {hint && !error && (
        <Caption aria-hidden style={styles.hint}>
          {hint}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The outline around the input shows the focus.
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingTop: 2,
    paddingBottom: 10,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  paragraph: { minHeight: 64, textAlignVertical: 'top' },
  number: { ...NUNITO.bold, fontSize: 20 },
  hint: { marginTop: 4, marginHorizontal: 14 },
});
