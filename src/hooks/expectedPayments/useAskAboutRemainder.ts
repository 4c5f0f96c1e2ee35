import { useTranslation } from 'react-i18next';
import { splitExpectedPayment } from '../../modules/actions/expectedPayments';
import type { RecordWrite } from '../../modules/records/types';
import { useAccount } from '../account/useAccount';
import { useNumberFormatter } from '../app/useNumberFormatter';
import { useDialogs } from '../overlays/useDialogs';

/** Resolves to the writes to commit with the payment, or to null when the question is dismissed. */
type AskAboutRemainder = (receivedMinor: number) => Promise<RecordWrite[] | null>;

/** When less arrives than `expectedPaymentId` is for, asks whether the rest is still owed. */
export function useAskAboutRemainder(expectedPaymentId: string | undefined): AskAboutRemainder {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { formatMoney } = useNumberFormatter();
  const { showDialog } = useDialogs();

  return async receivedMinor => {
    const expected = store.getLedger().expectedPayments.find(({ id }) => id === expectedPaymentId);
    if (!expected || receivedMinor >= expected.amountMinor) return [];
    const amount = formatMoney(expected.amountMinor - receivedMinor);
    return showDialog({
      title: t('expectedPayments.remainder.title'),
      message: t('expectedPayments.remainder.message', { amount }),
      choices: [
        {
          value: splitExpectedPayment(expected, receivedMinor),
          label: t('expectedPayments.remainder.keep'),
          variant: 'primary',
        },
        { value: [], label: t('expectedPayments.remainder.settle'), variant: 'secondary' },
      ],
    });
  };
}
