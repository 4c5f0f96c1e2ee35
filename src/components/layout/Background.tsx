import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { GLOW_OPACITIES } from '../../theme/palette';
import { useTheme } from '../../theme/theme';

/** The two glows behind every screen. */
export const Background = memo(function Background(): ReactElement {
  const { tw, colors, scheme } = useTheme();
  const idPrefix = useId();
  const opacity = GLOW_OPACITIES[scheme];
  const glows = [
    { id: `${idPrefix}top`, color: colors.positive, cx: '100%', cy: '0%' },
    { id: `${idPrefix}bottom`, color: colors.brand, cx: '0%', cy: '80%' },
  ];
  return (
    <View aria-hidden style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          {glows.map(({ id, color, cx, cy }) => (
            <RadialGradient key={id} id={id} cx={cx} cy={cy} r={300} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map(({ id }) => (
          <Rect key={id} width="100%" height="100%" fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
});
