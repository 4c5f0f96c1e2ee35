import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { omitMetadata } from '../../modules/actions/records';
import { saveRelease } from '../../modules/actions/releases';
import { createAmountSchema } from '../../modules/forms/fieldSchemas';
import {
  createReleaseSchema,
  type ReleaseDraft,
  type ReleaseValues,
} from '../../modules/forms/reserveSchemas';
import type { Release } from '../../modules/records/types';
import { calculateHeld } from '../../modules/reserves/held';
import { omitRelease, previewRelease, type ReleasePreview } from '../../modules/reserves/previews';
import type { StackRoutes } from '../../navigation/routes';
import { useLedger } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { usePlanLimits } from '../account/usePlan';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useToday } from '../app/useToday';
import { followStoredValues } from '../forms/followStoredValues';
import { useAskAlreadyInBalance } from '../forms/useAskAlreadyInBalance';
import { useDateRollover } from '../forms/useDateRollover';
import { useFormExit } from '../forms/useFormExit';
import { useRecordId } from '../forms/useRecordId';
import { useRestoreDeleted } from '../forms/useRestoreDeleted';
import { useShowToast } from '../overlays/useShowToast';
import { useDeleteRelease } from './useDeleteRelease';

interface ReleaseFormState {
  form: UseFormReturn<ReleaseValues, unknown, ReleaseDraft>;
  /** The release being edited, as it was when the form opened. */
  stored: Release | undefined;
  /** What the reserve holds without this release. */
  heldMinor: number;
  /** Null until the form holds an amount. */
  preview: ReleasePreview | null;
  saveAndClose(): Promise<void>;
  deleteAndClose(): Promise<void>;
}

export function useReleaseForm({ kind, releaseId }: StackRoutes['ReleaseForm']): ReleaseFormState {
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const limits = usePlanLimits();
  const { currency, formatMoney, formatAmountInput } = useNumberFormatter();
  const id = useRecordId(releaseId);
  const current = ledger.releases.find(release => release.id === id);
  const [stored] = useState(current);
  const storedValues = current && {
    amount: formatAmountInput(current.amountMinor),
    date: current.date,
    note: current.note,
  };
  const form = useForm({
    resolver: zodResolver(createReleaseSchema(currency)),
    defaultValues: storedValues ?? { amount: '', date: today, note: '' },
    ...followStoredValues(storedValues),
  });
  const [amount, date] = useWatch({ control: form.control, name: ['amount', 'date'] });
  const askAlreadyInBalance = useAskAlreadyInBalance();
  const restoreDeleted = useRestoreDeleted();
  const commit = useCommit();
  const deleteRelease = useDeleteRelease();
  const showToast = useShowToast();
  const closeForm = useFormExit(form.formState.isDirty);
  useDateRollover({
    isEnabled: !stored && !form.formState.isDirty,
    getDate: () => date,
    resetDate: defaultValue => form.resetField('date', { defaultValue }),
  });

  const heldMinor = useMemo(
    () => calculateHeld(omitRelease(ledger, id), kind).result,
    [ledger, id, kind],
  );
  const preview = useMemo(() => {
    const amountMinor = createAmountSchema(currency).safeParse(amount).data;
    if (amountMinor === undefined) return null;
    return previewRelease(ledger, { id, kind, amountMinor, date, note: '' }, today);
  }, [ledger, id, kind, currency, amount, date, today]);

  return {
    form,
    stored,
    heldMinor,
    preview,
    saveAndClose: form.handleSubmit(async draft => {
      if (stored && !current) {
        const fields = omitMetadata(stored);
        if (!(await restoreDeleted({ collection: 'releases', id, fields }))) return;
      }
      const answer = await askAlreadyInBalance(draft.date, stored);
      if (!answer || !commit(latest => saveRelease(latest, { id, kind, ...draft, ...answer })))
        return;
      showToast(
        limits.isDateHidden(draft.date)
          ? t('entry.savedHidden')
          : t(`reserves.release.saved.${kind}`, { amount: formatMoney(draft.amountMinor) }),
      );
      closeForm();
    }),
    async deleteAndClose() {
      if (stored && (await deleteRelease(stored))) closeForm();
    },
  };
}
