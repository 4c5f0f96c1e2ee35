import { shallow } from 'zustand/vanilla/shallow';
import { getMonth } from '../../modules/dates/months';
import type { IsoMonth } from '../../modules/dates/types';
import {
  addEntryToDays,
  removeEntryFromDays,
  summarizeMonth,
  type BillPayment,
  type DayIndex,
} from '../../modules/ledger/monthIndex';
import type { MonthSummary } from '../../modules/ledger/types';
import type { Entry } from '../../modules/records/types';
import { CorruptValueError } from './errors';
import type { WriteBatch } from './JournaledStorage';
import { getDaysKey, getMonthKey, getRecordKey, MONTH_LIST_KEY } from './storageKeys';
import {
  encodeIndexValue,
  parseJson,
  readIndexedRecord,
  readIndexValue,
  readRecord,
  type StorageReader,
} from './storedValues';
import type { RecordChange } from './types';

/** Bounds the heap when a search or an export reads every entry. */
const MAX_CACHED_ENTRY_COUNT = 5_000;
const NO_DAYS: readonly DayIndex[] = [];
const NO_PAYMENTS: ReadonlyMap<IsoMonth, readonly string[]> = new Map();

/** The part of a month's index that launch reads. Its days are read on demand. */
interface StoredMonth {
  summary: MonthSummary;
  billPayments: readonly BillPayment[];
}

/** True for the change that records the server's acceptance of a pushed record. */
export function isRevisionOnly({ previous, next }: RecordChange): boolean {
  return shallow({ ...previous, revision: next.revision }, next);
}

/** Adds a month's index values to `batch`. Returns null when the month has no entries left. */
export function stageMonth(
  batch: WriteBatch,
  month: IsoMonth,
  days: readonly DayIndex[],
): StoredMonth | null {
  if (days.length === 0) {
    batch.set(getMonthKey(month), null).set(getDaysKey(month), null);
    return null;
  }
  const billPayments = days.flatMap(day => day.billPayments);
  const storedMonth = { summary: summarizeMonth(month, days), billPayments };
  batch.set(getMonthKey(month), encodeIndexValue(storedMonth));
  batch.set(getDaysKey(month), encodeIndexValue(days));
  return storedMonth;
}

/** The entries' totals by month and day, and the entries that have been read so far. */
export class EntryIndex {
  months: readonly MonthSummary[];
  private readonly storedMonths = new Map<IsoMonth, StoredMonth>();
  private readonly daysCache = new Map<IsoMonth, readonly DayIndex[]>();
  private readonly entryCache = new Map<string, Entry>();
  /** The ids in the days read so far. Each has a stored record, if only a tombstone. */
  private readonly indexedIds = new Set<string>();
  private readonly billPaymentCache = new Map<string, ReadonlyMap<IsoMonth, readonly string[]>>();

  constructor(private readonly storage: StorageReader) {
    this.months = readIndexValue<IsoMonth[]>(storage, MONTH_LIST_KEY).map(month => {
      const storedMonth = readIndexValue<StoredMonth>(storage, getMonthKey(month));
      this.storedMonths.set(month, storedMonth);
      return storedMonth.summary;
    });
  }

  getDays(month: IsoMonth): readonly DayIndex[] {
    if (!this.storedMonths.has(month)) return NO_DAYS;
    const days = this.daysCache.get(month) ?? this.readDays(month);
    this.daysCache.set(month, days);
    return days;
  }

  getEntry(id: string): Entry | undefined {
    const cachedEntry = this.entryCache.get(id);
    if (cachedEntry) return cachedEntry;
    const reference = { collection: 'entries', id } as const;
    const read = this.indexedIds.has(id) ? readIndexedRecord : readRecord;
    const entry = read(this.storage, reference);
    if (entry?.deletedAt !== null) return undefined;
    if (this.entryCache.size >= MAX_CACHED_ENTRY_COUNT) this.entryCache.clear();
    this.entryCache.set(id, entry);
    return entry;
  }

  hasEntry(id: string): boolean {
    const text = this.storage.getString(getRecordKey({ collection: 'entries', id }));
    return (
      text !== undefined && (parseJson(text) as Partial<Entry> | undefined)?.deletedAt === null
    );
  }

  getBillPayments(billId: string): ReadonlyMap<IsoMonth, readonly string[]> {
    if (this.billPaymentCache.size === 0) this.groupBillPayments();
    return this.billPaymentCache.get(billId) ?? NO_PAYMENTS;
  }

  /** Adds the index values for `changes` to `batch`. Call the result once `batch` is stored. */
  stageChanges(batch: WriteBatch, changes: readonly RecordChange[]): () => void {
    const entryChanges = changes.filter(change => change.collection === 'entries');
    const evictEntries = (): void =>
      entryChanges.forEach(({ next }) => this.entryCache.delete(next.id));
    const indexChanges = entryChanges.filter(change => !isRevisionOnly(change));
    if (indexChanges.length === 0) return evictEntries;
    const changedDays = this.applyChanges(indexChanges);
    const changedMonths = new Map<IsoMonth, StoredMonth | null>();
    changedDays.forEach((days, month) => changedMonths.set(month, stageMonth(batch, month, days)));
    const months = [
      ...this.months.filter(summary => !changedMonths.has(summary.month)),
      ...[...changedMonths.values()].flatMap(storedMonth => storedMonth?.summary ?? []),
    ].sort((a, b) => (a.month < b.month ? -1 : 1));
    batch.set(MONTH_LIST_KEY, encodeIndexValue(months.map(summary => summary.month)));

    return () => {
      this.months = months;
      changedDays.forEach((days, month) => this.daysCache.set(month, days));
      changedMonths.forEach((storedMonth, month) => {
        if (storedMonth) this.storedMonths.set(month, storedMonth);
        else this.storedMonths.delete(month);
      });
      evictEntries();
      for (const { previous, next } of indexChanges) {
        if ((previous as Entry | undefined)?.billId ?? (next as Entry).billId) {
          this.billPaymentCache.clear();
        }
      }
    };
  }

  private applyChanges(changes: readonly RecordChange[]): Map<IsoMonth, readonly DayIndex[]> {
    const changedDays = new Map<IsoMonth, readonly DayIndex[]>();
    const updateDays = (entry: Entry | undefined, update: typeof removeEntryFromDays): void => {
      if (entry?.deletedAt !== null) return;
      const month = getMonth(entry.date);
      const days = update(changedDays.get(month) ?? this.getDays(month), entry);
      if (!days) throw new CorruptValueError(getDaysKey(month));
      changedDays.set(month, days);
    };
    for (const { previous, next } of changes) {
      updateDays(previous as Entry | undefined, removeEntryFromDays);
      updateDays(next as Entry, addEntryToDays);
    }
    return changedDays;
  }

  private readDays(month: IsoMonth): DayIndex[] {
    const days = readIndexValue<DayIndex[]>(this.storage, getDaysKey(month));
    days.forEach(day => day.entryIds.forEach(id => this.indexedIds.add(id)));
    return days;
  }

  private groupBillPayments(): void {
    const paymentsByBill = new Map<string, Map<IsoMonth, string[]>>();
    this.storedMonths.forEach(storedMonth => {
      storedMonth.billPayments.forEach(payment => {
        const payments = paymentsByBill.get(payment[0]) ?? new Map<IsoMonth, string[]>();
        const otherIds = payments.get(payment[1]);
        payments.set(payment[1], otherIds ? [...otherIds, payment[2]].sort() : [payment[2]]);
        paymentsByBill.set(payment[0], payments);
      });
    });
    paymentsByBill.forEach((payments, billId) => this.billPaymentCache.set(billId, payments));
  }
}
