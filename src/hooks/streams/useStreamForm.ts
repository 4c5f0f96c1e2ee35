import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { saveStream } from '../../modules/actions/streams';
import {
  createStreamSchema,
  type StreamDraft,
  type StreamValues,
} from '../../modules/forms/streamSchema';
import { findStream } from '../../modules/ledger/lookups';
import { STREAM_ICONS } from '../../theme/recordStyles';
import { useAccount, useAccountState } from '../account/useAccount';
import { useCommit } from '../account/useCommit';
import { usePlanLimits } from '../account/usePlan';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { followStoredValues } from '../forms/followStoredValues';
import { useFormExit } from '../forms/useFormExit';
import { useRecordId } from '../forms/useRecordId';

interface StreamFormState {
  isNew: boolean;
  form: UseFormReturn<StreamValues, unknown, StreamDraft>;
  saveAndClose(): Promise<void>;
}

/** A `streamId` that is not in the ledger creates that stream. */
export function useStreamForm(streamId: string | undefined): StreamFormState {
  const navigation = useNavigation();
  const { store } = useAccount();
  const limits = usePlanLimits();
  const commit = useCommit();
  const { currency, formatAmountInput, formatHundredths } = useNumberFormatter();
  const id = useRecordId(streamId);
  const streams = useAccountState(({ ledger }) => ledger.streams);
  const current = streams.find(stream => stream.id === id);
  const [isNew] = useState(!current);
  const schema = useMemo(() => createStreamSchema(currency, streams, id), [currency, streams, id]);
  const { hourlyRateMinor = null, taxRateBps = null } = current ?? {};
  const values: StreamValues = {
    name: current?.name ?? '',
    icon: current?.icon ?? STREAM_ICONS[0],
    hourlyRate: hourlyRateMinor === null ? '' : formatAmountInput(hourlyRateMinor),
    taxRate: taxRateBps === null ? '' : formatHundredths(taxRateBps),
  };
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: values,
    ...followStoredValues(current && values),
  });
  const closeForm = useFormExit(form.formState.isDirty);

  /** A sync or an expired subscription can take the slot while the form is open. */
  function isWithinLimit(): boolean {
    const ledger = store.getLedger();
    return findStream(ledger, id)
      ? !limits.isStreamReadOnly(ledger.streams, id)
      : limits.canActivateStream(ledger.streams);
  }

  return {
    isNew,
    form,
    saveAndClose: form.handleSubmit(draft => {
      if (!isWithinLimit()) navigation.navigate('Paywall', { reason: 'streams' });
      else if (commit(ledger => saveStream(ledger, { id, ...draft }))) closeForm();
    }),
  };
}
