import { getCallerAddress } from '../../../functions/src/auth/callerAddress';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['not an address', 'unknown'],
  [undefined, 'unknown'],
])('X-Forwarded-For %p identifies the caller %p', (header, expectedAddress) => {
  expect(getCallerAddress({ 'x-forwarded-for': header })).toBe(expectedAddress);
});

test('the addresses of one IPv6 /64 network are one caller', () => {
  const callers = ['2001:db8:0:1::1', '2001:DB8::1:a:b:c:d', '2001:db8:0:2::1'].map(address =>
    getCallerAddress({ 'x-forwarded-for': address }),
  );
  expect(callers[0]).toBe(callers[1]);
  expect(callers[0]).not.toBe(callers[2]);
});
