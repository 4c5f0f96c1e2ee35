import dayjs from 'dayjs';
import type { Breakdown } from '../../../src/modules/breakdown/types';
import type { Ledger } from '../../../src/modules/ledger/types';
import type { Bill, FieldsOf, ReserveKind } from '../../../src/modules/records/types';

// Independent implementations that read every record and use no index.

export type PlainEntry = FieldsOf<'entries'>;

export function sumAmounts(records: readonly { amountMinor: number }[]) {
  return records.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

export function sumEntries(
  entries: PlainEntry[],
  type: string,
  startDate: string,
  endDate = '9999',
) {
  return sumAmounts(
    entries.filter(
      entry => entry.type === type && entry.date >= startDate && entry.date <= endDate,
    ),
  );
}

export function sumBalance(ledger: Ledger, entries: PlainEntry[]) {
  const countedEntries = entries.filter(({ affectsBalance }) => affectsBalance);
  return (
    ledger.settings.openingBalanceMinor +
    sumEntries(countedEntries, 'payment', '') -
    sumEntries(countedEntries, 'expense', '') -
    sumAmounts(ledger.releases.filter(({ affectsBalance }) => affectsBalance)) +
    sumAmounts(ledger.adjustments.filter(({ target }) => target === 'balance'))
  );
}

export function replayHeld(ledger: Ledger, entries: PlainEntry[], kind: ReserveKind) {
  const heldMinor = [
    ...entries.map(entry => ({ date: entry.date, amountMinor: entry[`${kind}ReservedMinor`] })),
    ...ledger.adjustments.filter(({ target }) => target === kind),
    ...ledger.releases
      .filter(release => release.kind === kind)
      .map(({ date, amountMinor }) => ({ date, amountMinor: -amountMinor })),
  ]
    .sort(
      (first, second) =>
        first.date.localeCompare(second.date) || second.amountMinor - first.amountMinor,
    )
    .reduce((total, { amountMinor }) => Math.max(0, total + amountMinor), 0);
  return kind === 'tax' ? heldMinor : Math.min(heldMinor, ledger.settings.emergencyGoalMinor ?? 0);
}

export function sumUnpaid(bill: Bill, entries: PlainEntry[], endDate: string) {
  const unpaidDates = Array.from({ length: bill.repeat === 'monthly' ? 12 : 1 }, (_, index) => {
    const month = dayjs(bill.dueDate).add(index, 'month');
    return month.date(Math.min(bill.anchorDay, month.daysInMonth())).format('YYYY-MM-DD');
  }).filter(date => {
    const billMonth = bill.repeat === 'monthly' ? date.slice(0, 7) : bill.firstMonth;
    return (
      date <= endDate &&
      !entries.some(entry => entry.billId === bill.id && entry.billMonth === billMonth)
    );
  });
  return unpaidDates.length * bill.amountMinor;
}

/** Applies the terms left to right in floating point, as a reader with a calculator would. */
export function applyTerms({ terms, unit }: Breakdown) {
  const total = terms.reduce((left, term) => {
    const right = term.unit === 'rate' ? term.value / 10_000 : term.value;
    const results = {
      add: left + right,
      subtract: left - right,
      multiply: left * right,
      divide: left / right,
    };
    return results[term.operator];
  }, 0);
  return unit === 'rate' ? total * 10_000 : total;
}
