import { listUnpaidOccurrences } from '../bills/occurrences';
import { createMoneyTerm, createNestedTerm } from '../breakdown/terms';
import type { Term } from '../breakdown/types';
import { countDaysBetween } from '../dates/days';
import type { IsoDate } from '../dates/types';
import { listOutstandingPayments } from '../ledger/expectedPayments';
import { findStream } from '../ledger/lookups';
import type { Ledger } from '../ledger/types';
import { allocatePayment, calculateTakeHome } from '../reserves/allocation';
import { calculateRemainingGoal } from '../reserves/held';
import { resolveTaxRate, type TaxContext } from '../reserves/taxRate';

export interface ScheduledAmount {
  /** Days after today. */
  dayIndex: number;
  term: Term;
}

/** The unpaid bill occurrences due by `endDate`. An overdue one falls on `today`. */
export function listScheduledBills(
  ledger: Ledger,
  today: IsoDate,
  endDate: IsoDate,
): ScheduledAmount[] {
  return listUnpaidOccurrences(ledger, endDate).map(({ bill, dueDate, amountMinor }) => ({
    dayIndex: Math.max(0, countDaysBetween(today, dueDate)),
    term: createMoneyTerm('bill', 'add', amountMinor, {
      name: bill.name,
      period: { kind: 'dueOn', date: dueDate },
    }),
  }));
}

/** The expected payments from `today` to `endDate`, net of what each would reserve on arrival. */
export function listScheduledPayments(
  ledger: Ledger,
  today: IsoDate,
  endDate: IsoDate,
  taxContext: TaxContext,
): ScheduledAmount[] {
  const payments = listOutstandingPayments(
    ledger,
    today,
    ({ date }) => date >= today && date <= endDate,
  );
  if (payments.length === 0) return [];

  const { currency, emergencyGoalMinor } = ledger.settings;
  const emergencyShareBps = emergencyGoalMinor === null ? 0 : ledger.settings.emergencyShareBps;
  let remainingGoalMinor = calculateRemainingGoal(ledger);
  return payments.map(payment => {
    const { amountMinor, date, streamId } = payment;
    const rates = { ...resolveTaxRate(ledger, payment, taxContext), emergencyShareBps };
    const reserves = allocatePayment({ ...rates, amountMinor, remainingGoalMinor, currency });
    remainingGoalMinor -= reserves.emergencyReservedMinor;
    const takeHome = calculateTakeHome(amountMinor, { ...rates, ...reserves });
    return {
      dayIndex: countDaysBetween(today, date),
      term: createNestedTerm('payment', 'add', takeHome, {
        name: findStream(ledger, streamId)?.name,
        period: { kind: 'on', date },
      }),
    };
  });
}
