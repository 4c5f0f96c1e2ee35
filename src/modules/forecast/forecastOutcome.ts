import type { BalanceForecast } from './forecastBalance';

interface ForecastOutcome {
  kind:
    | 'constant'
    | 'minimum'
    | 'negativeToday'
    | 'negative'
    | 'negativeUnlessPaid'
    | 'negativeLaterIfPaid';
  /** The baseline's first negative day, or else its lowest. */
  dayIndex: number;
  /** The first negative day with expected payments, for `negativeLaterIfPaid`. */
  expectedDayIndex?: number;
}

/** Classifies a forecast for its summary sentence. */
export function getForecastOutcome({ baseline, withExpected }: BalanceForecast): ForecastOutcome {
  const { firstNegativeIndex: dayIndex, minimumIndex } = baseline;
  if (dayIndex === null) {
    // The baseline never rises, so a minimum on day 0 means that it never changes.
    return { kind: minimumIndex === 0 ? 'constant' : 'minimum', dayIndex: minimumIndex };
  }
  if (dayIndex === 0) return { kind: 'negativeToday', dayIndex };

  const expectedDayIndex = (withExpected ?? baseline).firstNegativeIndex;
  if (expectedDayIndex === null) return { kind: 'negativeUnlessPaid', dayIndex };
  if (expectedDayIndex === dayIndex) return { kind: 'negative', dayIndex };
  return { kind: 'negativeLaterIfPaid', dayIndex, expectedDayIndex };
}
