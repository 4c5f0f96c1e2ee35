import { useMemo, useState } from 'react';
import type { Figure } from '../../modules/breakdown/types';
import { FORECAST_DAY_COUNTS } from '../../modules/entitlements/limits';
import { forecastBalance, type BalanceForecast } from '../../modules/forecast/forecastBalance';
import { useLedger } from '../account/useAccount';
import { usePlanLimits, useTaxContext } from '../account/usePlan';
import { useToday } from '../app/useToday';
import { useChartRange, type ChartRange } from './useChartRange';

interface ForecastView extends BalanceForecast {
  range: ChartRange;
  /** Until the user selects a day, it is the first negative one, or else the lowest. */
  selectedIndex: number;
  selectDay(dayIndex: number): void;
}

export function useForecast(safeToSpend: Figure): ForecastView {
  const ledger = useLedger();
  const today = useToday();
  const taxContext = useTaxContext();
  const { maxForecastDayCount } = usePlanLimits();
  const range = useChartRange(FORECAST_DAY_COUNTS[0], maxForecastDayCount, 'forecast');
  const [requestedIndex, selectDay] = useState<number>();
  const forecast = useMemo(
    () => forecastBalance(ledger, { today, dayCount: range.length, safeToSpend, taxContext }),
    [ledger, today, range.length, safeToSpend, taxContext],
  );
  const { firstNegativeIndex, minimumIndex } = forecast.baseline;
  const selectedIndex = Math.min(
    requestedIndex ?? firstNegativeIndex ?? minimumIndex,
    range.length,
  );
  return { ...forecast, range, selectedIndex, selectDay };
}
