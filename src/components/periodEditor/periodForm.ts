import type { UseFormReturn } from 'react-hook-form';

import { type Period, periodSchema } from '@/models/period';
import type { PeriodDraft } from '@/navigation/routes';

import {
  type DurationInput,
  type IntervalInput,
  parseDurationSec,
  parseIntervalSec,
  toDurationInput,
  toIntervalInput,
} from '../forms/numberInput';
import type { ParseResult } from '../forms/useValidatedForm';

const NUMBER_FIELDS = ['durationSec', 'frequencySec', 'alarmRepeatSec'] as const;

/** A period whose numbers are still text. The fields keep their names, so that schema issues name them. */
interface PeriodFormValues extends Omit<Period, (typeof NUMBER_FIELDS)[number]> {
  durationSec: DurationInput;
  frequencySec: IntervalInput;
  alarmRepeatSec: IntervalInput;
}

export interface PeriodFormProps {
  form: UseFormReturn<PeriodFormValues>;
  draft: PeriodDraft;
}

/** The fields that can be invalid are in screen order, which decides the one that receives the focus. */
export function toFormValues(period: Period): PeriodFormValues {
  const { label, durationSec, message, recordId, frequencySec, alarmRepeatSec, ...otherFields } = period;
  return {
    label,
    durationSec: toDurationInput(durationSec),
    message,
    recordId,
    frequencySec: toIntervalInput(frequencySec),
    alarmRepeatSec: toIntervalInput(alarmRepeatSec),
    ...otherFields,
  };
}

export function hasFinishMessage({ finishEvent }: Pick<Period, 'finishEvent'>): boolean {
  return finishEvent === 'phrase' || finishEvent === 'alarm';
}

/** Returns an unvalidated period. A hidden field keeps its value in `initialPeriod`, so it cannot block saving. */
export function toPeriod(values: PeriodFormValues, initialPeriod: Period): Period {
  return {
    ...values,
    durationSec: parseDurationSec(values.durationSec),
    frequencySec: parseIntervalSec(values.frequencySec),
    alarmRepeatSec:
      values.finishEvent === 'alarm' ? parseIntervalSec(values.alarmRepeatSec) : initialPeriod.alarmRepeatSec,
    message: values.mode === 'message' ? values.message : initialPeriod.message,
    finishMessage: hasFinishMessage(values) ? values.finishMessage : initialPeriod.finishMessage,
  };
}

export function parsePeriod(period: Period): ParseResult<Period> {
  const result = periodSchema.safeParse(period);
  if (result.success) return result;
  const numberIssues = NUMBER_FIELDS.filter((field) => Number.isNaN(period[field])).map((field) => ({
    path: [field],
    message: 'wholeNumberRequired',
  }));
  return { success: false, error: { issues: [...numberIssues, ...result.error.issues] } };
}
