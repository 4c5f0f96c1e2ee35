import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Divider } from './Divider';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `ListCard`, for a virtualized list, whose rows have no common parent to style. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'overflow-hidden border-l border-r border-outline bg-cardBackground',
        isFirst && 'rounded-t-card border-t pt-1',
        isLast && 'rounded-b-card border-b pb-1',
      )}
    >
      {children}
      {!isLast && <Divider isInset />}
    </View>
  );
}
