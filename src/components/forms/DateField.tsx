import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useServices } from '../../hooks/app/useServices';
import type { IsoDate } from '../../modules/dates/types';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { Field } from './Field';

interface DateFieldProps {
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  hint?: string;
}

export function DateField({
  label,
  value,
  onChange,
  hint,
  ...range
}: DateFieldProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  // A weekday alone means a past day, which is unclear in a field that also takes future ones.
  const dateText = useDateFormatter().formatRelativeDate(
    value,
    range.maximumDate ? 'long' : 'full',
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDate(date: IsoDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Field label={label} hint={hint}>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: dateText })}
        onPress={openPicker}
        style={tw`min-h-13 flex-row items-center gap-3 rounded-control border border-outline bg-controlBackground px-4`}
      >
        <Icon name="calendar-outline" color="foregroundMuted" size={18} />
        <AppText style={tw`shrink`}>{dateText}</AppText>
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          value={value}
          {...range}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
