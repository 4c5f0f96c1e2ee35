import type { ReactElement } from 'react';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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
      {code ? (
        <AppText variant="row" color="brandText" style={tw`min-w-10`}>
          {code}
        </AppText>
      ) : null}
      <AppText style={tw`flex-1`}>{label}</AppText>
      {isSelected && <Icon name="checkmark-circle" color="brandText" />}
    </Touchable>
  );
}
