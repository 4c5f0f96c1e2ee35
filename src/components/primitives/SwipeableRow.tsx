import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS, useTheme } from '../../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { getActionsWidth, SwipeActions, type SwipeAction } from './SwipeActions';
import { ACTIVATION_DISTANCE, FLICK_SECONDS } from './swipeThresholds';

interface SwipeableRowProps extends ListRowProps {
  actions: readonly SwipeAction[];
}

/**
 * A row whose actions appear on a left swipe. Screen readers get them as accessibility actions.
 * Gesture Handler's `ReanimatedSwipeable` mounts six animated views a row, which makes lists slow.
 */
export function SwipeableRow({ actions, onPress, ...rowProps }: SwipeableRowProps): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionsWidth = getActionsWidth(actions, fontScale);

  function closeRow(): void {
    'worklet';
    offset.set(
      withTiming(0, { duration: MOTION_DURATION_MS }, isFinished => {
        if (isFinished) scheduleOnRN(setIsOpen, false);
      }),
    );
  }

  const swipe = Gesture.Pan()
    .withTestId(`rowSwipe ${rowProps.title}`)
    // A closed row leaves a drag to the right to the system's back gesture.
    .activeOffsetX(isOpen ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : -ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsOpen, true))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -actionsWidth, 0)))
    .onEnd(({ velocityX }) => {
      if (offset.get() + velocityX * FLICK_SECONDS > -actionsWidth / 2) closeRow();
      else offset.set(withTiming(-actionsWidth, { duration: MOTION_DURATION_MS }));
    });

  return (
    <View>
      {isOpen && <SwipeActions actions={actions} onSelect={closeRow} />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[tw`bg-cardBackground`, slideStyle]}>
          <ListRow
            {...rowProps}
            onPress={onPress && (isOpen ? closeRow : onPress)}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={event =>
              actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress()
            }
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
