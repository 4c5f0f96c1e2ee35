import { getMonth, getMonthStart } from '../dates/months';
import type { IsoDate, IsoMonth } from '../dates/types';
import type { Ledger, MonthSummary } from '../ledger/types';
import type { Entry } from '../records/types';
import type { HistoryMatcher } from './historyMatcher';
import type { DayEntries, HistorySource, MoneyFlow } from './historyPage';
import { listNonEntryRecords, sumReleases, type NonEntryRecord } from './nonEntryRecords';
import { readEntryBatches } from './readEntryBatches';

interface MatchTotals extends MoneyFlow {
  matchCount: number;
}

interface MonthMatches extends MatchTotals {
  days: DayEntries[];
}

export interface SearchResult extends HistorySource, MatchTotals {
  /** The matches from this date on are complete. */
  startDate: IsoDate;
  /** From 0 to 1. */
  progress: number;
}

/** Scans from the latest month back, and yields the matches so far between short slices. */
export type HistorySearch = (ledger: Ledger) => Generator<SearchResult, SearchResult>;

const LATEST_DATE = '9999-12-31';
const NO_TOTALS: MatchTotals = { matchCount: 0, incomeMinor: 0, outflowMinor: 0 };

function sumAmounts(entries: readonly Entry[], type: Entry['type']): number {
  return entries.reduce((sum, entry) => (entry.type === type ? sum + entry.amountMinor : sum), 0);
}

function addTotals(first: MatchTotals, second: MatchTotals): MatchTotals {
  return {
    matchCount: first.matchCount + second.matchCount,
    incomeMinor: first.incomeMinor + second.incomeMinor,
    outflowMinor: first.outflowMinor + second.outflowMinor,
  };
}

/** A search of the records from `startDate` on. Running it again rescans only changed months. */
export function createHistorySearch(matcher: HistoryMatcher, startDate: IsoDate): HistorySearch {
  // The index replaces a month's summary whenever one of its entries changes.
  const monthCache = new WeakMap<MonthSummary, MonthMatches>();

  function* scanMonth(
    ledger: Ledger,
    month: IsoMonth,
    partialResult: SearchResult,
  ): Generator<SearchResult, MonthMatches> {
    const days: DayEntries[] = [];
    let totals = NO_TOTALS;
    for (const { date, entryIds } of ledger.getDays(month).filter(day => day.date >= startDate)) {
      const matches: Entry[] = [];
      for (const entries of readEntryBatches(ledger, entryIds)) {
        matches.push(...entries.filter(matcher.isEntryMatch));
        yield partialResult;
      }
      if (matches.length === 0) continue;
      const incomeMinor = sumAmounts(matches, 'payment');
      const spendingMinor = sumAmounts(matches, 'expense');
      days.push({ date, entryIds: matches.map(({ id }) => id), incomeMinor, spendingMinor });
      totals = addTotals(totals, {
        matchCount: matches.length,
        incomeMinor,
        outflowMinor: spendingMinor,
      });
    }
    return { ...totals, days };
  }

  return function* searchHistory(ledger) {
    const months = ledger.months.filter(
      ({ month }) => matcher.canMatchEntries && month >= getMonth(startDate),
    );
    const matchesByMonth = new Map<IsoMonth, MonthMatches>();
    let result: SearchResult = {
      ...NO_TOTALS,
      releases: [],
      adjustments: [],
      months,
      getDays: month => matchesByMonth.get(month)?.days ?? [],
      startDate: LATEST_DATE,
      progress: 0,
    };

    const nonEntries: NonEntryRecord[] = [];
    for (const item of listNonEntryRecords(ledger)) {
      if (item.record.date >= startDate && matcher.isNonEntryMatch(item)) nonEntries.push(item);
      yield result;
    }
    result = {
      ...result,
      releases: nonEntries.flatMap(({ type, record }) => (type === 'release' ? record : [])),
      adjustments: nonEntries.flatMap(({ type, record }) => (type === 'adjustment' ? record : [])),
      matchCount: nonEntries.length,
      outflowMinor: sumReleases(nonEntries),
    };

    for (const summary of [...months].reverse()) {
      const matches = monthCache.get(summary) ?? (yield* scanMonth(ledger, summary.month, result));
      monthCache.set(summary, matches);
      matchesByMonth.set(summary.month, matches);
      result = {
        ...result,
        ...addTotals(result, matches),
        startDate: getMonthStart(summary.month),
        progress: matchesByMonth.size / months.length,
      };
    }
    return { ...result, startDate, progress: 1 };
  };
}
