import { findHistoryStart, listCompleteMonths } from '../../../src/modules/reports/history';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

function listIncomeMonths({ ledger }) {
  const historyStart = findHistoryStart(ledger, TODAY, 'paymentCount');
  return listCompleteMonths(ledger, historyStart, '2026-03', 12).map(({ month }) => month);
}

describe('the complete months of income', () => {
  it.each([
    ['include the month of a start on the 1st', '2026-01-01', '2026-01-20', ['2026-01', '2026-02']],
    ['exclude the month of a later start', '2026-01-02', '2026-01-20', ['2026-02']],
    ['reach back to a backdated payment', TODAY, '2025-12-20', ['2026-01', '2026-02']],
    ['exclude the unused months before the first entry', '2025-06-10', '2026-02-20', ['2026-02']],
  ])('%s', (_, onboardingDate, paymentDate, expected) => {
    const account = createTestAccount({ today: onboardingDate });
    account.savePayment(100_00, { date: paymentDate });
    expect(listIncomeMonths(account)).toEqual(expected);
  });

  it('include months with only expenses before the first payment', () => {
    const account = createTestAccount({ today: '2025-12-20' });
    account.saveExpense(10_00, { date: '2025-12-21' });
    account.savePayment(100_00, { date: '2026-02-10' });
    expect(listIncomeMonths(account)).toEqual(['2026-01', '2026-02']);
  });

  it('do not reach back to a backdated expense', () => {
    const account = createTestAccount({ today: '2026-01-20' });
    account.saveExpense(10_00, { date: '2025-08-01' });
    expect(listIncomeMonths(account)).toEqual(['2026-02']);
  });

  it('are none without entries', () => {
    expect(listIncomeMonths(createTestAccount())).toEqual([]);
  });
});
