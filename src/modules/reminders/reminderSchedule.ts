import { listUnpaidOccurrences } from '../bills/occurrences';
import { addDays, toIsoDate, toLocalDate } from '../dates/days';
import type { IsoDate } from '../dates/types';
import { listDays } from '../ledger/rangeTotals';
import type { Ledger } from '../ledger/types';
import { formatReminderId } from './reminderIds';
import { BILL_REMINDER_HOUR, RECAP_HOUR } from './reminderTimes';

/** `timestamp` is in epoch milliseconds. `amountMinor` is the bill's amount or the day's spending. */
export type Reminder = { id: string; timestamp: number; amountMinor: number } & (
  { type: 'bill'; name: string } | { type: 'recap' }
);

export interface ReminderSchedule {
  /** The reminders to deliver, soonest first. One whose timestamp has passed is delivered at once. */
  pending: Reminder[];
  /** The delivered reminders that still apply, which stay in the notification list. */
  retainedIds: string[];
}

/** The most pending notifications that iOS keeps. */
const MAX_PENDING_COUNT = 64;
const RECAP_DAY_COUNT = 14;
const BILL_HORIZON_DAYS = 366;

/** The reminders of the unpaid occurrences that are due on `today` or later. */
function listBillReminders(ledger: Ledger, today: IsoDate): Reminder[] {
  return listUnpaidOccurrences(ledger, addDays(today, BILL_HORIZON_DAYS))
    .filter(({ dueDate }) => dueDate >= today)
    .map(({ bill, dueDate }) => ({
      type: 'bill',
      id: formatReminderId({ type: 'bill', billId: bill.id, date: dueDate }),
      timestamp: toLocalDate(addDays(dueDate, -1), BILL_REMINDER_HOUR).getTime(),
      name: bill.name,
      amountMinor: bill.amountMinor,
    }));
}

/** One recap a day from `today`, because a repeating notification cannot change its text. */
function listRecaps(ledger: Ledger, today: IsoDate, dayCount: number): Reminder[] {
  const days = listDays(ledger, today, addDays(today, dayCount - 1));
  return Array.from({ length: dayCount }, (_, dayOffset) => {
    const date = addDays(today, dayOffset);
    return {
      type: 'recap',
      id: formatReminderId({ type: 'recap', date }),
      timestamp: toLocalDate(date, RECAP_HOUR).getTime(),
      amountMinor: days.find(day => day.date === date)?.spendingMinor ?? 0,
    };
  });
}

/** Derives every reminder of this device at `now`, which is in epoch milliseconds. */
export function deriveReminderSchedule(
  ledger: Ledger,
  now: number,
  deliveredIds: ReadonlySet<string>,
): ReminderSchedule {
  const { billReminders, eveningRecap } = ledger.settings;
  const today = toIsoDate(now);
  const isAfterRecap = now >= toLocalDate(today, RECAP_HOUR).getTime();
  const reminders = [
    ...(billReminders ? listBillReminders(ledger, today) : []),
    ...(eveningRecap ? listRecaps(ledger, today, RECAP_DAY_COUNT + Number(isAfterRecap)) : []),
  ];

  // Past times are skipped, except that of a bill due tomorrow, whose text is still true.
  const isDeliverable = ({ type, timestamp }: Reminder): boolean =>
    timestamp > now || (type === 'bill' && toIsoDate(timestamp) === today);

  return {
    pending: reminders
      .filter(reminder => !deliveredIds.has(reminder.id) && isDeliverable(reminder))
      .sort((first, second) => first.timestamp - second.timestamp)
      .slice(0, MAX_PENDING_COUNT),
    retainedIds: reminders.map(({ id }) => id).filter(id => deliveredIds.has(id)),
  };
}
