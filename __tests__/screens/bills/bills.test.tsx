import { screen } from '@testing-library/react-native';
import { linkBillExpense, payBill } from '../../../src/modules/actions/billPayments';
import { openSegment } from '../../support/activityActions';
import { TODAY } from '../../support/createTestAccount';
import { renderApp } from '../../support/renderApp';
import {
  expectFigure,
  expectRow,
  pickDate,
  pressControl,
  typeText,
} from '../../support/userActions';

const RENT_TOGGLE = 'Paid: Rent, due March 20';

async function renderBills(seed, options = {}) {
  const environment = await renderApp({ seed, ...options });
  await openSegment('Bills');
  return environment;
}

function seedRent(account) {
  return account.saveBill('2026-03-20', 'monthly');
}

function seedPayment(account, bill, month) {
  account.commit(payBill(account.ledger, { bill, month }, { amountMinor: 200_00, date: TODAY }));
}

async function expectSafeToSpend(value) {
  await pressControl('Home', 'tab');
  expectFigure('Safe to Spend', value);
}

test('the total includes overdue bills and leaves out those after 30 days', async () => {
  await renderBills(account => {
    account.saveBill('2026-03-01', 'none', { id: 'gas', name: 'Gas', amountMinor: 30_00 });
    account.saveBill('2026-04-14', 'none', { id: 'gym', name: 'Gym', amountMinor: 45_00 });
    account.saveBill('2026-04-15', 'none');
  });

  expectFigure('Due in the next 30 days', '$75.00');
  expectRow(/Was due Mar 1/, '$30.00');
  expect(screen.getByRole('heading', { name: 'Later' })).toBeOnTheScreen();
});

test('paying a deducted bill shows its next month and leaves Safe to Spend unchanged', async () => {
  await renderBills(seedRent);

  await pressControl(RENT_TOGGLE, 'checkbox');
  await pressControl('Mark as paid');

  expect(screen.getByRole('checkbox', { name: RENT_TOGGLE })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Paid: Rent, due April 20' })).not.toBeChecked();
  await expectSafeToSpend('$800.00');
});

test('a payment with another amount, dated before the typed balance, can leave the balance alone', async () => {
  const { listServerRecords } = await renderBills(seedRent, { onboarding: { today: TODAY } });

  await pressControl(RENT_TOGGLE, 'checkbox');
  await typeText('Amount paid', '212,50');
  await pickDate('2026-03-10', 'Paid on');
  await pressControl('Mark as paid');
  await pressControl('Yes, leave my balance');

  expect(listServerRecords('entries')).toMatchObject([{ amountMinor: 212_50, date: '2026-03-10' }]);
  await expectSafeToSpend('$1,000.00');
});

test('"I already logged this" links the picked expense and logs nothing new', async () => {
  const { listServerRecords } = await renderBills(account => {
    seedRent(account);
    account.saveExpense(200_00, { note: 'Landlord' });
  });

  await pressControl(RENT_TOGGLE, 'checkbox');
  await pressControl('I already logged this', 'radio');
  await pressControl(/Landlord/);

  expect(listServerRecords('entries')).toMatchObject([{ note: 'Landlord', billId: 'rent' }]);
  await expectSafeToSpend('$800.00');
});

test('unmarking says that the generated expense will be deleted, then deletes it', async () => {
  const { listServerRecords } = await renderBills(account =>
    seedPayment(account, seedRent(account), '2026-03'),
  );

  await pressControl(RENT_TOGGLE, 'checkbox');
  expect(screen.getByText(/expense of \$200.00 .* will be deleted/)).toBeOnTheScreen();
  await pressControl('Mark as unpaid');

  expect(listServerRecords('entries')).toEqual([]);
});

test('unmarking says that a picked expense stays, then unlinks it', async () => {
  const { listServerRecords } = await renderBills(account => {
    const occurrence = { bill: seedRent(account), month: '2026-03' };
    const expense = account.saveExpense(200_00);
    account.commit(linkBillExpense(account.ledger, occurrence, expense.id));
  });

  await pressControl(RENT_TOGGLE, 'checkbox');
  expect(screen.getByText(/expense of \$200.00 stays/)).toBeOnTheScreen();
  await pressControl('Mark as unpaid');

  expect(listServerRecords('entries')).toMatchObject([{ billId: null }]);
});

test('editing a bill while it is due on February 28 keeps its anchor on day 31', async () => {
  await renderBills(account =>
    seedPayment(account, account.saveBill('2026-01-31', 'monthly'), '2026-01'),
  );

  await pressControl(/Was due Feb 28/);
  expectFigure('Next due date', 'Saturday, February 28');
  await typeText('Amount', '250');
  await pressControl('Save bill');

  expectRow(/March 31/, '$250.00');
});

test('moving a monthly bill back to a paid month warns of the unpaid months after it', async () => {
  await renderBills(account =>
    seedPayment(account, account.saveBill('2026-02-20', 'monthly'), '2026-02'),
  );
  await pressControl('In 5 days');

  await pickDate('2026-02-05', 'Next due date');

  expect(screen.getByText(/each unpaid month since then is overdue/)).toBeOnTheScreen();
});

test('deleting a bill asks first and keeps its expenses', async () => {
  const { listServerRecords } = await renderBills(account =>
    seedPayment(account, seedRent(account), '2026-03'),
  );
  await pressControl(/monthly/);

  await pressControl('Delete');
  expect(screen.getByText('Delete Rent?')).toBeOnTheScreen();
  await pressControl('Delete');

  expect(screen.getByText('No bills yet')).toBeOnTheScreen();
  expect(listServerRecords('entries')).toHaveLength(1);
});

test('a long overdue list is shown ten rows at a time', async () => {
  await renderBills(account => account.saveBill('2025-04-01', 'monthly'));
  expect(screen.getAllByText(/^Was due [^·]*$/)).toHaveLength(10);

  await pressControl('Show more');

  expect(screen.getAllByText(/^Was due [^·]*$/)).toHaveLength(12);
});
