import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpectedPaymentRow } from '../../components/domain/ExpectedPaymentRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { AppText } from '../../components/primitives/AppText';
import { Card } from '../../components/primitives/Card';
import { PagedListCard } from '../../components/primitives/PagedListCard';
import { useOutstandingPayments } from '../../hooks/expectedPayments/useOutstandingPayments';

interface ExpectedPaymentsSectionProps {
  /** Limits the list to this stream, and presets it on a new payment. */
  streamId?: string;
  canAdd?: boolean;
}

export function ExpectedPaymentsSection({
  streamId,
  canAdd = true,
}: ExpectedPaymentsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payments = useOutstandingPayments(streamId);
  if (payments.length === 0 && !canAdd) return null;

  const addAction = {
    label: t('expectedPayments.add'),
    accessibilityLabel: t('expectedPayments.addLabel'),
    onPress: () => navigation.navigate('ExpectedPaymentForm', { streamId }),
  };
  return (
    <>
      <SectionHeader
        title={t('expectedPayments.heading')}
        action={canAdd ? addAction : undefined}
      />
      {payments.length > 0 ? (
        <>
          <PagedListCard
            items={payments}
            renderRow={payment => <ExpectedPaymentRow key={payment.id} payment={payment} />}
          />
          <AppText variant="caption" color="foregroundMuted">
            {t('expectedPayments.notCounted')}
          </AppText>
        </>
      ) : (
        <Card>
          <AppText variant="detail" color="foregroundMuted">
            {t('expectedPayments.empty')}
          </AppText>
        </Card>
      )}
    </>
  );
}
