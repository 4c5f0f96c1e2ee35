import { getBillWindowEnd } from '../bills/billGroups';
import { listUnpaidOccurrences } from '../bills/occurrences';
import { sumMoneyTerms } from '../breakdown/evaluate';
import { countSources, createMoneyTerm, createNestedTerm } from '../breakdown/terms';
import type { Figure } from '../breakdown/types';
import type { IsoDate } from '../dates/types';
import type { Ledger } from '../ledger/types';
import { calculateHeld } from '../reserves/held';
import { calculateBalance } from './balance';

export interface SafeToSpendFigures {
  safeToSpend: Figure;
  balance: Figure;
  billsDue: Figure;
  taxHeld: Figure;
  emergencyHeld: Figure;
}

/** One term for each unpaid occurrence due by `today` + 30. */
function calculateBillsDue(ledger: Ledger, today: IsoDate): Figure {
  const terms = listUnpaidOccurrences(ledger, getBillWindowEnd(today)).map(({ bill, dueDate }) =>
    createMoneyTerm('bill', 'add', bill.amountMinor, {
      name: bill.name,
      period: { kind: 'dueOn', date: dueDate },
    }),
  );
  return sumMoneyTerms('billsDue', terms);
}

/** Safe to Spend, which may be negative, with the four figures that it is made of. */
export function calculateSafeToSpend(ledger: Ledger, today: IsoDate): SafeToSpendFigures {
  const balance = calculateBalance(ledger);
  const billsDue = calculateBillsDue(ledger, today);
  const taxHeld = calculateHeld(ledger, 'tax');
  const emergencyHeld = calculateHeld(ledger, 'emergency');
  const safeToSpend = sumMoneyTerms('safeToSpend', [
    createNestedTerm('balance', 'add', balance),
    createNestedTerm('billsDue', 'subtract', billsDue, {
      ...countSources('bills', billsDue.terms.length),
      period: { kind: 'dueBy', date: getBillWindowEnd(today) },
    }),
    createNestedTerm('taxHeld', 'subtract', taxHeld),
    createNestedTerm('emergencyHeld', 'subtract', emergencyHeld),
  ]);
  return { safeToSpend, balance, billsDue, taxHeld, emergencyHeld };
}
