import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';

export const FONTS = { regular: 'Nunito_400Regular', semiBold: 'Nunito_600SemiBold', bold: 'Nunito_700Bold' };

export const GUTTER = 16;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const DRAWER_WIDTH = 304;
export const PERMANENT_DRAWER_MIN_WIDTH = 768;

type AppTheme = MD3Theme & { colors: Palette };

/** Each weight is its own family, so `fontWeight` stays normal: Android would otherwise use the system font. */
function createFont(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): MD3Theme['fonts']['bodyLarge'] {
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 };
}

const fonts = {
  ...configureFonts({ config: { fontFamily: FONTS.regular } }),
  headlineMedium: createFont(FONTS.bold, 28, 38),
  titleLarge: createFont(FONTS.bold, 22, 30),
  titleMedium: createFont(FONTS.bold, 18, 25),
  titleSmall: createFont(FONTS.semiBold, 16, 22),
  labelLarge: createFont(FONTS.bold, 16, 22),
  labelMedium: createFont(FONTS.semiBold, 14, 20),
  bodyLarge: createFont(FONTS.regular, 16, 22),
  bodyMedium: createFont(FONTS.regular, 14, 20),
};

/** Overrides every Paper color, so that its default purple never shows. */
function createTheme(base: MD3Theme, palette: Palette, inverse: Palette): AppTheme {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface } = palette;
  return {
    ...base,
    fonts,
    colors: {
      ...palette,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      surfaceVariant: palette.activeSurface,
      surfaceDisabled: palette.outlineVariant,
      onSurfaceDisabled: palette.outline,
      onBackground: palette.onSurface,
      onError: surface,
      inverseSurface: inverse.activeSurface,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.primaryText,
      shadow: '#000000',
      scrim: '#000000',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createNavigationTheme(base: NavigationTheme, palette: Palette): NavigationTheme {
  const createWeight = (fontFamily: string): NavigationTheme['fonts']['regular'] => ({
    fontFamily,
    fontWeight: 'normal',
  });
  return {
    ...base,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.onSurface,
      border: palette.outlineVariant,
      notification: palette.error,
    },
    fonts: {
      regular: createWeight(FONTS.regular),
      medium: createWeight(FONTS.semiBold),
      bold: createWeight(FONTS.bold),
      heavy: createWeight(FONTS.bold),
    },
  };
}

export const THEMES = {
  light: {
    paper: createTheme(MD3LightTheme, LIGHT_PALETTE, DARK_PALETTE),
    navigation: createNavigationTheme(DefaultTheme, LIGHT_PALETTE),
  },
  dark: {
    paper: createTheme(MD3DarkTheme, DARK_PALETTE, LIGHT_PALETTE),
    navigation: createNavigationTheme(DarkTheme, DARK_PALETTE),
  },
};

export function usePalette(): Palette {
  return useTheme<AppTheme>().colors;
}
