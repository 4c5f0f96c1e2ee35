import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark } from '../../components/domain/AppMark';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { AppText } from '../../components/primitives/AppText';
import { IconButton } from '../../components/primitives/IconButton';
import { useCloseOnUpgrade } from '../../hooks/paywall/useCloseOnUpgrade';
import type { StackScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';
import { BenefitList } from './BenefitList';
import { PaywallFooter } from './PaywallFooter';

export function PaywallScreen({ route, navigation }: StackScreenProps<'Paywall'>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { reason } = route.params;
  useCloseOnUpgrade();

  // The negative margin floats the button over the scrolling content.
  const header = (
    <View style={tw`z-10 -mb-11 mr-5 self-end`}>
      <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
    </View>
  );

  return (
    <ScrollScreen header={header} footer={<PaywallFooter />}>
      <View style={tw`items-center gap-2 pt-3`}>
        <AppMark size={60} />
        <AppText role="heading" variant="title" style={tw`text-center`}>
          {t('paywall.title')}
        </AppText>
        <AppText color="foregroundSecondary" style={tw`max-w-76 text-center`}>
          {t(`paywall.reasons.${reason}`)}
        </AppText>
      </View>
      <BenefitList reason={reason} />
      <AppText variant="caption" color="foregroundMuted" style={tw`text-center`}>
        {t('paywall.renewalDetails')}
      </AppText>
    </ScrollScreen>
  );
}
