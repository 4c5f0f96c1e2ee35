import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useDeleteAdjustment } from '../../hooks/reserves/useDeleteAdjustment';
import { getAdjustmentTitle } from '../../i18n/getAdjustmentTitle';
import type { Adjustment } from '../../modules/records/types';
import { RESERVE_STYLES } from '../../theme/reserveStyles';
import { SwipeableRow } from '../primitives/SwipeableRow';

interface AdjustmentRowProps {
  adjustment: Adjustment;
  /** For lists that are not grouped by day. */
  showDate?: boolean;
}

/** An adjustment cannot be edited, so both a tap and a swipe offer to delete it. */
export const AdjustmentRow = memo(function AdjustmentRow({
  adjustment,
  showDate = false,
}: AdjustmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const { formatRelativeDate } = useDateFormatter();
  const deleteAdjustment = useDeleteAdjustment();
  const { target, amountMinor, date } = adjustment;
  const details = [
    showDate && formatRelativeDate(date),
    amountMinor === 0 && t('reserves.adjustment.noDifference'),
  ];
  const onPress = (): Promise<void> => deleteAdjustment(adjustment);

  return (
    <SwipeableRow
      icon={target === 'balance' ? RESERVE_STYLES.balance.icon : 'swap-horizontal-outline'}
      iconColor={RESERVE_STYLES[target].iconColor}
      title={getAdjustmentTitle(adjustment, t)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatMoney(amountMinor, { showPlusSign: true })}
      onPress={onPress}
      actions={[{ label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress }]}
    />
  );
});
