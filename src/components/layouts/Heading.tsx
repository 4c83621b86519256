import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/theme/colors';

import { Text } from '../controls/Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="labelLarge" color="primaryText" style={styles.section}>
      {title}
    </Text>
  );
}

interface TitleProps {
  title: string;
  viewRef: RefObject<View | null>;
  color?: ColorToken;
  maxFontScale?: number;
  style?: ViewStyle;
}

/** The heading of a screen or dialog, which receives the screen reader's focus through `viewRef`. */
export function Title({ title, viewRef, color, maxFontScale = 1.5, style }: TitleProps): ReactElement {
  return (
    <View ref={viewRef} accessible accessibilityRole="header" aria-label={title} style={style}>
      <Text variant="titleLarge" color={color} maxFontSizeMultiplier={maxFontScale}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 4 },
});
