import { sumMoneyTerms } from '../breakdown/evaluate';
import { createMoneyTerm } from '../breakdown/terms';
import type { Figure } from '../breakdown/types';
import { findStream } from '../ledger/lookups';
import { overlayEntry } from '../ledger/overlayEntry';
import type { Ledger } from '../ledger/types';
import { applyRate } from '../money/rounding';
import type { Entry } from '../records/types';
import { calculateRemainingGoal } from './held';
import { resolveTaxRate, type TaxContext, type TaxRate, type TaxSubject } from './taxRate';

interface ReserveAmounts {
  taxReservedMinor: number;
  emergencyReservedMinor: number;
}

/** The rates and reserves that a payment stores. */
export interface PaymentAllocation extends TaxRate, ReserveAmounts {
  emergencyShareBps: number;
}

interface AllocationInput {
  amountMinor: number;
  taxRateBps: number;
  emergencyShareBps: number;
  remainingGoalMinor: number;
  currency: string;
}

interface PaymentDraft extends TaxSubject {
  id: string;
  amountMinor: number;
}

/** Tax is taken first; the emergency share is limited by the remaining goal and by what is left. */
export function allocatePayment(input: AllocationInput): ReserveAmounts {
  const { amountMinor, taxRateBps, emergencyShareBps, remainingGoalMinor, currency } = input;
  // Rounding to whole units can exceed an amount that is less than one unit.
  const taxReservedMinor = Math.min(applyRate(amountMinor, taxRateBps, currency), amountMinor);
  const emergencyReservedMinor = Math.min(
    applyRate(amountMinor, emergencyShareBps, currency),
    remainingGoalMinor,
    amountMinor - taxReservedMinor,
  );
  return { taxReservedMinor, emergencyReservedMinor };
}

/** The rate that `stored` keeps after the edit; undefined if the edit selects a new rate. */
function findRetainedTaxRate(
  ledger: Ledger,
  stored: Entry,
  draft: PaymentDraft,
): TaxRate | undefined {
  const { taxRateSource, taxRateBps } = stored;
  const isExemptionChanged = (taxRateSource === 'exempt') !== Boolean(draft.isTaxExempt);
  const hasStreamRate = (findStream(ledger, draft.streamId)?.taxRateBps ?? null) !== null;
  const isStreamRateChanged =
    draft.streamId !== stored.streamId && (hasStreamRate || taxRateSource === 'stream');
  if (taxRateSource === null || isExemptionChanged || isStreamRateChanged) return undefined;
  return { taxRateSource, taxRateBps };
}

/**
 * The allocation of a new or edited payment. An edit keeps the stored rates, and keeps the stored
 * reserves too unless the amount or the tax rate changes.
 */
export function resolveAllocation(
  ledger: Ledger,
  draft: PaymentDraft,
  taxContext: TaxContext,
): PaymentAllocation {
  const { currency, emergencyGoalMinor, emergencyShareBps } = ledger.settings;
  const storedEntry = ledger.getEntry(draft.id);
  const stored = storedEntry?.type === 'payment' ? storedEntry : undefined;
  const rates = {
    ...((stored && findRetainedTaxRate(ledger, stored, draft)) ??
      resolveTaxRate(ledger, draft, taxContext)),
    emergencyShareBps:
      stored?.emergencyShareBps ?? (emergencyGoalMinor === null ? 0 : emergencyShareBps),
  };

  if (stored?.amountMinor === draft.amountMinor && stored.taxRateBps === rates.taxRateBps) {
    const { taxReservedMinor, emergencyReservedMinor } = stored;
    return { ...rates, taxReservedMinor, emergencyReservedMinor };
  }
  const remainingGoalMinor = calculateRemainingGoal(overlayEntry(ledger, draft.id, null));
  const { amountMinor } = draft;
  return { ...rates, ...allocatePayment({ ...rates, amountMinor, remainingGoalMinor, currency }) };
}

/** A payment less its reserves. The tax term's id names the source of the rate. */
export function calculateTakeHome(amountMinor: number, allocation: PaymentAllocation): Figure {
  return sumMoneyTerms('takeHome', [
    createMoneyTerm('payment', 'add', amountMinor),
    createMoneyTerm(`${allocation.taxRateSource}Tax`, 'subtract', allocation.taxReservedMinor, {
      rateBps: allocation.taxRateBps,
    }),
    createMoneyTerm('emergencyReserved', 'subtract', allocation.emergencyReservedMinor, {
      rateBps: allocation.emergencyShareBps,
    }),
  ]);
}
