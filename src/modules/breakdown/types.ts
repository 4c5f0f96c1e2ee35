import type { IsoDate, IsoMonth } from '../dates/types';
import type { Rounding } from '../money/rounding';
import type { BreakdownId, TermId } from './ids';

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

export interface Term {
  /** Selects the term's label, icon and colour. */
  id: TermId;
  operator: 'add' | 'subtract' | 'multiply' | 'divide';
  /** Negative only where the subject is, such as an overdrawn balance. */
  value: number;
  unit: Unit;
  /** The user's own name for the term's subject, such as a bill; it replaces the label. */
  name?: string;
  /** The rate at which `value` was reserved. */
  rateBps?: number;
  sources?: readonly SourceCount[];
  period?: Period;
  /** The calculation whose result is `value`. */
  breakdown?: Breakdown;
}

/** `terms` applied left to right, starting from zero, and rounded once at the end. */
export interface Formula {
  /** Selects the title and the description. */
  id: BreakdownId;
  terms: readonly Term[];
  unit: Unit;
  /** Present when a term multiplies or divides. */
  rounding?: Rounding;
  /** The result is a multiple of this; the default is 1. */
  roundingIncrement?: number;
}

/** A figure with its arithmetic. */
export interface Breakdown extends Formula {
  /** Null when a divisor is zero. */
  result: number | null;
}

/** A breakdown that always has a result. */
export interface Figure extends Breakdown {
  result: number;
}
