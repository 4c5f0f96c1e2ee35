import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw`h-11 w-11 items-center justify-center rounded-full border border-outline bg-cardBackground`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
