import type { TFunction } from 'i18next';

import { createDefaultPeriod, type Period } from '@/models/period';
import { createDefaultSchedule, type Schedule, type ScheduleKind } from '@/models/schedule';

export const TEMPLATE_IDS = {
  planned: ['hourly', 'morning', 'leaveWork'],
  manual: ['tabata', 'pomodoro', 'tea'],
} as const;

export type TemplateId = (typeof TEMPLATE_IDS)[ScheduleKind][number];

type Template = Partial<Omit<Schedule, 'periods'>> & { kind: ScheduleKind; periods: Partial<Period>[] };

const MINUTE_SEC = 60;
const HOUR_SEC = 3600;

function getTemplate(templateId: TemplateId, t: TFunction): Template {
  switch (templateId) {
    case 'hourly':
      return {
        kind: 'planned',
        startTime: '08:00',
        weekdays: [0, 1, 2, 3, 4, 5, 6],
        periods: [
          {
            durationSec: 14 * HOUR_SEC,
            mode: 'time',
            frequencySec: HOUR_SEC,
            preSoundId: 'soft_chime',
            finishEvent: 'none',
          },
        ],
      };
    case 'morning':
      return {
        kind: 'planned',
        startTime: '07:00',
        periods: [
          {
            label: t('templates.morning.shower'),
            durationSec: 15 * MINUTE_SEC,
            mode: 'time',
            frequencySec: 5 * MINUTE_SEC,
          },
          {
            label: t('templates.morning.breakfast'),
            durationSec: 20 * MINUTE_SEC,
            frequencySec: 5 * MINUTE_SEC,
          },
          { label: t('templates.morning.shoes'), durationSec: 10 * MINUTE_SEC, finishEvent: 'alarm' },
        ],
      };
    case 'leaveWork':
      return {
        kind: 'planned',
        startTime: '15:00',
        periods: [
          {
            durationSec: 2 * HOUR_SEC,
            frequencySec: 15 * MINUTE_SEC,
            finishMessage: t('templates.leaveWork.finishMessage'),
          },
        ],
      };
    case 'tabata':
      return {
        kind: 'manual',
        roundCount: 8,
        periods: [
          {
            label: t('templates.tabata.work'),
            durationSec: 20,
            frequencySec: 10,
            finishEvent: 'none',
            hasFinalCount: true,
          },
          {
            label: t('templates.tabata.rest'),
            durationSec: 10,
            frequencySec: 10,
            finishEvent: 'none',
            hasFinalCount: true,
          },
        ],
      };
    case 'pomodoro':
      return {
        kind: 'manual',
        roundCount: 4,
        periods: [
          {
            label: t('templates.pomodoro.focus'),
            durationSec: 25 * MINUTE_SEC,
            frequencySec: 10 * MINUTE_SEC,
            preSoundId: 'soft_chime',
          },
          {
            label: t('templates.pomodoro.break'),
            durationSec: 5 * MINUTE_SEC,
            frequencySec: 2 * MINUTE_SEC,
            preSoundId: 'two_bells',
          },
        ],
      };
    case 'tea':
      return { kind: 'manual', periods: [{ durationSec: 4 * MINUTE_SEC, finishEvent: 'alarm' }] };
  }
}

export function createScheduleFromTemplate(
  templateId: TemplateId,
  t: TFunction,
  createId: () => string,
): Schedule {
  const { kind, periods, ...fields } = getTemplate(templateId, t);
  const completePeriods = periods.map((period) => ({ ...createDefaultPeriod(createId()), ...period }));
  return {
    ...createDefaultSchedule(createId(), kind, completePeriods),
    ...fields,
    name: t(`templates.${templateId}.name`),
  };
}
