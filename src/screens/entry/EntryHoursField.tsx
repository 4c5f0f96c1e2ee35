import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TextField } from '../../components/forms/TextField';
import type { EntryForm } from '../../hooks/entry/useEntryForm';
import { useTextField } from '../../hooks/forms/useTextField';

interface EntryHoursFieldProps {
  control: EntryForm['control'];
  onChangeText: (text: string) => void;
  style: StyleProp<ViewStyle>;
}

/** Shares a line with the date, except while an error message needs the whole width. */
export function EntryHoursField({
  control,
  onChangeText,
  style,
}: EntryHoursFieldProps): ReactElement {
  const { t } = useTranslation();
  const hours = useTextField(control, 'hours');
  return (
    <View style={[style, hours.error !== undefined && { flexBasis: '100%' }]}>
      <TextField
        label={t('entry.hours')}
        icon="time-outline"
        inputMode="decimal"
        {...hours}
        onChangeText={onChangeText}
      />
    </View>
  );
}
