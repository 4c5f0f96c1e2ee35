import { useTranslation } from 'react-i18next';
import type { ExpectedPayment } from '../../modules/records/types';
import { useAccountState } from '../account/useAccount';
import { useNumberFormatter } from '../app/useNumberFormatter';

/** Returns the function that gives a payment's title (its stream, or else its note) and amount text. */
export function useDescribeExpectedPayment(): (payment: ExpectedPayment) => {
  title: string;
  amount: string;
} {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const streams = useAccountState(({ ledger }) => ledger.streams);

  return ({ streamId, note, amountMinor }) => ({
    title:
      streams.find(({ id }) => id === streamId)?.name ?? (note || t('expectedPayments.untitled')),
    amount: formatMoney(amountMinor),
  });
}
