import { StorageFullError } from '../../src/store/account/errors';
import { deriveSyncCondition } from '../../src/sync/deriveSyncCondition';
import { RemoteError } from '../../src/sync/RemoteStore';

test.each([
  ['refused', { outcome: 'rejected' }],
  ['accountMissing', { outcome: 'accountMissing' }],
  ['storageFull', { outcome: 'synced', error: new StorageFullError('ENOSPC') }],
  ['sessionExpired', { outcome: 'rejected', error: new RemoteError('unauthenticated', '') }],
])('a rejected sync has the cause %s', (expected, state) => {
  expect(deriveSyncCondition({ syncStatus: 'rejected', ...state })).toBe(expected);
});

test('an earlier rejection is not reported while offline', () => {
  expect(deriveSyncCondition({ syncStatus: 'offline', outcome: 'rejected' })).toBe('offline');
});
