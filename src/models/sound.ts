import * as z from 'zod/mini';

import { countSchema, epochMsSchema, idSchema, nameSchema } from './fields';

export const SOUND_DIRECTORY = 'sounds';

export const soundSchema = z.object({
  id: idSchema,
  kind: z.enum(['record', 'imported']),
  name: nameSchema,
  /** Relative to the document directory, whose absolute path can change: "sounds/<id>.<extension>". */
  filePath: z.string().check(z.regex(/^sounds\/[\w-]{1,64}(\.[a-z0-9]{1,5})?$/)),
  durationMs: countSchema,
  sizeBytes: countSchema,
  createdAt: epochMsSchema,
});

export type Sound = z.infer<typeof soundSchema>;
