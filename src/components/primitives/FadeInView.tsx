import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme/theme';

/** Fades in on mount. Reanimated shows it at once when Reduce Motion is on. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [opacity]);
  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
