import { useTranslation } from 'react-i18next';
import { deleteRecord } from '../../modules/actions/records';
import type { ExpectedPayment } from '../../modules/records/types';
import { useCommit } from '../account/useCommit';
import { useDialogs } from '../overlays/useDialogs';
import { useDescribeExpectedPayment } from './useDescribeExpectedPayment';

/** Returns the function that asks, then deletes. It resolves to whether the payment was deleted. */
export function useDeleteExpectedPayment(): (payment: ExpectedPayment) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmDeletion } = useDialogs();
  const describePayment = useDescribeExpectedPayment();
  const commit = useCommit();

  return async payment => {
    const isConfirmed = await confirmDeletion({
      name: t('expectedPayments.deleteName', describePayment(payment)),
      message: t('expectedPayments.deleteMessage'),
    });
    return isConfirmed && commit(() => deleteRecord('expectedPayments', payment.id));
  };
}
