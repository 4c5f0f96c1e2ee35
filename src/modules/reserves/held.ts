import { sumMoneyTerms } from '../breakdown/evaluate';
import { countSources, createMoneyTerm, omitZeroTerms, sumRecords } from '../breakdown/terms';
import type { Figure } from '../breakdown/types';
import { sumTotals } from '../ledger/entryTotals';
import type { Ledger } from '../ledger/types';
import type { ReserveKind } from '../records/types';
import { RESERVE_KEYS } from './reserveKeys';
import { calculateShortfall } from './shortfall';

/** The reserve's running total, floored at zero by day and not capped at a goal. */
export function calculateUncappedHeld(ledger: Ledger, kind: ReserveKind): Figure {
  const { amountKey, countKey, heldId, reservedId, releasesId } = RESERVE_KEYS[kind];
  const totals = sumTotals(ledger.months);
  const releases = ledger.releases.filter(release => release.kind === kind);
  const adjustments = ledger.adjustments.filter(({ target }) => target === kind);
  const deposits = adjustments.filter(({ amountMinor }) => amountMinor > 0);
  const withdrawals = adjustments.filter(({ amountMinor }) => amountMinor < 0);
  const shortfallMinor = calculateShortfall(ledger, kind, [
    ...adjustments,
    ...releases.map(({ date, amountMinor }) => ({ date, amountMinor: -amountMinor })),
  ]);

  return sumMoneyTerms(heldId, [
    createMoneyTerm(
      reservedId,
      'add',
      totals[amountKey],
      countSources('payments', totals[countKey]),
    ),
    ...omitZeroTerms([
      sumRecords('reserveDeposits', 'add', 'adjustments', deposits),
      sumRecords(releasesId, 'subtract', releasesId, releases),
      sumRecords('reserveWithdrawals', 'add', 'adjustments', withdrawals),
      createMoneyTerm('reserveShortfall', 'add', shortfallMinor),
    ]),
  ]);
}

/** What the reserve holds. The emergency fund is capped at its goal, and holds nothing without one. */
export function calculateHeld(ledger: Ledger, kind: ReserveKind): Figure {
  const uncapped = calculateUncappedHeld(ledger, kind);
  const excessMinor = uncapped.result - (ledger.settings.emergencyGoalMinor ?? 0);
  if (kind === 'tax' || excessMinor <= 0) return uncapped;
  const capTerm = createMoneyTerm('aboveGoal', 'subtract', excessMinor);
  return sumMoneyTerms(uncapped.id, [...uncapped.terms, capTerm]);
}

/** The most that a payment or a deposit can add to the emergency fund. */
export function calculateRemainingGoal(ledger: Ledger): number {
  return (ledger.settings.emergencyGoalMinor ?? 0) - calculateHeld(ledger, 'emergency').result;
}
