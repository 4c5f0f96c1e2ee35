import { Platform, type TextInputProps } from 'react-native';
import type { ColorName } from '../../theme/palette';
import { useTheme } from '../../theme/theme';

/** The colour props of a `TextInput`, with `accent` for its cursor and selection. */
export function useInputColors(accent: ColorName): TextInputProps {
  const { colors, scheme } = useTheme();
  const color = colors[accent];
  return {
    keyboardAppearance: scheme,
    placeholderTextColor: colors.foregroundMuted,
    cursorColor: color,
    selectionHandleColor: color,
    // iOS makes the highlight translucent itself. On Android an opaque one hides the text.
    selectionColor: Platform.OS === 'android' ? `${color}4D` : color,
  };
}
