import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FooterLinks } from '../../components/layout/FooterLinks';
import { usePaywall } from '../../hooks/paywall/usePaywall';
import { useTheme } from '../../theme/theme';
import { LEGAL_DOCUMENT_IDS } from '../legal/legalDocuments';
import { PaywallNotice } from './PaywallNotice';
import { PurchaseButton } from './PurchaseButton';

export function PaywallFooter(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paywall = usePaywall();
  const links = [
    {
      label: t('paywall.restore'),
      onPress: paywall.restore,
      disabled: paywall.activeRequest !== null || paywall.status === 'offline',
    },
    ...LEGAL_DOCUMENT_IDS.map(document => ({
      label: t(`paywall.${document}`),
      onPress: () => navigation.navigate('Legal', { document }),
    })),
  ];

  return (
    <View style={tw`gap-2`}>
      {paywall.status && <PaywallNotice status={paywall.status} />}
      <PurchaseButton paywall={paywall} />
      <FooterLinks caption={t('paywall.renewal')} links={links} />
    </View>
  );
}
