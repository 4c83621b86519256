import * as z from 'zod/mini';

import { createRangeSchema, createTextSchema, idSchema } from './fields';
import {
  MAX_DURATION_SEC,
  MAX_FREQUENCY_SEC,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PRE_SOUND_MS,
  MAX_SNOOZE_SEC,
  MIN_DURATION_SEC,
  MIN_FREQUENCY_SEC,
  MIN_SNOOZE_SEC,
} from './limits';

export const SPOKEN_MODES = ['time', 'elapsed', 'remaining', 'message', 'record'] as const;
export type SpokenMode = (typeof SPOKEN_MODES)[number];

export const FINISH_EVENTS = ['none', 'phrase', 'record', 'alarm'] as const;

const messageSchema = createTextSchema(MAX_MESSAGE_LENGTH, 'messageTooLong');
const soundReferenceSchema = z.nullable(idSchema);

const periodFieldsSchema = z.object({
  id: idSchema,
  label: createTextSchema(MAX_NAME_LENGTH, 'labelTooLong'),
  durationSec: createRangeSchema(MIN_DURATION_SEC, MAX_DURATION_SEC, 'durationOutOfRange'),
  mode: z.enum(SPOKEN_MODES),
  frequencySec: z.int('wholeNumberRequired'),
  message: messageSchema,
  recordId: soundReferenceSchema,
  preSoundId: soundReferenceSchema,
  finishEvent: z.enum(FINISH_EVENTS),
  /** Replaces the generated finish phrase when it is not empty. */
  finishMessage: messageSchema,
  finishRecordId: soundReferenceSchema,
  alarmSoundId: soundReferenceSchema,
  /** The snooze delay. */
  alarmRepeatSec: createRangeSchema(MIN_SNOOZE_SEC, MAX_SNOOZE_SEC, 'snoozeOutOfRange'),
  /** Whether "3", "2", "1" is spoken before the period ends. */
  hasFinalCount: z.boolean(),
});

export type Period = z.infer<typeof periodFieldsSchema>;

function getFrequencyError({ frequencySec, durationSec }: Period): string | null {
  if (frequencySec > durationSec) return 'frequencyExceedsDuration';
  if (frequencySec > MAX_FREQUENCY_SEC) return 'frequencyTooLong';
  if (frequencySec < Math.min(MIN_FREQUENCY_SEC, durationSec)) return 'frequencyTooShort';
  return null;
}

export const periodSchema = periodFieldsSchema.check(({ value: period, issues }) => {
  const addIssue = (field: keyof Period, message: string): void => {
    issues.push({ code: 'custom', path: [field], message, input: period[field] });
  };
  const frequencyError = getFrequencyError(period);
  if (frequencyError) addIssue('frequencySec', frequencyError);
  if (period.mode === 'message' && period.message === '') addIssue('message', 'messageRequired');
  if (period.mode === 'record' && !period.recordId) addIssue('recordId', 'recordingRequired');
  if (period.finishEvent === 'record' && !period.finishRecordId) {
    addIssue('finishRecordId', 'recordingRequired');
  }
});

export function createDefaultPeriod(id: string): Period {
  return {
    id,
    label: '',
    durationSec: 600,
    mode: 'remaining',
    frequencySec: 60,
    message: '',
    recordId: null,
    preSoundId: null,
    finishEvent: 'phrase',
    finishMessage: '',
    finishRecordId: null,
    alarmSoundId: null,
    alarmRepeatSec: MAX_SNOOZE_SEC,
    hasFinalCount: false,
  };
}

export function getSoundIds(period: Period): string[] {
  return [period.recordId, period.preSoundId, period.finishRecordId, period.alarmSoundId].filter(
    (soundId) => soundId !== null,
  );
}

export function clearUnusedSoundIds(period: Period): Period {
  return {
    ...period,
    recordId: period.mode === 'record' ? period.recordId : null,
    finishRecordId: period.finishEvent === 'record' ? period.finishRecordId : null,
    alarmSoundId: period.finishEvent === 'alarm' ? period.alarmSoundId : null,
  };
}

/** Returns the duration after which a pre-sound is cut, which leaves time for the speech. */
export function getPreSoundLimitMs(frequencySec: number): number {
  return Math.min(MAX_PRE_SOUND_MS, (frequencySec * 1000) / 2);
}
