import { joinDetails } from '@/i18n/formatter';
import type { Localizer } from '@/i18n/localizer';
import type { Alarm } from '@/models/alarm';
import type { ActiveRun } from '@/scheduling/activeRuns';
import { findRingingAlarm } from '@/scheduling/alarms';
import { getPeriodSpan } from '@/scheduling/timeline';

import type { NotificationActionId, StatusNotification } from '../device';

/** An expanded notification shows about this many lines of each kind. */
const MAX_LISTED_COUNT = 4;

function describeRun({ run, schedule }: ActiveRun, { t, formatter }: Localizer): string {
  const { period, endAt } = getPeriodSpan(run, schedule);
  const name = joinDetails([
    schedule.name,
    schedule.periods.length > 1 ? formatter.formatPeriodName(period, run.periodIndex) : period.label,
  ]);
  if (run.state === 'paused') return t('notification.pausedRun', { name });
  if (schedule.quickTimerType === 'since') {
    return t('notification.runSince', { name, time: formatter.formatInstant(run.startedAt) });
  }
  return t('notification.runUntil', { name, time: formatter.formatInstant(endAt) });
}

function listActionIds(activeRuns: readonly ActiveRun[], isAlarmRinging: boolean): NotificationActionId[] {
  const [first] = activeRuns;
  if (isAlarmRinging) return first ? ['dismiss', 'snooze', 'stop'] : ['dismiss', 'snooze'];
  if (!first) return ['dismiss'];
  if (activeRuns.length > 1 || first.schedule.kind === 'planned') return ['stop'];
  return [first.run.state === 'paused' ? 'resume' : 'pause', 'stop'];
}

export function createStatusNotification(
  activeRuns: readonly ActiveRun[],
  alarms: readonly Alarm[],
  localizer: Localizer,
): StatusNotification | null {
  if (activeRuns.length === 0 && alarms.length === 0) return null;
  const { t, formatter } = localizer;
  const running = activeRuns.filter(({ run }) => run.state === 'running');
  const paused = activeRuns.filter(({ run }) => run.state === 'paused');
  const snoozed = alarms.filter((alarm) => alarm.state === 'snoozed');
  const ringing = findRingingAlarm(alarms);
  const alarmTitle = ringing && t('alarm.title', { name: ringing.scheduleName });

  const getTitle = (): string => {
    if (running.length > 0) return t('notification.runningCount', { count: running.length });
    if (alarmTitle) return alarmTitle;
    return paused.length > 0
      ? t('notification.pausedCount', { count: paused.length })
      : t('notification.alarmSnoozed');
  };
  const lines = [
    running.length > 0 ? alarmTitle : ringing?.label,
    ...running.slice(0, MAX_LISTED_COUNT).map((activeRun) => describeRun(activeRun, localizer)),
    ...paused.slice(0, MAX_LISTED_COUNT).map((activeRun) => describeRun(activeRun, localizer)),
    ...snoozed
      .slice(0, MAX_LISTED_COUNT)
      .map((alarm) =>
        t('alarm.snoozedUntil', { name: alarm.scheduleName, time: formatter.formatInstant(alarm.dueAt) }),
      ),
  ];
  return {
    title: getTitle(),
    body: lines.filter(Boolean).join('\n'),
    scheduleId: [...running, ...paused][0]?.schedule.id ?? null,
    actions: listActionIds(activeRuns, ringing !== undefined).map((id) => ({
      id,
      label: t(`actions.${id}`),
    })),
    isAlarmRinging: ringing !== undefined,
    hasPendingEvents: running.length > 0 || alarms.length > 0,
  };
}

export function createTestNotification({ t }: Localizer): StatusNotification {
  return {
    title: t('reliability.test.title'),
    body: '',
    scheduleId: null,
    actions: [],
    isAlarmRinging: false,
    hasPendingEvents: true,
  };
}
