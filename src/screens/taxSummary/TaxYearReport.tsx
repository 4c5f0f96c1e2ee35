import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useTaxYear } from '../../hooks/taxSummary/useTaxYear';
import { getCategoryName } from '../../i18n/recordNames';
import { getCategoryStyle, getStreamIcon } from '../../theme/recordStyles';
import { GroupCard } from './GroupCard';
import { StartMonthRow } from './StartMonthRow';
import { TaxYearTotals } from './TaxYearTotals';
import { YearSelector } from './YearSelector';

export function TaxYearReport(): ReactElement {
  const { t } = useTranslation();
  const taxYear = useTaxYear();
  const { summary } = taxYear;
  const isEmpty = [summary.income, summary.spending, summary.taxPaid].every(
    ({ result }) => result === 0,
  );

  return (
    <>
      <YearSelector taxYear={taxYear} />
      {isEmpty ? (
        <EmptyState
          icon="document-text-outline"
          color="tax"
          title={t('taxSummary.empty.title')}
          message={t('taxSummary.empty.message')}
        />
      ) : (
        <TaxYearTotals summary={summary} />
      )}
      <GroupCard
        title={t('taxSummary.byStream')}
        rows={summary.incomeByStream}
        totalMinor={summary.income.result}
        describeGroup={stream => ({
          title: stream?.name ?? t('taxSummary.noStream'),
          icon: stream ? getStreamIcon(stream) : 'cash-outline',
          iconColor: 'positive',
        })}
      />
      <GroupCard
        title={t('taxSummary.byCategory')}
        rows={summary.spendingByCategory}
        totalMinor={summary.spending.result}
        describeGroup={category => ({
          title: getCategoryName(category, t),
          ...getCategoryStyle(category),
        })}
      />
      <StartMonthRow startMonth={taxYear.startMonth} onSave={taxYear.saveStartMonth} />
    </>
  );
}
