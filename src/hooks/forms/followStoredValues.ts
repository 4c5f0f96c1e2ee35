import type { FieldValues, UseFormProps } from 'react-hook-form';

/**
 * `useForm` options under which untouched fields follow `values`, the stored record's current ones.
 * Saving then keeps what a sync changed while the form was open.
 */
export function followStoredValues<Values extends FieldValues>(
  values: Values | undefined,
): Pick<UseFormProps<Values>, 'values' | 'resetOptions'> {
  return { values, resetOptions: { keepDirtyValues: true, keepDirty: true } };
}
