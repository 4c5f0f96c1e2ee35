import { UNASSIGNED_KEY, type Ledger } from '../../src/modules/ledger/types';
import type { Entry } from '../../src/modules/records/types';
import type { DayIndex } from '../../src/modules/ledger/monthIndex';

function groupEntries(entries: Entry[], getKey: (entry: Entry) => string) {
  const keys = [...new Set(entries.map(getKey))].sort();
  return keys.map(key => [key, entries.filter(entry => getKey(entry) === key)] as const);
}

function sumField(entries: Entry[], field: Extract<keyof Entry, `${string}Minor`> = 'amountMinor') {
  return entries.reduce((sum, entry) => sum + entry[field], 0);
}

function sumByDay(entries: Entry[], field: 'taxReservedMinor' | 'emergencyReservedMinor') {
  return Array.from({ length: 31 }, (_, index) =>
    sumField(
      entries.filter(entry => Number(entry.date.slice(8)) === index + 1),
      field,
    ),
  );
}

const listPayments = (entries: Entry[]) => entries.filter(entry => entry.type === 'payment');
const listExpenses = (entries: Entry[]) => entries.filter(entry => entry.type === 'expense');
const listBillExpenses = (entries: Entry[]) => listExpenses(entries).filter(entry => entry.billId);

function calculateTotals(entries: Entry[]) {
  const [payments, expenses] = [listPayments(entries), listExpenses(entries)];
  return {
    incomeMinor: sumField(payments),
    paymentCount: payments.length,
    spendingMinor: sumField(expenses),
    expenseCount: expenses.length,
    billSpendingMinor: sumField(listBillExpenses(entries)),
    excludedIncomeMinor: sumField(payments.filter(entry => !entry.affectsBalance)),
    excludedSpendingMinor: sumField(expenses.filter(entry => !entry.affectsBalance)),
    taxReservedMinor: sumField(payments, 'taxReservedMinor'),
    taxedPaymentCount: payments.filter(entry => entry.taxReservedMinor > 0).length,
    emergencyReservedMinor: sumField(payments, 'emergencyReservedMinor'),
    emergencyPaymentCount: payments.filter(entry => entry.emergencyReservedMinor > 0).length,
  };
}

function calculateGroupTotals(entries: Entry[], field: 'streamId' | 'categoryId') {
  const groups = groupEntries(entries, entry => entry[field] ?? UNASSIGNED_KEY);
  return Object.fromEntries(
    groups.map(([key, group]) => {
      const latestDate = group
        .map(entry => entry.date)
        .sort()
        .at(-1);
      return [key, { amountMinor: sumField(group), entryCount: group.length, latestDate }];
    }),
  );
}

/** What the index must contain, as plain sums over the live `entries`. It shares no code with it. */
export function sumEntries(entries: Entry[]) {
  return {
    months: groupEntries(entries, entry => entry.date.slice(0, 7)).map(([month, group]) => ({
      month,
      ...calculateTotals(group),
      reservedByDay: {
        taxReservedMinor: sumByDay(listPayments(group), 'taxReservedMinor'),
        emergencyReservedMinor: sumByDay(listPayments(group), 'emergencyReservedMinor'),
      },
      incomeByStream: calculateGroupTotals(listPayments(group), 'streamId'),
      spendingByCategory: calculateGroupTotals(listExpenses(group), 'categoryId'),
    })),
    days: groupEntries(entries, entry => entry.date).map(([date, group]) => ({
      date,
      ...calculateTotals(group),
      entryIds: group
        .sort((a, b) => b.createdAt - a.createdAt || (a.id > b.id ? -1 : 1))
        .map(entry => entry.id),
    })),
    billPayments: listBillExpenses(entries)
      .map(({ billId, billMonth, id }) => `${billId} ${billMonth} ${id}`)
      .sort(),
  };
}

/** The content of the ledger's index, in the shape of `sumEntries`. */
export function readIndex(ledger: Ledger, billIds: Iterable<string>) {
  const days = ledger.months.flatMap(({ month }) => ledger.getDays(month) as DayIndex[]);
  return {
    months: ledger.months,
    days: days.map(({ createdAts, streamGroups, categoryGroups, billPayments, ...day }) => day),
    billPayments: [...billIds]
      .flatMap(billId =>
        [...ledger.getBillPayments(billId)].flatMap(([month, ids]) =>
          ids.map(id => `${billId} ${month} ${id}`),
        ),
      )
      .sort(),
  };
}
