import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useToday } from '../../hooks/app/useToday';
import { useDeleteExpectedPayment } from '../../hooks/expectedPayments/useDeleteExpectedPayment';
import { useDescribeExpectedPayment } from '../../hooks/expectedPayments/useDescribeExpectedPayment';
import { countDaysBetween } from '../../modules/dates/days';
import type { OutstandingPayment } from '../../modules/ledger/expectedPayments';
import { useTheme } from '../../theme/theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { RecordRow } from './RecordRow';

/** A payment that is still owed. "It arrived" opens the payment form filled in. */
export const ExpectedPaymentRow = memo(function ExpectedPaymentRow({
  payment,
}: {
  payment: OutstandingPayment;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { title, amount } = useDescribeExpectedPayment()(payment);
  const deletePayment = useDeleteExpectedPayment();
  const { id, date, note, isLate } = payment;

  const status = isLate ? (
    <AppText variant="badge" color="orange">
      {t('expectedPayments.late', { count: countDaysBetween(date, today) })}
    </AppText>
  ) : (
    t(`expectedPayments.${date === today ? 'expectedToday' : 'expectedOn'}`, {
      date: formatDate(date, 'short'),
    })
  );

  return (
    <RecordRow
      title={title}
      icon="hourglass-outline"
      iconColor={isLate ? 'orange' : 'teal'}
      subtitle={
        <>
          {status}
          {note && note !== title ? `\n${note}` : null}
        </>
      }
      subtitleLineCount={2}
      value={amount}
      valueColor="foregroundSecondary"
      control={
        <Touchable
          aria-label={t('expectedPayments.arrivedLabel', { title, amount })}
          onPress={() => navigation.navigate('EntryForm', { expectedPaymentId: id })}
          style={tw`max-w-20 items-center justify-center px-1`}
        >
          <Icon name="checkmark-circle-outline" color="brandText" size={24} />
          <AppText
            variant="tab"
            color="brandText"
            maxFontSizeMultiplier={1.4}
            style={tw`text-center`}
          >
            {t('expectedPayments.arrived')}
          </AppText>
        </Touchable>
      }
      onEdit={() => navigation.navigate('ExpectedPaymentForm', { expectedPaymentId: id })}
      onDelete={() => deletePayment(payment)}
    />
  );
});
