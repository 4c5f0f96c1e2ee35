import { extractCodeDigits } from '../../../src/modules/auth/extractCodeDigits';

test.each([
  ['12', '12'],
  ['123 456', '123456'],
  [' 123456\n', '123456'],
  ['१२३४५६', '123456'],
  ['Your code is 123456. It works for 10 minutes.', '123456'],
  ['1234567', '123456'],
  ['111111654321', '654321'],
])('reads %j as %s', (text, expectedDigits) => {
  expect(extractCodeDigits(text)).toBe(expectedDigits);
});
