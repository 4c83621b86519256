import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorToken } from '@/theme/colors';
import { usePalette } from '@/theme/theme';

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
  children,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        { color: palette[color], flexShrink: 1, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    >
      {children}
    </PaperText>
  );
}

export function Caption(props: TextProps): ReactElement {
  return <Text variant="bodyMedium" color="onSurfaceVariant" {...props} />;
}
