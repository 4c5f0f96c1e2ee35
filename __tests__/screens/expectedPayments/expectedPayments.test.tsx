import { act, screen } from '@testing-library/react-native';
import { saveExpectedPayment } from '../../../src/modules/actions/records';
import { setStreamArchived } from '../../../src/modules/actions/streams';
import { openSegment } from '../../support/activityActions';
import { createEnvironment, EMAIL, launchApp, renderApp } from '../../support/renderApp';
import {
  expectFigure,
  expectRow,
  pickDate,
  pressControl,
  typeText,
} from '../../support/userActions';

function seedLateInvoice(account) {
  account.saveStream('Studio');
  account.commit(
    saveExpectedPayment({
      id: 'invoice',
      amountMinor: 500_00,
      date: '2026-03-12',
      streamId: 'Studio',
      note: 'Invoice 42',
    }),
  );
}

async function logArrival() {
  await openSegment('Streams');
  await pressControl('It arrived: Studio, $500.00');
  await pressControl('Save payment');
}

test('an expected payment without a stream is listed and does not count in Safe to Spend', async () => {
  await renderApp();
  await openSegment('Streams');

  await pressControl('Add an expected payment');
  await typeText('Amount', '1.234,50');
  await pickDate('2026-03-25', 'Expected on');
  await pressControl('Save expected payment');

  expectRow(/Expected Mar 25/, '$1,234.50');
  await pressControl('Home', 'tab');
  expectFigure('Safe to Spend', '$1,000.00');
});

test('a late payment is shown and edited on its stream', async () => {
  await renderApp({ seed: seedLateInvoice });
  await openSegment('Streams');
  await pressControl('No payments yet');

  await pressControl(/3 days late/);
  await pickDate('2026-03-15', 'Expected on');
  await pressControl('Save expected payment');

  expectRow(/Expected today/, 'Invoice 42', '$500.00');
});

test('deleting an expected payment asks first', async () => {
  const { listServerRecords } = await renderApp({ seed: seedLateInvoice });
  await openSegment('Streams');
  await pressControl(/3 days late/);

  await pressControl('Delete');
  expect(screen.getByText('Delete Studio, $500.00?')).toBeOnTheScreen();
  await pressControl('Delete');

  expect(listServerRecords('expectedPayments')).toEqual([]);
});

test('"It arrived" on two devices yields one payment', async () => {
  const firstDevice = await renderApp({ seed: seedLateInvoice });
  act(() => firstDevice.device.network.setOnline(false));
  await logArrival();
  screen.unmount();

  const secondDevice = createEnvironment({ server: firstDevice.server });
  secondDevice.auth.signInAs(EMAIL);
  await launchApp(secondDevice);
  await logArrival();
  screen.unmount();

  firstDevice.device.network.setOnline(true);
  await launchApp(firstDevice);

  expectFigure('Safe to Spend', '$1,500.00');
  expect(firstDevice.listServerRecords('entries')).toMatchObject([
    { type: 'payment', amountMinor: 500_00, streamId: 'Studio', note: 'Invoice 42' },
  ]);
  await openSegment('Streams');
  expect(screen.queryByText('It arrived')).toBeNull();
});

test('"It arrived" keeps an archived stream and its tax rate', async () => {
  const { listServerRecords } = await renderApp({
    seed(account) {
      seedLateInvoice(account);
      account.commit(setStreamArchived(account.saveStream('Studio', { taxRateBps: 3_000 }), true));
    },
  });

  await logArrival();

  expect(listServerRecords('entries')).toMatchObject([
    { streamId: 'Studio', taxReservedMinor: 150_00 },
  ]);
});

async function logPartialArrival(answer) {
  await renderApp({ seed: seedLateInvoice });
  await openSegment('Streams');
  await pressControl('It arrived: Studio, $500.00');
  await typeText('Amount', '200');
  await pressControl('Save payment');
  await pressControl(answer);
}

test('the rest of a part payment stays expected', async () => {
  await logPartialArrival('Yes, keep waiting for it');

  expect(screen.getAllByLabelText(/^It arrived/)).toEqual([
    screen.getByLabelText('It arrived: Studio, $300.00'),
  ]);
});

test('a smaller payment can settle an expected payment', async () => {
  await logPartialArrival('No, that is all of it');

  expect(screen.queryByText('It arrived')).toBeNull();
});
