import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { Touchable } from '../../components/primitives/Touchable';
import { usePaywall } from '../../hooks/paywall/usePaywall';
import { useTheme } from '../../theme/theme';
import { LEGAL_DOCUMENT_IDS } from '../legal/legalDocuments';
import { PaywallNotice } from './PaywallNotice';
import { PurchaseButton } from './PurchaseButton';

/** The footer is pinned, so its small print is capped to leave room for the list. */
const MAX_FONT_SCALE = 1.4;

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
      <View style={tw`-mb-2`}>
        <AppText
          variant="caption"
          color="foregroundMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={tw`text-center`}
        >
          {t('paywall.renewal')}
        </AppText>
        <View style={tw`flex-row flex-wrap justify-center gap-x-5`}>
          {links.map(({ label, ...touchableProps }) => (
            <Touchable key={label} style={tw`items-center justify-center`} {...touchableProps}>
              <AppText variant="link" color="brandText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}
