import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { PaywallReason } from '../../modules/entitlements/paywallReason';

export interface ChartRange {
  length: number;
  maxLength: number;
  selectLength(length: number): void;
}

/**
 * A chart's length in months or days, capped at the plan's `maxLength`. Selecting a longer one opens
 * the Paywall, and takes effect if the user upgrades.
 */
export function useChartRange(
  initialLength: number,
  maxLength: number,
  reason: PaywallReason,
): ChartRange {
  const navigation = useNavigation();
  const [requestedLength, setRequestedLength] = useState(initialLength);
  return {
    length: Math.min(requestedLength, maxLength),
    maxLength,
    selectLength(length) {
      setRequestedLength(length);
      if (length > maxLength) navigation.navigate('Paywall', { reason });
    },
  };
}
