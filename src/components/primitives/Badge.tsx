import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'brandText', icon }: BadgeProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-1 rounded-full bg-${color}/10 px-2.5 py-1`}>
      {icon && <Icon name={icon} color={color} size={12} />}
      <AppText variant="badge" color={color} maxFontSizeMultiplier={1.4} style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}
