import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const MINIMUM_TARGET: ViewStyle = { minHeight: 44, minWidth: 44 };
const DIMMED: ViewStyle = { opacity: 0.55 };

/** The base of every control: a button of at least 44 points that dims while pressed or disabled. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  // A busy control stays legible, because its label reports the progress.
  const isUnavailable = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [MINIMUM_TARGET, style, (pressed || isUnavailable) && DIMMED]}
      {...pressableProps}
    />
  );
}
