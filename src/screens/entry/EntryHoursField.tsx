import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import type { EntryForm } from '../../hooks/entry/useEntryForm';
import { useTextField } from '../../hooks/forms/useTextField';

interface EntryHoursFieldProps {
  control: EntryForm['control'];
  onChangeText: (text: string) => void;
}

export function EntryHoursField({ control, onChangeText }: EntryHoursFieldProps): ReactElement {
  const { t } = useTranslation();
  const hours = useTextField(control, 'hours');
  return (
    <TextField
      label={t('entry.hours')}
      icon="time-outline"
      inputMode="decimal"
      {...hours}
      onChangeText={onChangeText}
    />
  );
}
