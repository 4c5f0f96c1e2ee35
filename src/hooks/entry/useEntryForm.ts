import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveEntry } from '../../modules/actions/entries';
import { omitMetadata } from '../../modules/actions/records';
import {
  createEntrySchema,
  type EntryDraft,
  type EntryValues,
} from '../../modules/forms/entrySchema';
import type { Entry } from '../../modules/records/types';
import type { EntryFormParams } from '../../navigation/routes';
import { useCommit } from '../account/useCommit';
import { usePlanLimits, useTaxContext } from '../account/usePlan';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useAskAboutRemainder } from '../expectedPayments/useAskAboutRemainder';
import { followStoredValues } from '../forms/followStoredValues';
import { useAskAlreadyInBalance } from '../forms/useAskAlreadyInBalance';
import { useDateRollover } from '../forms/useDateRollover';
import { useFormExit } from '../forms/useFormExit';
import { useRestoreDeleted } from '../forms/useRestoreDeleted';
import { useShowToast } from '../overlays/useShowToast';
import { useDeleteEntry } from './useDeleteEntry';
import { useInitialEntry } from './useInitialEntry';
import { useSaveLastStream } from './useSaveLastStream';

export type EntryForm = UseFormReturn<EntryValues, unknown, EntryDraft>;

interface EntryFormState {
  id: string;
  stored: Entry | undefined;
  form: EntryForm;
  saveAndClose(): Promise<void>;
  saveAndAddAnother(): Promise<void>;
  deleteAndClose(): Promise<void>;
}

export function useEntryForm(
  params: EntryFormParams,
  onAddAnother: (presets: EntryFormParams) => void,
): EntryFormState {
  const { t } = useTranslation();
  const { id, stored, defaultValues, storedValues } = useInitialEntry(params);
  const { currency, formatMoney } = useNumberFormatter();
  const schema = useMemo(() => createEntrySchema(currency), [currency]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    ...followStoredValues(storedValues),
  });
  const saveLastStream = useSaveLastStream();
  const limits = usePlanLimits();
  const taxContext = useTaxContext();
  const askAlreadyInBalance = useAskAlreadyInBalance();
  const askAboutRemainder = useAskAboutRemainder(params.expectedPaymentId);
  const restoreDeleted = useRestoreDeleted();
  const commit = useCommit();
  const deleteEntry = useDeleteEntry();
  const showToast = useShowToast();

  // Switching the type of an empty form is not input worth asking about.
  const changedFields = Object.keys(form.formState.dirtyFields);
  const hasInput = changedFields.some(name => stored || name !== 'type');
  const closeForm = useFormExit(hasInput);
  useDateRollover({
    isEnabled: !stored && !hasInput,
    getDate: () => form.getValues('date'),
    resetDate: defaultValue => form.resetField('date', { defaultValue }),
  });

  async function saveDraft(draft: EntryDraft): Promise<boolean> {
    if (stored && !storedValues) {
      const fields = omitMetadata(stored);
      if (!(await restoreDeleted({ collection: 'entries', id, fields }))) return false;
    }
    const answer = await askAlreadyInBalance(draft.date, stored);
    const remainderWrites = answer && (await askAboutRemainder(draft.amountMinor));
    if (!remainderWrites) return false;
    const input = { id, ...draft, ...answer };
    if (!commit(ledger => [...saveEntry(ledger, input, taxContext), ...remainderWrites]))
      return false;
    if (draft.type === 'payment' && !stored) saveLastStream(draft.streamId);
    showToast(
      limits.isDateHidden(draft.date)
        ? t('entry.savedHidden')
        : t(`entry.saved.${draft.type}`, { amount: formatMoney(draft.amountMinor) }),
    );
    return true;
  }

  return {
    id,
    stored,
    form,
    saveAndClose: form.handleSubmit(async draft => {
      if (await saveDraft(draft)) closeForm();
    }),
    saveAndAddAnother: form.handleSubmit(async draft => {
      if (await saveDraft(draft)) onAddAnother({ type: draft.type, date: draft.date });
    }),
    async deleteAndClose() {
      if (stored && (await deleteEntry(stored))) closeForm();
    },
  };
}
