import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { CODE_LENGTH } from '../../modules/auth/signInCode';
import { useTheme } from '../../theme/theme';

interface CodeInputProps {
  label: string;
  code: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** iOS ignores touches on a view below this opacity, which would disable the paste menu. */
const MIN_TOUCHABLE_OPACITY = 0.02;

/** One box per digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeInput({ label, code, hasError, onChangeText }: CodeInputProps): ReactElement {
  const { tw, scheme } = useTheme();

  function getBorderClass(index: number): string {
    if (hasError) return 'border-negative';
    return index === code.length ? 'border-brandText' : 'border-outline';
  }

  return (
    <View>
      <View aria-hidden style={tw`flex-row gap-2`}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={tw`h-16 flex-1 items-center justify-center rounded-control border bg-controlBackground ${getBorderClass(index)}`}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={scheme}
        value={code}
        onChangeText={onChangeText}
        style={[tw`absolute inset-0 text-transparent`, { opacity: MIN_TOUCHABLE_OPACITY }]}
      />
    </View>
  );
}
