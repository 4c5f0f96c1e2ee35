import { useContext, type ReactElement } from 'react';
import { Dimensions, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { TextStylesContext, type TextVariant } from '../../theme/typography';
import { getMaxFontScale } from './getMaxFontScale';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
  /** The points of the window's width that the text cannot use. */
  reservedWidth?: number;
}

/** The screen and card paddings on both sides, in points. */
const DEFAULT_RESERVED_WIDTH = 82;

/** Follows the phone's text size up to 200%, but stops growing before a word or amount would split. */
export function AppText({
  variant = 'body',
  color = 'foreground',
  reservedWidth = DEFAULT_RESERVED_WIDTH,
  maxFontSizeMultiplier = 2,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = useContext(TextStylesContext)[variant];
  // Not `useWindowDimensions`, which would add a subscription for every text on the screen.
  const { width, fontScale } = Dimensions.get('window');
  const maxFontScale =
    fontScale > 1
      ? getMaxFontScale(textProps.children, textStyle.fontSize, width - reservedWidth)
      : Infinity;
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, maxFontScale)}
      style={[textStyle, { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
