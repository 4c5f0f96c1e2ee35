import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { useUnpaidOccurrence } from '../../hooks/bills/useUnpaidOccurrence';
import type { StackScreenProps } from '../../navigation/routes';
import { BillPaymentEditor } from './BillPaymentEditor';

export function BillPaymentScreen({ route }: StackScreenProps<'BillPayment'>): ReactElement {
  const { t } = useTranslation();
  const occurrence = useUnpaidOccurrence(route.params.billId, route.params.month);
  return occurrence ? (
    <BillPaymentEditor occurrence={occurrence} />
  ) : (
    <MissingRecordScreen
      title={t('bills.payment.missingTitle')}
      message={t('bills.payment.missingMessage')}
    />
  );
}
