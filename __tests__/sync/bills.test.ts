import { payBill, unmarkBillPaid } from '../../src/modules/actions/billPayments';
import { saveBill } from '../../src/modules/actions/bills';
import { listOccurrences, listUnpaidOccurrences } from '../../src/modules/bills/occurrences';
import type { Bill } from '../../src/modules/records/types';
import { createTestAccount, syncInOrder, type TestDevice } from './createTestAccount';

const RENT = {
  id: 'rent',
  name: 'Rent',
  amountMinor: 20_000,
  dueDate: '2026-03-20',
  repeat: 'monthly',
  categoryId: null,
} as const;

function getOccurrenceKey({ store }: TestDevice) {
  return { bill: store.getLedger().bills[0] as Bill, month: '2026-03' };
}

function payRent(device: TestDevice) {
  const input = { amountMinor: 20_000, date: '2026-03-15' };
  device.commit(payBill(device.store.getLedger(), getOccurrenceKey(device), input));
}

function unmarkRent(device: TestDevice) {
  device.commit(unmarkBillPaid(device.store.getLedger(), getOccurrenceKey(device)));
}

function expectPaidOnce({ store }: TestDevice) {
  expect(store.getLedger().getBillPayments('rent').get('2026-03')).toHaveLength(1);
  expect(store.getLedger().months).toMatchObject([{ spendingMinor: 20_000 }]);
}

async function createSharedBill() {
  const { phone, tablet } = createTestAccount();
  phone.commit(saveBill(phone.store.getLedger(), RENT));
  await syncInOrder(phone, tablet);
  return { phone, tablet };
}

test('a stale device paying a bill that was already paid yields one expense', async () => {
  const { phone, tablet } = await createSharedBill();
  payRent(phone);
  await phone.sync();
  tablet.clock.setNow('2026-03-16T12:00');
  payRent(tablet);

  await syncInOrder(tablet, phone);

  [phone, tablet].forEach(expectPaidOnce);
});

test('paying, unmarking and paying again leaves the bill paid once', async () => {
  const { phone, tablet } = await createSharedBill();
  payRent(phone);
  await syncInOrder(phone, tablet);
  unmarkRent(tablet);
  await syncInOrder(tablet, phone);
  expect(phone.listEntryIds()).toEqual([]);

  payRent(phone);
  await syncInOrder(phone, tablet);

  [phone, tablet].forEach(expectPaidOnce);
});

test('paying on one device while renaming the bill on another keeps both', async () => {
  const { phone, tablet } = await createSharedBill();
  payRent(phone);
  tablet.clock.setNow('2026-03-16T12:00');
  tablet.commit(saveBill(tablet.store.getLedger(), { ...RENT, name: 'Studio rent' }));

  await syncInOrder(phone, tablet, phone);

  [phone, tablet].forEach(expectPaidOnce);
  expect(phone.store.getLedger().bills).toMatchObject([{ name: 'Studio rent' }]);
});

async function moveOneOffWhilePaying() {
  const { phone, tablet } = createTestAccount();
  const repair = { ...RENT, repeat: 'none' } as const;
  phone.commit(saveBill(phone.store.getLedger(), repair));
  await syncInOrder(phone, tablet);
  payRent(phone);
  tablet.commit(saveBill(tablet.store.getLedger(), { ...repair, dueDate: '2026-04-05' }));
  await syncInOrder(tablet, phone, tablet);
  return { phone, tablet };
}

test('paying a one-off bill on one device while another moves it to April leaves it paid', async () => {
  const { phone, tablet } = await moveOneOffWhilePaying();

  for (const { store } of [phone, tablet]) {
    expect(listUnpaidOccurrences(store.getLedger(), '2026-12-31')).toEqual([]);
  }
});

test('a moved one-off bill is listed once, on its new date', async () => {
  const { phone } = await moveOneOffWhilePaying();

  expect(listOccurrences(phone.store.getLedger(), '2026-03-01', '2026-04-30')).toMatchObject([
    { dueDate: '2026-04-05', expenses: [{ amountMinor: 20_000 }] },
  ]);
});
