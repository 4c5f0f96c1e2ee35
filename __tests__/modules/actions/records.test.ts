import { deleteRecord, saveExpectedPayment } from '../../../src/modules/actions/records';
import { updateSettings } from '../../../src/modules/actions/settings';
import { deleteStream, setStreamArchived } from '../../../src/modules/actions/streams';
import {
  getArrivalEntryId,
  listOutstandingPayments,
} from '../../../src/modules/ledger/expectedPayments';
import {
  findCategory,
  listEntriesOnDate,
  listLatestEntries,
} from '../../../src/modules/ledger/lookups';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

describe('settings and categories', () => {
  it('creates eight unnamed default categories at onboarding', () => {
    expect(createTestAccount().ledger.categories.map(({ name }) => name)).toEqual(
      Array(8).fill(null),
    );
  });

  it('writes only the settings that changed', () => {
    expect(
      updateSettings(createTestAccount().ledger, { currency: 'USD', taxRateBps: 500 }),
    ).toEqual([{ collection: 'settings', id: 'taxRateBps', fields: { value: 500 } }]);
  });

  it('keeps face value when the currency changes', () => {
    const account = createTestAccount({ currency: 'BRL', openingBalanceMinor: 100_00 });
    account.commit(updateSettings(account.ledger, { currency: 'JPY' }));
    expect(account.getFigures().balance.result).toBe(100_00);
  });

  it('resolves a deleted category on read', () => {
    const account = createTestAccount();
    const expense = account.saveExpense(5_00, { categoryId: 'groceries' });
    account.commit(deleteRecord('categories', 'groceries'));
    expect(account.ledger.getEntry(expense.id)).toEqual(expense);
    expect(findCategory(account.ledger, expense.categoryId)).toBeUndefined();
  });
});

describe('streams', () => {
  it('deletes a stream without payments', () => {
    const account = createTestAccount();
    const stream = account.saveStream('studio');
    account.commit(deleteStream(account.ledger, stream));
    expect(account.ledger.streams).toEqual([]);
  });

  it('archives a stream with payments instead of deleting it', () => {
    const account = createTestAccount();
    const stream = account.saveStream('studio');
    account.savePayment(5_00, { streamId: 'studio' });
    account.commit(deleteStream(account.ledger, stream));
    expect(account.ledger.streams).toMatchObject([{ isArchived: true }]);
  });

  it('keeps a stream archived when it is edited', () => {
    const account = createTestAccount();
    account.commit(setStreamArchived(account.saveStream('studio'), true));
    expect(account.saveStream('studio', { name: 'Studio' }).isArchived).toBe(true);
  });
});

describe('entries', () => {
  it('yields one record with the same reserves when saved twice', () => {
    const account = createTestAccount({ taxRateBps: 2_000, emergencyGoalMinor: 50_00 });
    const payment = account.savePayment(500_00, { id: 'payment' });
    account.savePayment(500_00, { id: 'payment' });
    expect(listEntriesOnDate(account.ledger, TODAY)).toEqual([payment]);
  });

  it.each([
    ['2026-01-01', 2, ['march', 'february']],
    ['2026-02-11', 5, ['march']],
  ])('lists the latest from %s, at most %d', (startDate, limit, expectedIds) => {
    const account = createTestAccount();
    account.saveExpense(1, { id: 'march' });
    account.saveExpense(1, { id: 'january', date: '2026-01-10' });
    account.saveExpense(1, { id: 'february', date: '2026-02-10' });
    expect(listLatestEntries(account.ledger, { startDate, limit }).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});

describe('expected payments', () => {
  function createOwedAccount() {
    const account = createTestAccount();
    account.commit(
      saveExpectedPayment({
        id: 'invoice',
        amountMinor: 700_00,
        date: TODAY,
        streamId: null,
        note: '',
      }),
    );
    return account;
  }

  it('does not count in Safe to Spend', () => {
    expect(createOwedAccount().getFigures().safeToSpend.result).toBe(1_000_00);
  });

  it.each([
    [TODAY, false],
    ['2026-03-16', true],
  ])('on %s has isLate %p', (today, isLate) => {
    expect(listOutstandingPayments(createOwedAccount().ledger, today)).toMatchObject([{ isLate }]);
  });

  it('stops being pending while its arrival entry is live', () => {
    const account = createOwedAccount();
    const { id } = account.savePayment(700_00, { id: getArrivalEntryId('invoice') });
    expect(listOutstandingPayments(account.ledger, TODAY)).toHaveLength(0);
    account.commit(deleteRecord('entries', id));
    expect(listOutstandingPayments(account.ledger, TODAY)).toHaveLength(1);
  });
});
