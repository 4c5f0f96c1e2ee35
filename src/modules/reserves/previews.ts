import { omitAdjustment } from '../actions/adjustments';
import { resolveAffectsBalance, shouldAskAlreadyInBalance } from '../actions/balanceCheckpoint';
import type { RecordInput } from '../actions/records';
import type { ReleaseInput } from '../actions/releases';
import type { IsoDate } from '../dates/types';
import { calculateSafeToSpend, type SafeToSpendFigures } from '../figures/safeToSpend';
import type { Ledger } from '../ledger/types';

export interface ReleasePreview extends SafeToSpendFigures {
  /** The part that the reserve does not cover; null if a typed balance already includes the release. */
  uncoveredMinor: number | null;
  /** Whether the answer to "Already in your balance?" can still change the figures. */
  isProvisional: boolean;
}

const UNSAVED_METADATA = { createdAt: 0, updatedAt: 0, deletedAt: null, revision: 0 };

export function omitRelease(ledger: Ledger, releaseId: string): Ledger {
  return { ...ledger, releases: ledger.releases.filter(({ id }) => id !== releaseId) };
}

/** The figures that `saveRelease` would give, without writing anything. */
export function previewRelease(
  ledger: Ledger,
  input: ReleaseInput,
  today: IsoDate,
): ReleasePreview {
  const stored = ledger.releases.find(({ id }) => id === input.id);
  const affectsBalance = resolveAffectsBalance(ledger, input, stored);
  const baseLedger = omitRelease(ledger, input.id);
  const releases = [...baseLedger.releases, { ...UNSAVED_METADATA, ...input, affectsBalance }];
  const figures = calculateSafeToSpend({ ...baseLedger, releases }, today);
  const decreaseMinor =
    calculateSafeToSpend(baseLedger, today).safeToSpend.result - figures.safeToSpend.result;
  return {
    ...figures,
    uncoveredMinor: affectsBalance ? decreaseMinor : null,
    isProvisional: shouldAskAlreadyInBalance(ledger, input.date, today, stored),
  };
}

/** The figures that `saveAdjustment` would give, without writing anything. */
export function previewAdjustment(
  ledger: Ledger,
  input: RecordInput<'adjustments'>,
  today: IsoDate,
): SafeToSpendFigures {
  const { adjustments } = omitAdjustment(ledger, input.id);
  return calculateSafeToSpend(
    { ...ledger, adjustments: [...adjustments, { ...UNSAVED_METADATA, ...input }] },
    today,
  );
}
