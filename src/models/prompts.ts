import * as z from 'zod/mini';

/** The one-time messages that this device has shown. They are not part of a backup. */
export const promptsSchema = z.object({
  hasExplainedNotifications: z.boolean(),
  hasExplainedBackgroundLimits: z.boolean(),
  /** The boot that needs no auto-start hint: the first one seen, or the one in which it was dismissed. */
  acknowledgedBootCount: z.nullable(z.int()),
});

export type Prompts = z.infer<typeof promptsSchema>;

export const DEFAULT_PROMPTS: Prompts = {
  hasExplainedNotifications: false,
  hasExplainedBackgroundLimits: false,
  acknowledgedBootCount: null,
};
