import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Numeral } from './Numeral';
import { Text } from './Text';

interface TimeNumeralProps {
  /** "HH:mm" */
  time: string;
  fontSize: number;
  maxWidth: number;
  color: string;
}

/** A time of day in large digits, with a smaller day period on the side that the locale uses. */
export function TimeNumeral({ time, ...numeralProps }: TimeNumeralProps): ReactElement {
  const { formatter } = useLocalizer();
  const { digits, dayPeriod } = formatter.getTimeParts(time);
  const dayPeriodText = dayPeriod !== '' && (
    <Text variant="titleLarge" style={{ color: numeralProps.color }}>
      {dayPeriod}
    </Text>
  );
  const isDayPeriodFirst = !formatter.formatTime(time).startsWith(digits);
  return (
    <View style={styles.row}>
      {isDayPeriodFirst && dayPeriodText}
      <Numeral digits={digits} {...numeralProps} />
      {!isDayPeriodFirst && dayPeriodText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6, maxWidth: '100%' },
});
