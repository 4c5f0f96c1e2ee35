import Papa from 'papaparse';
import { createI18n } from '../../../src/i18n/createI18n';
import { createCsvLabels } from '../../../src/i18n/csvLabels';
import { generateCsv } from '../../../src/modules/export/generateCsv';
import { runSlicedTask } from '../../../src/store/account/runSlicedTask';
import { createTestAccount } from '../../support/createTestAccount';

const labels = createCsvLabels(createI18n('en').t);

const exportCsv = ({ ledger }, localeTag = 'en-US') =>
  runSlicedTask(generateCsv(ledger, labels, localeTag));

const exportRows = async account => Papa.parse(await exportCsv(account), { header: true }).data;

test('every record is one row, earliest first', async () => {
  const account = createTestAccount({ taxRateBps: 2_000, emergencyGoalMinor: 500_00 });
  account.saveStream('studio', { name: 'Estúdio' });
  account.savePayment(140_00, { streamId: 'studio', hoursHundredths: 350, date: '2025-02-01' });
  account.saveExpense(12_50, { categoryId: 'transport', note: 'Bus', date: '2026-03-01' });
  account.saveExpense(5, { date: '2024-12-31', isAlreadyInBalance: true });
  account.saveRelease('tax', 20_00, '2025-06-15');
  account.commit([
    {
      collection: 'adjustments',
      id: 'a',
      fields: { target: 'balance', amountMinor: -3_00, date: '2026-03-02' },
    },
    {
      collection: 'adjustments',
      id: 'b',
      fields: { target: 'emergency', amountMinor: 9_00, date: '2026-03-03' },
    },
  ]);

  expect((await exportCsv(account)).split('\r\n')).toEqual([
    '\ufeffDate,Type,Amount,Currency,"Stream","Category","Note",Hours,Tax set-aside,Emergency fund,Already in balance',
    '2024-12-31,Expense,-0.05,USD,,"Uncategorised","",,,,Yes',
    '2025-01-01,Opening balance,1000.00,USD,,,,,,,',
    '2025-02-01,Payment,140.00,USD,"Estúdio",,"",3.50,28.00,14.00,',
    '2025-06-15,Tax paid,-20.00,USD,,,"",,-20.00,,',
    '2026-03-01,Expense,-12.50,USD,,"Transport","Bus",,,,',
    '2026-03-02,Balance check,-3.00,USD,,,,,,,',
    '2026-03-03,Emergency fund adjusted,,USD,,,,,,9.00,',
  ]);
});

test('a locale with a decimal comma gets that mark and semicolons', async () => {
  const account = createTestAccount();
  account.saveExpense(999_999_999_99);

  expect(await exportCsv(account, 'pt-BR')).toContain('2026-03-15;Expense;-999999999,99;USD;');
});

test.each(['=1+1', '+55 11 5555', '-1.50', '007', '1/2', '@SUM(A1)', '=1+1\nsecond line'])(
  'the note %j is escaped so that it stays text',
  async note => {
    const account = createTestAccount();
    account.saveExpense(1_00, { note });

    expect((await exportRows(account)).at(-1).Note).toBe(`'${note}`);
  },
);

test('stream and category names are escaped like notes', async () => {
  const account = createTestAccount();
  account.saveStream('studio', { name: '=A1' });
  account.commit([
    {
      collection: 'categories',
      id: 'work',
      fields: { name: '@home', icon: 'home', color: 'blue' },
    },
  ]);
  account.savePayment(1_00, { streamId: 'studio' });
  account.saveExpense(1_00, { categoryId: 'work' });

  expect((await exportRows(account)).slice(1)).toMatchObject([
    { Stream: "'=A1" },
    { Category: "'@home" },
  ]);
});

test('quotes, delimiters and line breaks in a note survive', async () => {
  const account = createTestAccount();
  const note = 'Café "Sol", chai;\nचाय 🍵';
  account.saveExpense(1_00, { note });

  expect((await exportRows(account)).at(-1).Note).toBe(note);
});

test('a day with more entries than one batch is exported whole, in the order of entry', async () => {
  const account = createTestAccount();
  const notes = Array.from({ length: 45 }, (_, index) => `note ${index}`);
  notes.forEach(note => account.saveExpense(1_00, { note }));

  expect((await exportRows(account)).slice(1).map(row => row.Note)).toEqual(notes);
});
