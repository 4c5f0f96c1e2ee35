import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';

interface AllocationBarProps {
  segments: readonly { color: ColorName; amountMinor: number }[];
}

/** Shows how an amount divides. Decorative: the figures beside it give the values. */
export function AllocationBar({ segments }: AllocationBarProps): ReactElement {
  const { tw } = useTheme();
  const visibleSegments = segments.filter(({ amountMinor }) => amountMinor > 0);
  const totalMinor = visibleSegments.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
  return (
    <View
      aria-hidden
      style={tw.style('h-2.5 flex-row gap-[3px] rounded-full', totalMinor === 0 && 'bg-outline')}
    >
      {visibleSegments.map(({ color, amountMinor }) => (
        <View
          key={color}
          style={[
            tw`min-w-2.5 rounded-full bg-${color}`,
            { flex: (100 * amountMinor) / totalMinor },
          ]}
        />
      ))}
    </View>
  );
}
