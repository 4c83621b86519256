import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { NUNITO } from '@/theme/fonts';
import { usePalette } from '@/theme/theme';

/** Advance widths in Nunito Bold, whose digits are all equally wide. */
const DIGIT_WIDTH_EM = 0.61;
const COLON_WIDTH_EM = 0.26;

export function getNumeralWidthEm(digits: string): number {
  return Array.from(digits).reduce(
    (widthEm, character) => widthEm + (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM),
    0,
  );
}

interface NumeralProps {
  digits: string;
  fontSize: number;
  maxWidth?: number;
  color?: string;
}

/** Large digits that grow with the font scale, but never past `maxWidth`, so they are not cut or wrapped. */
export function Numeral({ digits, fontSize, maxWidth = Infinity, color }: NumeralProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useLayout();
  return (
    <FixedNumeral
      digits={digits}
      fontSize={Math.min(fontSize * fontScale, maxWidth / getNumeralWidthEm(digits))}
      color={color ?? palette.onSurface}
    />
  );
}

export function FixedNumeral({ digits, fontSize, color }: Omit<NumeralProps, 'maxWidth'>): ReactElement {
  // Negative margins trim the line. A smaller line height would clip the glyphs on iOS.
  return (
    <Text
      allowFontScaling={false}
      style={[styles.digits, { color, fontSize, marginVertical: -0.14 * fontSize }]}
    >
      {digits}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { ...NUNITO.bold, includeFontPadding: false },
});
