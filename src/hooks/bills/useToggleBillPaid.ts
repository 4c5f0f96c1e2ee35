import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isGeneratedExpense, unmarkBillPaid } from '../../modules/actions/billPayments';
import type { BillOccurrence } from '../../modules/bills/occurrences';
import type { Entry } from '../../modules/records/types';
import { useCommit } from '../account/useCommit';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useDialogs } from '../overlays/useDialogs';

function classifyExpenses(expenses: readonly Entry[]): 'generated' | 'linked' | 'mixed' {
  if (expenses.every(isGeneratedExpense)) return 'generated';
  return expenses.some(isGeneratedExpense) ? 'mixed' : 'linked';
}

/** Returns the function that opens an unpaid occurrence's payment form, or unmarks a paid one after asking. */
export function useToggleBillPaid(): (occurrence: BillOccurrence) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormatter();
  const { confirmAction } = useDialogs();
  const commit = useCommit();

  return async occurrence => {
    const { bill, month, amountMinor, expenses } = occurrence;
    if (expenses.length === 0) {
      navigation.navigate('BillPayment', { billId: bill.id, month });
      return;
    }
    const expenseKind = classifyExpenses(expenses);
    const isConfirmed = await confirmAction({
      title: t('bills.unmark.title', { name: bill.name }),
      message: t(`bills.unmark.${expenseKind}`, { amount: formatMoney(amountMinor) }),
      confirmLabel: t('bills.unmark.confirm'),
      isDestructive: expenseKind !== 'linked',
    });
    if (isConfirmed) commit(ledger => unmarkBillPaid(ledger, occurrence));
  };
}
