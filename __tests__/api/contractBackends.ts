import { createMemoryServer } from '../../dev/fakes/memoryServer';
import { admin, createAccount, getUserReference } from '../support/emulator/admin';
import { createSignedInDevice } from '../support/emulator/device';

function createMemoryBackend() {
  const uid = 'user';
  const server = createMemoryServer();
  server.createUser(uid);
  return {
    remote: server.createRemoteStore(uid),
    deleteUser: () => server.deleteUser(uid),
    grantPremium: expiresAt => server.setPremium(uid, true, expiresAt),
    setSmartTaxTable: table => server.setSmartTaxTable(table),
    goOffline: () => server.setOffline(true),
    endSession: () => server.setSessionExpired(uid, true),
  };
}

async function createEmulatorBackend() {
  const { uid } = await createAccount();
  const device = await createSignedInDevice(uid);
  return {
    remote: device.createRemoteStore(uid),
    deleteUser: () => getUserReference(uid).delete(),
    grantPremium: premiumExpiresAt =>
      getUserReference(uid).update({ isPremium: true, premiumExpiresAt }),
    setSmartTaxTable: table => admin.firestore.doc(`smartTaxRates/${table.currency}`).set(table),
    goOffline: () =>
      jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed')),
    endSession: () => device.auth.signOut(),
  };
}

/** Each backend is one new account's `RemoteStore`, with the operations of an administrator. */
export const BACKENDS = [
  ['the in-memory server', createMemoryBackend],
  ['the Firestore emulator', createEmulatorBackend],
];
