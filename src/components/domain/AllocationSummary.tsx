import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import type { PaymentAllocation } from '../../modules/reserves/allocation';
import { AllocationBar } from './AllocationBar';
import { FigureRow } from './FigureRow';

interface AllocationSummaryProps {
  takeHomeMinor: number;
  allocation: Omit<PaymentAllocation, 'taxRateSource'>;
  onPress?: () => void;
}

/** How one payment divides between its owner, tax and the emergency fund. */
export function AllocationSummary({
  takeHomeMinor,
  allocation,
  onPress,
}: AllocationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useNumberFormatter();
  const { taxRateBps, taxReservedMinor, emergencyShareBps, emergencyReservedMinor } = allocation;
  const parts = [
    { color: 'positive', amountMinor: takeHomeMinor, label: t('moneyFields.allocation.spendable') },
    {
      color: 'tax',
      amountMinor: taxReservedMinor,
      label: t('moneyFields.allocation.tax', { rate: formatPercent(taxRateBps) }),
    },
    {
      color: 'emergency',
      amountMinor: emergencyReservedMinor,
      label: t('moneyFields.allocation.emergency', { rate: formatPercent(emergencyShareBps) }),
    },
  ] as const;
  const shownParts = parts.filter(({ color }) => color !== 'emergency' || emergencyShareBps > 0);
  return (
    <>
      <AllocationBar segments={shownParts} />
      <FigureRow
        figures={shownParts.map(({ color, amountMinor, label }) => ({
          label,
          value: formatMoney(amountMinor),
          dotColor: color,
          onPress,
        }))}
      />
    </>
  );
}
