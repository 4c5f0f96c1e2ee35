import type { TermId } from './ids';
import type { Figure, SourceCount, Term } from './types';

type Operator = Term['operator'];
type TermDetails = Pick<Term, 'name' | 'rateBps' | 'sources' | 'period'>;

export function createMoneyTerm(
  id: TermId,
  operator: Operator,
  amountMinor: number,
  details?: TermDetails,
): Term {
  return { id, operator, value: amountMinor, unit: 'money', ...details };
}

export function createDaysTerm(id: TermId, operator: Operator, dayCount: number): Term {
  return { id, operator, value: dayCount, unit: 'days' };
}

/** A term that opens `figure`. By default its source counts are those of the figure's terms. */
export function createNestedTerm(
  id: TermId,
  operator: Operator,
  figure: Figure,
  details: TermDetails = { sources: mergeSources(figure.terms) },
): Term {
  return { id, operator, value: figure.result, unit: figure.unit, breakdown: figure, ...details };
}

/** The term details for `count` records of one kind. */
export function countSources(kind: SourceCount['kind'], count: number): TermDetails {
  return { sources: count > 0 ? [{ kind, count }] : [] };
}

/** A term for the sum of `records`. A negative sum inverts `operator`. */
export function sumRecords(
  id: TermId,
  operator: 'add' | 'subtract',
  kind: SourceCount['kind'],
  records: readonly { amountMinor: number }[],
): Term {
  const totalMinor = records.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
  const oppositeOperator = operator === 'add' ? 'subtract' : 'add';
  return createMoneyTerm(
    id,
    totalMinor < 0 ? oppositeOperator : operator,
    Math.abs(totalMinor),
    countSources(kind, records.length),
  );
}

export function omitZeroTerms(terms: readonly Term[]): Term[] {
  return terms.filter(({ value }) => value !== 0);
}

function mergeSources(terms: readonly Term[]): SourceCount[] {
  const counts = new Map<SourceCount['kind'], number>();
  for (const { kind, count } of terms.flatMap(({ sources }) => sources ?? [])) {
    counts.set(kind, (counts.get(kind) ?? 0) + count);
  }
  return Array.from(counts, ([kind, count]) => ({ kind, count }));
}
