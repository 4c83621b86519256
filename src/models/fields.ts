import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from './limits';

// The message of each rule that a user can break is a key in the `validation` section of the catalogs.

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns a schema that trims a string and limits it to `maxLength` code points. */
export function createTextSchema(maxLength: number, messageKey: string): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength, messageKey),
  );
}

export function createRangeSchema(
  minimum: number,
  maximum: number,
  messageKey: string,
): z.ZodMiniNumberFormat {
  return z.int(messageKey).check(z.gte(minimum, messageKey), z.lte(maximum, messageKey));
}

/** IDs become part of storage keys and file names, so they contain no separator. */
export const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
export const nameSchema = createTextSchema(MAX_NAME_LENGTH, 'nameTooLong').check(
  z.minLength(1, 'nameRequired'),
);
export const countSchema = z.int().check(z.nonnegative());
export const epochMsSchema = z.int().check(z.nonnegative(), z.lt(Date.UTC(10_000, 0)));
