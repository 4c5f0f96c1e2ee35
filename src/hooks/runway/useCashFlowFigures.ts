import { useTranslation } from 'react-i18next';
import type { LabelledValue } from '../../components/domain/FigureRow';
import type { MonthlyCashFlow } from '../../modules/figures/cashFlow';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useShowBreakdown } from '../overlays/useShowBreakdown';
import { useMonthLabel } from './useMonthLabel';

/** The exact values of a chart's selected month, which are also its legend. */
export function useCashFlowFigures(cashFlow: MonthlyCashFlow): LabelledValue[] {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const formatMonthLabel = useMonthLabel();
  const showBreakdown = useShowBreakdown();
  const { month, incomeMinor, spendingMinor, leftOver } = cashFlow;
  const onPress = (): void => showBreakdown(leftOver);
  return [
    {
      label: t('runway.cashFlow.income', { month: formatMonthLabel(month) }),
      value: formatMoney(incomeMinor),
      dotColor: 'positive',
      onPress,
    },
    {
      label: t('runway.cashFlow.spending'),
      value: formatMoney(spendingMinor),
      dotColor: 'brandText',
      onPress,
    },
    {
      label: t('runway.cashFlow.leftOver'),
      value: formatMoney(leftOver.result, { showPlusSign: true }),
      valueColor: leftOver.result < 0 ? 'negative' : 'positive',
      onPress,
    },
  ];
}
