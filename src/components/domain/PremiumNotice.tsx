import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaywallReason } from '../../modules/entitlements/paywallReason';
import { Notice } from '../primitives/Notice';

interface PremiumNoticeProps {
  reason: PaywallReason;
  message: string;
}

/** Says what the free plan hides or locks, with a link to the Paywall. */
export function PremiumNotice({ reason, message }: PremiumNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="lock-closed-outline"
      message={message}
      action={{
        label: t('common.seePremium'),
        onPress: () => navigation.navigate('Paywall', { reason }),
      }}
    />
  );
}
