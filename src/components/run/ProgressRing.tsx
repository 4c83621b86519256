import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useRunTime } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/formatter';
import { getPeriod } from '@/models/schedule';
import type { ActiveRun } from '@/scheduling/activeRuns';
import { getPeriodProgress } from '@/scheduling/timeline';
import { getPeriodColor } from '@/theme/colors';
import { useAppTheme, usePalette } from '@/theme/theme';

import { Numeral } from '../controls/Numeral';
import { Text } from '../controls/Text';
import { PROGRESS_ANIMATION_MS } from './PeriodTimeline';
import { describeProgress } from './runText';

const SIZE = 280;
const STROKE_WIDTH = 16;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function Ring({ filledFraction, color }: { filledFraction: number; color: string }): ReactElement {
  const palette = usePalette();
  const animatedFraction = useSharedValue(filledFraction);
  // withTiming follows the system's reduced motion setting.
  useEffect(
    () => animatedFraction.set(withTiming(filledFraction, { duration: PROGRESS_ANIMATION_MS })),
    [animatedFraction, filledFraction],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedFraction.get()),
  }));

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={palette.outlineVariant} />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

export function ProgressRing(activeRun: ActiveRun): ReactElement {
  const { run, schedule } = activeRun;
  const localizer = useLocalizer();
  const { colors: palette, dark: isDark } = useAppTheme();
  const { fontScale } = useLayout();
  const now = useRunTime(run);
  const { fraction } = getPeriodProgress(run, schedule, now);
  const progress = describeProgress(activeRun, now, localizer);
  const { label } = getPeriod(schedule, run.periodIndex);

  const fitsInside = label.length * fontScale <= 16 && fontScale <= 1.3;
  const title = label !== '' && (
    <Text variant="titleLarge" isCentered>
      {label}
    </Text>
  );
  const detail = (
    <Text color="onSurfaceVariant" isCentered>
      {progress.detail || progress.digitsCaption}
    </Text>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([label, progress.label], 'words')}
      style={styles.container}
    >
      {!fitsInside && title}
      <View style={styles.face}>
        <Ring
          filledFraction={schedule.quickTimerType === 'since' ? fraction : 1 - fraction}
          color={run.state === 'paused' ? palette.outline : getPeriodColor(run.periodIndex, isDark)}
        />
        {fitsInside && title}
        <Numeral digits={progress.digits} fontSize={80} maxWidth={SIZE - 72} />
        {fitsInside && detail}
      </View>
      {!fitsInside && detail}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8 },
  face: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 34 },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
