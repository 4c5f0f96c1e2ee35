import { calculateEmergencyFund } from '../../../src/modules/figures/emergencyFund';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

test.each([
  ['is withheld after one small payment', [TODAY], 10_000_00, true],
  ['is shown when it is ten years or less', [TODAY], 400_00, false],
  ['is shown once payments span 90 days', ['2025-12-01', TODAY], 10_000_00, false],
])('the estimate of months to go %s', (_, dates, emergencyGoalMinor, expected) => {
  const account = createTestAccount({ emergencyGoalMinor });
  dates.forEach(date => account.savePayment(100_00, { date }));

  expect(calculateEmergencyFund(account.ledger, TODAY).isTooEarlyToEstimate).toBe(expected);
});
