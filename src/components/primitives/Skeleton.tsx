import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/theme';

interface SkeletonProps {
  height: number;
  width?: number;
  /** False for a block that can stay mounted indefinitely, where a pulse would drain the battery. */
  isPulsing?: boolean;
}

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder block. Reanimated keeps it still when Reduce Motion is on. */
export function Skeleton({ height, width, isPulsing = true }: SkeletonProps): ReactElement {
  const { tw } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(
      isPulsing ? withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true) : 1,
    );
  }, [opacity, isPulsing]);
  return (
    <Animated.View
      aria-hidden
      style={[tw`rounded-card bg-outline/70`, { height, width }, pulseStyle]}
    />
  );
}
