import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/app/useServices';
import { useTheme } from '../../theme/theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const { tw } = useTheme();
  const { haptics } = useServices();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => {
        haptics.trigger('selection');
        onChange(!isOn);
      }}
      style={tw`justify-center px-2`}
    >
      <View
        style={tw`w-12 rounded-full p-[3px] ${isOn ? 'items-end bg-brand' : 'bg-foregroundMuted/50'}`}
      >
        <View style={tw`h-5.5 w-5.5 rounded-full bg-onBrand`} />
      </View>
    </Touchable>
  );
}
