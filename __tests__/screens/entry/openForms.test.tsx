import { screen } from '@testing-library/react-native';
import { updateSettings } from '../../../src/modules/actions/settings';
import { openSegment, reconnectDevice } from '../../support/activityActions';
import { TODAY } from '../../support/createTestAccount';
import { flushAsyncWork, renderApp } from '../../support/renderApp';
import { openEntryForm, pressControl, typeText } from '../../support/userActions';

const BEFORE_MIDNIGHT = `${TODAY}T23:59:50`;

/** Changes the only record of `collection` as another device would, and syncs. */
async function editRemotely(environment, collection, changes) {
  const [record] = environment.listServerRecords(collection);
  const updatedAt = record.updatedAt + 1;
  environment.server.putDocument(environment.uid, collection, record.id, {
    ...record,
    ...changes,
    updatedAt,
  });
  await reconnectDevice(environment);
}

/** Opens a payment of 500 that was saved at 20% tax, before the rate became 30%. */
async function openStoredPayment() {
  const environment = await renderApp({
    onboarding: { taxRateBps: 2_000 },
    seed(account) {
      account.savePayment(500_00, { note: 'Logo' });
      account.commit(updateSettings(account.ledger, { taxRateBps: 3_000 }));
    },
  });
  await pressControl(/Logo/);
  return environment;
}

test('an empty form left open past midnight saves on the new day', async () => {
  const { listServerRecords } = await renderApp({ now: BEFORE_MIDNIGHT });
  await openEntryForm('payment');

  await flushAsyncWork(15_000);
  await typeText('Amount', '12');
  await pressControl('Save payment');

  expect(listServerRecords('entries')).toMatchObject([{ date: '2026-03-16' }]);
});

test('an amount typed before midnight keeps its day', async () => {
  const { listServerRecords } = await renderApp({ now: BEFORE_MIDNIGHT });
  await openEntryForm();
  await typeText('Amount', '12');

  await flushAsyncWork(15_000);
  await pressControl('Save expense');

  expect(listServerRecords('entries')).toMatchObject([{ date: TODAY }]);
});

test('editing a note keeps the amount that another device changed meanwhile', async () => {
  const environment = await openStoredPayment();
  await typeText('Note', 'Logo, final');

  await editRemotely(environment, 'entries', { amountMinor: 600_00 });
  await pressControl('Save payment');

  expect(environment.listServerRecords('entries')).toMatchObject([
    { amountMinor: 600_00, note: 'Logo, final' },
  ]);
});

test('renaming a bill keeps the amount that another device changed meanwhile', async () => {
  const environment = await renderApp({ seed: account => account.saveBill('2026-03-20', 'none') });
  await openSegment('Bills');
  await pressControl(/In 5 days/);
  await typeText('Name', 'Studio rent');

  await editRemotely(environment, 'bills', { amountMinor: 250_00 });
  await pressControl('Save bill');

  expect(environment.listServerRecords('bills')).toMatchObject([
    { amountMinor: 250_00, name: 'Studio rent' },
  ]);
});

test('saving a payment that another device deleted asks, then restores it at its own rate', async () => {
  const environment = await openStoredPayment();
  await typeText('Amount', '600');
  await editRemotely(environment, 'entries', { deletedAt: Date.now() });

  await pressControl('Save payment');
  expect(screen.getByText('Deleted on another device')).toBeOnTheScreen();
  await pressControl('Save and bring it back');

  expect(environment.listServerRecords('entries')).toMatchObject([{ taxReservedMinor: 120_00 }]);
});
