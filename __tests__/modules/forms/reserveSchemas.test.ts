import {
  createBalanceCheckSchema,
  createTransferSchema,
} from '../../../src/modules/forms/reserveSchemas';
import { calculateTransferLimits } from '../../../src/modules/reserves/transferLimits';
import { createTestAccount } from '../../support/createTestAccount';

const listMessages = ({ error }) => error?.issues.map(({ message }) => message);

describe('a transfer, with 100 held for tax and 50 of a 500 goal', () => {
  function parseTransfer(kind, direction, amount) {
    const account = createTestAccount({ taxRateBps: 2_000, emergencyGoalMinor: 500_00 });
    account.savePayment(500_00);
    const limits = calculateTransferLimits(account.ledger, kind);
    return createTransferSchema('USD', limits).safeParse({ direction, amount });
  }

  it.each([
    ['tax', 'in', '5.000,00', 5_000_00],
    ['tax', 'out', '100', -100_00],
    ['emergency', 'in', '450', 450_00],
    ['emergency', 'out', '50', -50_00],
  ])('accepts %s %s %s', (kind, direction, amount, amountMinor) => {
    expect(parseTransfer(kind, direction, amount).data).toEqual({ amountMinor });
  });

  it.each([
    ['tax', 'out', '100.01', 'amount.aboveHeld'],
    ['emergency', 'in', '450.01', 'amount.aboveGoal'],
    ['emergency', 'out', '', 'amount.empty'],
    ['tax', 'in', '0', 'amount.zero'],
  ])('rejects %s %s "%s" with %s', (kind, direction, amount, message) => {
    expect(listMessages(parseTransfer(kind, direction, amount))).toEqual([message]);
  });
});

describe('a balance check', () => {
  const schema = createBalanceCheckSchema('USD');

  it.each(['', '  '])('rejects the blank amount "%s"', amount => {
    expect(listMessages(schema.safeParse({ amount, isOverdrawn: false }))).toEqual([
      'amount.empty',
    ]);
  });

  it.each([
    ['0', false, 0],
    ['0', true, 0],
    ['12,50', true, -12_50],
  ])('reads %s with isOverdrawn=%s as %i', (amount, isOverdrawn, balanceMinor) => {
    expect(schema.parse({ amount, isOverdrawn })).toEqual({ balanceMinor });
  });
});
