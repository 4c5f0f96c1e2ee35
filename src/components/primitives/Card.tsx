import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../../theme/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[tw`rounded-card border border-outline bg-cardBackground p-4`, style]}
      {...viewProps}
    />
  );
}
