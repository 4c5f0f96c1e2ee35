import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField } from '../../components/forms/AmountField';
import { DateField } from '../../components/forms/DateField';
import { Chip } from '../../components/primitives/Chip';
import { useToday } from '../../hooks/app/useToday';
import type { BillPaymentForm } from '../../hooks/bills/useBillPayment';
import { useTextField } from '../../hooks/forms/useTextField';
import type { IsoDate } from '../../modules/dates/types';
import { useTheme } from '../../theme/theme';
import { EntryNotices } from '../entry/EntryNotices';

interface BillPaymentFieldsProps {
  form: BillPaymentForm;
  dueDate: IsoDate;
}

export function BillPaymentFields({
  form: { control },
  dueDate,
}: BillPaymentFieldsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const today = useToday();
  const amount = useTextField(control, 'amount');
  const { field: date } = useController({ control, name: 'date' });
  return (
    <>
      <AmountField label={t('bills.payment.amount')} color="bill" {...amount} />
      <DateField
        label={t('bills.payment.date')}
        hint={t('bills.payment.logHint')}
        maximumDate={today}
        value={date.value}
        onChange={date.onChange}
      />
      {dueDate < today && date.value !== dueDate && (
        <View style={tw`items-start`}>
          <Chip label={t('bills.payment.paidOnDueDate')} onPress={() => date.onChange(dueDate)} />
        </View>
      )}
      <EntryNotices date={date.value} stored={undefined} />
    </>
  );
}
