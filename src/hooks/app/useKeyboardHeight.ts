import { useEffect, useState } from 'react';
import { Keyboard, Platform, type KeyboardEvent, type KeyboardMetrics } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The distance from the top of the keyboard to the bottom of the window, or 0 while it is hidden.
 * Unlike `KeyboardAvoidingView`, it includes a keyboard that was open before the caller mounted.
 */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [metrics, setMetrics] = useState<KeyboardMetrics | undefined>(() =>
    Keyboard.isVisible() ? Keyboard.metrics() : undefined,
  );

  useEffect(() => {
    function handleShow(event: KeyboardEvent): void {
      Keyboard.scheduleLayoutAnimation(event);
      setMetrics(event.endCoordinates);
    }
    function handleHide(event: KeyboardEvent): void {
      Keyboard.scheduleLayoutAnimation(event);
      setMetrics(undefined);
    }
    // Android emits only the `Did` events. On iOS they correct a mount in mid-animation.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', event => setMetrics(event.endCoordinates)),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', () => setMetrics(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  if (!metrics) return 0;
  // Android reports the height without the navigation bar.
  return Platform.OS === 'android' ? metrics.height + insets.bottom : metrics.height;
}
