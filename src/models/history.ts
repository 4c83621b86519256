import * as z from 'zod/mini';

import { countSchema, epochMsSchema, idSchema } from './fields';

/** An announcement is on time if its audio begins at most this long after `dueAt`. */
export const ON_TIME_TOLERANCE_MS = 1000;

/** Announcements that the user silenced (mute, stop, pause, a call, an alarm) are in none of the counts. */
export const deliveryCountsSchema = z.object({
  onTimeCount: countSchema,
  lateCount: countSchema,
  missedCount: countSchema,
});

export type DeliveryCounts = z.infer<typeof deliveryCountsSchema>;

export const historyEntrySchema = z.extend(deliveryCountsSchema, {
  /** The ID of the run or alarm. */
  id: idSchema,
  scheduleId: idSchema,
  scheduleName: z.string(),
  outcome: z.enum(['finished', 'cancelled', 'missedStart', 'missedAlarm']),
  startedAt: epochMsSchema,
  endedAt: epochMsSchema,
  /** When the app joined a run whose start had passed. */
  joinedAt: z.nullable(epochMsSchema),
  /** The 1-based round in which the run ended; null for a schedule of one round. */
  roundNumber: z.nullable(countSchema),
});

export type HistoryEntry = z.infer<typeof historyEntrySchema>;
