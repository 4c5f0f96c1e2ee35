import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { linkBillExpense, payBill } from '../../modules/actions/billPayments';
import type { BillOccurrence } from '../../modules/bills/occurrences';
import {
  createBillPaymentSchema,
  type BillPaymentDraft,
  type BillPaymentValues,
} from '../../modules/forms/billSchemas';
import { useAccount } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';
import { useAskAlreadyInBalance } from '../forms/useAskAlreadyInBalance';
import { useDateRollover } from '../forms/useDateRollover';
import { useFormExit } from '../forms/useFormExit';
import { useShowToast } from '../overlays/useShowToast';

export type BillPaymentForm = UseFormReturn<BillPaymentValues, unknown, BillPaymentDraft>;

interface BillPaymentState {
  form: BillPaymentForm;
  payAndClose(): Promise<void>;
  linkAndClose(expenseId: string): void;
}

export function useBillPayment(occurrence: BillOccurrence): BillPaymentState {
  const { t } = useTranslation();
  const { store } = useAccount();
  const today = useToday();
  const commit = useCommit();
  const askAlreadyInBalance = useAskAlreadyInBalance();
  const showToast = useShowToast();
  const { currency, formatAmountInput } = useNumberFormatter();
  const schema = useMemo(() => createBillPaymentSchema(currency), [currency]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: formatAmountInput(occurrence.amountMinor), date: today },
  });
  const closeForm = useFormExit(form.formState.isDirty);
  useDateRollover({
    isEnabled: !form.formState.isDirty,
    getDate: () => form.getValues('date'),
    resetDate: defaultValue => form.resetField('date', { defaultValue }),
  });

  /** The save can fail, and a picked expense can have been deleted by a sync. */
  function closeIfPaid(): void {
    const { bill, month } = occurrence;
    if (!store.getLedger().getBillPayments(bill.id).has(month)) return;
    showToast(t('bills.payment.done', { name: bill.name }));
    closeForm();
  }

  return {
    form,
    payAndClose: form.handleSubmit(async draft => {
      const answer = await askAlreadyInBalance(draft.date);
      if (answer) commit(ledger => payBill(ledger, occurrence, { ...draft, ...answer }));
      closeIfPaid();
    }),
    linkAndClose(expenseId) {
      commit(ledger => linkBillExpense(ledger, occurrence, expenseId));
      closeIfPaid();
    },
  };
}
