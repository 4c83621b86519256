import type { Localizer } from '@/i18n/localizer';
import { getPeriod, type Schedule } from '@/models/schedule';
import type { ActiveRun } from '@/scheduling/activeRuns';
import { DAY_MS, MINUTE_MS, SECOND_MS, type TimeZone } from '@/scheduling/localTime';
import { listStarts } from '@/scheduling/recurrence';
import { createRun } from '@/scheduling/runTransitions';
import { getNextPosition, getPeriodSpan, type RunPosition } from '@/scheduling/timeline';

import type { Reminder } from '../device';

/** iOS keeps 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const START_HORIZON_MS = 7 * DAY_MS;
/** A running app announces the event within this time, and withdraws the reminder. */
const WITHDRAWAL_DELAY_MS = 2 * SECOND_MS;

export interface PlannedStart {
  schedule: Schedule;
  dueAt: number;
}

interface PeriodEnd extends PlannedStart {
  periodIndex: number;
}

function compareDueAt(left: PlannedStart, right: PlannedStart): number {
  return left.dueAt - right.dueAt;
}

function createReminder(
  type: string,
  { schedule, dueAt }: PlannedStart,
  delayMs: number,
  title: string,
  body: string,
): Reminder {
  return {
    id: `${type}-${schedule.id}-${dueAt}`,
    dueAt: dueAt + delayMs,
    title,
    body,
    scheduleId: schedule.id,
  };
}

function listPeriodEnds({ run, schedule }: ActiveRun, maxCount: number): PeriodEnd[] {
  const ends: PeriodEnd[] = [];
  let position: RunPosition | null = run;
  let dueAt = getPeriodSpan(run, schedule).endAt;
  while (position && ends.length < maxCount) {
    if (getPeriod(schedule, position.periodIndex).finishEvent !== 'none') {
      ends.push({ schedule, dueAt, periodIndex: position.periodIndex });
    }
    position = getNextPosition(position, schedule);
    if (position) dueAt += getPeriod(schedule, position.periodIndex).durationSec * SECOND_MS;
  }
  return ends;
}

/** Where the app starts by itself: a reminder appears only if a start has not happened after a minute. */
export function createFailureReminders(nextStarts: readonly PlannedStart[], { t }: Localizer): Reminder[] {
  return nextStarts.map((start) =>
    createReminder(
      'start',
      start,
      MINUTE_MS,
      t('notification.startFailed', { name: start.schedule.name }),
      t('notification.tapToJoin'),
    ),
  );
}

/** Where a suspended app cannot speak: each schedule's next start, its later starts, then period ends. */
export function createEventReminders(
  nextStarts: readonly PlannedStart[],
  activeRuns: readonly ActiveRun[],
  zone: TimeZone,
  { t }: Localizer,
): Reminder[] {
  const laterStarts = nextStarts.flatMap(({ schedule, dueAt }) =>
    listStarts(schedule, dueAt, dueAt + START_HORIZON_MS, zone).map((startAt) => ({
      schedule,
      dueAt: startAt,
    })),
  );
  const starts = [...nextStarts, ...laterStarts.sort(compareDueAt)].slice(0, MAX_REMINDER_COUNT);

  const endCount = MAX_REMINDER_COUNT - starts.length;
  const upcomingRuns = nextStarts.map(({ schedule, dueAt }) => ({
    schedule,
    run: createRun(schedule.id, schedule, dueAt),
  }));
  const ends = [...activeRuns.filter(({ run }) => run.state === 'running'), ...upcomingRuns]
    .flatMap((activeRun) => listPeriodEnds(activeRun, endCount))
    .sort(compareDueAt)
    .slice(0, endCount);

  return [
    ...starts.map((start) =>
      createReminder(
        'start',
        start,
        WITHDRAWAL_DELAY_MS,
        t('notification.starting', { name: start.schedule.name }),
        t('notification.tapToJoin'),
      ),
    ),
    ...ends.map((end) => {
      const { label, finishMessage } = getPeriod(end.schedule, end.periodIndex);
      const body = finishMessage || t('alarm.finished', { name: label || end.schedule.name });
      return createReminder('end', end, WITHDRAWAL_DELAY_MS, end.schedule.name, body);
    }),
  ];
}
