import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../modules/dates/types';
import { useDateFormatter } from '../app/useDateFormatter';

/** `lastPaymentDate` is undefined for a stream without payments. */
export function useLastPaidText(lastPaymentDate: IsoDate | undefined): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return lastPaymentDate
    ? t('streams.lastPaid', { date: formatDate(lastPaymentDate, 'short') })
    : t('streams.neverPaid');
}
