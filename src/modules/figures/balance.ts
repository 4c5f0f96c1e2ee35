import { sumMoneyTerms } from '../breakdown/evaluate';
import { countSources, createMoneyTerm, omitZeroTerms, sumRecords } from '../breakdown/terms';
import type { Figure, Term } from '../breakdown/types';
import { sumTotals } from '../ledger/entryTotals';
import type { Ledger } from '../ledger/types';
import type { ReserveKind } from '../records/types';
import { RESERVE_KEYS } from '../reserves/reserveKeys';

function sumReleases(ledger: Ledger, kind: ReserveKind): Term {
  const { releasesId } = RESERVE_KEYS[kind];
  const releases = ledger.releases.filter(
    release => release.kind === kind && release.affectsBalance,
  );
  return sumRecords(releasesId, 'subtract', releasesId, releases);
}

export function calculateBalance(ledger: Ledger): Figure {
  const { openingBalanceMinor, onboardingDate } = ledger.settings;
  const totals = sumTotals(ledger.months);
  const adjustments = ledger.adjustments.filter(({ target }) => target === 'balance');
  return sumMoneyTerms('balance', [
    createMoneyTerm('openingBalance', 'add', openingBalanceMinor, {
      period: onboardingDate === null ? undefined : { kind: 'on', date: onboardingDate },
    }),
    ...omitZeroTerms([
      createMoneyTerm(
        'payments',
        'add',
        totals.incomeMinor,
        countSources('payments', totals.paymentCount),
      ),
      createMoneyTerm('excludedPayments', 'subtract', totals.excludedIncomeMinor),
      createMoneyTerm(
        'expenses',
        'subtract',
        totals.spendingMinor,
        countSources('expenses', totals.expenseCount),
      ),
      createMoneyTerm('excludedExpenses', 'add', totals.excludedSpendingMinor),
      sumReleases(ledger, 'tax'),
      sumReleases(ledger, 'emergency'),
      sumRecords('balanceAdjustments', 'add', 'adjustments', adjustments),
    ]),
  ]);
}
