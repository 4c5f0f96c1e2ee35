import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';

/** `isInset` aligns the line with the content of a `ListRow`. */
export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const { tw } = useTheme();
  return <View style={tw.style('h-px bg-outline', isInset && 'mx-4')} />;
}
