import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { allocatePayment, calculateTakeHome } from '../../modules/reserves/allocation';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Card } from '../primitives/Card';
import { AllocationSummary } from './AllocationSummary';

const EXAMPLE_AMOUNT_MINOR = 50_000;

interface ExampleAllocationCardProps {
  taxRateBps: number;
  emergencyShareBps?: number;
}

/** What the given rates would do to a payment of 500. */
export function ExampleAllocationCard({
  taxRateBps,
  emergencyShareBps = 0,
}: ExampleAllocationCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { currency, formatMoney } = useNumberFormatter();
  const rates = { taxRateSource: 'manual', taxRateBps, emergencyShareBps } as const;
  const allocation = {
    ...rates,
    ...allocatePayment({
      ...rates,
      amountMinor: EXAMPLE_AMOUNT_MINOR,
      remainingGoalMinor: EXAMPLE_AMOUNT_MINOR,
      currency,
    }),
  };
  return (
    <Card style={tw`gap-2`}>
      <AppText variant="row">
        {t('moneyFields.example', {
          amount: formatMoney(EXAMPLE_AMOUNT_MINOR, { omitZeroFraction: true }),
        })}
      </AppText>
      <AllocationSummary
        takeHomeMinor={calculateTakeHome(EXAMPLE_AMOUNT_MINOR, allocation).result}
        allocation={allocation}
      />
    </Card>
  );
}
