import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../../components/charts/ChartCard';
import { ProportionRow } from '../../components/charts/ProportionRow';
import { AppText } from '../../components/primitives/AppText';
import { Button } from '../../components/primitives/Button';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useToday } from '../../hooks/app/useToday';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import { useMonthLabel } from '../../hooks/runway/useMonthLabel';
import { useCategoryComparisons } from '../../hooks/runway/useTrends';
import { getCategoryName } from '../../i18n/recordNames';
import { getMonth } from '../../modules/dates/months';
import type { IsoMonth } from '../../modules/dates/types';
import { UNASSIGNED_KEY } from '../../modules/ledger/types';
import type { CategoryComparison } from '../../modules/reports/trends';
import { getCategoryStyle } from '../../theme/recordStyles';

const COLLAPSED_ROW_COUNT = 5;

export function CategoryCard({ month }: { month: IsoMonth }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const formatMonthLabel = useMonthLabel();
  const showBreakdown = useShowBreakdown();
  const isCurrentMonth = month === getMonth(useToday());
  const comparisons = useCategoryComparisons(month);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleComparisons = isExpanded ? comparisons : comparisons.slice(0, COLLAPSED_ROW_COUNT);
  const scaleMinor = Math.max(
    1,
    ...comparisons.flatMap(({ spentMinor, averageMinor }) => [spentMinor, averageMinor ?? 0]),
  );
  const hasAverages = comparisons.some(({ averageMinor }) => averageMinor !== null);
  const captionKey = hasAverages ? 'caption' : 'noAverage';

  function describeAverage({ spentMinor, averageMinor }: CategoryComparison): string | undefined {
    if (averageMinor === null) return undefined;
    const isAboveAverage = averageMinor > 0 && spentMinor > averageMinor;
    return t(`runway.categories.${isAboveAverage ? 'aboveAverage' : 'average'}`, {
      average: formatMoney(averageMinor),
      excess: formatMoney(spentMinor - averageMinor),
    });
  }

  return (
    <ChartCard
      title={t(`runway.categories.${isCurrentMonth ? 'currentTitle' : 'title'}`, {
        month: formatMonthLabel(month),
      })}
    >
      <AppText variant="detail" color="foregroundMuted">
        {t(`runway.categories.${comparisons.length === 0 ? 'empty' : captionKey}`)}
      </AppText>
      {visibleComparisons.map(comparison => {
        const { category, spentMinor, averageMinor, breakdown } = comparison;
        const name = getCategoryName(category, t);
        const terms = breakdown.terms.map(term =>
          term.id === 'expenses' ? { ...term, name } : term,
        );
        return (
          <ProportionRow
            key={category?.id ?? UNASSIGNED_KEY}
            {...getCategoryStyle(category)}
            title={name}
            value={formatMoney(spentMinor)}
            caption={describeAverage(comparison)}
            fraction={spentMinor / scaleMinor}
            referenceFraction={averageMinor === null ? undefined : averageMinor / scaleMinor}
            onPress={() => showBreakdown({ ...breakdown, terms })}
          />
        );
      })}
      {comparisons.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          label={t(`runway.categories.${isExpanded ? 'collapse' : 'expand'}`)}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ChartCard>
  );
}
