import * as z from 'zod/mini';

import { countSchema, epochMsSchema, idSchema } from './fields';

/** An alarm outlives its run and its schedule, so it holds a copy of what it needs from them. */
const alarmFieldsSchema = z.object({
  id: idSchema,
  scheduleId: idSchema,
  scheduleName: z.string(),
  label: z.string(),
  finishMessage: z.string(),
  soundId: z.nullable(idSchema),
  snoozeSec: countSchema,
  state: z.enum(['waiting', 'ringing', 'snoozed']),
  /** The end of the period, or of the snooze. */
  dueAt: epochMsSchema,
  /** Set exactly while `state` is "ringing". */
  timeoutAt: z.nullable(epochMsSchema),
  /** Whether other runs or alarms were active, so that the finish phrase precedes the sound. */
  speaksPhrase: z.boolean(),
});

export const alarmSchema = alarmFieldsSchema.check(
  z.refine(({ state, timeoutAt }) => (state === 'ringing') === (timeoutAt !== null), { path: ['timeoutAt'] }),
);

export type Alarm = z.infer<typeof alarmSchema>;
