import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/layout/FormScreen';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useBillPayment } from '../../hooks/bills/useBillPayment';
import type { BillOccurrence } from '../../modules/bills/occurrences';
import { BillPaymentFields } from './BillPaymentFields';
import { ExpensePicker } from './ExpensePicker';

const METHODS = ['log', 'link'] as const;

export function BillPaymentEditor({ occurrence }: { occurrence: BillOccurrence }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const { formatDate } = useDateFormatter();
  const { form, payAndClose, linkAndClose } = useBillPayment(occurrence);
  const [method, setMethod] = useState<(typeof METHODS)[number]>('log');

  const { bill, dueDate, amountMinor } = occurrence;

  return (
    <FormScreen
      title={t('bills.payment.title')}
      saveLabel={t('bills.payment.save')}
      onSave={method === 'log' ? payAndClose : undefined}
    >
      <ListCard>
        <ListRow
          icon="receipt-outline"
          iconColor="bill"
          title={bill.name}
          subtitle={t('bills.payment.due', { date: formatDate(dueDate) })}
          value={formatMoney(amountMinor)}
        />
      </ListCard>
      <SegmentedControl
        label={t('bills.payment.method')}
        segments={METHODS.map(value => ({ value, label: t(`bills.payment.methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'log' ? (
        <BillPaymentFields form={form} dueDate={dueDate} />
      ) : (
        <ExpensePicker amountMinor={amountMinor} onPick={linkAndClose} />
      )}
    </FormScreen>
  );
}
