import type { ParseKeys } from 'i18next';
import type { Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

export interface TextFieldBinding {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  inputRef?: Ref<TextInput>;
}

/** Binds a form's text value to `TextField` or `AmountField`, with its error translated. */
export function useTextField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, string>,
): TextFieldBinding {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const messageKey = fieldState.error?.message;
  return {
    value: field.value,
    onChangeText: field.onChange,
    error: messageKey && t(`validation.${messageKey}` as ParseKeys),
    inputRef: field.ref,
  };
}
