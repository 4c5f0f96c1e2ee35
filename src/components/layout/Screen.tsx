import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/app/useKeyboardHeight';
import { useTheme } from '../../theme/theme';
import { Background } from './Background';

/**
 * The frame of every screen: background, top inset and keyboard avoidance. Both platforms draw
 * edge to edge, so neither resizes the window for the keyboard.
 */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View style={tw`flex-1 bg-screenBackground`}>
      <Background />
      <View
        style={[
          tw`w-full max-w-xl flex-1 self-center`,
          { paddingTop: insets.top + 8, paddingBottom: keyboardHeight },
        ]}
      >
        {children}
      </View>
    </View>
  );
}
