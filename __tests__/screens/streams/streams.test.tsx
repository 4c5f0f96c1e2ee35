import { screen } from '@testing-library/react-native';
import { setStreamArchived } from '../../../src/modules/actions/streams';
import { openSegment, reconnectDevice } from '../../support/activityActions';
import { renderApp } from '../../support/renderApp';
import {
  expectFigure,
  expectRow,
  openEntryForm,
  pressControl,
  typeText,
} from '../../support/userActions';

async function renderStreams(seed) {
  const environment = await renderApp({ seed });
  await openSegment('Streams');
  return environment;
}

function expectPaywall() {
  expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
}

function seedThreeStreams(account) {
  return ['Deliveries', 'Tutoring', 'Prints'].map(name => account.saveStream(name));
}

test('a free stream shows this month and the two before', async () => {
  await renderStreams(account => {
    account.saveStream('Tutoring');
    account.savePayment(900_00, { streamId: 'Tutoring', date: '2025-12-31' });
    account.savePayment(80_00, { streamId: 'Tutoring', date: '2026-01-01' });
    account.savePayment(140_00, { streamId: 'Tutoring', date: '2026-03-02' });
  });
  expectRow(/Tutoring/, 'Last paid Mar 2', '$140.00');
  expectFigure('Payments by month', 'January $80.00, February $0.00, March $140.00');

  await pressControl(/Tutoring/);

  expectFigure('Last 3 months', '$220.00');
  expectFigure('January 2026', '$80.00');
  expect(screen.queryByText('December 2025')).toBeNull();
});

test('a stream created from the entry form is selected, and the typed amount stays', async () => {
  const { readLedger, listServerRecords } = await renderApp();
  await openEntryForm('payment');
  await typeText('Amount', '500');

  await pressControl('New stream');
  await typeText('Name', 'Prints');
  await typeText('Own tax rate (optional)', '30');
  await pressControl('Save stream');
  await pressControl('Save payment');

  expect(listServerRecords('entries')).toMatchObject([
    { amountMinor: 500_00, taxReservedMinor: 150_00, streamId: readLedger().streams[0].id },
  ]);
});

test('a duplicate name gets a message at its field', async () => {
  await renderStreams(account => account.saveStream('Tutoring'));
  await pressControl('Add a stream');

  await typeText('Name', ' tutoring ');
  await pressControl('Save stream');

  expect(screen.getByText('You already have one with this name.')).toBeOnTheScreen();
});

test('saving opens the Paywall when another device took the last slot meanwhile', async () => {
  const environment = await renderStreams(account => account.saveStream('Tutoring'));
  const { server, uid, readLedger } = environment;
  await pressControl('Add a stream');
  await typeText('Name', 'Prints');
  server.putDocument(uid, 'streams', 'other', { ...readLedger().streams[0], id: 'other' });
  await reconnectDevice(environment);

  await pressControl('Save stream');

  expectPaywall();
  expect(readLedger().streams.map(({ name }) => name)).not.toContain('Prints');
});

test('a stream over the limit cannot be edited or take a payment', async () => {
  await renderStreams(seedThreeStreams);

  await pressControl(/Read-only/);

  expect(screen.getByText(/keeps your two oldest streams open/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit stream' })).toBeNull();
  await pressControl('Log a payment');
  expectPaywall();
});

test('archiving a stream frees its slot for a read-only one', async () => {
  await renderStreams(seedThreeStreams);

  await pressControl(/Deliveries/);
  await pressControl(/Archive stream/);
  await pressControl('Archive');

  expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  expect(screen.queryByText(/Read-only/)).toBeNull();
});

test.each([
  { activeNames: ['Tutoring'], isArchived: false },
  { activeNames: ['Tutoring', 'Deliveries'], isArchived: true },
])('restoring beside $activeNames leaves isArchived $isArchived', async testCase => {
  const { readLedger } = await renderStreams(account => {
    account.commit(setStreamArchived(account.saveStream('Prints'), true));
    testCase.activeNames.forEach(name => account.saveStream(name));
  });

  await pressControl(/Prints/);
  await pressControl('Restore stream');

  expect(readLedger().streams[0].isArchived).toBe(testCase.isArchived);
});

test('a stream without payments is deleted after a confirmation', async () => {
  const { readLedger } = await renderStreams(account => account.saveStream('Prints'));
  await pressControl(/Prints/);

  await pressControl(/Delete stream/);
  expect(readLedger().streams).toHaveLength(1);
  await pressControl('Delete');

  expect(readLedger().streams).toEqual([]);
  expect(screen.getByText('Where does your money come from?')).toBeOnTheScreen();
});

test('a stream whose only payment is hidden cannot be deleted', async () => {
  await renderStreams(account => {
    account.saveStream('Prints');
    account.savePayment(50_00, { streamId: 'Prints', date: '2025-06-01' });
  });

  await pressControl(/Prints/);

  expect(screen.getByText(/older than 90 days/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete stream')).toBeNull();
});

test('the detail screen says so when a sync deletes its stream', async () => {
  const environment = await renderStreams(account => account.saveStream('Prints'));
  const [stream] = environment.readLedger().streams;
  await pressControl(/Prints/);

  const deletedAt = stream.updatedAt + 1;
  const tombstone = { ...stream, updatedAt: deletedAt, deletedAt };
  environment.server.putDocument(environment.uid, 'streams', stream.id, tombstone);
  await reconnectDevice(environment);

  expect(screen.getByText('This stream is gone')).toBeOnTheScreen();
});

test('"See all" on a stream lists only its payments in Entries', async () => {
  await renderStreams(account => {
    account.saveStream('Studio');
    account.savePayment(500_00, { streamId: 'Studio' });
    account.savePayment(70_00);
  });
  await pressControl(/Last paid/);

  await pressControl('See all');

  expect(screen.getByLabelText('Remove the filter Studio')).toBeOnTheScreen();
  expect(screen.getByText('1 match')).toBeOnTheScreen();
});
