import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';

export function Divider(): ReactElement {
  const { tw } = useTheme();
  return <View style={tw`h-px bg-outline`} />;
}
