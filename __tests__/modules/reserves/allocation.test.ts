import { previewEntry } from '../../../src/modules/actions/entries';
import { updateSettings } from '../../../src/modules/actions/settings';
import {
  createEntryInput,
  createTestAccount,
  FREE_TAX_CONTEXT,
  listTerms,
  TODAY,
} from '../../support/createTestAccount';
import { writeSetting } from '../../support/recordWrites';

describe('a new payment', () => {
  it('takes tax before the emergency share', () => {
    const account = createTestAccount({
      taxRateBps: 6_000,
      emergencyGoalMinor: 500_00,
      emergencyShareBps: 10_000,
    });
    expect(account.savePayment(100_00)).toMatchObject({
      taxReservedMinor: 60_00,
      emergencyReservedMinor: 40_00,
    });
  });

  it('reserves no emergency share without a goal', () => {
    expect(createTestAccount().savePayment(100_00).emergencyReservedMinor).toBe(0);
  });

  it('reserves whole units in a currency without decimals', () => {
    const account = createTestAccount({
      currency: 'JPY',
      taxRateBps: 1_500,
      emergencyGoalMinor: 900_00,
    });
    expect(account.savePayment(1_005_00)).toMatchObject({
      taxReservedMinor: 151_00,
      emergencyReservedMinor: 101_00,
    });
  });

  it('never reserves more than its amount', () => {
    const account = createTestAccount({ currency: 'JPY', taxRateBps: 6_000 });
    expect(account.savePayment(90).taxReservedMinor).toBe(90);
  });

  it('is previewed with the source of its tax rate', () => {
    const { ledger } = createTestAccount({ taxRateBps: 2_000, emergencyGoalMinor: 500_00 });
    const preview = previewEntry(ledger, createEntryInput(), FREE_TAX_CONTEXT, TODAY);
    expect(preview.safeToSpend.result).toBe(1_350_00);
    expect(listTerms(preview.allocation.takeHome)).toEqual([
      ['add', 'payment', 500_00],
      ['subtract', 'manualTax', 100_00],
      ['subtract', 'emergencyReserved', 50_00],
    ]);
  });
});

describe('tax rate precedence', () => {
  const rates = [
    { rateBps: 1_200, effectiveFrom: '2026-03-01' },
    { rateBps: 1_000, effectiveFrom: '2026-01-01' },
  ];
  const premium = { isPremium: true, smartTaxTable: { currency: 'INR', rates } };

  it.each([
    ['an exemption', { isTaxExempt: true, streamId: 'own-rate' }, premium, 'exempt', 0],
    ['a stream rate of zero', { streamId: 'own-rate' }, premium, 'stream', 0],
    ['the current Smart Tax rate', {}, premium, 'smart', 1_200],
    ['the Smart Tax rate of the entry date', { date: '2026-02-28' }, premium, 'smart', 1_000],
    ['the manual rate before any Smart Tax rate', { date: '2025-12-31' }, premium, 'manual', 2_000],
    ['the manual rate on the free tier', {}, { ...premium, isPremium: false }, 'manual', 2_000],
    [
      'the manual rate for another currency',
      {},
      { ...premium, smartTaxTable: { currency: 'BRL', rates } },
      'manual',
      2_000,
    ],
  ])('applies %s', (_, values, taxContext, taxRateSource, taxRateBps) => {
    const account = createTestAccount({ currency: 'INR', taxRateBps: 2_000 });
    account.commit(updateSettings(account.ledger, { smartTax: true }));
    account.saveStream('own-rate', { taxRateBps: 0 });
    expect(account.savePayment(100_00, values, taxContext)).toMatchObject({
      taxRateSource,
      taxRateBps,
    });
  });

  it('applies the manual rate while Smart Tax is off', () => {
    const account = createTestAccount({ currency: 'INR' });
    expect(account.savePayment(100_00, {}, premium).taxRateSource).toBe('manual');
  });
});

describe('editing a payment of 500 at 20% after the rate became 30%', () => {
  const id = 'payment';

  function createEditedAccount(initialValues = {}) {
    const account = createTestAccount({ taxRateBps: 2_000, emergencyGoalMinor: 55_00 });
    account.saveStream('plain');
    account.saveStream('own-rate', { taxRateBps: 500 });
    account.savePayment(500_00, { id, ...initialValues });
    account.commit(updateSettings(account.ledger, { taxRateBps: 3_000, emergencyShareBps: 100 }));
    return account;
  }

  it('applies the stored rates, and excludes its own reserve from the remaining goal', () => {
    expect(createEditedAccount().savePayment(600_00, { id })).toMatchObject({
      taxReservedMinor: 120_00,
      emergencyReservedMinor: 55_00,
    });
  });

  it('keeps limited reserves when only the note and date change', () => {
    const account = createEditedAccount();
    account.savePayment(600_00, { id });
    account.commit([writeSetting('emergencyGoalMinor', 900_00)]);
    const edited = account.savePayment(600_00, { id, note: 'Logo', date: '2026-03-01' });
    expect(edited).toMatchObject({ taxReservedMinor: 120_00, emergencyReservedMinor: 55_00 });
  });

  it('clears the reserves when it becomes an expense', () => {
    expect(createEditedAccount().saveExpense(500_00, { id })).toMatchObject({
      taxRateSource: null,
      taxReservedMinor: 0,
      emergencyReservedMinor: 0,
    });
  });

  it.each([
    ['moved to a stream without a rate', {}, { streamId: 'plain' }, 100_00],
    ['moved to a stream with a rate', {}, { streamId: 'own-rate' }, 25_00],
    ['moved from a stream with a rate', { streamId: 'own-rate' }, { streamId: 'plain' }, 150_00],
    ['marked exempt', {}, { isTaxExempt: true }, 0],
    ['no longer exempt', { isTaxExempt: true }, {}, 150_00],
  ])('resolves its tax when %s', (_, initialValues, values, expectedMinor) => {
    const edited = createEditedAccount(initialValues).savePayment(500_00, { id, ...values });
    expect(edited.taxReservedMinor).toBe(expectedMinor);
  });

  it('keeps its rate when its own stream changes rate', () => {
    const account = createEditedAccount({ streamId: 'own-rate' });
    account.saveStream('own-rate', { taxRateBps: 4_000 });
    expect(account.savePayment(600_00, { id, streamId: 'own-rate' }).taxReservedMinor).toBe(30_00);
  });
});
