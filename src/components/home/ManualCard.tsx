import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/contexts/appContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRun } from '@/hooks/useRuns';
import { formatStopwatch } from '@/i18n/formatter';
import type { Localizer } from '@/i18n/localizer';
import { getPeriod, getTotalDurationSec, isQuickTimer, type Schedule } from '@/models/schedule';

import { IconButton } from '../controls/Button';
import type { Chip } from '../controls/Chips';
import { Switch } from '../controls/Switch';
import type { Command } from '../controls/Touchable';
import { MenuButton } from '../dialogs/MenuButton';
import { Card } from '../layouts/Card';
import { describeRun } from '../run/runText';
import { type CardContent, CardProgress, cardStyles, CardSummary } from './CardParts';
import { useScheduleCommands } from './useScheduleCommands';

function getDurationNumeral(durationSec: number, { t }: Localizer): { digits: string; caption: string } {
  if (durationSec < 60) return { digits: String(durationSec), caption: t('units.secondSymbol') };
  if (durationSec % 3600 === 0) return { digits: String(durationSec / 3600), caption: t('units.hourSymbol') };
  return {
    digits: formatStopwatch(durationSec).replace(/:00$/, ''),
    caption: t(durationSec < 3600 ? 'units.minuteSymbol' : 'units.hourSymbol'),
  };
}

function getIdleContent(schedule: Schedule, localizer: Localizer): CardContent {
  const { t, formatter } = localizer;
  const { periods, roundCount } = schedule;
  const durationSec = getTotalDurationSec(schedule);
  const labels = periods.map((period) => period.label).filter(Boolean);
  const description =
    labels.length > 1
      ? formatter.formatShortList(labels)
      : formatter.formatPeriodSummary(getPeriod(schedule, 0));

  const chips: Chip[] = [
    { icon: 'format-list-numbered', text: t('card.periodCount', { count: periods.length }) },
  ];
  if (roundCount > 1) chips.push({ icon: 'repeat', text: t('card.roundCount', { count: roundCount }) });
  if (periods.some((period) => period.finishEvent === 'alarm')) {
    chips.push({ icon: 'alarm', text: t('card.alarm') });
  }
  return {
    numeral: { ...getDurationNumeral(durationSec, localizer), minWidth: 60 },
    description,
    chips,
    detailLabels: [formatter.formatDuration(durationSec, 'words'), description],
  };
}

export function ManualCard({ schedule }: { schedule: Schedule }): ReactElement {
  const { controls } = useServices();
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const runAction = useAction();
  const run = useRun(schedule);
  const scheduleCommands = useScheduleCommands(schedule);
  const { id, name } = schedule;

  const pauseCommand: Command =
    run?.state === 'paused'
      ? { icon: 'play', label: t('card.resume', { name }), onPress: () => controls.resumeRun(id) }
      : { icon: 'pause', label: t('card.pause', { name }), onPress: () => controls.pauseRun(id) };
  const runCommands: Command[] = run
    ? [pauseCommand, { icon: 'stop', label: t('card.stop', { name }), onPress: () => controls.stopRun(id) }]
    : [{ icon: 'play', label: t('actions.start'), onPress: () => controls.startRun(id) }];
  const commands = isQuickTimer(schedule) ? runCommands : [...runCommands, ...scheduleCommands];
  const content: CardContent = run
    ? {
        description: describeRun({ run, schedule }, localizer),
        chips: [],
        detailLabels: [describeRun({ run, schedule }, localizer, 'words')],
      }
    : getIdleContent(schedule, localizer);

  return (
    <Card isActive={run !== undefined}>
      <View style={cardStyles.row}>
        <CardSummary
          {...content}
          title={name}
          commands={commands}
          onPress={
            isQuickTimer(schedule)
              ? () => navigation.navigate('Run', { scheduleId: id })
              : scheduleCommands[0].onPress
          }
        />
        <View style={cardStyles.controls}>
          <Switch
            label={name}
            isOn={run !== undefined}
            onChange={(isOn) => runAction(() => (isOn ? controls.startRun(id) : controls.stopRun(id)))}
          />
          {!run && <MenuButton label={t('actions.optionsFor', { name })} title={name} commands={commands} />}
        </View>
      </View>
      {run && (
        <View style={cardStyles.row}>
          <CardProgress run={run} schedule={schedule} fontSize={44} />
          <View style={[cardStyles.controls, cardStyles.runControl]}>
            <IconButton mode="filled" size={56} {...pauseCommand} />
          </View>
        </View>
      )}
    </Card>
  );
}
