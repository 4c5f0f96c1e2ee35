import { deleteRecord } from '../../../src/modules/actions/records';
import { DEFAULT_SETTINGS } from '../../../src/modules/records/settings';
import {
  countEarlierTaxYears,
  findTaxYearStart,
  summarizeTaxYear,
} from '../../../src/modules/reports/taxYear';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

function listGroups(rows) {
  return rows.map(({ group, total }) => [group?.id, total.result]);
}

describe('findTaxYearStart', () => {
  it.each([
    ['USD', null, '2026-03', '2026-01'],
    ['INR', null, '2026-03', '2025-04'],
    ['INR', null, '2026-04', '2026-04'],
    ['INR', 1, '2026-03', '2026-01'],
    ['AUD', 7, '2026-03', '2025-07'],
  ])(
    'in %s with start month %s puts %s in the year from %s',
    (currency, taxYearStartMonth, month, expected) => {
      expect(findTaxYearStart({ ...DEFAULT_SETTINGS, currency, taxYearStartMonth }, month)).toBe(
        expected,
      );
    },
  );
});

describe('countEarlierTaxYears', () => {
  it.each([
    ['2026-01-01', 0],
    ['2025-01-01', 1],
    ['2024-12-31', 2],
  ])('with a first entry on %s is %d', (date, expected) => {
    const account = createTestAccount();
    account.savePayment(100_00, { date });
    expect(countEarlierTaxYears(account.ledger, TODAY)).toBe(expected);
  });

  it('reaches a year that has only a tax release', () => {
    const account = createTestAccount();
    account.saveRelease('tax', 10_00, '2025-06-01');
    expect(countEarlierTaxYears(account.ledger, TODAY)).toBe(1);
  });
});

describe('summarizeTaxYear', () => {
  it("includes the year's first and last day and nothing outside them", () => {
    const account = createTestAccount({ taxRateBps: 2_000 });
    for (const date of ['2024-03-31', '2024-04-01', '2025-03-31', '2025-04-01']) {
      account.savePayment(100_00, { date });
      account.saveExpense(30_00, { date });
      account.saveRelease('tax', 7_00, date);
    }
    expect(summarizeTaxYear(account.ledger, '2024-04')).toMatchObject({
      income: { result: 200_00 },
      spending: { result: 60_00 },
      leftOver: { result: 140_00 },
      taxReserved: { result: 40_00 },
      taxPaid: { result: 14_00 },
    });
  });

  it('does not count use of the emergency fund as tax paid', () => {
    const account = createTestAccount();
    account.saveRelease('emergency', 50_00);
    expect(summarizeTaxYear(account.ledger, '2026-01').taxPaid.result).toBe(0);
  });

  it('lists income by stream, largest first', () => {
    const account = createTestAccount();
    account.saveStream('studio');
    account.savePayment(150_00);
    account.savePayment(100_00, { streamId: 'studio', date: '2026-01-05' });
    account.savePayment(100_00, { streamId: 'studio' });
    expect(listGroups(summarizeTaxYear(account.ledger, '2026-01').incomeByStream)).toEqual([
      ['studio', 200_00],
      [undefined, 150_00],
    ]);
  });

  it('merges a deleted category into the uncategorised expenses', () => {
    const account = createTestAccount();
    account.saveExpense(10_00, { categoryId: 'health' });
    account.saveExpense(5_00);
    account.commit(deleteRecord('categories', 'health'));
    const { spendingByCategory } = summarizeTaxYear(account.ledger, '2026-01');
    expect(listGroups(spendingByCategory)).toEqual([[undefined, 15_00]]);
  });
});
