import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwipeAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface SwipeableRowProps extends ListRowProps {
  actions: readonly SwipeAction[];
}

const ACTION_WIDTH = 76;
const MAX_ACTION_SCALE = 1.5;

/** A row whose actions appear on a left swipe. Screen readers get them as accessibility actions. */
export function SwipeableRow({ actions, ...rowProps }: SwipeableRowProps): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Few rows are ever swiped, so the buttons mount on the first drag. The swipeable measures their
  // container before that, which is why its width is explicit.
  const [hasBeenDragged, setHasBeenDragged] = useState(false);
  const actionsWidth = actions.length * ACTION_WIDTH * Math.min(fontScale, MAX_ACTION_SCALE);

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    // The margin keeps the actions from showing around a closed row at a fractional pixel density.
    return (
      <View aria-hidden style={[tw`m-px flex-row`, { width: actionsWidth }]}>
        {hasBeenDragged &&
          actions.map(action => (
            <Touchable
              key={action.label}
              tabIndex={-1}
              onPress={() => {
                swipeable.close();
                action.onPress();
              }}
              style={tw`flex-1 items-center justify-center gap-0.5 px-2 ${action.isDestructive ? 'bg-destructive' : 'bg-brand'}`}
            >
              <Icon name={action.icon} color="onBrand" />
              <AppText variant="tab" color="onBrand" maxFontSizeMultiplier={MAX_ACTION_SCALE}>
                {action.label}
              </AppText>
            </Touchable>
          ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setHasBeenDragged(true)}
      childrenContainerStyle={tw`bg-cardBackground`}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
    >
      <ListRow
        {...rowProps}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={event =>
          actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress()
        }
      />
    </ReanimatedSwipeable>
  );
}
