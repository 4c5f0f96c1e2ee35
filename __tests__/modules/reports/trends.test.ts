import { calculateTrend, compareCategorySpending } from '../../../src/modules/reports/trends';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

function listComparisons({ ledger }, month = '2026-03') {
  return compareCategorySpending(ledger, TODAY, month).map(
    ({ category, spentMinor, averageMinor }) => [category?.id, spentMinor, averageMinor],
  );
}

describe('calculateTrend', () => {
  it.each([
    [TODAY, 3],
    ['2025-08-31', 8],
    ['2020-01-01', 24],
  ])('with a first entry on %s covers %d months', (date, monthCount) => {
    const account = createTestAccount();
    account.savePayment(100_00, { date });
    expect(calculateTrend(account.ledger, TODAY)).toHaveLength(monthCount);
  });
});

describe('compareCategorySpending', () => {
  it('averages the complete months before, leaving out a partial first month', () => {
    const account = createTestAccount({ today: '2025-12-20' });
    account.saveExpense(5_00, { date: '2025-12-21', categoryId: 'groceries' });
    account.saveExpense(300_00, { date: '2026-01-10', categoryId: 'groceries' });
    account.saveExpense(180_00, { categoryId: 'groceries' });
    expect(listComparisons(account)).toEqual([['groceries', 180_00, 150_00]]);
  });

  it('averages at most six months', () => {
    const account = createTestAccount();
    account.saveExpense(900_00, { date: '2025-08-10', categoryId: 'health' });
    account.saveExpense(60_00, { date: '2025-09-10', categoryId: 'health' });
    expect(listComparisons(account)).toEqual([['health', 0, 10_00]]);
  });

  it('has no average without a complete earlier month', () => {
    const account = createTestAccount();
    account.saveExpense(20_00, { categoryId: 'health' });
    expect(listComparisons(account)).toEqual([['health', 20_00, null]]);
  });

  it('compares a past month with the months before it', () => {
    const account = createTestAccount();
    account.saveExpense(10_00, { date: '2026-01-10', categoryId: 'work' });
    account.saveExpense(30_00, { date: '2026-02-10', categoryId: 'work' });
    account.saveExpense(70_00, { categoryId: 'work' });
    expect(listComparisons(account, '2026-02')).toEqual([['work', 30_00, 10_00]]);
  });
});
