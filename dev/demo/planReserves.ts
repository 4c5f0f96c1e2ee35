import { reconcileBalance } from '../../src/modules/actions/adjustments';
import { saveRelease } from '../../src/modules/actions/releases';
import { addDays } from '../../src/modules/dates/days';
import { getDateInMonth, getMonth, listMonths } from '../../src/modules/dates/months';
import { calculateBalance } from '../../src/modules/figures/balance';
import { calculateHeld } from '../../src/modules/reserves/held';
import { roundToMultiple, type DemoEvent, type PlanContext } from './events';

/** The months of the US estimated tax deadlines, which are on day 15. */
const TAX_QUARTER_BY_MONTH: Partial<Record<string, string>> = {
  '04': 'Q1',
  '06': 'Q2',
  '09': 'Q3',
  '01': 'Q4',
};
const TAX_DEADLINE_DAY = 15;
const PAID_TAX_FRACTION = 0.85;

function planTaxPayments({ startDate, today }: PlanContext): DemoEvent[] {
  return listMonths(getMonth(today), 13).flatMap((month): DemoEvent[] => {
    const quarter = TAX_QUARTER_BY_MONTH[month.slice(-2)];
    const date = getDateInMonth(month, TAX_DEADLINE_DAY);
    if (!quarter || date < addDays(startDate, 30) || date > today) return [];
    const buildWrites: DemoEvent['buildWrites'] = ledger =>
      saveRelease(ledger, {
        id: `tax-${month}`,
        kind: 'tax',
        amountMinor: roundToMultiple(
          calculateHeld(ledger, 'tax').result * PAID_TAX_FRACTION,
          1_000,
        ),
        date,
        note: `${quarter} estimated tax`,
      });
    return [{ date, buildWrites }];
  });
}

/** Quarterly tax payments, one use of the emergency fund and one balance check. */
export function planReserves(context: PlanContext): DemoEvent[] {
  const emergencyDate = addDays(context.today, -72);
  const checkDate = addDays(context.today, -38);
  return [
    ...planTaxPayments(context),
    {
      date: emergencyDate,
      buildWrites: ledger =>
        saveRelease(ledger, {
          id: 'car-repair',
          kind: 'emergency',
          amountMinor: Math.round(64_000 * context.profile.spendingFactor),
          date: emergencyDate,
          note: 'Car repair',
        }),
    },
    {
      date: checkDate,
      buildWrites: ledger =>
        reconcileBalance(ledger, {
          id: 'balance-check',
          actualBalanceMinor: calculateBalance(ledger).result - 2_340,
          today: checkDate,
        }),
    },
  ];
}
