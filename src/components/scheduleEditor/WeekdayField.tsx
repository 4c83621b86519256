import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MIN_TARGET_SIZE, usePalette } from '@/theme/theme';

import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { FieldError } from '../forms/Outline';
import { useFieldFocus } from '../forms/useFieldFocus';
import type { FieldProps } from '../forms/fieldProps';

const SECTION_BORDER_WIDTH = 4;

/** One row of seven days, or else rows of four and three. */
export function WeekdayField({ value, onChange, error, focusRef }: FieldProps<number[]>): ReactElement {
  const { formatter } = useLocalizer();
  const { fontScale, contentWidth, isWide } = useLayout();
  const palette = usePalette();
  const firstDayRef = useFieldFocus<View>(focusRef);
  const size = Math.max(MIN_TARGET_SIZE, 33 * fontScale);
  const columnCount = 7 * size <= contentWidth - SECTION_BORDER_WIDTH ? 7 : 4;

  return (
    <View>
      <View
        style={
          isWide
            ? styles.spreadDays
            : [styles.days, { width: Math.min(columnCount * size + 1, contentWidth) }]
        }
      >
        {formatter.weekdays.map((weekday, index) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              viewRef={index === 0 ? firstDayRef : undefined}
              role="checkbox"
              label={formatter.formatWeekday(weekday, 'wide')}
              aria-checked={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((day) => day !== weekday) : [...value, weekday].sort())
              }
              style={[styles.target, { width: size, height: size }]}
            >
              <View
                style={[
                  styles.circle,
                  isSelected
                    ? { backgroundColor: palette.primary }
                    : { borderWidth: 1, borderColor: palette.outline },
                ]}
              >
                <Text
                  variant="labelLarge"
                  color={isSelected ? 'onPrimary' : 'primaryText'}
                  maxFontSizeMultiplier={1.6}
                >
                  {formatter.formatWeekday(weekday, 'short')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  days: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  spreadDays: { flexDirection: 'row', justifyContent: 'space-evenly' },
  target: { padding: 2, borderRadius: 999 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
