import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { FieldError } from './FieldError';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw.style('gap-2', Boolean(label) && 'mt-1')}>
      {label ? (
        <AppText variant="overline" color="foregroundMuted">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="foregroundMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
