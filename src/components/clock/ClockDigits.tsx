import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import { padTwoDigits } from '@/i18n/formatter';
import { SECOND_MS } from '@/scheduling/localTime';

import { FixedNumeral, getNumeralWidthEm } from '../controls/Numeral';

const SECONDS_SCALE = 0.3;
const DAY_PERIOD_SCALE = 0.16;
/** The width of the column that holds the day period and the seconds. */
const SIDE_COLUMN_WIDTH_EM = 0.42;

/** The current time, as large as its container allows. */
export function ClockDigits({ color }: { color: string }): ReactElement {
  const { formatter } = useLocalizer();
  const { time, second } = useLocalTime(SECOND_MS);
  const [size, setSize] = useState({ width: 280, height: 100 });
  const { digits, dayPeriod } = formatter.getTimeParts(time);
  const fontSize = Math.max(
    Math.min(size.height * 1.05, size.width / (getNumeralWidthEm(digits) + SIDE_COLUMN_WIDTH_EM)),
    48,
  );

  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={styles.row}>
        <FixedNumeral digits={digits} fontSize={fontSize} color={color} />
        <View
          style={[
            styles.sideColumn,
            { width: fontSize * SIDE_COLUMN_WIDTH_EM, paddingVertical: fontSize * 0.15 },
          ]}
        >
          <FixedNumeral digits={dayPeriod} fontSize={fontSize * DAY_PERIOD_SCALE} color={color} />
          <FixedNumeral digits={padTwoDigits(second)} fontSize={fontSize * SECONDS_SCALE} color={color} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the digits cannot change the size that they are derived from.
  row: { position: 'absolute', flexDirection: 'row' },
  sideColumn: { alignItems: 'flex-end', justifyContent: 'space-between' },
});
