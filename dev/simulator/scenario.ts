import { createSequentialId } from '@test/fakes/fakeDevice';
import * as z from 'zod/mini';

import catalog from '@/i18n/catalogs/en-US.json';
import { MAX_SCHEDULE_COUNT } from '@/models/limits';
import { createDefaultPeriod } from '@/models/period';
import { createDefaultSchedule, scheduleSchema } from '@/models/schedule';
import { settingsSchema } from '@/models/settings';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

const TIMESTAMP_MESSAGE = 'Expected an ISO 8601 timestamp with an offset, such as 2027-01-11T12:00:00+01:00';

const timeZoneSchema = z.string().check(z.refine(isTimeZone, 'Expected an IANA time zone name'));
const timestampSchema = z.pipe(
  z
    .union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      TIMESTAMP_MESSAGE,
    )
    .check(z.refine((text) => !(Date.parse(text) < 0), 'Expected an instant from 1970 on')),
  z.transform((text) => Date.parse(text)),
);
const durationMsSchema = z.int().check(z.nonnegative());

const periodInputSchema = z.pipe(
  z.looseObject({ durationSec: z.optional(z.number()) }),
  z.transform((input) => {
    const defaults = createDefaultPeriod(createSequentialId());
    return {
      ...defaults,
      frequencySec: Math.min(defaults.frequencySec, input.durationSec ?? Infinity),
      ...input,
      id: defaults.id,
    };
  }),
);

/** Fills the omitted fields with the app's defaults, and then applies the app's validation. */
const scheduleInputSchema = z.pipe(
  z.pipe(
    z.looseObject({ kind: z.enum(['planned', 'manual']), periods: z.array(periodInputSchema) }),
    z.transform((input): unknown => {
      const defaults = createDefaultSchedule(createSequentialId(), input.kind, []);
      const schedule = { ...defaults, ...input, id: defaults.id };
      return input.kind === 'manual' ? { ...schedule, active: false } : schedule;
    }),
  ),
  scheduleSchema,
);

const actionSchema = z.discriminatedUnion('type', [
  z.object({
    timestamp: timestampSchema,
    type: z.enum(['startRun', 'stopRun', 'pauseRun', 'resumeRun', 'skipPeriod', 'extendPeriod']),
    scheduleName: z.string(),
  }),
  z.object({
    timestamp: timestampSchema,
    type: z.enum(['dismissAlarm', 'snoozeAlarm', 'killProcess', 'forceStopApp', 'launchApp']),
  }),
  z.object({ timestamp: timestampSchema, type: z.literal('setTimeZone'), timeZone: timeZoneSchema }),
  z.object({
    timestamp: timestampSchema,
    type: z.literal('setSpeakerState'),
    state: z.enum(['ready', 'failing', 'hanging']),
  }),
]);

const scenarioSchema = z
  .object({
    timeZone: timeZoneSchema,
    startAt: timestampSchema,
    endAt: timestampSchema,
    timerLatencyMs: z._default(durationMsSchema, 0),
    speechDurationMs: z._default(durationMsSchema, 1500),
    settings: z.optional(z.partial(settingsSchema)),
    schedules: z._default(z.array(scheduleInputSchema).check(z.maxLength(MAX_SCHEDULE_COUNT)), []),
    actions: z._default(z.array(actionSchema), []),
  })
  .check(({ value: { startAt, endAt, schedules, actions }, issues }) => {
    const addIssue = (path: (string | number)[], input: unknown, message: string): void => {
      issues.push({ code: 'custom', path, input, message });
    };
    if (endAt < startAt) addIssue(['endAt'], endAt, 'Expected an instant at or after startAt');
    actions.forEach((action, index) => {
      if (action.timestamp < startAt || action.timestamp > endAt) {
        addIssue(
          ['actions', index, 'timestamp'],
          action.timestamp,
          'Expected an instant from startAt to endAt',
        );
      }
      if ('scheduleName' in action && !schedules.some(({ name }) => name === action.scheduleName.trim())) {
        addIssue(
          ['actions', index, 'scheduleName'],
          action.scheduleName,
          `No schedule is named "${action.scheduleName}"`,
        );
      }
    });
  });

export type Scenario = z.infer<typeof scenarioSchema>;
export type ScenarioAction = z.infer<typeof actionSchema>;

/** Throws an error whose message names each invalid field. */
export function parseScenarios(input: unknown): Scenario[] {
  const result = z.array(scenarioSchema).safeParse(input, { error: z.locales.en().localeError });
  if (result.success) return result.data;
  const validationMessages: Record<string, string> = catalog.validation;
  const lines = result.error.issues.map(
    ({ path, message }) => `scenarios${z.core.toDotPath(path)}: ${validationMessages[message] ?? message}`,
  );
  throw new Error(lines.join('\n'));
}
