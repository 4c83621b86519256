import * as z from 'zod/mini';

/** Simulated device conditions, selected in the URL: /?device=ios&notifications=denied */
const conditionsSchema = z.object({
  // Expo's development server reserves the parameter name "platform".
  device: z._default(z.enum(['android', 'ios', 'expo-go']), 'android'),
  voices: z.optional(z.literal('none')),
  speech: z.optional(z.literal('failing')),
  microphone: z.optional(z.literal('denied')),
  notifications: z._default(z.enum(['granted', 'denied', 'undetermined']), 'granted'),
  exactAlarms: z.optional(z.literal('denied')),
  battery: z._default(z.enum(['unrestricted', 'optimized', 'restricted']), 'unrestricted'),
  volume: z._default(z.coerce.number().check(z.gte(0), z.lte(1)), 0.8),
  fontScale: z._default(z.coerce.number().check(z.gte(1), z.lte(3)), 1),
  bootCount: z._default(z.pipe(z.coerce.number(), z.int()), 1),
  storage: z.optional(z.enum(['read-failure', 'write-failure'])),
});

export type Conditions = z.infer<typeof conditionsSchema>;

/** Throws if a known parameter of `queryString` has an invalid value. */
export function parseConditions(queryString: string): Conditions {
  return conditionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
