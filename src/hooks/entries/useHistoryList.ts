import { useMemo, useState } from 'react';
import {
  buildHistoryPage,
  hasRecordsBefore,
  PAGE_ITEM_COUNT,
  type HistoryPage,
} from '../../modules/history/historyPage';
import type { SearchResult } from '../../modules/history/historySearch';
import { useLedger } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';
import { useHistorySearch, type SearchCriteria } from './useHistorySearch';

export interface HistoryList extends HistoryPage {
  /** The criteria that `items` match, and their result; undefined while everything is listed. */
  criteria: SearchCriteria | undefined;
  result: SearchResult | undefined;
  hasHiddenRecords: boolean;
  loadMore(): void;
}

export function useHistoryList(requestedCriteria: SearchCriteria | null): HistoryList {
  const ledger = useLedger();
  const { historyStartDate } = usePlanLimits();
  const { criteria, result } = useHistorySearch(requestedCriteria) ?? {};
  const [paging, setPaging] = useState({ criteria, minItemCount: PAGE_ITEM_COUNT });
  const minItemCount = paging.criteria === criteria ? paging.minItemCount : PAGE_ITEM_COUNT;

  const source = result ?? ledger;
  const startDate =
    result && result.startDate > historyStartDate ? result.startDate : historyStartDate;
  const page = useMemo(
    () => buildHistoryPage(source, startDate, minItemCount),
    [source, startDate, minItemCount],
  );

  return useMemo(
    () => ({
      ...page,
      criteria,
      result,
      hasHiddenRecords: !page.hasMore && hasRecordsBefore(ledger, historyStartDate),
      loadMore() {
        if (page.hasMore)
          setPaging({ criteria, minItemCount: page.items.length + PAGE_ITEM_COUNT });
      },
    }),
    [page, criteria, result, ledger, historyStartDate],
  );
}
