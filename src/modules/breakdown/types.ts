import type { IsoDate, IsoMonth } from '../dates/types';

/** `money` is in minor units and `rate` in basis points. */
export type Unit = 'money' | 'rate' | 'days' | 'months';

export interface SourceCount {
  kind:
    | 'payments'
    | 'expenses'
    | 'bills'
    | 'taxReleases'
    | 'emergencyReleases'
    | 'adjustments'
    | 'expectedPayments';
  count: number;
}

/** The dates that a term covers. */
export type Period =
  | { kind: 'on' | 'dueOn' | 'dueBy'; date: IsoDate }
  | { kind: 'dates'; startDate: IsoDate; endDate: IsoDate }
  | { kind: 'months'; startMonth: IsoMonth; endMonth: IsoMonth };

export interface Term<Id extends string = string> {
  /** Selects the term's label, icon and colour. */
  id: Id;
  operator: 'add' | 'subtract' | 'multiply' | 'divide';
  value: number;
  unit: Unit;
  /** The user's own name for the term's subject, such as a bill; it replaces the label. */
  name?: string;
  sources?: readonly SourceCount[];
  period?: Period;
  /** The calculation whose result is `value`. */
  breakdown?: Breakdown<Id>;
}

/** A figure with its arithmetic: `terms` applied left to right, starting from zero, give `result`. */
export interface Breakdown<Id extends string = string> {
  /** Selects the title and the description. */
  id: Id;
  terms: readonly Term<Id>[];
  /** Null when a divisor is zero. */
  result: number | null;
  unit: Unit;
  rounding?: 'down' | 'up' | 'nearest';
}
