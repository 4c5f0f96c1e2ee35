import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Divider } from '../primitives/Divider';
import { FigureRow, type LabelledValue } from './FigureRow';

/** The last child of a `HeroCard`: its secondary figures, under a divider. */
export function HeroFooter({ figures }: { figures: readonly LabelledValue[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`-mb-1.5 mt-2 gap-2`}>
      <Divider />
      <FigureRow figures={figures} />
    </View>
  );
}
