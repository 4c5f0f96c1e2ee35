import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useToday } from '../../hooks/app/useToday';
import { addDays } from '../../modules/dates/days';
import type { BalanceForecast } from '../../modules/forecast/forecastBalance';
import { getForecastOutcome } from '../../modules/forecast/forecastOutcome';
import { FigureSentence } from './FigureSentence';

/** The sentence that names the first negative day, or else the lowest point. */
export function ForecastSummary({ forecast }: { forecast: BalanceForecast }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatMoney } = useNumberFormatter();
  const { formatDate } = useDateFormatter();
  const { kind, dayIndex, expectedDayIndex } = getForecastOutcome(forecast);
  const figure = forecast.baseline.buildFigure(dayIndex);
  const text = t(`runway.forecast.outcomes.${kind}`, {
    amount: formatMoney(Math.abs(figure.result)),
    date: formatDate(addDays(today, dayIndex)),
    expectedDate: formatDate(addDays(today, expectedDayIndex ?? dayIndex)),
  });
  return (
    <FigureSentence
      variant="label"
      color={figure.result < 0 ? 'negative' : 'foreground'}
      text={text}
      breakdown={figure}
    />
  );
}
