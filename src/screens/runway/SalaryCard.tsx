import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../../components/charts/ChartCard';
import { AppText } from '../../components/primitives/AppText';
import { TextLink } from '../../components/primitives/TextLink';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import { useSustainableSalary } from '../../hooks/runway/useSustainableSalary';
import type { Figure } from '../../modules/breakdown/types';
import { SalaryDetails } from './SalaryDetails';

export function SalaryCard({ safeToSpend }: { safeToSpend: Figure }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const showBreakdown = useShowBreakdown();
  const result = useSustainableSalary(safeToSpend);
  const title = t('runway.features.sustainableSalary.title');

  if (result.status === 'insufficientHistory') {
    return (
      <ChartCard title={title}>
        <AppText variant="detail" color="foregroundSecondary">
          {t('runway.salary.missingMonths', {
            count: result.missingMonthCount,
            date: formatDate(result.availableDate),
          })}
        </AppText>
      </ChartCard>
    );
  }

  const breakdownLink = (
    <TextLink
      label={t('common.showBreakdown')}
      accessibilityLabel={t('common.showBreakdownFor', { figure: title })}
      onPress={() => showBreakdown(result.salary)}
    />
  );
  return (
    <ChartCard title={title} control={breakdownLink}>
      <SalaryDetails result={result} />
    </ChartCard>
  );
}
