import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { TextFieldBinding } from '../../hooks/forms/useTextField';
import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/typography';
import { Icon, type IconName } from '../primitives/Icon';
import { Field } from './Field';
import { useInputColors } from './useInputColors';

interface TextFieldProps
  extends TextFieldBinding, Omit<TextInputProps, keyof TextFieldBinding | 'style'> {
  label: string;
  /** Screen readers still read a hidden label. */
  isLabelHidden?: boolean;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  icon,
  trailing,
  error,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { tw } = useTheme();
  const inputColors = useInputColors('brandText');
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-brandText' : 'border-outline';
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={tw`flex-row items-center gap-3 rounded-control border bg-controlBackground px-4 ${error ? 'border-negative' : validBorder}`}
      >
        {icon && <Icon name={icon} color="foregroundMuted" size={18} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error}
          maxFontSizeMultiplier={2}
          {...inputColors}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            tw`min-h-12.5 min-w-0 flex-1 p-0 text-foreground`,
            inputProps.multiline && tw`py-4`,
            { fontFamily: FONT_FAMILIES.regular, fontSize: 15 },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
