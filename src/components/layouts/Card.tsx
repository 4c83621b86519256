import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/theme/theme';

import { Text } from '../controls/Text';

/** Never pressable as a whole: that would hide the controls inside it from a screen reader. */
export function Card({ isActive, style, ...props }: ViewProps & { isActive?: boolean }): ReactElement {
  const palette = usePalette();
  const stateStyle = isActive
    ? { backgroundColor: palette.activeSurface, borderColor: palette.primary }
    : { backgroundColor: palette.surface, borderColor: palette.outlineVariant };
  return <View style={[styles.card, isActive && styles.activeCard, stateStyle, style]} {...props} />;
}

export function SummaryCard({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.summary, { backgroundColor: usePalette().summary }, style]} {...props} />;
}

interface HeadlineCardProps {
  overline?: string;
  headline: string;
  description?: string;
}

export function HeadlineCard({ overline, headline, description }: HeadlineCardProps): ReactElement {
  return (
    <SummaryCard>
      {overline && <Text color="onSummary">{overline}</Text>}
      <Text variant="headlineMedium" color="onSummary">
        {headline}
      </Text>
      {description && <Text color="onSummary">{description}</Text>}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 1, borderWidth: 1, borderRadius: 12, overflow: 'hidden' },
  activeCard: { padding: 0, borderWidth: 2 },
  summary: { gap: 4, padding: 20, borderRadius: 16 },
});
