import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useShowBreakdown } from '../../hooks/overlays/useShowBreakdown';
import type { Figure } from '../../modules/breakdown/types';
import { RESERVE_STYLES } from '../../theme/reserveStyles';

interface BalanceComparisonProps {
  balance: Figure;
  /** Null until an amount is typed. */
  differenceMinor: number | null;
}

function classifyDifference(
  differenceMinor: number | null,
): 'unknown' | 'equal' | 'higher' | 'lower' {
  if (differenceMinor === null) return 'unknown';
  if (differenceMinor === 0) return 'equal';
  return differenceMinor > 0 ? 'higher' : 'lower';
}

export function BalanceComparison({
  balance,
  differenceMinor,
}: BalanceComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const showBreakdown = useShowBreakdown();
  const outcome = classifyDifference(differenceMinor);
  return (
    <ListCard>
      <ListRow
        {...RESERVE_STYLES.balance}
        title={t('reserves.balanceCheck.calculated')}
        subtitle={t('common.showBreakdown')}
        value={formatMoney(balance.result)}
        onPress={() => showBreakdown(balance)}
      />
      <ListRow
        icon={outcome === 'equal' ? 'checkmark-outline' : 'swap-vertical-outline'}
        iconColor={outcome === 'equal' ? 'positive' : 'foregroundMuted'}
        title={t('reserves.balanceCheck.difference')}
        subtitle={t(`reserves.balanceCheck.outcomes.${outcome}`)}
        value={
          differenceMinor === null ? '—' : formatMoney(differenceMinor, { showPlusSign: true })
        }
        valueColor={outcome === 'higher' ? 'positive' : 'foreground'}
      />
    </ListCard>
  );
}
