import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustmentRow } from '../../components/domain/AdjustmentRow';
import { BillRow } from '../../components/domain/BillRow';
import { EntryRow } from '../../components/domain/EntryRow';
import { ExpectedPaymentRow } from '../../components/domain/ExpectedPaymentRow';
import { ReleaseRow } from '../../components/domain/ReleaseRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { AppText } from '../../components/primitives/AppText';
import { Card } from '../../components/primitives/Card';
import { ListCard } from '../../components/primitives/ListCard';
import { useLedger } from '../../hooks/account/useAccount';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useToday } from '../../hooks/app/useToday';
import type { CalendarDay } from '../../modules/calendar/calendarMonth';
import { listEntriesOnDate } from '../../modules/ledger/lookups';
import { useTheme } from '../../theme/theme';

/** What was logged on `day`, then what is due or expected on it. */
export function DayDetails({ day }: { day: CalendarDay }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { formatDate } = useDateFormatter();
  const { date, nonEntries, bills, expectedPayments } = day;
  const entries = listEntriesOnDate(ledger, date);
  const isFuture = date > useToday();
  const hasRecords = entries.length + nonEntries.length > 0;
  const hasScheduled = bills.length + expectedPayments.length > 0;

  const addAction = isFuture
    ? {
        label: t('calendar.addExpectedPayment'),
        onPress: () => navigation.navigate('ExpectedPaymentForm', { date }),
      }
    : { label: t('calendar.addEntry'), onPress: () => navigation.navigate('EntryForm', { date }) };

  return (
    <>
      <SectionHeader title={formatDate(date, 'full')} action={addAction} />
      {hasRecords && (
        <ListCard>
          {entries.map(entry => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          {nonEntries.map(({ type, record }) =>
            type === 'release' ? (
              <ReleaseRow key={record.id} release={record} />
            ) : (
              <AdjustmentRow key={record.id} adjustment={record} />
            ),
          )}
        </ListCard>
      )}
      {hasRecords && hasScheduled && (
        <SectionHeader variant="overline" title={t('calendar.scheduled')} />
      )}
      {hasScheduled && (
        <ListCard>
          {bills.map(occurrence => (
            <BillRow key={occurrence.bill.id} occurrence={occurrence} />
          ))}
          {expectedPayments.map(payment => (
            <ExpectedPaymentRow key={payment.id} payment={payment} />
          ))}
        </ListCard>
      )}
      {!hasRecords && !hasScheduled && (
        <Card style={tw`py-6`}>
          <AppText color="foregroundMuted" style={tw`text-center`}>
            {t(isFuture ? 'calendar.emptyFutureDay' : 'calendar.emptyDay')}
          </AppText>
        </Card>
      )}
    </>
  );
}
