import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustmentRow } from '../../components/domain/AdjustmentRow';
import { ReleaseRow } from '../../components/domain/ReleaseRow';
import { ListRow } from '../../components/primitives/ListRow';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import type { ReserveKind } from '../../modules/records/types';
import type { ReserveHistoryItem } from '../../modules/reserves/history';

interface ReserveHistoryRowProps {
  kind: ReserveKind;
  item: ReserveHistoryItem;
}

export const ReserveHistoryRow = memo(function ReserveHistoryRow({
  kind,
  item,
}: ReserveHistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const { formatMonthTitle } = useDateFormatter();

  if (item.type === 'release') return <ReleaseRow release={item.release} showDate />;
  if (item.type === 'adjustment') return <AdjustmentRow adjustment={item.adjustment} showDate />;
  return (
    <ListRow
      icon="arrow-down-outline"
      iconColor={kind}
      title={formatMonthTitle(item.month, 'shortWithYear')}
      subtitle={t('reserves.history.paymentCount', { count: item.paymentCount })}
      value={formatMoney(item.amountMinor, { showPlusSign: true })}
      valueColor={kind}
    />
  );
});
