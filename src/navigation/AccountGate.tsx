import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccountState } from '../hooks/account/useAccount';
import { CurrencyContext } from '../hooks/app/useNumberFormatter';
import { OpenFailureScreen } from '../screens/account/OpenFailureScreen';
import { ProgressScreen } from '../screens/account/ProgressScreen';
import { RestoreScreen } from '../screens/account/RestoreScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { RootNavigator } from './RootNavigator';

/** Shows the main screens only once the records are whole and onboarding is complete. */
export function AccountGate(): ReactElement {
  const { t } = useTranslation();
  const { store } = useAccount();
  const rebuild = useAccountState(state => state.rebuild);
  const hasRestored = useAccountState(state => state.hasRestored);
  const isOnboarded = useAccountState(({ ledger }) => ledger.settings.onboardingDate !== null);
  const currency = useAccountState(({ ledger }) => ledger.settings.currency);

  if (rebuild?.hasFailed) {
    // `rebuild.hasFailed` reports a repeated failure.
    return (
      <OpenFailureScreen
        cause="openFailure"
        onRetry={() => Promise.allSettled([store.waitUntilReady()])}
      />
    );
  }
  if (rebuild) {
    return (
      <ProgressScreen
        icon="construct-outline"
        title={t('app.rebuild.title')}
        message={t('app.rebuild.message')}
        fraction={rebuild.progress}
        progressText={t('app.rebuild.progress', { percent: Math.round(rebuild.progress * 100) })}
      />
    );
  }
  if (!hasRestored) return <RestoreScreen />;
  if (!isOnboarded) return <OnboardingScreen />;
  return (
    <CurrencyContext value={currency}>
      <RootNavigator />
    </CurrencyContext>
  );
}
