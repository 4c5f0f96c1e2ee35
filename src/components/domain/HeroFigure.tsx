import { useContext, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { TextStylesContext } from '../../theme/typography';
import { AppText } from '../primitives/AppText';
import { useHeroTextStyle } from '../primitives/useHeroTextStyle';

interface HeroFigureProps {
  text: string;
  /** Follows `text` at half size, such as a fraction or a unit. */
  suffix: string;
  /** True for a word, which takes the weight of its script's font. */
  isSuffixTranslated?: boolean;
  color?: ColorName;
}

/** The screen and card paddings around the figure, in points. */
const RESERVED_WIDTH = 82;
const LINE_HEIGHT_RATIO = 1.2;

/** A screen's dominant figure, shrunk to fit one line. */
export function HeroFigure({
  text,
  suffix,
  isSuffixTranslated = false,
  color,
}: HeroFigureProps): ReactElement {
  const { tw } = useTheme();
  const { fontWeight } = useContext(TextStylesContext).display;
  const style = useHeroTextStyle(text.length + suffix.length / 2, RESERVED_WIDTH);
  const lineHeight = Math.ceil(style.fontSize * LINE_HEIGHT_RATIO);
  // The suffix inherits its line height, because Android applies a nested one to the whole line.
  return (
    <AppText color={color} allowFontScaling={false} style={[style, { lineHeight }]}>
      {text}
      <Text
        style={[
          tw`text-${color ?? 'foregroundMuted'}`,
          { fontSize: style.fontSize / 2, letterSpacing: 0 },
          isSuffixTranslated && { fontWeight },
        ]}
      >
        {suffix}
      </Text>
    </AppText>
  );
}
