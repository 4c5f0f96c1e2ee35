import { payBill } from '../../../src/modules/actions/billPayments';
import { updateSettings } from '../../../src/modules/actions/settings';
import { addDays } from '../../../src/modules/dates/days';
import { formatReminderId, parseReminderId } from '../../../src/modules/reminders/reminderIds';
import { deriveReminderSchedule } from '../../../src/modules/reminders/reminderSchedule';
import { createTestAccount, TODAY } from '../../support/createTestAccount';
import { restoreTimeZone, setTimeZone } from '../../support/setTimeZone';

const NOON = `${TODAY}T12:00`;

function createAccount(settings) {
  const account = createTestAccount();
  account.commit(updateSettings(account.ledger, settings));
  return account;
}

function deriveSchedule({ ledger }, localTime = NOON, deliveredIds = []) {
  return deriveReminderSchedule(ledger, Date.parse(localTime), new Set(deliveredIds));
}

const listIds = ({ pending }) => pending.map(({ id }) => id);

it('schedules nothing by default', () => {
  const account = createTestAccount();
  account.saveBill('2026-03-20', 'none');

  expect(deriveSchedule(account)).toEqual({ pending: [], retainedIds: [] });
});

describe('bill reminders', () => {
  let account;
  beforeEach(() => {
    account = createAccount({ billReminders: true });
  });

  it('schedules 09:00 on the day before the due date', () => {
    account.saveBill('2026-04-01', 'none');

    expect(deriveSchedule(account).pending).toEqual([
      {
        type: 'bill',
        id: 'bill:rent:2026-04-01',
        timestamp: Date.parse('2026-03-31T09:00'),
        name: 'Rent',
        amountMinor: 200_00,
      },
    ]);
  });

  it.each(['00:00', '08:59', '09:00', '23:59'])(
    'schedules a bill due tomorrow for 09:00 today at %s',
    time => {
      account.saveBill('2026-03-16', 'none');

      expect(deriveSchedule(account, `${TODAY}T${time}`).pending).toMatchObject([
        { timestamp: Date.parse(`${TODAY}T09:00`) },
      ]);
    },
  );

  it.each([TODAY, '2026-03-14'])('skips the past time of a bill due on %s', dueDate => {
    account.saveBill(dueDate, 'none');

    expect(deriveSchedule(account).pending).toEqual([]);
  });

  it('retains a delivered reminder without scheduling it again', () => {
    account.saveBill('2026-03-16', 'none');

    expect(deriveSchedule(account, NOON, ['bill:rent:2026-03-16'])).toEqual({
      pending: [],
      retainedIds: ['bill:rent:2026-03-16'],
    });
  });

  it('drops a delivered reminder once its bill is paid', () => {
    const bill = account.saveBill('2026-03-16', 'none');
    const payment = { amountMinor: 200_00, date: TODAY };
    account.commit(payBill(account.ledger, { bill, month: '2026-03' }, payment));

    expect(deriveSchedule(account, NOON, ['bill:rent:2026-03-16']).retainedIds).toEqual([]);
  });

  it('reminds again after the due date moves within its month', () => {
    account.saveBill('2026-03-20', 'none');

    expect(listIds(deriveSchedule(account, NOON, ['bill:rent:2026-03-16']))).toEqual([
      'bill:rent:2026-03-20',
    ]);
  });

  it('schedules later occurrences of a monthly bill on their anchor day', () => {
    account.saveBill('2026-03-31', 'monthly');

    expect(listIds(deriveSchedule(account)).slice(0, 3)).toEqual([
      'bill:rent:2026-03-31',
      'bill:rent:2026-04-30',
      'bill:rent:2026-05-31',
    ]);
  });
});

describe('evening recap', () => {
  it.each([
    ['19:59', '2026-03-15', '2026-03-28'],
    ['20:00', '2026-03-16', '2026-03-29'],
  ])('covers 14 days at %s, from %s to %s', (time, firstDate, lastDate) => {
    const { pending } = deriveSchedule(createAccount({ eveningRecap: true }), `${TODAY}T${time}`);

    expect(pending).toHaveLength(14);
    expect(pending[0].timestamp).toBe(Date.parse(`${firstDate}T20:00`));
    expect(pending[13].timestamp).toBe(Date.parse(`${lastDate}T20:00`));
  });

  it("sums only that day's expenses", () => {
    const account = createAccount({ eveningRecap: true });
    account.saveExpense(12_50);
    account.saveExpense(30_00);
    account.saveExpense(99_00, { date: '2026-03-14' });
    account.savePayment(500_00);
    account.saveRelease('tax', 100_00);

    expect(deriveSchedule(account).pending.slice(0, 2)).toMatchObject([
      { amountMinor: 42_50 },
      { amountMinor: 0 },
    ]);
  });
});

it('keeps the 64 soonest reminders', () => {
  const account = createAccount({ billReminders: true, eveningRecap: true });
  for (let dayOffset = 70; dayOffset > 0; dayOffset--)
    account.saveBill(addDays(TODAY, dayOffset), 'none', { id: `bill-${dayOffset}` });

  const ids = listIds(deriveSchedule(account));

  expect(ids).toHaveLength(64);
  expect(ids.slice(0, 2)).toEqual(['bill:bill-1:2026-03-16', 'recap:2026-03-15']);
  expect(ids.at(-1)).toBe('bill:bill-50:2026-05-04');
});

describe('time zones', () => {
  afterEach(restoreTimeZone);

  // The first three dates change the offset; Sao Paulo's had no midnight.
  it.each([
    ['America/New_York', '2026-03-08', '-04:00'],
    ['America/New_York', '2026-11-01', '-05:00'],
    ['America/Sao_Paulo', '2018-11-04', '-02:00'],
    ['Asia/Kolkata', '2028-02-29', '+05:30'],
    ['Pacific/Kiritimati', '2026-12-31', '+14:00'],
  ])('keeps 09:00 and 20:00 in %s on %s', (timeZone, date, offset) => {
    setTimeZone(timeZone);
    const account = createAccount({ billReminders: true, eveningRecap: true });
    account.saveBill(addDays(date, 1), 'none');

    const { pending } = deriveSchedule(account, `${addDays(date, -1)}T21:00`);

    expect(pending.slice(0, 2)).toMatchObject([
      { type: 'bill', timestamp: Date.parse(`${date}T09:00${offset}`) },
      { type: 'recap', timestamp: Date.parse(`${date}T20:00${offset}`) },
    ]);
  });
});

describe('reminder ids', () => {
  it.each([
    { type: 'bill', billId: '9b1deb4d-3b7d', date: TODAY },
    { type: 'recap', date: TODAY },
  ])('parses the id of a $type', subject => {
    expect(parseReminderId(formatReminderId(subject))).toEqual(subject);
  });

  it('ignores an unknown id', () => {
    expect(parseReminderId('offer:2026-03-15')).toBeUndefined();
  });
});
