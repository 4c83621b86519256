import * as z from 'zod/mini';

import { EMPTY_RUN_STATE, occurrenceSchema, runSchema, type RunState, runStateSchema } from '@/models/run';

import type { Decoded, Decoder } from './database';

const UNUSABLE: Decoded<never> = { value: undefined, isComplete: false };

function isRecord(data: unknown): data is Record<string, unknown> {
  return typeof data === 'object' && data !== null && !Array.isArray(data);
}

export function createRecordDecoder<Value>(schema: z.ZodMiniType<Value>): Decoder<Value> {
  return (data) => {
    const result = schema.safeParse(data);
    return result.success ? { value: result.data, isComplete: true } : UNUSABLE;
  };
}

/** Keeps the valid items beside an invalid one. */
export function createListDecoder<Item>(itemSchema: z.ZodMiniType<Item>): Decoder<Item[]> {
  return (data) => {
    if (!Array.isArray(data)) return UNUSABLE;
    const items = data.map((item) => itemSchema.safeParse(item).data).filter((item) => item !== undefined);
    return { value: items, isComplete: items.length === data.length };
  };
}

/** Keeps the valid fields, and takes each invalid one from `defaults`. */
export function createFieldDecoder<Schema extends z.ZodMiniObject>(
  schema: Schema,
  defaults: z.infer<Schema>,
): Decoder<z.infer<Schema>> {
  return (data) => {
    if (!isRecord(data)) return UNUSABLE;
    const validFields: Record<string, unknown> = {};
    let isComplete = true;
    for (const [field, fieldSchema] of Object.entries(schema.shape)) {
      const result = z.safeParse(fieldSchema, data[field]);
      if (result.success) validFields[field] = result.data;
      else isComplete = false;
    }
    return { value: { ...defaults, ...validFields }, isComplete };
  };
}

export function decodeRunState(data: unknown): Decoded<RunState> {
  if (!isRecord(data)) return UNUSABLE;
  const runs = createListDecoder(runSchema)(data.runs);
  const occurrences = createListDecoder(occurrenceSchema)(data.occurrences);
  const state = createFieldDecoder(
    runStateSchema,
    EMPTY_RUN_STATE,
  )({ ...data, runs: runs.value, occurrences: occurrences.value });
  return { value: state.value, isComplete: state.isComplete && runs.isComplete && occurrences.isComplete };
}
