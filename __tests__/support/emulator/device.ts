import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { createDevApiClient } from '../../../dev/devApiClient';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createEmulatorClients } from '../../../dev/firebase/emulatorClients';
import { getStack } from '../../../dev/server/stack';
import { createFirebaseServices } from '../../../src/api/firebaseServices';
import { createSessionPersistence } from '../../../src/api/sessionPersistence';
import { admin } from './admin';

const { ports } = getStack();
const openApps = [];

export const devApi = createDevApiClient(ports);

afterEach(() => Promise.all(openApps.splice(0).map(deleteApp)));

/** The phone's Firebase services on the emulators. `restart` launches again on the same storage. */
export function createDevice(storage = createMemoryStorage(), appName = randomUUID()) {
  const persistence = createSessionPersistence(storage);
  const clients = createEmulatorClients({ ports, persistence, appName });
  openApps.push(clients.auth.app);
  return {
    ...createFirebaseServices(clients, storage),
    clients,
    async restart() {
      openApps.splice(openApps.indexOf(clients.auth.app), 1);
      await deleteApp(clients.auth.app);
      return createDevice(storage, appName);
    },
  };
}

export async function createSignedInDevice(uid) {
  const device = createDevice();
  await signInWithCustomToken(device.clients.auth, await admin.auth.createCustomToken(uid));
  return device;
}
