import { useState } from 'react';
import type { EntryValues } from '../../modules/forms/entrySchema';
import { getArrivalEntryId } from '../../modules/ledger/expectedPayments';
import type { Entry } from '../../modules/records/types';
import type { EntryFormParams } from '../../navigation/routes';
import { useAccount } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { usePreferencesStore } from '../app/usePreferences';
import { useToday } from '../app/useToday';
import { useRecordId } from '../forms/useRecordId';

interface InitialEntry {
  id: string;
  /** The entry being edited, as it was when the form opened. */
  stored: Entry | undefined;
  defaultValues: EntryValues;
}

/** What the entry form starts from: a stored entry, an expected payment, or the route's presets. */
export function useInitialEntry(params: EntryFormParams): InitialEntry {
  const { store } = useAccount();
  const preferences = usePreferencesStore();
  const limits = usePlanLimits();
  const today = useToday();
  const { formatAmountInput, formatHundredths } = useNumberFormatter();
  const id = useRecordId(
    params.expectedPaymentId ? getArrivalEntryId(params.expectedPaymentId) : params.entryId,
  );

  function getStoredValues({
    type,
    amountMinor,
    hoursHundredths,
    date,
    note,
    streamId,
    categoryId,
    taxRateSource,
  }: Entry): EntryValues {
    const hours = hoursHundredths === null ? '' : formatHundredths(hoursHundredths);
    return {
      type,
      amount: formatAmountInput(amountMinor),
      hours,
      date,
      note,
      streamId,
      categoryId,
      isTaxExempt: taxRateSource === 'exempt',
    };
  }

  function getNewValues(): EntryValues {
    const { expectedPayments, streams } = store.getLedger();
    const expected = expectedPayments.find(payment => payment.id === params.expectedPaymentId);
    const presetStreamId = expected
      ? expected.streamId
      : (params.streamId ?? preferences.getState().lastStreamId);
    return {
      type: expected ? 'payment' : (params.type ?? 'expense'),
      amount: expected ? formatAmountInput(expected.amountMinor) : '',
      hours: '',
      date: params.date && params.date < today ? params.date : today,
      note: expected?.note ?? '',
      streamId:
        limits.listWritableStreams(streams).find(stream => stream.id === presetStreamId)?.id ??
        null,
      categoryId: null,
      isTaxExempt: false,
    };
  }

  const [initialEntry] = useState(() => {
    const stored = store.getLedger().getEntry(id);
    return { id, stored, defaultValues: stored ? getStoredValues(stored) : getNewValues() };
  });
  return initialEntry;
}
