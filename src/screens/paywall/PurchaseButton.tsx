import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/primitives/Button';
import type { Paywall } from '../../hooks/paywall/usePaywall';

export function PurchaseButton({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const { displayPrice, isLoadingPrice, activeRequest, status, retry } = paywall;

  function getLabel(): string {
    if (activeRequest === 'restore' || activeRequest === 'sync') return t('paywall.restoring');
    if (isLoadingPrice) return t('paywall.loadingPrice');
    if (retry) return t(status === 'entitled' ? 'sync.syncNow' : 'common.tryAgain');
    return displayPrice
      ? t('paywall.subscribeFor', { price: displayPrice })
      : t('paywall.subscribe');
  }

  return (
    <Button
      label={getLabel()}
      isLoading={isLoadingPrice || activeRequest !== null}
      isDisabled={status === 'offline' || status === 'pending'}
      onPress={retry ?? paywall.purchase}
    />
  );
}
