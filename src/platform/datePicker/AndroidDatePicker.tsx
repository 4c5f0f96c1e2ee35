import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toIsoDate } from '../../modules/dates/days';
import type { DatePickerProps } from '../interfaces/device';
import { toPickerDates } from './toPickerDates';

/** Shows the system's date dialog while it is mounted. */
export function AndroidDatePicker({ onSelect, onDismiss, ...dates }: DatePickerProps): null {
  const { t } = useTranslation();
  const selectDate = useEffectEvent((date: Date) => onSelect(toIsoDate(date)));
  const dismiss = useEffectEvent(onDismiss);

  // Opening the dialog again on a later render would reset the day that the user has tapped.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(dates),
      mode: 'date',
      positiveButton: { label: t('common.ok') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
