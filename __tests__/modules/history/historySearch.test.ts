import { createI18n } from '../../../src/i18n/createI18n';
import { createSearchNames } from '../../../src/i18n/searchNames';
import { deleteRecord } from '../../../src/modules/actions/records';
import { createHistoryMatcher } from '../../../src/modules/history/historyMatcher';
import { buildHistoryPage } from '../../../src/modules/history/historyPage';
import { createHistorySearch } from '../../../src/modules/history/historySearch';
import { UNASSIGNED_KEY } from '../../../src/modules/ledger/types';
import { runSlicedTask } from '../../../src/store/account/runSlicedTask';
import { createTestAccount } from '../../support/createTestAccount';

const { t } = createI18n('en');

function createAccount() {
  const account = createTestAccount();
  account.saveStream('studio', { name: 'Estúdio' });
  account.savePayment(500_00, { id: 'invoice', streamId: 'studio', date: '2026-03-10' });
  account.savePayment(50_00, { id: 'gift', date: '2026-03-09' });
  account.saveExpense(12_50, {
    id: 'taxi',
    categoryId: 'transport',
    note: 'Taxi',
    date: '2026-02-10',
  });
  account.saveExpense(30_00, { id: 'film', categoryId: 'leisure', date: '2026-01-10' });
  account.saveRelease('tax', 100_00, '2026-01-05');
  return account;
}

function createSearch(ledger, { query = '', startDate = '0000-01-01', ...filter }) {
  const names = createSearchNames(ledger, t);
  return createHistorySearch(
    createHistoryMatcher(query, { type: 'all', ...filter }, names, 'USD'),
    startDate,
  );
}

async function listMatches(ledger, criteria) {
  const result = await runSlicedTask(createSearch(ledger, criteria)(ledger));
  return buildHistoryPage(result, result.startDate, 40)
    .items.filter(({ type }) => type !== 'day')
    .map(({ type, key }) => (type === 'entry' ? key : type));
}

test.each([
  [{ query: 'estudio' }, ['invoice']],
  [{ query: 'transp' }, ['taxi']],
  [{ query: 'tax' }, ['taxi', 'release']],
  [{ query: '100' }, ['release']],
  [{ query: 'tax', type: 'expense' }, ['taxi']],
  [{ type: 'payment' }, ['invoice', 'gift']],
  [{ type: 'payment', groupKey: 'studio' }, ['invoice']],
  [{ type: 'payment', groupKey: UNASSIGNED_KEY }, ['gift']],
  [{ type: 'expense', groupKey: 'leisure' }, ['film']],
  [{ type: 'nonEntry' }, ['release']],
])('%j finds %j', async (criteria, expected) => {
  expect(await listMatches(createAccount().ledger, criteria)).toEqual(expected);
});

test('an expense whose category was deleted is found as uncategorised', async () => {
  const account = createAccount();
  account.commit(deleteRecord('categories', 'leisure'));

  const filter = { type: 'expense', groupKey: UNASSIGNED_KEY };
  expect(await listMatches(account.ledger, filter)).toEqual(['film']);
});

test('the count and totals leave out records before startDate', async () => {
  const { ledger } = createAccount();

  const result = await runSlicedTask(createSearch(ledger, { startDate: '2026-01-11' })(ledger));

  expect(result).toMatchObject({ matchCount: 3, incomeMinor: 550_00, outflowMinor: 12_50 });
});

test('a rerun after an edit reads only the entries of the changed month', async () => {
  const account = createAccount();
  const searchHistory = createSearch(account.ledger, { query: 'taxi' });
  await runSlicedTask(searchHistory(account.ledger));
  account.saveExpense(30_00, { id: 'film', note: 'Taxi home', date: '2026-01-10' });
  const getEntry = jest.fn(account.ledger.getEntry);

  const result = await runSlicedTask(searchHistory({ ...account.ledger, getEntry }));

  expect(result.matchCount).toBe(2);
  expect(getEntry.mock.calls).toEqual([['film']]);
});

test('a partial result lists only the months scanned so far', () => {
  const { ledger } = createAccount();

  const partialResult = [...createSearch(ledger, { query: 'tax' })(ledger)].at(-1);

  expect(partialResult.progress).toBeCloseTo(2 / 3);
  expect(buildHistoryPage(partialResult, partialResult.startDate, 40).items).toMatchObject([
    { type: 'day' },
    { key: 'taxi' },
  ]);
});
