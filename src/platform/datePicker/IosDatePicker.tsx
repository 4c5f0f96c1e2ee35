import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { toIsoDate } from '../../modules/dates/days';
import { useTheme } from '../../theme/theme';
import type { DatePickerProps } from '../interfaces/device';
import { toPickerDates } from './toPickerDates';

/** The choice needs confirming, because the calendar also reports a change of month or year. */
export function IosDatePicker({ onSelect, onDismiss, ...dates }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors, scheme } = useTheme();
  const [draftDate, setDraftDate] = useState(dates.value);

  return (
    <Dialog title={t('platform.datePickerTitle')} onDismiss={onDismiss}>
      <View style={tw`-mx-5 items-center`}>
        <DateTimePicker
          {...toPickerDates({ ...dates, value: draftDate })}
          mode="date"
          display="inline"
          themeVariant={scheme}
          accentColor={colors.brandText}
          onValueChange={(_event, date) => setDraftDate(toIsoDate(date))}
        />
      </View>
      <Button label={t('common.ok')} onPress={() => onSelect(draftDate)} />
      <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
    </Dialog>
  );
}
