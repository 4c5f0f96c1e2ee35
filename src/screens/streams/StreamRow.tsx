import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/primitives/ListRow';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useLastPaidText } from '../../hooks/streams/useLastPaidText';
import type { StreamSummary } from '../../modules/streams/streamSummary';
import { getStreamIcon } from '../../theme/recordStyles';

export function StreamRow({ summary }: { summary: StreamSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormatter();
  const { stream, access, currentMonthIncome, lastPaymentDate } = summary;
  const details = [
    access === 'readOnly' && t('streams.readOnly'),
    access === 'writable' &&
      stream.hourlyRateMinor !== null &&
      t('streams.hourlyRateShort', { rate: formatMoney(stream.hourlyRateMinor) }),
    useLastPaidText(lastPaymentDate),
  ];
  const hasTotal = access !== 'archived' || currentMonthIncome.result > 0;

  return (
    <ListRow
      title={stream.name}
      subtitle={details.filter(Boolean).join(' · ')}
      icon={access === 'readOnly' ? 'lock-closed-outline' : getStreamIcon(stream)}
      iconColor={access === 'writable' ? 'positive' : 'foregroundMuted'}
      value={hasTotal ? formatMoney(currentMonthIncome.result) : undefined}
      valueCaption={t('streams.thisMonthCaption')}
      hasChevron={access === 'archived'}
      onPress={() => navigation.navigate('StreamDetail', { streamId: stream.id })}
    />
  );
}
