import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveExpectedPayment } from '../../modules/actions/records';
import {
  createExpectedPaymentSchema,
  type ExpectedPaymentDraft,
  type ExpectedPaymentValues,
} from '../../modules/forms/expectedPaymentSchema';
import type { StackRoutes } from '../../navigation/routes';
import { useAccountState } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';
import { followStoredValues } from '../forms/followStoredValues';
import { useFormExit } from '../forms/useFormExit';
import { useRecordId } from '../forms/useRecordId';
import { useShowToast } from '../overlays/useShowToast';
import { useDeleteExpectedPayment } from './useDeleteExpectedPayment';

interface ExpectedPaymentFormState {
  isNew: boolean;
  form: UseFormReturn<ExpectedPaymentValues, unknown, ExpectedPaymentDraft>;
  saveAndClose(): Promise<void>;
  deleteAndClose(): Promise<void>;
}

export function useExpectedPaymentForm(
  params: StackRoutes['ExpectedPaymentForm'],
): ExpectedPaymentFormState {
  const { t } = useTranslation();
  const today = useToday();
  const commit = useCommit();
  const deletePayment = useDeleteExpectedPayment();
  const showToast = useShowToast();
  const { currency, formatAmountInput } = useNumberFormatter();
  const id = useRecordId(params.expectedPaymentId);
  const current = useAccountState(({ ledger }) =>
    ledger.expectedPayments.find(payment => payment.id === id),
  );
  const [stored] = useState(current);
  const storedValues = current && {
    amount: formatAmountInput(current.amountMinor),
    streamId: current.streamId,
    date: current.date,
    note: current.note,
  };
  const { streamId = null, date = today } = params;
  const schema = useMemo(() => createExpectedPaymentSchema(currency), [currency]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: storedValues ?? { amount: '', streamId, date, note: '' },
    ...followStoredValues(storedValues),
  });
  const closeForm = useFormExit(form.formState.isDirty);

  return {
    isNew: !stored,
    form,
    saveAndClose: form.handleSubmit(draft => {
      if (!commit(() => saveExpectedPayment({ id, ...draft }))) return;
      showToast(t('expectedPayments.form.saved'));
      closeForm();
    }),
    async deleteAndClose() {
      if (stored && (await deletePayment(stored))) closeForm();
    },
  };
}
