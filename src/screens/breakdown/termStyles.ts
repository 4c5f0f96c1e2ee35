import type { IconName } from '../../components/primitives/Icon';
import type { TermId } from '../../modules/breakdown/ids';
import type { ColorName } from '../../theme/palette';

interface TermStyle {
  icon: IconName;
  iconColor: ColorName;
}

const INCOME: TermStyle = { icon: 'arrow-down-outline', iconColor: 'positive' };
const SPENDING: TermStyle = { icon: 'arrow-up-outline', iconColor: 'brandText' };
const BALANCE: TermStyle = { icon: 'wallet-outline', iconColor: 'brandText' };
const BILL: TermStyle = { icon: 'receipt-outline', iconColor: 'bill' };
const TAX: TermStyle = { icon: 'business-outline', iconColor: 'tax' };
const EMERGENCY: TermStyle = { icon: 'umbrella-outline', iconColor: 'emergency' };
const CORRECTION: TermStyle = { icon: 'swap-horizontal-outline', iconColor: 'foregroundMuted' };
const DURATION: TermStyle = { icon: 'calendar-outline', iconColor: 'foregroundMuted' };

export const TERM_STYLES: Record<TermId, TermStyle> = {
  safeToSpend: { icon: 'shield-checkmark-outline', iconColor: 'positive' },
  balance: BALANCE,
  billsDue: BILL,
  taxHeld: TAX,
  emergencyHeld: EMERGENCY,
  monthlyBurn: { icon: 'flame-outline', iconColor: 'brandText' },
  recentIncome: INCOME,
  openingBalance: BALANCE,
  payments: INCOME,
  expenses: SPENDING,
  bill: BILL,
  taxReserved: TAX,
  emergencyReserved: EMERGENCY,
  taxReleases: TAX,
  emergencyReleases: EMERGENCY,
  balanceAdjustments: CORRECTION,
  reserveDeposits: CORRECTION,
  reserveWithdrawals: CORRECTION,
  excludedPayments: CORRECTION,
  excludedExpenses: CORRECTION,
  reserveShortfall: CORRECTION,
  aboveGoal: CORRECTION,
  overspend: CORRECTION,
  emergencyGoal: { icon: 'flag-outline', iconColor: 'emergency' },
  emergencyShare: { icon: 'pie-chart-outline', iconColor: 'emergency' },
  windowDays: DURATION,
  windowMonths: DURATION,
  spendingDays: DURATION,
  projectionDays: DURATION,
  unreservedBalance: BALANCE,
  variableSpending: SPENDING,
  billExpenses: BILL,
  forecastPayments: INCOME,
  periodTakeHome: INCOME,
  meanTakeHome: INCOME,
  salaryBuffer: BALANCE,
  bufferFloor: CORRECTION,
  deficitMonths: DURATION,
  averageSpending: SPENDING,
  payment: INCOME,
  manualTax: TAX,
  smartTax: TAX,
  streamTax: TAX,
  exemptTax: TAX,
};
