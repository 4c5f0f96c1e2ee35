import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveEntry } from '../../modules/actions/entries';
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
import { usePreferencesStore } from '../app/usePreferences';
import { useAskAlreadyInBalance } from '../forms/useAskAlreadyInBalance';
import { useFormExit } from '../forms/useFormExit';
import { useShowToast } from '../overlays/useShowToast';
import { useDeleteEntry } from './useDeleteEntry';
import { useInitialEntry } from './useInitialEntry';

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
  const { id, stored, defaultValues } = useInitialEntry(params);
  const { currency, formatMoney } = useNumberFormatter();
  const schema = useMemo(() => createEntrySchema(currency), [currency]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const preferences = usePreferencesStore();
  const limits = usePlanLimits();
  const taxContext = useTaxContext();
  const askAlreadyInBalance = useAskAlreadyInBalance();
  const commit = useCommit();
  const deleteEntry = useDeleteEntry();
  const showToast = useShowToast();

  // Switching the type of an empty form is not input worth asking about.
  const changedFields = Object.keys(form.formState.dirtyFields);
  const closeForm = useFormExit(changedFields.some(name => stored || name !== 'type'));

  async function saveDraft(draft: EntryDraft): Promise<boolean> {
    const answer = await askAlreadyInBalance(draft.date, stored);
    if (!answer || !commit(ledger => saveEntry(ledger, { id, ...draft, ...answer }, taxContext)))
      return false;
    if (draft.type === 'payment' && !stored) preferences.setState({ lastStreamId: draft.streamId });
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
