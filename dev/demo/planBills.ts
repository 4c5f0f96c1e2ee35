import { payBill } from '../../src/modules/actions/billPayments';
import { saveBill } from '../../src/modules/actions/bills';
import { addDays, getDayOfMonth } from '../../src/modules/dates/days';
import { getDateInMonth, getMonth, listMonths } from '../../src/modules/dates/months';
import type { DemoEvent, PlanContext } from './events';
import type { BillPattern } from './profiles';

function planBill({ startDate, today }: PlanContext, pattern: BillPattern): DemoEvent[] {
  const { schedule, ...fields } = pattern;
  const anchorDay =
    'dayOfMonth' in schedule
      ? schedule.dayOfMonth
      : getDayOfMonth(addDays(today, schedule.daysUntilDue));
  const pastDueDates = listMonths(getMonth(today), 13)
    .map(month => getDateInMonth(month, anchorDay))
    .filter(date => date >= startDate && date <= today);
  // The first due date sets the anchor day, so it cannot be one that a short month clamped.
  const dueDate = pastDueDates.find(date => getDayOfMonth(date) === anchorDay) ?? today;

  const payments = pastDueDates
    .filter(date => date >= dueDate)
    .map((date): DemoEvent => ({
      date,
      buildWrites: ledger =>
        ledger.bills
          .filter(bill => bill.id === pattern.id)
          .flatMap(bill =>
            payBill(
              ledger,
              { bill, month: getMonth(date) },
              { amountMinor: bill.amountMinor, date },
            ),
          ),
    }));
  return [
    {
      date: startDate,
      buildWrites: ledger => saveBill(ledger, { ...fields, dueDate, repeat: 'monthly' }),
    },
    ...payments,
  ];
}

/** Each monthly bill, paid on every due date up to today. */
export function planBills(context: PlanContext): DemoEvent[] {
  return context.profile.bills.flatMap(pattern => planBill(context, pattern));
}
