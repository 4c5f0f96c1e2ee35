import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPremium } from '../account/usePlan';
import { useServices } from '../app/useServices';
import { useShowToast } from '../overlays/useShowToast';

/** Returns to the previous screen once the account is premium, whichever request or device caused it. */
export function useCloseOnUpgrade(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();

  const closeScreen = useEffectEvent(() => {
    haptics.trigger('success');
    showToast(t('paywall.unlocked'));
    navigation.goBack();
  });
  useEffect(() => {
    if (isPremium && isFocused) closeScreen();
  }, [isPremium, isFocused]);
}
