import { evaluateBreakdown, evaluateFigure } from '../breakdown/evaluate';
import { createMoneyTerm, createNestedTerm } from '../breakdown/terms';
import type { Breakdown, Figure } from '../breakdown/types';
import { getWindowStart } from '../dates/days';
import type { IsoDate } from '../dates/types';
import { findFirstEntryDate } from '../ledger/rangeTotals';
import type { Ledger } from '../ledger/types';
import { calculateHeld } from '../reserves/held';
import { calculateRecentIncome, INCOME_WINDOW_DAYS } from './recentTotals';

export interface EmergencyFundFigures {
  goalMinor: number;
  held: Figure;
  isFunded: boolean;
  /** In basis points, rounded down to a whole percent, so that only a funded goal reads 100%. */
  progress: Figure;
  /** The result is null without a payment in the last 90 days. */
  monthsToGo: Breakdown;
  /** Whether `monthsToGo` is implausibly large because the payments do not yet span its 90 days. */
  isTooEarlyToEstimate: boolean;
}

const BPS_PER_PERCENT = 100;
const INCOME_WINDOW_MONTHS = 3;
const MAX_EARLY_ESTIMATE_MONTHS = 120;

/** Null when no goal is set. */
export function calculateEmergencyFund(
  ledger: Ledger,
  today: IsoDate,
): EmergencyFundFigures | null {
  const { emergencyGoalMinor: goalMinor, emergencyShareBps } = ledger.settings;
  if (goalMinor === null) return null;

  const held = calculateHeld(ledger, 'emergency');
  const progress = evaluateFigure({
    id: 'emergencyProgress',
    terms: [
      createNestedTerm('emergencyHeld', 'add', held),
      createMoneyTerm('emergencyGoal', 'divide', goalMinor),
    ],
    unit: 'rate',
    rounding: 'down',
    roundingIncrement: BPS_PER_PERCENT,
  });
  const monthsToGo = evaluateBreakdown({
    id: 'emergencyMonthsToGo',
    terms: [
      createMoneyTerm('emergencyGoal', 'add', goalMinor),
      createNestedTerm('emergencyHeld', 'subtract', held),
      { id: 'emergencyShare', operator: 'divide', value: emergencyShareBps, unit: 'rate' },
      createNestedTerm('recentIncome', 'divide', calculateRecentIncome(ledger, today)),
      { id: 'windowMonths', operator: 'multiply', value: INCOME_WINDOW_MONTHS, unit: 'months' },
    ],
    unit: 'months',
    rounding: 'up',
  });
  const isTooEarlyToEstimate =
    (monthsToGo.result ?? 0) > MAX_EARLY_ESTIMATE_MONTHS &&
    (findFirstEntryDate(ledger, 'paymentCount') ?? today) >
      getWindowStart(today, INCOME_WINDOW_DAYS);
  return {
    goalMinor,
    held,
    isFunded: held.result === goalMinor,
    progress,
    monthsToGo,
    isTooEarlyToEstimate,
  };
}
