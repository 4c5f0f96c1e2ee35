import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Routes Android's back button to `onBack`, for steps that are not navigator screens. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return onBack !== undefined;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
