import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../theme/theme';
import { ACTIVATION_DISTANCE, FLICK_SECONDS } from './swipeThresholds';

interface SwipeablePageProps {
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (pageOffset: number) => void;
  children: ReactNode;
}

const SWIPE_DISTANCE = 56;
const FADE_DISTANCE = 320;

export function SwipeablePage({ onSwipe, children }: SwipeablePageProps): ReactElement {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / FADE_DISTANCE,
    transform: [{ translateX: offset.get() }],
  }));

  const swipe = Gesture.Pan()
    .withTestId('pageSwipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(distance));
        // The new page slides in from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
