import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/theme';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder block. Reanimated keeps it still when Reduce Motion is on. */
export function Skeleton({ height, width }: { height: number; width?: number }): ReactElement {
  const { tw } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      aria-hidden
      style={[tw`rounded-card bg-outline/70`, { height, width }, pulseStyle]}
    />
  );
}
