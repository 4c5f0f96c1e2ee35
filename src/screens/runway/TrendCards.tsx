import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../../components/charts/ChartCard';
import { LineChart } from '../../components/charts/LineChart';
import { useCashFlowFigures } from '../../hooks/runway/useCashFlowFigures';
import { useMonthSelection } from '../../hooks/runway/useMonthSelection';
import { useTrend } from '../../hooks/runway/useTrends';
import { CategoryCard } from './CategoryCard';

/** The long chart, and the categories of the month that is selected in it. */
export function TrendCards(): ReactElement {
  const { t } = useTranslation();
  const months = useTrend();
  const { selected, chartProps } = useMonthSelection(months);
  const figures = useCashFlowFigures(selected);
  // The last segment leads to the current month, which is incomplete.
  const dashedFromIndex = months.length - 2;

  return (
    <>
      <ChartCard title={t('runway.features.trends.title')}>
        <LineChart
          {...chartProps}
          label={t('runway.trends.chart')}
          figures={figures}
          series={[
            {
              amountsMinor: months.map(({ spendingMinor }) => spendingMinor),
              color: 'brandText',
              isFilled: true,
              dashedFromIndex,
            },
            {
              amountsMinor: months.map(({ incomeMinor }) => incomeMinor),
              color: 'positive',
              dashedFromIndex,
            },
          ]}
        />
      </ChartCard>
      <CategoryCard month={selected.month} />
    </>
  );
}
