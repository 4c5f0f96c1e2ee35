import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Field } from './Field';

interface ChipFieldProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** A labelled group of `Chip`s that wraps, so that every option stays visible. */
export function ChipField({ label, hint, children }: ChipFieldProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
        {children}
      </View>
    </Field>
  );
}
