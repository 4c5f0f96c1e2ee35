import { compareDates } from '../dates/days';
import type { IsoDate } from '../dates/types';
import { findCategory, findStream } from '../ledger/lookups';
import type { Ledger } from '../ledger/types';
import type { Adjustment, Category, Entry, EntryType, Release } from '../records/types';

export type ExportRowType =
  EntryType | 'openingBalance' | `${Release['kind']}Release` | `${Adjustment['target']}Adjustment`;

/** Amounts are signed: negative for money that left the balance or the reserve. */
export interface ExportRow {
  date: IsoDate;
  type: ExportRowType;
  amountMinor?: number;
  streamName?: string;
  categoryName?: string;
  note?: string;
  hoursHundredths?: number;
  taxMinor?: number;
  emergencyMinor?: number;
  isAlreadyInBalance?: boolean;
}

export type GetCategoryName = (category: Category | undefined) => string;

export function toEntryRow(
  ledger: Ledger,
  entry: Entry,
  getCategoryName: GetCategoryName,
): ExportRow {
  const { date, type, note, amountMinor } = entry;
  const row: ExportRow = { date, type, note, isAlreadyInBalance: !entry.affectsBalance };
  if (type === 'expense') {
    const categoryName = getCategoryName(findCategory(ledger, entry.categoryId));
    return { ...row, amountMinor: -amountMinor, categoryName };
  }
  return {
    ...row,
    amountMinor,
    streamName: findStream(ledger, entry.streamId)?.name,
    hoursHundredths: entry.hoursHundredths ?? undefined,
    taxMinor: entry.taxReservedMinor,
    emergencyMinor: entry.emergencyReservedMinor,
  };
}

function toReleaseRow({ date, kind, amountMinor, note, affectsBalance }: Release): ExportRow {
  return {
    date,
    type: `${kind}Release`,
    note,
    amountMinor: -amountMinor,
    [`${kind}Minor`]: -amountMinor,
    isAlreadyInBalance: !affectsBalance,
  };
}

function toAdjustmentRow({ date, target, amountMinor }: Adjustment): ExportRow {
  const amountKey = target === 'balance' ? 'amountMinor' : `${target}Minor`;
  return { date, type: `${target}Adjustment`, [amountKey]: amountMinor };
}

/** The opening balance, releases and adjustments, earliest first. */
export function listNonEntryRows({ settings, releases, adjustments }: Ledger): ExportRow[] {
  const { onboardingDate: date, openingBalanceMinor: amountMinor } = settings;
  const openingRows: ExportRow[] = date ? [{ date, type: 'openingBalance', amountMinor }] : [];
  return [...openingRows, ...releases.map(toReleaseRow), ...adjustments.map(toAdjustmentRow)].sort(
    (first, second) => compareDates(first.date, second.date),
  );
}
