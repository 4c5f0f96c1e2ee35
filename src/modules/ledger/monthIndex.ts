import type { IsoMonth } from '../dates/types';
import type { Entry } from '../records/types';
import {
  addEntryToTotals,
  addReservedByDay,
  createEmptyTotals,
  NOTHING_RESERVED,
  sumTotals,
} from './entryTotals';
import {
  UNASSIGNED_KEY,
  type DayGroup,
  type DaySummary,
  type GroupTotal,
  type MonthSummary,
} from './types';

export type BillPayment = readonly [billId: string, billMonth: IsoMonth, entryId: string];

/** A day's summary, with what is needed to update it and its month without reading other entries. */
export interface DayIndex extends DaySummary {
  /** The `createdAt` of each of `entryIds`. */
  createdAts: readonly number[];
  categoryGroups: readonly DayGroup[];
  billPayments: readonly BillPayment[];
}

type Sign = 1 | -1;

function updateGroups(
  groups: readonly DayGroup[],
  groupId: string | null,
  entry: Entry,
  sign: Sign,
): DayGroup[] {
  const key = groupId ?? UNASSIGNED_KEY;
  const current = groups.find(group => group[0] === key) ?? [key, 0, 0];
  const updated: DayGroup = [key, current[1] + sign * entry.amountMinor, current[2] + sign];
  const others = groups.filter(group => group !== current);
  return updated[2] === 0 ? others : [...others, updated];
}

/** Returns a copy of `day` with `entry` added to (sign 1) or subtracted from (sign -1) its totals. */
function updateTotals(day: DayIndex, entry: Entry, sign: Sign): DayIndex {
  const next = { ...day };
  addEntryToTotals(next, entry, sign);
  if (entry.type === 'payment') {
    next.streamGroups = updateGroups(day.streamGroups, entry.streamId, entry, sign);
    return next;
  }
  next.categoryGroups = updateGroups(day.categoryGroups, entry.categoryId, entry, sign);
  if (entry.billId !== null && entry.billMonth !== null) {
    next.billPayments =
      sign === 1
        ? [...day.billPayments, [entry.billId, entry.billMonth, entry.id]]
        : day.billPayments.filter(payment => payment[2] !== entry.id);
  }
  return next;
}

function spliceCopy<Item>(
  items: readonly Item[],
  index: number,
  deleteCount: 0 | 1,
  ...added: Item[]
): Item[] {
  const copy = items.slice();
  copy.splice(index, deleteCount, ...added);
  return copy;
}

/** Binary search in the order `createdAt` descending, then id descending. */
function findEntryIndex(day: DayIndex, entry: Entry): number {
  let low = 0;
  let high = day.entryIds.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const difference = (day.createdAts[middle] as number) - entry.createdAt;
    if (difference > 0 || (difference === 0 && (day.entryIds[middle] as string) > entry.id)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns `days`, the ascending days of the entry's month, with the live `entry` added. */
export function addEntryToDays(days: readonly DayIndex[], entry: Entry): DayIndex[] {
  const dayIndex = days.filter(day => day.date < entry.date).length;
  const existingDay = days[dayIndex]?.date === entry.date ? days[dayIndex] : undefined;
  const day = existingDay ?? {
    date: entry.date,
    ...createEmptyTotals(),
    entryIds: [],
    createdAts: [],
    streamGroups: [],
    categoryGroups: [],
    billPayments: [],
  };
  const next = updateTotals(day, entry, 1);
  const entryIndex = findEntryIndex(day, entry);
  next.entryIds = spliceCopy(day.entryIds, entryIndex, 0, entry.id);
  next.createdAts = spliceCopy(day.createdAts, entryIndex, 0, entry.createdAt);
  return spliceCopy(days, dayIndex, existingDay ? 1 : 0, next);
}

/** Returns `days` without `entry`, or null when `days` does not list it. */
export function removeEntryFromDays(days: readonly DayIndex[], entry: Entry): DayIndex[] | null {
  const dayIndex = days.findIndex(day => day.date === entry.date);
  const day = days[dayIndex];
  const entryIndex = day?.entryIds.indexOf(entry.id) ?? -1;
  if (!day || entryIndex === -1) return null;
  if (day.entryIds.length === 1) return spliceCopy(days, dayIndex, 1);
  const next = updateTotals(day, entry, -1);
  next.entryIds = spliceCopy(day.entryIds, entryIndex, 1);
  next.createdAts = spliceCopy(day.createdAts, entryIndex, 1);
  return spliceCopy(days, dayIndex, 1, next);
}

function sumGroups(
  days: readonly DayIndex[],
  field: 'streamGroups' | 'categoryGroups',
): Record<string, GroupTotal> {
  const totals = new Map<string, GroupTotal>();
  for (const day of days) {
    day[field].forEach(group => {
      const total = totals.get(group[0]);
      totals.set(group[0], {
        amountMinor: (total?.amountMinor ?? 0) + group[1],
        entryCount: (total?.entryCount ?? 0) + group[2],
        latestDate: day.date,
      });
    });
  }
  return Object.fromEntries(totals);
}

export function summarizeMonth(month: IsoMonth, days: readonly DayIndex[]): MonthSummary {
  return {
    month,
    ...sumTotals(days),
    reservedByDay: addReservedByDay(NOTHING_RESERVED, days),
    incomeByStream: sumGroups(days, 'streamGroups'),
    spendingByCategory: sumGroups(days, 'categoryGroups'),
  };
}
