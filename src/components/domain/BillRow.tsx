import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useBillStatus } from '../../hooks/bills/useBillStatus';
import { useDeleteBill } from '../../hooks/bills/useDeleteBill';
import { useToggleBillPaid } from '../../hooks/bills/useToggleBillPaid';
import type { BillOccurrence } from '../../modules/bills/occurrences';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { RecordRow } from './RecordRow';

/** One occurrence of a bill with its paid toggle. A tap opens the bill. */
export const BillRow = memo(function BillRow({
  occurrence,
}: {
  occurrence: BillOccurrence;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormatter();
  const { formatDate } = useDateFormatter();
  const status = useBillStatus(occurrence);
  const togglePaid = useToggleBillPaid();
  const deleteBill = useDeleteBill();
  const { bill, dueDate, amountMinor, expenses } = occurrence;
  const isPaid = expenses.length > 0;

  return (
    <RecordRow
      title={bill.name}
      icon="receipt-outline"
      iconColor={isPaid ? 'foregroundMuted' : 'bill'}
      subtitle={
        <>
          <AppText
            variant={status.color ? 'badge' : 'caption'}
            color={status.color ?? 'foregroundMuted'}
          >
            {status.text}
          </AppText>
          {bill.repeat === 'monthly' && !isPaid && ` · ${t('bills.status.monthly')}`}
        </>
      }
      value={formatMoney(amountMinor)}
      valueColor={isPaid ? 'foregroundMuted' : 'foreground'}
      control={
        <Touchable
          role="checkbox"
          aria-label={t('bills.paidToggle', { name: bill.name, date: formatDate(dueDate) })}
          aria-checked={isPaid}
          onPress={() => togglePaid(occurrence)}
          style={tw`items-center justify-center`}
        >
          <Icon
            name={isPaid ? 'checkmark-circle' : 'ellipse-outline'}
            color={isPaid ? 'positive' : 'foregroundMuted'}
            size={28}
          />
        </Touchable>
      }
      onEdit={() => navigation.navigate('BillForm', { billId: bill.id })}
      onDelete={() => deleteBill(bill)}
    />
  );
});
