import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextFieldBinding } from '../../hooks/forms/useTextField';
import { TextField } from './TextField';

export function NoteField(binding: TextFieldBinding): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.note')}
      isLabelHidden
      icon="create-outline"
      placeholder={t('common.notePlaceholder')}
      returnKeyType="done"
      {...binding}
    />
  );
}
