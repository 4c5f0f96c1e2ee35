import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

export function IconBadge({ name, color, size = 40 }: IconBadgeProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw`items-center justify-center rounded-full bg-${color}/15 w-[${size}px] h-[${size}px]`}
    >
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}
