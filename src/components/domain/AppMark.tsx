import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { PALETTES } from '../../theme/palette';

/** The app icon of assets/icon.svg: a level line over an uneven wave. */
export function AppMark({ size }: { size: number }): ReactElement {
  const { brand, onBrand } = PALETTES.dark;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={brand} />
      <G fill="none" stroke={onBrand} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M9 16H39" />
        <Path
          strokeOpacity={0.6}
          d="M9 33C13 33 12.5 25 16.5 25S19.5 36 23.5 36 26.5 27 30.5 27 34 33 39 33"
        />
      </G>
    </Svg>
  );
}
