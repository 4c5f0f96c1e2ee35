import type { TFunction } from 'i18next';
import type { Reminder } from '../modules/reminders/reminderSchedule';
import type { NumberFormatter } from './numberFormatter';

export function describeReminder(
  reminder: Reminder,
  t: TFunction,
  { formatMoney }: NumberFormatter,
): string {
  const amount = formatMoney(reminder.amountMinor);
  if (reminder.type === 'bill')
    return t('reminders.notifications.bill', { name: reminder.name, amount });
  return t(`reminders.notifications.${reminder.amountMinor > 0 ? 'recap' : 'emptyRecap'}`, {
    amount,
  });
}
