import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { container: 'min-h-13 bg-brand', color: 'onBrand' },
  secondary: { container: 'min-h-13 bg-brand/15', color: 'brandText' },
  destructive: { container: 'min-h-13 bg-destructive', color: 'onBrand' },
  text: { container: '', color: 'brandText' },
  destructiveText: { container: '', color: 'negative' },
} satisfies Record<string, { container: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { container, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        tw`flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${container}`,
        variant === 'primary' && { boxShadow: `0 6px 16px ${colors.brand}40` },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText variant={container ? 'heading' : 'row'} color={color} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
