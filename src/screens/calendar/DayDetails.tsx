import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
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
import { PagedListCard } from '../../components/primitives/PagedListCard';
import { useLedger } from '../../hooks/account/useAccount';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useToday } from '../../hooks/app/useToday';
import type { CalendarDay } from '../../modules/calendar/calendarMonth';
import type { NonEntryRecord } from '../../modules/history/nonEntryRecords';
import { listEntriesOnDate } from '../../modules/ledger/lookups';
import type { Entry } from '../../modules/records/types';
import { useTheme } from '../../theme/theme';

function renderRecord(item: Entry | NonEntryRecord): ReactElement {
  if (item.type === 'release') return <ReleaseRow key={item.record.id} release={item.record} />;
  if (item.type === 'adjustment') {
    return <AdjustmentRow key={item.record.id} adjustment={item.record} />;
  }
  return <EntryRow key={item.id} entry={item} />;
}

/** What was logged on `day`, then what is due or expected on it. */
export const DayDetails = memo(function DayDetails({ day }: { day: CalendarDay }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const { formatDate } = useDateFormatter();
  const { date, nonEntries, bills, expectedPayments } = day;
  const records = [...listEntriesOnDate(ledger, date), ...nonEntries];
  const isFuture = date > useToday();
  const hasRecords = records.length > 0;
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
      {hasRecords && <PagedListCard key={date} items={records} renderRow={renderRecord} />}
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
});
