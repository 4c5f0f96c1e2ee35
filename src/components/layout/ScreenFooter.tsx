import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/app/useIsKeyboardVisible';
import { useTheme } from '../../theme/theme';

const MIN_BOTTOM_PADDING = 12;

/** The last child of a `Screen`: its main buttons, above the keyboard or the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View
      style={[tw`gap-1 px-5 pt-2`, { paddingBottom: Math.max(bottomInset, MIN_BOTTOM_PADDING) }]}
    >
      {children}
    </View>
  );
}
