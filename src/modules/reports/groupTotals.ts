import { sumMoneyTerms } from '../breakdown/evaluate';
import { countSources, createMoneyTerm } from '../breakdown/terms';
import type { Figure, Term } from '../breakdown/types';
import type { MonthSummary } from '../ledger/types';

export interface GroupFigure<Group> {
  /** Undefined for the entries without a stream or category, or with a deleted one. */
  group: Group | undefined;
  /** It has one term for each month with entries. */
  total: Figure;
}

const GROUPINGS = {
  payments: { totalsKey: 'incomeByStream', breakdownId: 'periodIncome' },
  expenses: { totalsKey: 'spendingByCategory', breakdownId: 'periodSpending' },
} as const;

/** The payments of `summaries` by stream, or their expenses by category, largest first. */
export function sumByGroup<Group extends { id: string }>(
  summaries: readonly MonthSummary[],
  kind: keyof typeof GROUPINGS,
  groups: readonly Group[],
): GroupFigure<Group>[] {
  const { totalsKey, breakdownId } = GROUPINGS[kind];
  const groupsById = new Map(groups.map(group => [group.id, group]));
  const termsByGroup = new Map<Group | undefined, Term[]>();

  for (const { month, [totalsKey]: totalsById } of summaries) {
    const monthTotals = new Map<Group | undefined, { amountMinor: number; entryCount: number }>();
    for (const [id, { amountMinor, entryCount }] of Object.entries(totalsById)) {
      const group = groupsById.get(id);
      const previous = monthTotals.get(group);
      monthTotals.set(group, {
        amountMinor: amountMinor + (previous?.amountMinor ?? 0),
        entryCount: entryCount + (previous?.entryCount ?? 0),
      });
    }
    monthTotals.forEach(({ amountMinor, entryCount }, group) => {
      const term = createMoneyTerm(kind, 'add', amountMinor, {
        ...countSources(kind, entryCount),
        period: { kind: 'months', startMonth: month, endMonth: month },
      });
      termsByGroup.set(group, [...(termsByGroup.get(group) ?? []), term]);
    });
  }

  return Array.from(termsByGroup, ([group, terms]) => ({
    group,
    total: sumMoneyTerms(breakdownId, terms),
  })).sort((first, second) => second.total.result - first.total.result);
}
