import type { ReactElement } from 'react';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { splitFormattedMoney } from '../../modules/money/formatMoney';
import type { ColorName } from '../../theme/palette';
import { HeroFigure } from './HeroFigure';

interface HeroAmountProps {
  amountMinor: number;
  color?: ColorName;
}

/** A screen's dominant amount, with its fraction at half size. */
export function HeroAmount({ amountMinor, color }: HeroAmountProps): ReactElement {
  const text = useNumberFormatter().formatMoney(amountMinor);
  const { whole, fraction, suffix } = splitFormattedMoney(text);
  return <HeroFigure text={whole} suffix={fraction + suffix} color={color} />;
}
