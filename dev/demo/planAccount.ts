import { saveExpectedPayment } from '../../src/modules/actions/records';
import {
  completeOnboarding,
  setEmergencyGoal,
  updateSettings,
} from '../../src/modules/actions/settings';
import { saveStream } from '../../src/modules/actions/streams';
import { addDays } from '../../src/modules/dates/days';
import type { IsoDate } from '../../src/modules/dates/types';
import { BURN_WINDOW_DAYS, calculateMonthlyBurn } from '../../src/modules/figures/recentTotals';
import { calculateSafeToSpend } from '../../src/modules/figures/safeToSpend';
import type { Ledger } from '../../src/modules/ledger/types';
import { MAX_AMOUNT_MINOR } from '../../src/modules/records/limits';
import type { RecordWrite } from '../../src/modules/records/types';
import { calculateHeld } from '../../src/modules/reserves/held';
import { CURRENCY, roundToMultiple, type DemoEvent, type PlanContext } from './events';

const TARGET_RUNWAY_DAYS = 45;
const TARGET_FUND_FRACTION = 0.6;

/** The opening balance and the goal are provisional: `planFinalDay` sets them from the history. */
export function planOnboarding({ profile, startDate }: PlanContext): DemoEvent {
  return {
    date: startDate,
    buildWrites: ledger => [
      ...completeOnboarding({
        currency: CURRENCY,
        openingBalanceMinor: 0,
        taxRateBps: profile.taxRateBps,
        emergencyGoalMinor: MAX_AMOUNT_MINOR,
        emergencyShareBps: 1_000,
        today: startDate,
      }),
      ...profile.incomes.flatMap(({ stream }) => saveStream(ledger, stream)),
    ],
  };
}

function fitOpeningBalance(ledger: Ledger, today: IsoDate): RecordWrite[] {
  const dailyBurnMinor = calculateMonthlyBurn(ledger, today).result / BURN_WINDOW_DAYS;
  const missingMinor =
    dailyBurnMinor * TARGET_RUNWAY_DAYS - calculateSafeToSpend(ledger, today).safeToSpend.result;
  return updateSettings(ledger, { openingBalanceMinor: roundToMultiple(missingMinor, 5_000) });
}

function fitEmergencyGoal(ledger: Ledger, today: IsoDate): RecordWrite[] {
  const heldMinor = calculateHeld(ledger, 'emergency').result;
  const goalMinor = roundToMultiple(heldMinor / TARGET_FUND_FRACTION, 50_000);
  return setEmergencyGoal(ledger, { adjustmentId: 'goal-excess', goalMinor, today });
}

export function planFinalDay({ profile, today }: PlanContext): DemoEvent {
  return {
    date: today,
    buildWrites: ledger => [
      ...profile.expectedPayments.flatMap(({ daysUntilDue, ...fields }, index) =>
        saveExpectedPayment({
          ...fields,
          id: `invoice-${index}`,
          date: addDays(today, daysUntilDue),
        }),
      ),
      ...fitOpeningBalance(ledger, today),
      ...fitEmergencyGoal(ledger, today),
    ],
  };
}
