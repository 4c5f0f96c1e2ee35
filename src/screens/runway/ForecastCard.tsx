import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../../components/charts/ChartCard';
import { LineChart, type LineSeries } from '../../components/charts/LineChart';
import type { LabelledValue } from '../../components/domain/FigureRow';
import { Divider } from '../../components/primitives/Divider';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useToday } from '../../hooks/app/useToday';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import { useForecast } from '../../hooks/runway/useForecast';
import type { Figure } from '../../modules/breakdown/types';
import { addDays } from '../../modules/dates/days';
import { FORECAST_DAY_COUNTS } from '../../modules/entitlements/limits';
import type { ForecastSeries } from '../../modules/forecast/forecastBalance';
import type { ColorName } from '../../theme/palette';
import { FigureSentence } from './FigureSentence';
import { ForecastSummary } from './ForecastSummary';
import { RangeControl } from './RangeControl';

export function ForecastCard({ safeToSpend }: { safeToSpend: Figure }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatMoney } = useNumberFormatter();
  const { formatDate } = useDateFormatter();
  const showBreakdown = useShowBreakdown();
  const forecast = useForecast(safeToSpend);
  const { baseline, withExpected, dailySpending, billDayIndexes, range, selectedIndex } = forecast;
  const formatDay = (dayIndex: number): string => formatDate(addDays(today, dayIndex), 'short');

  function describeSelection(
    label: string,
    line: ForecastSeries,
    dotColor: ColorName,
  ): LabelledValue {
    const figure = line.buildFigure(selectedIndex);
    return {
      label,
      value: formatMoney(figure.result),
      valueColor: figure.result < 0 ? 'negative' : undefined,
      dotColor,
      onPress: () => showBreakdown(figure),
    };
  }

  const baselineLabel = t('runway.forecast.baseline', { date: formatDay(selectedIndex) });
  const figures = [describeSelection(baselineLabel, baseline, 'brandText')];
  const series: LineSeries[] = [
    {
      amountsMinor: baseline.amountsMinor,
      color: 'brandText',
      isFilled: true,
      markers: { indexes: billDayIndexes, color: 'bill' },
    },
  ];
  if (withExpected) {
    figures.push(describeSelection(t('runway.forecast.withExpected'), withExpected, 'positive'));
    series.unshift({
      amountsMinor: withExpected.amountsMinor,
      color: 'positive',
      dashedFromIndex: 0,
    });
  }

  return (
    <ChartCard
      title={t('runway.forecast.title')}
      control={<RangeControl range={range} lengths={FORECAST_DAY_COUNTS} unit="days" />}
    >
      <ForecastSummary forecast={forecast} />
      <LineChart
        label={t('runway.forecast.chart')}
        series={series}
        figures={figures}
        selectedIndex={selectedIndex}
        onSelect={forecast.selectDay}
        formatColumnLabel={formatDay}
      />
      <Divider />
      <FigureSentence
        variant="caption"
        color="foregroundMuted"
        text={t(`runway.forecast.${billDayIndexes.length > 0 ? 'basisWithBills' : 'basis'}`, {
          amount: formatMoney(dailySpending.result),
        })}
        breakdown={dailySpending}
      />
    </ChartCard>
  );
}
