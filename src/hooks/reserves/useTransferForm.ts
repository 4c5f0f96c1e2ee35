import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { omitAdjustment, saveAdjustment } from '../../modules/actions/adjustments';
import type { SafeToSpendFigures } from '../../modules/figures/safeToSpend';
import { createTransferSchema, type TransferValues } from '../../modules/forms/reserveSchemas';
import type { ReserveKind } from '../../modules/records/types';
import { previewAdjustment } from '../../modules/reserves/previews';
import {
  calculateTransferLimits,
  type TransferDirection,
} from '../../modules/reserves/transferLimits';
import { useLedger } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';
import { useFormExit } from '../forms/useFormExit';
import { useRecordId } from '../forms/useRecordId';
import { useShowToast } from '../overlays/useShowToast';

interface TransferFormState {
  form: UseFormReturn<TransferValues, unknown, { amountMinor: number }>;
  direction: TransferDirection;
  /** The largest amount in `direction`; null for no limit. */
  limitMinor: number | null;
  /** Null until the form holds a valid amount. */
  preview: SafeToSpendFigures | null;
  changeDirection(direction: TransferDirection): void;
  saveAndClose(): Promise<void>;
}

/** The form that moves money between Safe to Spend and the reserve `kind`. */
export function useTransferForm(kind: ReserveKind): TransferFormState {
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const { currency, formatMoney } = useNumberFormatter();
  const id = useRecordId();
  const limits = useMemo(
    () => calculateTransferLimits(omitAdjustment(ledger, id), kind),
    [ledger, id, kind],
  );
  const schema = useMemo(() => createTransferSchema(currency, limits), [currency, limits]);
  const defaultValues: TransferValues = { direction: limits.in === 0 ? 'out' : 'in', amount: '' };
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [direction, amount] = useWatch({ control: form.control, name: ['direction', 'amount'] });
  const { isSubmitted } = form.formState;
  const commit = useCommit();
  const showToast = useShowToast();
  const closeForm = useFormExit(amount !== '');

  const preview = useMemo(() => {
    const draft = schema.safeParse({ direction, amount }).data;
    if (!draft) return null;
    return previewAdjustment(ledger, { id, target: kind, date: today, ...draft }, today);
  }, [ledger, schema, id, kind, direction, amount, today]);

  return {
    form,
    direction,
    limitMinor: limits[direction],
    preview,
    changeDirection(nextDirection) {
      form.setValue('direction', nextDirection);
      if (isSubmitted) void form.trigger('amount');
    },
    saveAndClose: form.handleSubmit(({ amountMinor }) => {
      if (!commit(() => saveAdjustment({ id, target: kind, amountMinor, date: today }))) return;
      showToast(
        t(`reserves.transfer.saved.${direction}`, { amount: formatMoney(Math.abs(amountMinor)) }),
      );
      closeForm();
    }),
  };
}
