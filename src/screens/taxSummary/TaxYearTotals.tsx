import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroAmount } from '../../components/domain/HeroAmount';
import { HeroCard } from '../../components/domain/HeroCard';
import { HeroFooter } from '../../components/domain/HeroFooter';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import type { TaxYearSummary } from '../../modules/reports/taxYear';

const SECONDARY_FIGURES = ['spending', 'leftOver'] as const;
const TAX_ROWS = [
  { name: 'taxReserved', icon: 'business-outline' },
  { name: 'taxPaid', icon: 'checkmark-done-outline' },
] as const;

export function TaxYearTotals({ summary }: { summary: TaxYearSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  return (
    <>
      <HeroCard
        label={t('taxSummary.income')}
        figure={<HeroAmount amountMinor={summary.income.result} />}
        figureText={formatMoney(summary.income.result)}
        onShowBreakdown={() => showBreakdown(summary.income)}
      >
        <HeroFooter
          figures={SECONDARY_FIGURES.map(name => ({
            label: t(`taxSummary.${name}`),
            value: formatMoney(summary[name].result),
            valueColor: summary[name].result < 0 ? 'negative' : undefined,
            onPress: () => showBreakdown(summary[name]),
          }))}
        />
      </HeroCard>
      <ListCard>
        {TAX_ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor="tax"
            title={t(`taxSummary.${name}`)}
            value={formatMoney(summary[name].result)}
            onPress={() => showBreakdown(summary[name])}
          />
        ))}
      </ListCard>
    </>
  );
}
