import { useState, type ReactElement } from 'react';
import { CurrencyContext } from '../../hooks/app/useNumberFormatter';
import { useServices } from '../../hooks/app/useServices';
import { isSpendableCurrency } from '../../modules/money/currencies';
import { DEFAULT_SETTINGS } from '../../modules/records/settings';
import { OnboardingSteps } from './OnboardingSteps';

export function OnboardingScreen(): ReactElement {
  const { locale } = useServices();
  const [currency, setCurrency] = useState(
    () => locale.currencies.find(isSpendableCurrency) ?? DEFAULT_SETTINGS.currency,
  );
  return (
    <CurrencyContext value={currency}>
      <OnboardingSteps currency={currency} onChangeCurrency={setCurrency} />
    </CurrencyContext>
  );
}
