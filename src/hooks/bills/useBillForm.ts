import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isOverdueAfterSave, saveBill } from '../../modules/actions/bills';
import { getNextDueDate } from '../../modules/bills/occurrences';
import { createBillSchema, type BillDraft, type BillValues } from '../../modules/forms/billSchemas';
import type { Bill } from '../../modules/records/types';
import { useLedger } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';
import { followStoredValues } from '../forms/followStoredValues';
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
  const ledger = useLedger();
  const today = useToday();
  const commit = useCommit();
  const deleteBill = useDeleteBill();
  const showToast = useShowToast();
  const { currency, formatAmountInput } = useNumberFormatter();
  const id = useRecordId(billId);
  const current = ledger.bills.find(bill => bill.id === id);
  const [stored] = useState(current);
  const values: BillValues = {
    amount: current ? formatAmountInput(current.amountMinor) : '',
    name: current?.name ?? '',
    dueDate: current ? getNextDueDate(ledger, current) : today,
    repeat: current?.repeat ?? 'none',
    categoryId: current?.categoryId ?? null,
  };
  const schema = useMemo(() => createBillSchema(currency), [currency]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: values,
    ...followStoredValues(current && values),
  });
  const closeForm = useFormExit(form.formState.isDirty);
  const [dueDate, repeat] = useWatch({ control: form.control, name: ['dueDate', 'repeat'] });

  return {
    stored,
    form,
    isOverdue: isOverdueAfterSave(ledger, { id, dueDate, repeat }, today),
    saveAndClose: form.handleSubmit(draft => {
      if (!commit(latest => saveBill(latest, { id, ...draft }))) return;
      showToast(t('bills.form.saved'));
      closeForm();
    }),
    async deleteAndClose() {
      if (stored && (await deleteBill(stored))) closeForm();
    },
  };
}
