import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';

/** Fades the content that scrolls behind the floating tab bar, so that none shows below it. */
export const TabBarScrim = memo(function TabBarScrim(): ReactElement {
  const { tw, colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[tw`absolute inset-x-0 -top-4 bottom-0`, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.screenBackground} stopOpacity={0} />
            <Stop offset={0.65} stopColor={colors.screenBackground} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
