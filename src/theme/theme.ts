import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './colors';
import { createTypeScale, type Typeface } from './fonts';

export const GUTTER = 16;
export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const DRAWER_WIDTH = 304;
export const PERMANENT_DRAWER_MIN_WIDTH = 768;

type AppTheme = MD3Theme & { colors: Palette };

/** Overrides every Paper color, so that its default purple never shows. */
function createPaperTheme(base: MD3Theme, palette: Palette, inverse: Palette, typeface: Typeface): AppTheme {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface } = palette;
  return {
    ...base,
    fonts: createTypeScale(typeface),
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

function createNavigationTheme(base: NavigationTheme, palette: Palette, typeface: Typeface): NavigationTheme {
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
    fonts: { ...typeface, heavy: typeface.bold },
  };
}

export function createTheme(
  isDark: boolean,
  typeface: Typeface,
): { paper: AppTheme; navigation: NavigationTheme } {
  const [palette, inverse] = isDark ? [DARK_PALETTE, LIGHT_PALETTE] : [LIGHT_PALETTE, DARK_PALETTE];
  return {
    paper: createPaperTheme(isDark ? MD3DarkTheme : MD3LightTheme, palette, inverse, typeface),
    navigation: createNavigationTheme(isDark ? DarkTheme : DefaultTheme, palette, typeface),
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): Palette {
  return useAppTheme().colors;
}
