import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';

type Variant =
  | 'headlineMedium'
  | 'titleLarge'
  | 'titleMedium'
  | 'titleSmall'
  | 'labelLarge'
  | 'labelMedium'
  | 'labelSmall'
  | 'bodyLarge'
  | 'bodyMedium';

/** As in Android's nonlinear scaling, text that is already large grows less. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = { headlineMedium: 1.3, titleLarge: 1.5 };

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function Text({
  variant = 'bodyLarge',
  color = 'onSurface',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const { fonts, colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles.text, fonts[variant], isCentered && styles.centered, { color: colors[color] }, style]}
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactElement {
  return <Text variant="bodyMedium" color="onSurfaceVariant" {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', textAlign: 'left', writingDirection: 'ltr' },
  centered: { textAlign: 'center' },
});
