import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';

const BAR_HEIGHT_FRACTIONS = [0.35, 0.85, 0.17, 0.6, 1, 0.26, 0.7];

/** Uneven monthly bars with one level line across them. It grows into the screen's free height. */
export function IncomeIllustration(): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`my-2 max-h-50 min-h-12 grow flex-row gap-2.5`}>
      {BAR_HEIGHT_FRACTIONS.map(fraction => (
        <View key={fraction} style={tw`flex-1 justify-end`}>
          <View
            style={[
              tw`rounded-[10px] bg-brand`,
              { flexGrow: fraction, opacity: 0.3 + 0.7 * fraction },
            ]}
          />
        </View>
      ))}
      <View style={tw`absolute inset-x-0 top-1/2 h-[5px] rounded-full bg-positive`} />
    </View>
  );
}
