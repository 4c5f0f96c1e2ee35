import type { BreakdownId } from '../../modules/breakdown/ids';
import type { Breakdown } from '../../modules/breakdown/types';
import type { ColorName } from '../../theme/palette';

/** Figures that are not income or money left, in the colour that they have on other screens. */
const FIGURE_COLORS: Partial<Record<BreakdownId, ColorName>> = {
  billsDue: 'bill',
  forecastBills: 'bill',
  taxHeld: 'tax',
  periodTaxReserved: 'tax',
  periodTaxPaid: 'tax',
  emergencyHeld: 'emergency',
  emergencyProgress: 'emergency',
  emergencyMonthsToGo: 'emergency',
  monthlyBurn: 'brandText',
  dailyBurn: 'brandText',
  variableSpending: 'brandText',
  dailyVariableSpending: 'brandText',
  averageSpending: 'brandText',
  periodSpending: 'brandText',
};

export function getResultColor({ id, result }: Breakdown): ColorName {
  if (result === null) return 'foregroundMuted';
  return result < 0 ? 'negative' : (FIGURE_COLORS[id] ?? 'positive');
}
