import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { usePalette } from '@/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceGroupProps<Value> {
  label: string;
  appearance: 'chips' | 'segments';
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A radio group, drawn as wrapping chips or as segmented buttons. */
export function ChoiceGroup<Value extends string | number>({
  label,
  appearance,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const palette = usePalette();
  const { isStacked } = useLayout();
  const isSegmented = appearance === 'segments' && !isStacked;

  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={label}
      style={isSegmented ? [styles.segments, { borderColor: palette.outline }] : styles.chips}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isSegmented ? { flex: 1, borderLeftWidth: index > 0 ? 1 : 0 } : styles.chip,
              { borderColor: isSelected && !isSegmented ? palette.primaryContainer : palette.outline },
              isSelected && !isSegmented && styles.selectedChip,
              isSelected && { backgroundColor: palette.primaryContainer },
            ]}
          >
            {isSelected && <Icon name="check" size={20} color={palette.onPrimaryContainer} />}
            <Text
              variant={isSegmented ? 'labelLarge' : 'titleSmall'}
              color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', borderWidth: 1, borderRadius: 25, overflow: 'hidden' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    maxWidth: '100%',
    padding: 4,
  },
  chip: { flexGrow: 1, paddingHorizontal: 18, borderWidth: 1, borderRadius: 8 },
  // The check mark takes the place of the padding, so that selecting a chip does not move it.
  selectedChip: { paddingHorizontal: 6 },
});
