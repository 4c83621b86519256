/** For graphics only: white text on it has a contrast of 3.9:1. */
export const BRAND_COLOR = '#0088CE';

const LIGHT_PERIOD_COLORS = [BRAND_COLOR, '#00897B', '#D9640A', '#8455D6', '#D6336C', '#4C8C1B'];
const DARK_PERIOD_COLORS = ['#4DB5F5', '#4DB6AC', '#FFA05C', '#B79CFF', '#FF8FB1', '#8BC34A'];

export function getPeriodColor(periodIndex: number, isDark: boolean): string {
  const colors = isDark ? DARK_PERIOD_COLORS : LIGHT_PERIOD_COLORS;
  return colors[periodIndex % colors.length] ?? BRAND_COLOR;
}

export const LIGHT_PALETTE = {
  primary: '#006FAB',
  onPrimary: '#FFFFFF',
  /** Primary, deepened to a contrast of 7:1 for text on backgrounds and surfaces. */
  primaryText: '#00527F',
  primaryContainer: '#D6E4FF',
  onPrimaryContainer: '#001955',
  appBar: '#006FAB',
  appBarBorder: '#006FAB',
  onAppBar: '#FFFFFF',
  summary: '#006FAB',
  onSummary: '#FFFFFF',
  background: '#F5F8FC',
  surface: '#FFFFFF',
  activeSurface: '#EAF2FF',
  onSurface: '#101C28',
  onSurfaceVariant: '#42505E',
  outline: '#6F7E8D',
  outlineVariant: '#D8E0E9',
  error: '#A3001E',
  errorContainer: '#FFDAD6',
  onErrorContainer: '#5C0010',
  infoContainer: '#D6E4FF',
  warningContainer: '#FFEFC9',
  onWarningContainer: '#523A00',
  dialogBorder: '#FFFFFF',
  backdrop: 'rgba(4, 12, 20, 0.6)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;

export const DARK_PALETTE: Palette = {
  primary: '#8CCDFF',
  onPrimary: '#00344F',
  primaryText: '#8CCDFF',
  primaryContainer: '#0B4468',
  onPrimaryContainer: '#D6E4FF',
  appBar: '#17222D',
  appBarBorder: '#2C3B4A',
  onAppBar: '#FFFFFF',
  summary: '#0B4468',
  onSummary: '#FFFFFF',
  background: '#0D151D',
  surface: '#17222D',
  activeSurface: '#1B2F42',
  onSurface: '#E6EEF6',
  onSurfaceVariant: '#B7C5D3',
  outline: '#8797A7',
  outlineVariant: '#2C3B4A',
  error: '#FFB4AB',
  errorContainer: '#5F1216',
  onErrorContainer: '#FFDAD6',
  infoContainer: '#24374A',
  warningContainer: '#40300A',
  onWarningContainer: '#FFE3A3',
  dialogBorder: '#5B6B7B',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

/** The alarm screen looks the same in light and dark mode. */
export const ALARM_COLORS = {
  gradient: ['#00598A', '#001955'],
  text: '#FFFFFF',
  onButton: '#00527F',
} as const;
