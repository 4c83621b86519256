import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';
import { type ScaledSize, useWindowDimensions } from 'react-native';

import { DRAWER_WIDTH, GUTTER, MAX_CONTENT_WIDTH, PERMANENT_DRAWER_MIN_WIDTH } from '@/theme/theme';

/** Below this width, measured in unscaled text, side-by-side text no longer fits. */
const MIN_ROW_WIDTH = 260;
const MIN_WIDE_WIDTH = 560;
const MIN_REGULAR_HEIGHT = 740;

export interface Layout {
  fontScale: number;
  /** The width between the gutters that every screen has at least. */
  contentWidth: number;
  /** Whether large text requires rows to become columns. */
  isStacked: boolean;
  /** Whether a paragraph fits beside its buttons. */
  isWide: boolean;
  /** Whether a screen must save height to keep its primary action in view. */
  isShort: boolean;
  isLandscape: boolean;
  hasPermanentDrawer: boolean;
}

function getLayout({ width, height, fontScale }: ScaledSize): Layout {
  // A phone in landscape, as under Clock Display, is wide but is not a tablet.
  const hasPermanentDrawer = width >= PERMANENT_DRAWER_MIN_WIDTH && height >= 480;
  const contentWidth =
    Math.min(width - (hasPermanentDrawer ? DRAWER_WIDTH : 0), MAX_CONTENT_WIDTH) - 2 * GUTTER;
  return {
    fontScale,
    contentWidth,
    isStacked: contentWidth / fontScale < MIN_ROW_WIDTH,
    isWide: contentWidth / fontScale >= MIN_WIDE_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    isLandscape: width > height,
    hasPermanentDrawer,
  };
}

export const LayoutContext = createContext<Layout | null>(null);

/** Subscribes to the window once, on behalf of every control and row that adapts to it. */
export function LayoutProvider({ children }: { children: ReactNode }): ReactElement {
  const dimensions = useWindowDimensions();
  const layout = useMemo(() => getLayout(dimensions), [dimensions]);
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}
