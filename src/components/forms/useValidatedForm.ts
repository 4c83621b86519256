import type { ParseKeys } from 'i18next';
import { useEffect } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAppContext } from '@/contexts/appContext';
import { useExclusiveAction } from '@/hooks/useAction';
import { useLocalizer } from '@/hooks/useLocalizer';
import { yieldToEventLoop } from '@/services/eventLoop';

import type { FieldProps } from './fieldProps';

interface FieldIssue {
  /** The first element names the form field. */
  path: PropertyKey[];
  /** A key in the `validation` section of the catalogs. */
  message: string;
}

/** The shape of a schema's `safeParse` result. */
export type ParseResult<Output> =
  { success: true; data: Output } | { success: false; error: { issues: FieldIssue[] } };

interface ValidatedForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values>;
  isSubmitting: boolean;
  /** The handler calls `onSubmit`, or else moves to the first invalid field and announces its error. */
  createSubmitHandler(onSubmit: (output: Output) => unknown): () => void;
}

/** The keys of `defaultValues` are in the order of the fields on the screen. */
export function useValidatedForm<Values extends FieldValues, Output>(
  defaultValues: Values,
  parse: (values: Values) => ParseResult<Output>,
): ValidatedForm<Values, Output> {
  const { services, screenReader } = useAppContext();
  const { t } = useLocalizer();
  const [runAction, isSubmitting] = useExclusiveAction();

  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    shouldFocusError: false,
    resolver: (values) => {
      const result = parse(values);
      if (result.success) return { values, errors: {} };
      const errors: FieldErrors = {};
      for (const { path, message } of result.error.issues) {
        errors[String(path[0])] ??= {
          type: 'validate',
          message: t([`validation.${message}` as ParseKeys, 'validation.invalid']),
        };
      }
      return { values: {}, errors: errors as FieldErrors<Values> };
    },
  });

  // A rule can span fields, so after a refused submit each change validates the whole form.
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  const handleInvalid = (errors: FieldErrors<Values>): void => {
    const fieldName = Object.keys(defaultValues).find((name) => name in errors) as Path<Values>;
    form.setFocus(fieldName);
    screenReader.announceText(String(errors[fieldName]?.message));
  };
  const createSubmitHandler = (onSubmit: (output: Output) => unknown) => (): void =>
    void runAction(async () => {
      const result = parse(form.getValues());
      // `handleSubmit` renders every field, which only showing errors needs.
      if (!result.success) return form.handleSubmit(() => undefined, handleInvalid)();
      Keyboard.dismiss();
      // The form shows `isSubmitting` before the work begins.
      await yieldToEventLoop(services.device.clock);
      return onSubmit(result.data);
    });
  return { form, isSubmitting, createSubmitHandler };
}

/** Connects one form value to a field component. */
export function useField<Values extends FieldValues, Name extends Path<Values>>(
  control: Control<Values>,
  name: Name,
): FieldProps<PathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref: focusRef } = field;
  return { value, onChange, focusRef, error: fieldState.error?.message };
}
