import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { omitAdjustment, reconcileBalance } from '../../modules/actions/adjustments';
import type { Figure } from '../../modules/breakdown/types';
import { calculateBalance } from '../../modules/figures/balance';
import { createBalanceCheckSchema } from '../../modules/forms/reserveSchemas';
import type { Adjustment } from '../../modules/records/types';
import { useLedger } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';
import { useFormExit } from '../forms/useFormExit';
import { useRecordId } from '../forms/useRecordId';
import type { BalanceForm } from '../forms/useSettingsForms';
import { useShowToast } from '../overlays/useShowToast';

interface BalanceCheckState {
  form: BalanceForm;
  balance: Figure;
  /** The typed balance minus `balance`; null until the form holds an amount. */
  differenceMinor: number | null;
  /** Latest first. */
  pastChecks: Adjustment[];
  saveAndClose(): Promise<void>;
}

export function useBalanceCheck(): BalanceCheckState {
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const { currency, formatMoney } = useNumberFormatter();
  const id = useRecordId();
  const schema = useMemo(() => createBalanceCheckSchema(currency), [currency]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: '', isOverdrawn: false },
  });
  const draft = schema.safeParse(useWatch({ control: form.control })).data;
  const commit = useCommit();
  const showToast = useShowToast();
  const closeForm = useFormExit(form.formState.isDirty);

  const { balance, pastChecks } = useMemo(() => {
    const baseLedger = omitAdjustment(ledger, id);
    return {
      balance: calculateBalance(baseLedger),
      pastChecks: baseLedger.adjustments.filter(({ target }) => target === 'balance').reverse(),
    };
  }, [ledger, id]);

  return {
    form,
    balance,
    differenceMinor: draft ? draft.balanceMinor - balance.result : null,
    pastChecks,
    saveAndClose: form.handleSubmit(({ balanceMinor: actualBalanceMinor }) => {
      if (!commit(latest => reconcileBalance(latest, { id, actualBalanceMinor, today }))) return;
      showToast(t('reserves.balanceCheck.saved', { amount: formatMoney(actualBalanceMinor) }));
      closeForm();
    }),
  };
}
