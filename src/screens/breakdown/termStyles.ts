import type { TermId } from '../../modules/breakdown/ids';
import type { RecordStyle } from '../../theme/recordStyles';
import { RESERVE_STYLES } from '../../theme/reserveStyles';

const { balance: BALANCE, tax: TAX, emergency: EMERGENCY } = RESERVE_STYLES;
const INCOME: RecordStyle = { icon: 'arrow-down-outline', iconColor: 'positive' };
const SPENDING: RecordStyle = { icon: 'arrow-up-outline', iconColor: 'brandText' };
const BILL: RecordStyle = { icon: 'receipt-outline', iconColor: 'bill' };
const CORRECTION: RecordStyle = { icon: 'swap-horizontal-outline', iconColor: 'foregroundMuted' };
const DURATION: RecordStyle = { icon: 'calendar-outline', iconColor: 'foregroundMuted' };

export const TERM_STYLES: Record<TermId, RecordStyle> = {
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
