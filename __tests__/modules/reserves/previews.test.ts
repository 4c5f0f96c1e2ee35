import { saveAdjustment } from '../../../src/modules/actions/adjustments';
import { saveRelease } from '../../../src/modules/actions/releases';
import { previewAdjustment, previewRelease } from '../../../src/modules/reserves/previews';
import { createTestAccount, TODAY } from '../../support/createTestAccount';

const RELEASE = { id: 'release', kind: 'tax', amountMinor: 150_00, date: TODAY, note: '' };

/** Holds 100 for tax. */
function createAccount() {
  const account = createTestAccount({ taxRateBps: 2_000 });
  account.savePayment(500_00);
  return account;
}

it.each([
  [100_00, TODAY, 0],
  [150_00, TODAY, 50_00],
  [100_00, '2026-03-14', 100_00],
])('leaves part of a release of %i on %s uncovered: %i', (amountMinor, date, uncoveredMinor) => {
  const preview = previewRelease(createAccount().ledger, { ...RELEASE, amountMinor, date }, TODAY);

  expect(preview.uncoveredMinor).toBe(uncoveredMinor);
});

it('previews an edited release in place of the stored one', () => {
  const account = createAccount();
  account.commit(saveRelease(account.ledger, RELEASE));
  const edited = { ...RELEASE, amountMinor: 40_00 };

  const preview = previewRelease(account.ledger, edited, TODAY);

  account.commit(saveRelease(account.ledger, edited));
  expect(preview).toEqual({ ...account.getFigures(), uncoveredMinor: 0, isProvisional: false });
});

it('reports no coverage for a release that a typed balance already includes', () => {
  const input = { ...RELEASE, isAlreadyInBalance: true };

  expect(previewRelease(createAccount().ledger, input, TODAY).uncoveredMinor).toBeNull();
});

it('previews the figures that saving an adjustment gives', () => {
  const account = createAccount();
  const input = { id: 'transfer', target: 'tax', amountMinor: -30_00, date: TODAY };

  const preview = previewAdjustment(account.ledger, input, TODAY);

  account.commit(saveAdjustment(input));
  expect(preview).toEqual(account.getFigures());
});
