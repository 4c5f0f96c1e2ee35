import { RemoteError } from '../../src/sync/RemoteStore';
import { writeSetting } from '../support/recordWrites';
import { createTestAccount, UID } from './createTestAccount';

const createTable = (currency: string, rateBps: number) => ({
  currency,
  rates: [{ rateBps, effectiveFrom: '2026-01-01' }],
});

function createSmartTaxAccount({ isPremium = true, smartTax = true } = {}) {
  const account = createTestAccount();
  account.server.setPremium(UID, isPremium, 1_800_000_000_000);
  account.server.setSmartTaxTable(createTable('BRL', 2_000));
  account.server.setSmartTaxTable(createTable('INR', 1_000));
  account.phone.commit([writeSetting('currency', 'BRL'), writeSetting('smartTax', smartTax)]);
  return account;
}

test('the entitlement and the Smart Tax table are there after an offline restart', async () => {
  const { phone, createDevice } = createSmartTaxAccount();

  await phone.sync();

  expect(createDevice(phone.storage).getState()).toMatchObject({
    entitlement: { isPremium: true, premiumExpiresAt: 1_800_000_000_000 },
    smartTaxTable: createTable('BRL', 2_000),
  });
});

test.each([{ isPremium: false }, { smartTax: false }])(
  'no table is read with %j',
  async options => {
    const { phone } = createSmartTaxAccount(options);
    const readTable = jest.spyOn(phone.remote, 'readSmartTaxTable');

    await phone.sync();

    expect(readTable).not.toHaveBeenCalled();
  },
);

test.each(['BRL', 'USD'])('an idle sync with Smart Tax in %s is one read', async currency => {
  const { phone, server } = createSmartTaxAccount();
  phone.commit([writeSetting('currency', currency)]);
  await phone.sync();
  server.takeUsage();

  await phone.sync();

  expect(server.takeUsage()).toEqual({ readCount: 1, writeCount: 0 });
});

test.each(['2026-03-16T13:00', '2025-03-15T12:00'])('the table is refreshed at %s', async now => {
  const { phone, server } = createSmartTaxAccount();
  await phone.sync();
  server.setSmartTaxTable(createTable('BRL', 2_200));
  phone.clock.setNow(now);

  await phone.sync();

  expect(phone.getState().smartTaxTable).toEqual(createTable('BRL', 2_200));
});

test("a new currency never uses the previous currency's table", async () => {
  const { phone } = createSmartTaxAccount();
  await phone.sync();

  phone.commit([writeSetting('currency', 'INR')]);
  expect(phone.getState().smartTaxTable).toBeNull();

  await phone.sync();
  expect(phone.getState().smartTaxTable).toEqual(createTable('INR', 1_000));
});

test('a subscription that ends during a run does not pause sync', async () => {
  const { phone } = createSmartTaxAccount();
  jest
    .spyOn(phone.remote, 'readSmartTaxTable')
    .mockRejectedValue(new RemoteError('denied', 'free'));

  expect(await phone.sync()).toBe('synced');
});
