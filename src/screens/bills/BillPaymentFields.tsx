import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/forms/AmountField';
import { DateField } from '../../components/forms/DateField';
import { useToday } from '../../hooks/app/useToday';
import type { BillPaymentForm } from '../../hooks/bills/useBillPayment';
import { useTextField } from '../../hooks/forms/useTextField';
import { EntryNotices } from '../entry/EntryNotices';

export function BillPaymentFields({ form: { control } }: { form: BillPaymentForm }): ReactElement {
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
      <EntryNotices date={date.value} stored={undefined} />
    </>
  );
}
