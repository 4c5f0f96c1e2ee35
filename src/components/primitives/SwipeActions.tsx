import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SwipeAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface SwipeActionsProps {
  actions: readonly SwipeAction[];
  /** Called before the pressed action's `onPress`. */
  onSelect: () => void;
}

const ACTION_WIDTH = 76;
const MAX_ACTION_SCALE = 1.5;

export function getActionsWidth(actions: readonly SwipeAction[], fontScale: number): number {
  return actions.length * ACTION_WIDTH * Math.min(fontScale, MAX_ACTION_SCALE);
}

/** The buttons behind the right end of a `SwipeableRow`. */
export function SwipeActions({ actions, onSelect }: SwipeActionsProps): ReactElement {
  const { tw } = useTheme();
  const width = getActionsWidth(actions, useWindowDimensions().fontScale);
  return (
    <View aria-hidden style={[tw`absolute inset-y-0 right-0 flex-row gap-1 py-1 pr-2`, { width }]}>
      {actions.map(action => (
        <Touchable
          key={action.label}
          tabIndex={-1}
          onPress={() => {
            onSelect();
            action.onPress();
          }}
          style={tw`flex-1 items-center justify-center gap-0.5 rounded-2xl px-1 ${action.isDestructive ? 'bg-destructive' : 'bg-brand'}`}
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
