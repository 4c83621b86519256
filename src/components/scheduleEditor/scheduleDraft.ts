import { createScheduleFromTemplate } from '@/i18n/templates';
import { countCodePoints, truncateText } from '@/models/fields';
import { MAX_NAME_LENGTH } from '@/models/limits';
import { createDefaultPeriod } from '@/models/period';
import { createDefaultSchedule, type Schedule, scheduleSchema } from '@/models/schedule';
import type { ScheduleSource } from '@/navigation/routes';
import { findOverlaps, overlapsItself } from '@/scheduling/overlaps';
import { hasExpired } from '@/scheduling/recurrence';
import type { AppServices } from '@/services/appServices';
import type { Clock } from '@/services/device';

import type { ParseResult } from '../forms/useValidatedForm';

export function createDraft(source: ScheduleSource, { device, stores, localization }: AppServices): Schedule {
  const { t } = localization.getLocalizer();
  const createId = (): string => device.createId();
  if (source.type === 'blank') {
    return createDefaultSchedule(createId(), source.kind, [createDefaultPeriod(createId())]);
  }
  if (source.type === 'template') return createScheduleFromTemplate(source.templateId, t, createId);

  const saved = stores.schedules.findSchedule(source.scheduleId);
  if (!saved) throw new Error(`scheduleId ${source.scheduleId} is not in the store`);
  if (source.type === 'saved') return saved;

  const suffixLength = countCodePoints(t('scheduleEditor.copyName', { name: '' }));
  return {
    ...saved,
    id: createId(),
    name: t('scheduleEditor.copyName', {
      name: truncateText(saved.name, MAX_NAME_LENGTH - suffixLength),
    }),
    active: saved.kind === 'planned',
    skippedDate: null,
    periods: saved.periods.map((period) => ({ ...period, id: createId() })),
  };
}

/** Validates `draft`. Giving an ended once-only schedule a new time switches it back on. */
export function parseDraft(draft: Schedule, initialDraft: Schedule, clock: Clock): ParseResult<Schedule> {
  const now = clock.getNow();
  const isExpired = hasExpired(draft, now, clock);
  const active = draft.active || (hasExpired(initialDraft, now, clock) && !isExpired);
  const result = scheduleSchema.safeParse({
    ...draft,
    active,
    onceDate: draft.repeat === 'once' ? draft.onceDate : null,
  });
  if (!active || !isExpired) return result;
  return {
    success: false,
    error: { issues: [...(result.error?.issues ?? []), { path: ['onceDate'], message: 'onceDatePassed' }] },
  };
}

/** Returns the warnings about a saved schedule. None of them blocks saving. */
export function listOverlapWarnings(
  schedule: Schedule,
  { device, stores, localization }: AppServices,
): string[] {
  const { t, formatter } = localization.getLocalizer();
  const now = device.clock.getNow();
  const names = findOverlaps(schedule, stores.schedules.getValue(), now, device.clock).map(
    ({ name }) => name,
  );
  const warnings =
    names.length > 0 ? [t('scheduleEditor.overlap', { names: formatter.formatShortList(names) })] : [];
  if (overlapsItself(schedule, now, device.clock)) warnings.push(t('scheduleEditor.selfOverlap'));
  return warnings;
}
