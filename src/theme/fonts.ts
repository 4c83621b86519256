import { StyleSheet } from 'react-native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import type { Locale } from '@/models/locale';

interface FontFace {
  fontFamily: string;
  fontWeight: 'normal' | '500' | 'bold';
}

export type Typeface = Record<'regular' | 'medium' | 'bold', FontFace>;

/** Each weight is its own family, so `fontWeight` stays normal: Android would otherwise use the system font. */
export const NUNITO: Typeface = {
  regular: { fontFamily: 'Nunito_400Regular', fontWeight: 'normal' },
  medium: { fontFamily: 'Nunito_600SemiBold', fontWeight: 'normal' },
  bold: { fontFamily: 'Nunito_700Bold', fontWeight: 'normal' },
};

const SYSTEM_TYPEFACE: Typeface = {
  regular: { fontFamily: 'System', fontWeight: 'normal' },
  medium: { fontFamily: 'System', fontWeight: '500' },
  bold: { fontFamily: 'System', fontWeight: 'bold' },
};

/** Nunito has no glyphs for these locales, and fallback glyphs would never be bold. */
const CJK_LOCALES: Locale[] = ['ja-JP', 'ko-KR', 'zh-CN'];

export function getTypeface(locale: Locale): Typeface {
  return CJK_LOCALES.includes(locale) ? SYSTEM_TYPEFACE : NUNITO;
}

export function createTypeScale({ regular, medium, bold }: Typeface): MD3Theme['fonts'] {
  const createFont = (
    face: FontFace,
    fontSize: number,
    lineHeight: number,
  ): MD3Theme['fonts']['bodyLarge'] => ({ ...face, fontSize, lineHeight, letterSpacing: 0 });
  return {
    ...configureFonts({ config: regular }),
    ...StyleSheet.create({
      headlineMedium: createFont(bold, 28, 38),
      titleLarge: createFont(bold, 22, 30),
      titleMedium: createFont(bold, 18, 25),
      titleSmall: createFont(medium, 16, 22),
      labelLarge: createFont(bold, 16, 22),
      labelMedium: createFont(medium, 14, 20),
      labelSmall: createFont(bold, 14, 20),
      bodyLarge: createFont(regular, 16, 22),
      bodyMedium: createFont(regular, 14, 20),
    }),
  };
}
