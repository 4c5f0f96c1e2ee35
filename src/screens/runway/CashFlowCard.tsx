import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts/BarChart';
import { ChartCard } from '../../components/charts/ChartCard';
import { useCashFlow } from '../../hooks/runway/useCashFlow';
import { useCashFlowFigures } from '../../hooks/runway/useCashFlowFigures';
import { useMonthSelection } from '../../hooks/runway/useMonthSelection';
import { CHART_MONTH_COUNTS } from '../../modules/entitlements/limits';
import { RangeControl } from './RangeControl';

export function CashFlowCard(): ReactElement {
  const { t } = useTranslation();
  const { months, range } = useCashFlow();
  const { selected, chartProps } = useMonthSelection(months);
  const figures = useCashFlowFigures(selected);

  return (
    <ChartCard
      title={t('runway.cashFlow.title')}
      control={<RangeControl range={range} lengths={CHART_MONTH_COUNTS} unit="months" />}
    >
      <BarChart
        {...chartProps}
        label={t('runway.cashFlow.chart')}
        figures={figures}
        columns={months.map(({ incomeMinor, spendingMinor }) => [
          { amountMinor: incomeMinor, color: 'positive' },
          { amountMinor: spendingMinor, color: 'brandText' },
        ])}
      />
    </ChartCard>
  );
}
