import { compareDates } from '../dates/days';
import { getMonth } from '../dates/months';
import type { FieldsOf } from '../records/types';
import {
  addEntryToTotals,
  addReservedByDay,
  createEmptyMonth,
  createEmptyTotals,
} from './entryTotals';
import type { DaySummary, EntryTotals, Ledger, MonthSummary } from './types';

type EntryFields = FieldsOf<'entries'>;

/** A sorted copy of `summaries` in which the one with `emptySummary`'s key includes the change. */
function updateSummaries<Summary extends EntryTotals>(
  summaries: readonly Summary[],
  emptySummary: Summary,
  getKey: (summary: Summary) => string,
  [entry, sign]: [EntryFields, 1 | -1],
): Summary[] {
  const key = getKey(emptySummary);
  const updated = { ...(summaries.find(summary => getKey(summary) === key) ?? emptySummary) };
  addEntryToTotals(updated, entry, sign);
  return [...summaries.filter(summary => getKey(summary) !== key), updated].sort((first, second) =>
    compareDates(getKey(first), getKey(second)),
  );
}

function applyEntry(ledger: Ledger, id: string, entry: EntryFields, sign: 1 | -1): Ledger {
  const entryMonth = getMonth(entry.date);
  const months = updateSummaries<MonthSummary>(
    ledger.months,
    createEmptyMonth(entryMonth),
    ({ month }) => month,
    [entry, sign],
  ).map(summary =>
    summary.month === entryMonth
      ? { ...summary, reservedByDay: addReservedByDay(summary.reservedByDay, [entry], sign) }
      : summary,
  );
  const days = updateSummaries<DaySummary>(
    ledger.getDays(entryMonth),
    { ...createEmptyTotals(), date: entry.date, entryIds: [], streamGroups: [] },
    ({ date }) => date,
    [entry, sign],
  );
  return {
    ...ledger,
    months,
    getDays: month => (month === entryMonth ? days : ledger.getDays(month)),
    getEntry: entryId => ledger.getEntry(entryId),
    getBillPayments: billId => {
      const payments = ledger.getBillPayments(billId);
      if (billId !== entry.billId || entry.billMonth === null) return payments;
      const otherIds = (payments.get(entry.billMonth) ?? []).filter(entryId => entryId !== id);
      const entryIds = sign > 0 ? [...otherIds, id] : otherIds;
      const updatedPayments = new Map(payments).set(entry.billMonth, entryIds);
      if (entryIds.length === 0) updatedPayments.delete(entry.billMonth);
      return updatedPayments;
    },
  };
}

/**
 * A view of `ledger` whose `EntryTotals` and bill payments are those after writing `fields` to entry
 * `id`, or after deleting it when `fields` is null. Entries, id lists and group totals are unchanged.
 */
export function overlayEntry(ledger: Ledger, id: string, fields: EntryFields | null): Ledger {
  const storedEntry = ledger.getEntry(id);
  const baseLedger = storedEntry ? applyEntry(ledger, id, storedEntry, -1) : ledger;
  return fields ? applyEntry(baseLedger, id, fields, 1) : baseLedger;
}
