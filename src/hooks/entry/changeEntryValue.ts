import type { FieldPathValue } from 'react-hook-form';
import type { EntryValues } from '../../modules/forms/entrySchema';
import type { EntryForm } from './useEntryForm';

/** Sets the field `name`. A field that shows an error is validated again, so a correction clears it. */
export function changeEntryValue<Name extends keyof EntryValues>(
  { setValue, getFieldState }: EntryForm,
  name: Name,
  value: FieldPathValue<EntryValues, Name>,
): void {
  setValue(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid });
}
