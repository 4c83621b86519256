import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from './limits';

// The message of each rule that a user can break is a key in the `validation` section of the catalogs.

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCodePointCount: number): string {
  return Array.from(text).slice(0, maxCodePointCount).join('');
}

/** Returns a schema that trims a string and limits it to `maxLength` code points. */
export function createTextSchema(maxLength: number, messageKey: string): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength, messageKey),
  );
}

/** Returns a schema for the integers from `minimum` to `maximum`, with one message for every violation. */
export function createRangeSchema(
  minimum: number,
  maximum: number,
  messageKey = 'invalid',
): z.ZodMiniNumber<number> {
  return z
    .number(messageKey)
    .check(z.refine((value) => Number.isInteger(value) && value >= minimum && value <= maximum, messageKey));
}

/** IDs become part of storage keys and file names, so they contain no separator. */
export const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
export const nameSchema = createTextSchema(MAX_NAME_LENGTH, 'nameTooLong').check(
  z.minLength(1, 'nameRequired'),
);
export const countSchema = createRangeSchema(0, Number.MAX_SAFE_INTEGER);
export const epochMsSchema = createRangeSchema(0, Date.UTC(10_000, 0) - 1);
