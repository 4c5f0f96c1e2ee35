import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveBill } from '../../modules/actions/bills';
import { getNextDueDate } from '../../modules/bills/occurrences';
import { getDayOfMonth } from '../../modules/dates/days';
import { getMonth } from '../../modules/dates/months';
import { createBillSchema, type BillDraft, type BillValues } from '../../modules/forms/billSchemas';
import type { Bill } from '../../modules/records/types';
import { useAccount } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';
import { useFormExit } from '../forms/useFormExit';
import { useRecordId } from '../forms/useRecordId';
import { useShowToast } from '../overlays/useShowToast';
import { useDeleteBill } from './useDeleteBill';

interface BillFormState {
  /** The bill being edited, as it was when the form opened. */
  stored: Bill | undefined;
  form: UseFormReturn<BillValues, unknown, BillDraft>;
  /** Whether saving would leave an unpaid occurrence before today. */
  isOverdue: boolean;
  saveAndClose(): Promise<void>;
  deleteAndClose(): Promise<void>;
}

export function useBillForm(billId: string | undefined): BillFormState {
  const { t } = useTranslation();
  const { store } = useAccount();
  const today = useToday();
  const commit = useCommit();
  const deleteBill = useDeleteBill();
  const showToast = useShowToast();
  const { currency, formatAmountInput } = useNumberFormatter();
  const id = useRecordId(billId);
  const [stored] = useState(() => store.getLedger().bills.find(bill => bill.id === id));
  const [defaultValues] = useState<BillValues>(() => ({
    amount: stored ? formatAmountInput(stored.amountMinor) : '',
    name: stored?.name ?? '',
    dueDate: stored ? getNextDueDate(store.getLedger(), stored) : today,
    repeat: stored?.repeat ?? 'none',
    categoryId: stored?.categoryId ?? null,
  }));
  const schema = useMemo(() => createBillSchema(currency), [currency]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const closeForm = useFormExit(form.formState.isDirty);
  const [dueDate, repeat] = useWatch({ control: form.control, name: ['dueDate', 'repeat'] });

  function isOverdueAfterSave(): boolean {
    const ledger = store.getLedger();
    if (repeat === 'monthly')
      return (
        getNextDueDate(ledger, { id, dueDate, repeat, anchorDay: getDayOfMonth(dueDate) }) < today
      );
    // A one-off bill keeps its paid state when its date moves.
    const paymentMonth = getMonth(stored?.repeat === 'none' ? stored.dueDate : dueDate);
    return dueDate < today && !ledger.getBillPayments(id).has(paymentMonth);
  }

  return {
    stored,
    form,
    isOverdue: isOverdueAfterSave(),
    saveAndClose: form.handleSubmit(draft => {
      if (!commit(ledger => saveBill(ledger, { id, ...draft }))) return;
      showToast(t('bills.form.saved'));
      closeForm();
    }),
    async deleteAndClose() {
      if (stored && (await deleteBill(stored))) closeForm();
    },
  };
}
