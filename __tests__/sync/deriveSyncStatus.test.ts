import { StorageFullError } from '../../src/store/account/errors';
import { deriveSyncStatus } from '../../src/sync/deriveSyncStatus';
import { RemoteError } from '../../src/sync/RemoteStore';

const IDLE = { isOnline: true, hasRestored: true, pendingCount: 0 };

test.each([
  ['nothing is pending', 'synced', {}],
  ['records are pending', 'waiting', { pendingCount: 3 }],
  ['a race was lost', 'waiting', { error: new RemoteError('conflict', '') }],
  ['the first restore is unfinished', 'restoring', { hasRestored: false }],
  ['there is no connection', 'offline', { isOnline: false, outcome: 'rejected' }],
  ['the server does not answer', 'offline', { error: new RemoteError('unavailable', '') }],
  ['a write was refused', 'rejected', { pendingCount: 1, outcome: 'rejected' }],
  ['the account is missing', 'rejected', { hasRestored: false, outcome: 'accountMissing' }],
  ['the session has expired', 'rejected', { error: new RemoteError('unauthenticated', '') }],
  ['the disk is full', 'rejected', { error: new StorageFullError('ENOSPC') }],
] as const)('when %s the status is %s', (_, expectedStatus, input) => {
  expect(deriveSyncStatus({ ...IDLE, ...input })).toBe(expectedStatus);
});
