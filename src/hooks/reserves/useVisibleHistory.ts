import { useMemo } from 'react';
import type { IsoDate } from '../../modules/dates/types';
import { usePlanLimits } from '../account/usePlan';

/** The part of `items` that the user's plan lists. */
export function useVisibleHistory<Item extends { date: IsoDate }>(
  items: readonly Item[],
): { visibleItems: Item[]; hasHiddenItems: boolean } {
  const limits = usePlanLimits();
  return useMemo(() => {
    const visibleItems = items.filter(({ date }) => !limits.isDateHidden(date));
    return { visibleItems, hasHiddenItems: visibleItems.length < items.length };
  }, [items, limits]);
}
