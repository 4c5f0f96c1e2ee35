import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextFieldBinding } from '../../hooks/forms/useTextField';
import { TextField } from './TextField';

/** Grows with its text, since rows show only the start of a note. Return closes the keyboard. */
export function NoteField(binding: TextFieldBinding): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.note')}
      isLabelHidden
      icon="create-outline"
      placeholder={t('common.notePlaceholder')}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      {...binding}
    />
  );
}
