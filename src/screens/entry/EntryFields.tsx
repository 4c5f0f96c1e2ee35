import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CategoryField } from '../../components/forms/CategoryField';
import { DateField } from '../../components/forms/DateField';
import { StreamField } from '../../components/forms/StreamField';
import { ToggleField } from '../../components/forms/ToggleField';
import { useToday } from '../../hooks/app/useToday';
import type { EntryForm } from '../../hooks/entry/useEntryForm';
import { useHourlyPayment } from '../../hooks/entry/useHourlyPayment';
import type { Entry } from '../../modules/records/types';
import { useTheme } from '../../theme/theme';
import { EntryAmountField } from './EntryAmountField';
import { EntryHoursField } from './EntryHoursField';
import { EntryNoteField } from './EntryNoteField';
import { EntryNotices } from './EntryNotices';
import { EntryPreviewCard } from './EntryPreviewCard';

/** Hours and date share a line only if each gets this width, in points at the normal text size. */
const MIN_FIELD_WIDTH = 128;

interface EntryFieldsProps {
  id: string;
  stored: Entry | undefined;
  form: EntryForm;
}

export const EntryFields = memo(function EntryFields({
  id,
  stored,
  form,
}: EntryFieldsProps): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const halfWidthStyle = [tw`shrink grow`, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  const { t } = useTranslation();
  const today = useToday();
  const { control } = form;
  const hourly = useHourlyPayment(form);
  const [type, streamId] = useWatch({ control, name: ['type', 'streamId'] });
  const { field: date } = useController({ control, name: 'date' });
  const { field: categoryId } = useController({ control, name: 'categoryId' });
  const { field: isTaxExempt } = useController({ control, name: 'isTaxExempt' });
  const isPayment = type === 'payment';

  return (
    <>
      <EntryAmountField
        control={control}
        isPayment={isPayment}
        autoFocus={!stored}
        hourlyProduct={hourly.product}
      />
      {isPayment ? (
        <StreamField value={streamId} onChange={hourly.changeStream} />
      ) : (
        <CategoryField value={categoryId.value} onChange={categoryId.onChange} />
      )}
      <View style={tw`flex-row flex-wrap gap-3`}>
        {hourly.hasHoursField && (
          <EntryHoursField
            control={control}
            onChangeText={hourly.changeHours}
            style={halfWidthStyle}
          />
        )}
        <View style={halfWidthStyle}>
          <DateField
            label={t('common.date')}
            maximumDate={today}
            value={date.value}
            onChange={date.onChange}
          />
        </View>
      </View>
      <EntryNoteField control={control} />
      <EntryNotices date={date.value} stored={stored} />
      <EntryPreviewCard id={id} form={form} isNew={!stored} />
      {isPayment && (
        <ToggleField
          label={t('entry.noTax')}
          hint={t('entry.noTaxHint')}
          isOn={isTaxExempt.value}
          onChange={isTaxExempt.onChange}
        />
      )}
    </>
  );
});
