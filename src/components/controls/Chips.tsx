import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { usePalette } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Chip {
  icon: IconName;
  text: string;
  /** The text in words, where `text` is abbreviated. */
  label?: string;
}

/** Informational chips. Paper's Chip would be announced as a button. */
export function Chips({ chips }: { chips: Chip[] }): ReactElement {
  const palette = usePalette();
  // Without icons, two chips still fit on one line of a narrow card.
  const hasIcons = useLayout().contentWidth >= 350;
  return (
    <View style={styles.row}>
      {chips.map(({ icon, text }) => (
        <View key={icon} style={[styles.chip, { backgroundColor: palette.primaryContainer }]}>
          {hasIcons && <Icon name={icon} size={16} color={palette.onPrimaryContainer} />}
          <Text variant="labelMedium" color="onPrimaryContainer">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
  },
});
