import { CLOCK_THEMES } from './clockThemes';
import { ALARM_COLORS, type ColorToken, DARK_PALETTE, LIGHT_PALETTE } from './colors';

/** WCAG 2 relative luminance of "#RRGGBB". */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(foreground: string, background: string) {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_TOKENS: ColorToken[] = ['onSurface', 'onSurfaceVariant', 'primaryText', 'error'];
const SURFACE_TOKENS: ColorToken[] = ['background', 'surface', 'activeSurface'];
const FILL_PAIRS: [ColorToken, ColorToken][] = [
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onPrimaryContainer', 'infoContainer'],
  ['onAppBar', 'appBar'],
  ['onSummary', 'summary'],
  ['onErrorContainer', 'errorContainer'],
  ['onWarningContainer', 'warningContainer'],
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  it.each(TEXT_TOKENS.flatMap((text) => SURFACE_TOKENS.map((surface) => [text, surface] as const)))(
    'has 7:1 contrast for %s on %s',
    (text, surface) => {
      expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(7);
    },
  );

  it.each(FILL_PAIRS)('has 4.5:1 contrast for %s on %s', (text, fill) => {
    expect(getContrastRatio(palette[text], palette[fill])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(Object.entries({ ...CLOCK_THEMES, alarm: ALARM_COLORS }))(
  'has 7:1 contrast at both ends of the %s gradient',
  (_name, { text, gradient }) => {
    expect(Math.min(...gradient.map((color) => getContrastRatio(text, color)))).toBeGreaterThanOrEqual(7);
  },
);
