import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or row around it carries the accessibility label. */
export function Icon({ name, color = 'foreground', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
