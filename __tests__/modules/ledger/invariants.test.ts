import fc from 'fast-check';
import { previewEntry, saveEntry } from '../../../src/modules/actions/entries';
import type { Breakdown } from '../../../src/modules/breakdown/types';
import { calculateCashFlow } from '../../../src/modules/figures/cashFlow';
import { calculateEmergencyFund } from '../../../src/modules/figures/emergencyFund';
import { calculateProjectedIncome } from '../../../src/modules/figures/projectedIncome';
import {
  calculateMonthlyBurn,
  calculateRecentIncome,
} from '../../../src/modules/figures/recentTotals';
import { calculateRunway } from '../../../src/modules/figures/runway';
import { sumEntryTotals } from '../../../src/modules/ledger/rangeTotals';
import { createTestAccount, FREE_TAX_CONTEXT, TODAY } from '../../support/createTestAccount';
import { actionSequences, dates, entryInputs } from './arbitraryActions';
import {
  applyTerms,
  type PlainEntry,
  replayHeld,
  sumBalance,
  sumEntries,
  sumUnpaid,
} from './referenceFigures';

const PARAMETERS = { seed: 20_260_315, numRuns: 200 };

function applyActions(actions) {
  const account = createTestAccount({
    taxRateBps: 2_500,
    emergencyGoalMinor: 600_00,
    emergencyShareBps: 3_000,
    today: '2026-02-01',
  });
  const entriesById = new Map<string, PlainEntry | null>();
  for (const action of actions) {
    const writes = action.apply(account.ledger);
    account.commit(writes);
    for (const { collection, id, fields } of writes) {
      if (collection === 'entries') entriesById.set(id, fields);
    }
  }
  return { account, entries: [...entriesById.values()].filter(entry => entry !== null) };
}

function expectTermsToGiveResult(breakdown: Breakdown) {
  const exactResult = applyTerms(breakdown);
  if (breakdown.result === null) {
    expect(Number.isFinite(exactResult)).toBe(false);
  } else {
    const tolerance = breakdown.rounding ? (breakdown.roundingIncrement ?? 1) : 0;
    expect(Math.abs(breakdown.result - exactResult)).toBeLessThanOrEqual(tolerance);
  }
  for (const term of breakdown.terms.filter(({ breakdown: nested }) => nested)) {
    expect(term.value).toBe(term.breakdown.result);
    expectTermsToGiveResult(term.breakdown);
  }
}

describe('after any sequence of actions', () => {
  it('Safe to Spend and its parts equal plain sums over all records', () => {
    fc.assert(
      fc.property(actionSequences, actions => {
        const { account, entries } = applyActions(actions);
        const { ledger } = account;
        const balance = sumBalance(ledger, entries);
        const billsDue = ledger.bills.reduce(
          (sum, bill) => sum + sumUnpaid(bill, entries, '2026-04-14'),
          0,
        );
        const taxHeld = replayHeld(ledger, entries, 'tax');
        const emergencyHeld = replayHeld(ledger, entries, 'emergency');
        expect(account.getFigures()).toMatchObject({
          balance: { result: balance },
          billsDue: { result: billsDue },
          taxHeld: { result: taxHeld },
          emergencyHeld: { result: emergencyHeld },
          safeToSpend: { result: balance - billsDue - taxHeld - emergencyHeld },
        });
      }),
      PARAMETERS,
    );
  });

  it('range totals equal plain sums over all entries', () => {
    fc.assert(
      fc.property(actionSequences, dates, dates, (actions, startDate, endDate) => {
        const { account, entries } = applyActions(actions);
        const { ledger } = account;
        expect(sumEntryTotals(ledger, startDate, endDate)).toMatchObject({
          incomeMinor: sumEntries(entries, 'payment', startDate, endDate),
          spendingMinor: sumEntries(entries, 'expense', startDate, endDate),
        });
        expect(calculateMonthlyBurn(ledger, TODAY).result).toBe(
          sumEntries(entries, 'expense', '2026-02-14'),
        );
        expect(calculateRecentIncome(ledger, TODAY).result).toBe(
          sumEntries(entries, 'payment', '2025-12-16'),
        );
      }),
      PARAMETERS,
    );
  });

  it('the terms of every breakdown give its result', () => {
    fc.assert(
      fc.property(actionSequences, actions => {
        const { account } = applyActions(actions);
        const { ledger } = account;
        const { runway, dailyBurn, earlyEstimate } = calculateRunway(
          ledger,
          TODAY,
          account.getFigures().safeToSpend,
        );
        const fund = calculateEmergencyFund(ledger, TODAY);
        const breakdowns = [
          runway,
          dailyBurn,
          earlyEstimate?.runwayAtPace,
          fund?.progress,
          fund?.monthsToGo,
          calculateProjectedIncome(ledger, TODAY, 60),
          ...calculateCashFlow(ledger, TODAY, 3).map(({ leftOver }) => leftOver),
        ];
        breakdowns.filter(Boolean).forEach(expectTermsToGiveResult);
      }),
      PARAMETERS,
    );
  });

  it('the preview of an entry equals the figure after saving it', () => {
    fc.assert(
      fc.property(actionSequences, entryInputs, (actions, input) => {
        const { account } = applyActions(actions);
        const preview = previewEntry(account.ledger, input, FREE_TAX_CONTEXT, TODAY);
        account.commit(saveEntry(account.ledger, input, FREE_TAX_CONTEXT));
        expect(preview.safeToSpend).toEqual(account.getFigures().safeToSpend);
      }),
      PARAMETERS,
    );
  });

  it('repeating a save changes nothing', () => {
    fc.assert(
      fc.property(actionSequences, entryInputs, (actions, input) => {
        const { account } = applyActions(actions);
        const writes = saveEntry(account.ledger, input, FREE_TAX_CONTEXT);
        account.commit(writes);
        expect(saveEntry(account.ledger, input, FREE_TAX_CONTEXT)).toEqual(writes);
      }),
      PARAMETERS,
    );
  });
});
