import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAppContext } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/i18n/formatter';
import { MAX_PERIOD_COUNT } from '@/models/limits';
import type { Period } from '@/models/period';
import { getPeriodColor } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';

import { type Command, Touchable } from '../controls/Touchable';
import { MenuButton } from '../dialogs/MenuButton';
import { Card } from '../layouts/Card';
import { RowContent, rowStyles } from '../lists/ListRow';
import { ROW_TRANSITION } from '../lists/VirtualList';

/** The form copies its periods on each change, so the row takes a period's fields, which `memo` can compare. */
interface PeriodRowProps extends Period {
  index: number;
  periodCount: number;
  updatePeriods(getPeriods: (periods: Period[]) => Period[]): void;
  onEdit(period: Period, periodIndex: number): void;
}

export const PeriodRow = memo(function PeriodRow({
  index,
  periodCount,
  updatePeriods,
  onEdit,
  ...period
}: PeriodRowProps): ReactElement {
  const { services, screenReader } = useAppContext();
  const { t, formatter } = useLocalizer();
  const isDark = useAppTheme().dark;
  const name = formatter.formatPeriodName(period, index);
  const details = [formatter.formatPeriodSummary(period), period.finishEvent === 'alarm' && t('card.alarm')];

  const movePeriod = (targetIndex: number): void => {
    updatePeriods((periods) => periods.toSpliced(index, 1).toSpliced(targetIndex, 0, period));
    screenReader.announceText(
      t('scheduleEditor.periodMoved', { number: targetIndex + 1, total: periodCount }),
    );
  };
  const duplicatePeriod = (): void => {
    updatePeriods((periods) =>
      periods.toSpliced(index + 1, 0, { ...period, id: services.device.createId() }),
    );
    screenReader.announceText(t('scheduleEditor.periodDuplicated'));
  };
  const deletePeriod = (): void => {
    updatePeriods((periods) => periods.filter(({ id }) => id !== period.id));
    screenReader.announceText(t('status.deleted', { name }));
  };

  const commands: Command[] = [];
  if (index > 0) {
    commands.push({
      icon: 'arrow-up',
      label: t('scheduleEditor.moveUp'),
      onPress: () => movePeriod(index - 1),
    });
  }
  if (index < periodCount - 1) {
    commands.push({
      icon: 'arrow-down',
      label: t('scheduleEditor.moveDown'),
      onPress: () => movePeriod(index + 1),
    });
  }
  if (periodCount < MAX_PERIOD_COUNT) {
    commands.push({ icon: 'content-copy', label: t('actions.duplicate'), onPress: duplicatePeriod });
  }
  commands.push({
    icon: 'trash-can-outline',
    label: t('actions.delete'),
    isDestructive: true,
    onPress: deletePeriod,
  });

  return (
    <Animated.View layout={ROW_TRANSITION}>
      <Card style={rowStyles.rowWithButton}>
        <Touchable
          label={joinDetails(
            [name, formatter.formatDuration(period.durationSec, 'words'), ...details],
            'words',
          )}
          commands={commands}
          opensScreen
          onPress={() => onEdit(period, index)}
          style={[rowStyles.row, rowStyles.text, styles.row]}
        >
          <View style={[styles.colorBar, { backgroundColor: getPeriodColor(index, isDark) }]} />
          <RowContent
            title={joinDetails([name, formatter.formatDuration(period.durationSec)])}
            description={joinDetails(details)}
          />
        </Touchable>
        <MenuButton label={t('actions.optionsFor', { name })} title={name} commands={commands} />
      </Card>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: 12, paddingRight: 0 },
  colorBar: { alignSelf: 'stretch', width: 6, borderRadius: 3 },
});
