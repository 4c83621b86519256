import * as z from 'zod/mini';

import { countSchema, epochMsSchema, idSchema } from './fields';
import { deliveryCountsSchema } from './history';

/**
 * An unfinished run. The other states are not stored as runs: a scheduled run is a schedule's next
 * start, and a finished or cancelled run is a history entry, so a run cannot end twice.
 *
 *   scheduled ── start ──▶ running ── last period ends ──▶ finished
 *                           │   ▲
 *                     pause ▼   │ resume        (manual only)
 *                           paused
 *   running, paused ── stop, deactivate, delete ──▶ cancelled
 */
const runFieldsSchema = z.extend(deliveryCountsSchema, {
  id: idSchema,
  scheduleId: idSchema,
  timetableVersion: countSchema,
  state: z.enum(['running', 'paused']),
  startedAt: epochMsSchema,
  joinedAt: z.nullable(epochMsSchema),
  /** Set exactly while `state` is "paused". */
  pausedAt: z.nullable(epochMsSchema),
  roundIndex: countSchema,
  periodIndex: countSchema,
  periodStartedAt: epochMsSchema,
  /** Time that "+1 minute" added to the current period. */
  extensionSec: countSchema,
  /** Every event of the run with an earlier `dueAt` has been handled. */
  nextAnnounceAt: epochMsSchema,
});

export const runSchema = runFieldsSchema.check(
  z.refine(({ state, pausedAt }) => (state === 'paused') === (pausedAt !== null), { path: ['pausedAt'] }),
);

export type Run = z.infer<typeof runSchema>;

/** The latest handled occurrence of a planned schedule, which must not start a second time. */
export const occurrenceSchema = z.object({
  scheduleId: idSchema,
  timetableVersion: countSchema,
  startedAt: epochMsSchema,
  endedAt: epochMsSchema,
  /** Only a "deactivated" occurrence can be joined again. */
  outcome: z.enum(['ended', 'stopped', 'deactivated']),
});

export type Occurrence = z.infer<typeof occurrenceSchema>;

/** "Test with the screen off": one announcement whose delay is measured. */
const timingTestSchema = z.object({
  dueAt: epochMsSchema,
  status: z.enum(['armed', 'enqueued', 'spoken', 'failed']),
  /** Set when `status` is "spoken". */
  delayMs: z.nullable(z.int()),
});

export type TimingTest = z.infer<typeof timingTestSchema>;

/** Within one `bootCount`, `bootedAt` changes only when the wall clock is set. */
const bootReferenceSchema = z.object({
  bootCount: z.int(),
  /** Wall time minus elapsed real time. */
  bootedAt: z.number(),
});

export type BootReference = z.infer<typeof bootReferenceSchema>;

export const runStateSchema = z.object({
  runs: z.array(runSchema),
  occurrences: z.array(occurrenceSchema),
  /** Announcements are silent until this instant. It can be in the past. */
  mutedUntil: z.nullable(epochMsSchema),
  timingTest: z.nullable(timingTestSchema),
  /** The clock readings at the latest change, which reveal that the clock was set since. */
  changedAt: epochMsSchema,
  bootReference: z.nullable(bootReferenceSchema),
});

export type RunState = z.infer<typeof runStateSchema>;

export const EMPTY_RUN_STATE: RunState = {
  runs: [],
  occurrences: [],
  mutedUntil: null,
  timingTest: null,
  changedAt: 0,
  bootReference: null,
};
