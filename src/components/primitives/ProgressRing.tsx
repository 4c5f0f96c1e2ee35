import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color: ColorName;
  size?: number;
}

export function ProgressRing({
  fraction,
  label,
  color,
  size = 60,
}: ProgressRingProps): ReactElement {
  const { tw, colors } = useTheme();
  const strokeWidth = size / 10;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[tw`items-center justify-center`, { width: size, height: size }]}>
      <View style={[tw`absolute`, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.outline} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      <AppText variant={size > 80 ? 'figure' : 'link'} maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </View>
  );
}
