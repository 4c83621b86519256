import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/formatter';
import type { Period } from '@/models/period';
import { getPeriodColor } from '@/theme/colors';

import { type Command, Touchable } from '../controls/Touchable';
import { MenuButton } from '../dialogs/MenuButton';
import { Card } from '../layouts/Card';
import { RowContent, rowStyles } from '../lists/ListRow';

interface PeriodRowProps {
  period: Period;
  periodIndex: number;
  commands: Command[];
  onPress(): void;
}

export function PeriodRow({ period, periodIndex, commands, onPress }: PeriodRowProps): ReactElement {
  const { t, formatter } = useLocalizer();
  const name = formatter.formatPeriodName(period, periodIndex);
  const details = [formatter.formatPeriodSummary(period), period.finishEvent === 'alarm' && t('card.alarm')];

  return (
    <Card style={rowStyles.rowWithButton}>
      <Touchable
        label={joinDetails(
          [name, formatter.formatDuration(period.durationSec, 'words'), ...details],
          'words',
        )}
        commands={commands}
        onPress={onPress}
        style={[rowStyles.row, rowStyles.text, styles.row]}
      >
        <View style={[styles.colorBar, { backgroundColor: getPeriodColor(periodIndex) }]} />
        <RowContent
          title={joinDetails([name, formatter.formatDuration(period.durationSec)])}
          description={joinDetails(details)}
        />
      </Touchable>
      <MenuButton label={t('actions.optionsFor', { name })} title={name} commands={commands} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 12, paddingRight: 0 },
  colorBar: { alignSelf: 'stretch', width: 6, borderRadius: 3 },
});
