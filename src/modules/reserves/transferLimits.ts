import type { Ledger } from '../ledger/types';
import type { ReserveKind } from '../records/types';
import { calculateHeld, calculateRemainingGoal } from './held';

/** `in` moves money from Safe to Spend to a reserve, and `out` moves it back. */
export type TransferDirection = 'in' | 'out';

/** The largest amount in each direction, in minor units; null for no limit. */
export type TransferLimits = Record<TransferDirection, number | null>;

export function calculateTransferLimits(ledger: Ledger, kind: ReserveKind): TransferLimits {
  return {
    in: kind === 'emergency' ? calculateRemainingGoal(ledger) : null,
    out: calculateHeld(ledger, kind).result,
  };
}
