import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAppContext } from '@/contexts/appContext';
import { useAction } from '@/hooks/useAction';
import { useClockValue, useToday } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRun } from '@/hooks/useRuns';
import type { TextStyle } from '@/i18n/formatter';
import { getTotalDurationSec, type Schedule } from '@/models/schedule';
import { MINUTE_MS, toLocalTime } from '@/scheduling/localTime';
import { getSkippedStart } from '@/scheduling/recurrence';

import { IconButton } from '../controls/Button';
import type { Chip } from '../controls/Chips';
import { Switch } from '../controls/Switch';
import type { Command } from '../controls/Touchable';
import { MenuButton } from '../dialogs/MenuButton';
import { Card } from '../layouts/Card';
import { describeRun } from '../run/runText';
import { CardProgress, cardStyles, CardSummary } from './CardParts';
import { useScheduleCommands } from './useScheduleCommands';

export function PlannedCard({ schedule }: { schedule: Schedule }): ReactElement {
  const { services, screenReader } = useAppContext();
  const { clock } = services.device;
  const localizer = useLocalizer();
  const { t, formatter } = localizer;
  const runAction = useAction();
  const run = useRun(schedule);
  const today = useToday();
  const nextStartAt = useStore(services.scheduler.nextStarts, (nextStarts) => nextStarts.get(schedule.id));
  const skippedAt = useClockValue(
    (now) => getSkippedStart(schedule, now, clock),
    schedule.skippedDate ? MINUTE_MS : null,
  );
  const [editCommand, ...otherCommands] = useScheduleCommands(schedule);
  const { id, name } = schedule;

  const describeDay = (epochMs: number, style?: TextStyle): string =>
    formatter.formatUpcomingDay(toLocalTime(epochMs, clock).date, today, style);
  const describeSkip = (startAt: number, style?: TextStyle): string =>
    t('card.skipped', { day: describeDay(startAt, style) });
  const describeState = (style: TextStyle): string => {
    if (run) return t('card.running');
    if (nextStartAt === undefined) return t('card.off');
    return style === 'short'
      ? describeDay(nextStartAt)
      : t('card.nextStart', { day: describeDay(nextStartAt, style) });
  };
  const describeSchedule = (style: TextStyle): string => {
    if (run) return describeRun({ run, schedule }, localizer, style);
    const onceDate = schedule.repeat === 'once' && schedule.onceDate;
    return onceDate
      ? formatter.formatDate(onceDate, 'longDate')
      : formatter.formatWeekdays(schedule.weekdays, style);
  };
  const setSkippedStart = (startAt: number | null): Promise<void> =>
    runAction(async () => {
      await services.schedules.setSkippedStart(id, startAt);
      screenReader.announceText(startAt === null ? t('status.skipUndone') : describeSkip(startAt, 'words'));
    });

  const durationSec = getTotalDurationSec(schedule);
  const chips: Chip[] = [];
  const commands: Command[] = [editCommand];
  const stopCommand: Command = {
    icon: 'stop',
    label: t('card.stop', { name }),
    onPress: () => services.controls.stopRun(id),
  };
  if (run) commands.push(stopCommand);
  else {
    chips.push(
      { icon: 'format-list-numbered', text: t('card.periodCount', { count: schedule.periods.length }) },
      {
        icon: 'timer-sand',
        text: formatter.formatDuration(durationSec),
        label: formatter.formatDuration(durationSec, 'words'),
      },
    );
  }
  if (skippedAt !== null) {
    chips.push({
      icon: 'debug-step-over',
      text: describeSkip(skippedAt),
      label: describeSkip(skippedAt, 'words'),
    });
    commands.push({ icon: 'undo', label: t('card.undoSkip'), onPress: () => setSkippedStart(null) });
  } else if (nextStartAt !== undefined && schedule.repeat === 'weekly') {
    commands.push({
      icon: 'debug-step-over',
      label: t('card.skipNext'),
      onPress: () => setSkippedStart(nextStartAt),
    });
  }
  commands.push(...otherCommands);

  const { digits, dayPeriod } = formatter.getTimeParts(schedule.startTime);
  return (
    <Card isActive={run !== undefined}>
      <View style={cardStyles.row}>
        <CardSummary
          numeral={{ digits, suffix: dayPeriod, caption: describeState('short'), minWidth: 76 }}
          title={name}
          description={describeSchedule('short')}
          detailLabels={[
            formatter.formatTime(schedule.startTime),
            describeSchedule('words'),
            describeState('words'),
          ]}
          chips={chips}
          commands={commands}
          onPress={editCommand.onPress}
        />
        <View style={cardStyles.controls}>
          <Switch
            label={name}
            isOn={schedule.active}
            onChange={(isOn) => runAction(() => services.schedules.setActive(id, isOn))}
          />
          <MenuButton label={t('actions.optionsFor', { name })} title={name} commands={commands} />
        </View>
      </View>
      {run && (
        <View style={cardStyles.row}>
          <CardProgress run={run} schedule={schedule} fontSize={28} />
          <View style={[cardStyles.controls, cardStyles.runControl]}>
            <IconButton mode="filled" {...stopCommand} />
          </View>
        </View>
      )}
    </Card>
  );
}
