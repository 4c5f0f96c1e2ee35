import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface OptionRowProps {
  label: string;
  /** A short identifier before the label, such as a currency code. */
  code?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice list. */
export function OptionRow({ label, code, isSelected, onPress }: OptionRowProps): ReactElement {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="radio"
      aria-label={code ? `${label} (${code})` : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={tw.style(
        'min-h-13 flex-row items-center gap-3 rounded-control border px-4 py-2',
        isSelected ? 'border-brand bg-brand/20' : 'border-outline bg-cardBackground',
      )}
    >
      <View style={tw.style('flex-1', !isLargeText && 'flex-row items-center gap-3')}>
        {code ? (
          <AppText variant="row" color="brandText" style={tw`min-w-10`}>
            {code}
          </AppText>
        ) : null}
        <AppText style={tw`shrink`}>{label}</AppText>
      </View>
      {isSelected && <Icon name="checkmark-circle" color="brandText" />}
    </Touchable>
  );
}
