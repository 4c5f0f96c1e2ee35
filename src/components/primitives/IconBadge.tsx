import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { useIsCompact } from './useIsCompact';

interface IconBadgeProps {
  name: IconName;
  color: ColorName;
  size?: number;
}

export function IconBadge({ name, color, size: customSize }: IconBadgeProps): ReactElement {
  const { tw } = useTheme();
  const isCompact = useIsCompact();
  const size = customSize ?? (isCompact ? 32 : 40);
  return (
    <View
      style={tw`items-center justify-center rounded-full bg-${color}/15 w-[${size}px] h-[${size}px]`}
    >
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}
