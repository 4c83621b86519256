import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';

import { FONTS, MIN_TARGET_SIZE, usePalette } from '@/theme/theme';

import { Caption } from '../controls/Text';
import { FieldError, FieldOutline } from './Outline';
import { type FieldProps, useFieldFocus } from './useFieldFocus';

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
  const palette = usePalette();
  const inputRef = useFieldFocus<TextInput>(focusRef);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={style}>
      <FieldOutline label={label} isInvalid={error !== undefined} isFocused={isFocused}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          inputMode={type === 'number' ? 'numeric' : 'text'}
          selectTextOnFocus={type === 'number'}
          multiline={type === 'paragraph'}
          cursorColor={palette.primary}
          style={[styles.input, styles[type], { color: palette.onSurface }]}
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
  line: { fontFamily: FONTS.regular },
  paragraph: { fontFamily: FONTS.regular, minHeight: 64, textAlignVertical: 'top' },
  number: { fontFamily: FONTS.bold, fontSize: 20 },
  hint: { marginTop: 4, marginHorizontal: 14 },
});
