import {
  createBalanceSchema,
  createEmergencySchema,
} from '../../../src/modules/forms/settingsSchemas';

test.each([
  ['', false, 0],
  ['0', true, 0],
  ['1.234,50', false, 1_234_50],
  ['250', true, -250_00],
])('balance %j with isOverdrawn=%s is %d', (amount, isOverdrawn, balanceMinor) => {
  expect(createBalanceSchema('USD').parse({ amount, isOverdrawn })).toEqual({ balanceMinor });
});

test.each(['', ' ', '0'])('goal %j means no goal', goal => {
  expect(createEmergencySchema('USD').parse({ goal, share: '10' }).emergencyGoalMinor).toBeNull();
});

test.each(['0', '0,5', '101'])('share %j is refused with its range', share => {
  const { error } = createEmergencySchema('USD').safeParse({ goal: '500', share });

  expect(error.issues).toMatchObject([{ path: ['share'], message: 'percent.emergencyShareRange' }]);
});
