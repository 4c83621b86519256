import * as z from 'zod/mini';

import { nameSchema } from '@/models/fields';

import type { FieldProps } from '../forms/fieldProps';
import { useField, useValidatedForm } from '../forms/useValidatedForm';

const formSchema = z.object({ name: nameSchema });

export function useSoundNameForm(
  initialName: string,
  onSubmit: (name: string) => Promise<void>,
): { nameField: FieldProps<string>; isSubmitting: boolean; submitForm(): void } {
  const { form, isSubmitting, createSubmitHandler } = useValidatedForm({ name: initialName }, (values) =>
    formSchema.safeParse(values),
  );
  return {
    nameField: useField(form.control, 'name'),
    isSubmitting,
    submitForm: createSubmitHandler(({ name }) => onSubmit(name)),
  };
}
