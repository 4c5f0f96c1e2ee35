import type { ReactElement } from 'react';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { splitFormattedMoney } from '../../modules/money/formatMoney';
import type { ColorName } from '../../theme/palette';
import { AppText } from '../primitives/AppText';
import { useHeroTextStyle } from '../primitives/useHeroTextStyle';

interface HeroAmountProps {
  amountMinor: number;
  color?: ColorName;
}

/** The screen and card paddings around the figure, in points. */
const RESERVED_WIDTH = 82;

/** A screen's dominant amount, with its fraction at half size. */
export function HeroAmount({ amountMinor, color }: HeroAmountProps): ReactElement {
  const text = useNumberFormatter().formatMoney(amountMinor);
  const { whole, fraction, suffix } = splitFormattedMoney(text);
  const style = useHeroTextStyle(text, RESERVED_WIDTH);
  return (
    <AppText variant="hero" color={color} allowFontScaling={false} style={style}>
      {whole}
      <AppText
        variant="hero"
        color={color ?? 'foregroundMuted'}
        allowFontScaling={false}
        style={{ fontSize: style.fontSize / 2, letterSpacing: 0 }}
      >
        {fraction + suffix}
      </AppText>
    </AppText>
  );
}
