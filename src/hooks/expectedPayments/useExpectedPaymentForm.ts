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
import { useAccount } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';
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
  const { store } = useAccount();
  const today = useToday();
  const commit = useCommit();
  const deletePayment = useDeleteExpectedPayment();
  const showToast = useShowToast();
  const { currency, formatAmountInput } = useNumberFormatter();
  const id = useRecordId(params.expectedPaymentId);
  const [stored] = useState(() =>
    store.getLedger().expectedPayments.find(payment => payment.id === id),
  );
  const { streamId = null, date = today } = stored ?? params;
  const schema = useMemo(() => createExpectedPaymentSchema(currency), [currency]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount: stored ? formatAmountInput(stored.amountMinor) : '',
      streamId,
      date,
      note: stored?.note ?? '',
    },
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
