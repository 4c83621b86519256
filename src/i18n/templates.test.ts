import { type Locale, LOCALES } from '@/models/locale';
import { getTotalDurationSec, type Schedule, scheduleSchema } from '@/models/schedule';

import { createTranslator } from './localizer';
import { createScheduleFromTemplate, TEMPLATE_IDS, type TemplateId } from './templates';

function createSchedule(templateId: TemplateId, locale: Locale = 'en-US'): Schedule {
  let idCount = 0;
  return createScheduleFromTemplate(templateId, createTranslator(locale), () => `id-${++idCount}`);
}

describe.each([...TEMPLATE_IDS.planned, ...TEMPLATE_IDS.manual])('the %s template', (templateId) => {
  it.each(LOCALES)('is a valid schedule in %s', (locale) => {
    expect(scheduleSchema.safeParse(createSchedule(templateId, locale)).error).toBeUndefined();
  });
});

it.each(TEMPLATE_IDS.planned)('creates a planned schedule from the %s template', (templateId) => {
  expect(createSchedule(templateId).kind).toBe('planned');
});

it.each(TEMPLATE_IDS.manual)('creates a manual schedule from the %s template', (templateId) => {
  expect(createSchedule(templateId).kind).toBe('manual');
});

it.each<[TemplateId, number]>([
  ['morning', 2700],
  ['leaveWork', 7200],
  ['tabata', 240],
  ['tea', 240],
])('gives the %s template the %i s that its description states', (templateId, expectedSec) => {
  expect(getTotalDurationSec(createSchedule(templateId))).toBe(expectedSec);
});

it('translates the name and the period labels', () => {
  expect(createSchedule('morning', 'es-ES')).toMatchObject({
    name: 'Rutina de mañana',
    periods: [{ label: 'Ducha' }, { label: 'Desayuno' }, { label: 'Zapatos y llaves' }],
  });
});
