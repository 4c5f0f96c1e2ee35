import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkable option. Without it the chip is a button. */
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  iconColor = 'foregroundSecondary',
}: ChipProps): ReactElement {
  const { tw } = useTheme();
  const shownIcon = isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={tw.style(
        'max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] border px-3.5 py-1',
        isSelected ? 'border-brand bg-brand/20' : 'border-outline bg-controlBackground',
      )}
    >
      {shownIcon && (
        <Icon name={shownIcon} color={isSelected ? 'foreground' : iconColor} size={16} />
      )}
      <AppText
        variant="label"
        color={isSelected ? 'foreground' : 'foregroundSecondary'}
        style={tw`shrink`}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
