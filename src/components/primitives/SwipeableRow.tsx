import type { ReactElement } from 'react';
import { View } from 'react-native';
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

/** A row whose actions appear on a left swipe. Screen readers get them as accessibility actions. */
export function SwipeableRow({ actions, ...rowProps }: SwipeableRowProps): ReactElement {
  const { tw } = useTheme();

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    // The margin keeps the actions from showing around a closed row at a fractional pixel density.
    return (
      <View aria-hidden style={tw`m-px flex-row`}>
        {actions.map(action => (
          <Touchable
            key={action.label}
            tabIndex={-1}
            onPress={() => {
              swipeable.close();
              action.onPress();
            }}
            style={tw`min-w-18 items-center justify-center gap-0.5 px-2 ${action.isDestructive ? 'bg-destructive' : 'bg-brand'}`}
          >
            <Icon name={action.icon} color="onBrand" />
            <AppText variant="tab" color="onBrand">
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
