import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useRunTime } from '@/hooks/useClock';
import type { Period } from '@/models/period';
import type { ActiveRun } from '@/scheduling/activeRuns';
import { getPeriodProgress } from '@/scheduling/timeline';
import { getPeriodColor } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';

export const PROGRESS_ANIMATION_MS = 400;

function CurrentPeriodFill({ run, schedule, color }: ActiveRun & { color: string }): ReactElement {
  const { fraction } = getPeriodProgress(run, schedule, useRunTime(run));
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={{
        height: '100%',
        backgroundColor: color,
        transformOrigin: 'left',
        transform: [{ scaleX: fraction }],
        transitionProperty: 'transform',
        transitionDuration: isMotionReduced ? 0 : PROGRESS_ANIMATION_MS,
      }}
    />
  );
}

interface PeriodTimelineProps {
  periods: Period[];
  /** Without a run, every period is filled. */
  activeRun?: ActiveRun;
  /** A "#RRGGBB" color for all periods, instead of one for each. */
  color?: string;
}

/** A decorative bar with one segment per period, each as wide as its share of the duration. */
export function PeriodTimeline({ periods, activeRun, color }: PeriodTimelineProps): ReactElement {
  const { colors: palette, dark: isDark } = useAppTheme();
  const currentIndex = activeRun?.run.periodIndex ?? periods.length;
  const trackColor = `${color ?? palette.outline}40`;
  return (
    <View aria-hidden style={[styles.timeline, { gap: periods.length > 12 ? 1 : 3 }]}>
      {periods.map(({ id, durationSec }, index) => {
        const fillColor = color ?? getPeriodColor(index, isDark);
        return (
          <View
            key={id}
            style={[
              styles.segment,
              { flexGrow: durationSec, backgroundColor: index < currentIndex ? fillColor : trackColor },
            ]}
          >
            {activeRun && index === currentIndex && <CurrentPeriodFill {...activeRun} color={fillColor} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', height: 10 },
  segment: { flexBasis: 0, minWidth: 3, borderRadius: 5, overflow: 'hidden' },
});
