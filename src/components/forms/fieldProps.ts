import type { Ref } from 'react';

/** What every form field accepts. `focusRef` lets the form move to the field when it is invalid. */
export interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
  focusRef?: Ref<{ focus(): void }>;
}
