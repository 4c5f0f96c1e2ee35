import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { shouldAskAlreadyInBalance } from '../../modules/actions/balanceCheckpoint';
import { previewEntry, type EntryPreview } from '../../modules/actions/entries';
import { parseAmount } from '../../modules/money/parseAmount';
import { useLedger } from '../account/useAccount';
import { useTaxContext } from '../account/usePlan';
import { useToday } from '../app/useToday';
import type { EntryForm } from './useEntryForm';

interface EntryFormPreview extends EntryPreview {
  /** Whether the answer to "Already in your balance?" can still change `safeToSpend`. */
  isProvisional: boolean;
}

/** What saving the form would give; null until it holds an amount. */
export function useEntryPreview(id: string, { control }: EntryForm): EntryFormPreview | null {
  const ledger = useLedger();
  const taxContext = useTaxContext();
  const today = useToday();
  const [type, amount, date, streamId, isTaxExempt] = useWatch({
    control,
    name: ['type', 'amount', 'date', 'streamId', 'isTaxExempt'],
  });

  return useMemo(() => {
    const parsed = parseAmount(amount, ledger.settings.currency);
    if (!parsed.ok || parsed.amountMinor === 0) return null;
    const input = {
      id,
      type,
      amountMinor: parsed.amountMinor,
      date,
      streamId,
      isTaxExempt,
      note: '',
      categoryId: null,
      hoursHundredths: null,
    };
    return {
      ...previewEntry(ledger, input, taxContext, today),
      isProvisional: shouldAskAlreadyInBalance(ledger, date, today, ledger.getEntry(id)),
    };
  }, [ledger, taxContext, today, id, type, amount, date, streamId, isTaxExempt]);
}
