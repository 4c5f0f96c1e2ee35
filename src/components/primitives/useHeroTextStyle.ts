import { useWindowDimensions, type TextStyle } from 'react-native';
import { TEXT_STYLES } from '../../theme/typography';

/** The mean advance of a digit or separator in Inter ExtraBold, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const MIN_FONT_SIZE = 14;

/** The hero style, shrunk until `characterCount` characters fit the window less `reservedWidth` points on one line. */
export function useHeroTextStyle(
  characterCount: number,
  reservedWidth: number,
): TextStyle & { fontSize: number } {
  const { width } = useWindowDimensions();
  const { fontFamily, fontSize: maxFontSize, letterSpacing } = TEXT_STYLES.hero;
  const fittingSize = Math.floor(
    (width - reservedWidth) / (characterCount * CHARACTER_WIDTH_RATIO),
  );
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittingSize));
  return { fontFamily, fontSize, letterSpacing: (letterSpacing * fontSize) / maxFontSize };
}
