import { useTranslation } from 'react-i18next';
import type { BillOccurrence } from '../../modules/bills/occurrences';
import { countDaysBetween } from '../../modules/dates/days';
import type { ColorName } from '../../theme/palette';
import { useDateFormatter } from '../app/useDateFormatter';
import { useToday } from '../app/useToday';

interface BillStatus {
  text: string;
  /** Set when the occurrence is overdue or due soon. */
  color?: ColorName;
}

const DUE_SOON_DAY_COUNT = 7;

export function useBillStatus({ dueDate, expenses: [expense] }: BillOccurrence): BillStatus {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const daysUntilDue = countDaysBetween(useToday(), dueDate);

  if (expense) return { text: t('bills.status.paid', { date: formatDate(expense.date, 'short') }) };
  if (daysUntilDue > DUE_SOON_DAY_COUNT) return { text: formatDate(dueDate) };
  if (daysUntilDue > 1)
    return { text: t('bills.status.soon', { count: daysUntilDue }), color: 'tax' };
  if (daysUntilDue === 1) return { text: t('bills.status.tomorrow'), color: 'tax' };
  if (daysUntilDue === 0) return { text: t('bills.status.today'), color: 'tax' };
  return {
    text: t('bills.status.overdue', { date: formatDate(dueDate, 'short') }),
    color: 'negative',
  };
}
