import { useState } from 'react';
import type { EntryValues } from '../../modules/forms/entrySchema';
import { getArrivalEntryId } from '../../modules/ledger/expectedPayments';
import { findStream } from '../../modules/ledger/lookups';
import type { Entry } from '../../modules/records/types';
import type { EntryFormParams } from '../../navigation/routes';
import { useAccount, useAccountState } from '../account/useAccount';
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
  /** The edited entry's current values; undefined for a new or deleted entry. */
  storedValues: EntryValues | undefined;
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
    const ledger = store.getLedger();
    const expected = ledger.expectedPayments.find(
      payment => payment.id === params.expectedPaymentId,
    );
    const presetStreamId = params.streamId ?? preferences.getState().lastStreamId;
    // Money already owed keeps its stream, and so its tax rate, even if that is archived or read-only.
    const stream = expected
      ? findStream(ledger, expected.streamId)
      : limits.listWritableStreams(ledger.streams).find(writable => writable.id === presetStreamId);
    return {
      type: expected ? 'payment' : (params.type ?? 'expense'),
      amount: expected ? formatAmountInput(expected.amountMinor) : '',
      hours: '',
      date: params.date && params.date < today ? params.date : today,
      note: expected?.note ?? '',
      streamId: stream?.id ?? null,
      categoryId: null,
      isTaxExempt: false,
    };
  }

  const [initialEntry] = useState(() => {
    const stored = store.getLedger().getEntry(id);
    return { id, stored, defaultValues: stored ? getStoredValues(stored) : getNewValues() };
  });
  const current = useAccountState(({ ledger }) => initialEntry.stored && ledger.getEntry(id));
  return { ...initialEntry, storedValues: current && getStoredValues(current) };
}
