import { startTransition, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchNames } from '../../i18n/searchNames';
import { createHistoryMatcher, type HistoryFilter } from '../../modules/history/historyMatcher';
import { createHistorySearch, type SearchResult } from '../../modules/history/historySearch';
import { runSlicedTask } from '../../store/account/runSlicedTask';
import { useLedger } from '../account/useAccount';
import { usePlanLimits } from '../account/usePlan';

export interface SearchCriteria extends HistoryFilter {
  query: string;
}

interface SearchState {
  /** What `result` matches. It trails the requested criteria until they have a first result. */
  criteria: SearchCriteria;
  result: SearchResult;
}

/** Searches in frame slices, again after each change of data. Null `criteria` search nothing. */
export function useHistorySearch(criteria: SearchCriteria | null): SearchState | null {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { historyStartDate } = usePlanLimits();
  const { streams, categories } = ledger;
  const { currency } = ledger.settings;
  const [state, setState] = useState<SearchState | null>(null);

  const searchHistory = useMemo(() => {
    if (!criteria) return null;
    const names = createSearchNames({ streams, categories }, t);
    const matcher = createHistoryMatcher(criteria.query, criteria, names, currency);
    return createHistorySearch(matcher, historyStartDate);
  }, [criteria, streams, categories, currency, historyStartDate, t]);

  useEffect(() => {
    if (!criteria || !searchHistory) return setState(null);
    // A rerun keeps the previous result until it has scanned as far, so the list never shrinks.
    // Mounting the matches is a transition, so that the next keystroke can interrupt it.
    const showResult = (result: SearchResult): void =>
      startTransition(() =>
        setState(previous =>
          previous?.criteria === criteria && previous.result.progress > result.progress
            ? previous
            : { criteria, result },
        ),
      );
    const controller = new AbortController();
    void runSlicedTask(searchHistory(ledger), {
      signal: controller.signal,
      onProgress: showResult,
    }).then(result => result && showResult(result));
    return () => controller.abort();
  }, [criteria, searchHistory, ledger]);

  return criteria && state;
}
