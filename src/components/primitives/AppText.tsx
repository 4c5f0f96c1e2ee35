import { useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { TextStylesContext, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textStyles = useContext(TextStylesContext);
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
