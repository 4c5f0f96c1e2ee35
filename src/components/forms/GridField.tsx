import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Field } from './Field';

interface GridFieldProps {
  label: string;
  children: ReactNode;
}

/** A labelled radio group of round options, in six columns across the screen. */
export function GridField({ label, children }: GridFieldProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={tw`-mx-1 flex-row flex-wrap gap-y-2`}>
        {Children.map(children, option => (
          <View style={tw`w-[16.6%] items-center`}>{option}</View>
        ))}
      </View>
    </Field>
  );
}
