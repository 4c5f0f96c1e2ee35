import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../theme/theme';

const BAR_HEIGHT_FRACTIONS = [0.35, 0.85, 0.17, 0.6, 1, 0.26, 0.7];
const SHORT_WINDOW_HEIGHT = 700;

/** Uneven monthly bars with one level line across them. */
export function IncomeIllustration(): ReactElement {
  const { tw } = useTheme();
  const height = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 72 : 200;
  return (
    <View aria-hidden style={[tw`mb-4 flex-row items-end gap-2.5`, { height }]}>
      {BAR_HEIGHT_FRACTIONS.map(fraction => (
        <View
          key={fraction}
          style={[
            tw`flex-1 rounded-[10px] bg-brand`,
            { height: height * fraction, opacity: 0.3 + 0.7 * fraction },
          ]}
        />
      ))}
      <View style={tw`absolute inset-x-0 top-1/2 h-[5px] rounded-full bg-positive`} />
    </View>
  );
}
