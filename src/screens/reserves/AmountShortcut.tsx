import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/primitives/Chip';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { MAX_AMOUNT_MINOR } from '../../modules/records/limits';
import type { TransferDirection } from '../../modules/reserves/transferLimits';
import { useTheme } from '../../theme/theme';

interface AmountShortcutProps {
  direction: TransferDirection;
  amountMinor: number | null;
  onChangeText: (amountText: string) => void;
}

/** Fills the amount field with all that a reserve holds, or with what its goal still needs. */
export function AmountShortcut({
  direction,
  amountMinor,
  onChangeText,
}: AmountShortcutProps): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatMoney, formatAmountInput } = useNumberFormatter();
  // A reserve can hold more than one record may move.
  if (!amountMinor || amountMinor > MAX_AMOUNT_MINOR) return null;
  return (
    <View style={tw`items-center`}>
      <Chip
        label={t(`reserves.shortcuts.${direction}`, { amount: formatMoney(amountMinor) })}
        onPress={() => onChangeText(formatAmountInput(amountMinor))}
      />
    </View>
  );
}
