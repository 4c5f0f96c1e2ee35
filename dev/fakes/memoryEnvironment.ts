import type { Clock, DeviceLocale } from '../../src/platform/interfaces/device';
import type { Services } from '../../src/platform/interfaces/services';
import { openAccountStore } from '../../src/store/account/openAccountStore';
import type { AccountStore } from '../../src/store/account/types';
import { runSync } from '../../src/sync/runSync';
import { createFakeBilling } from '../fakeBilling';
import { FakeBillingController } from '../fakeBillingController';
import { createFakeAuth, type FakeAuth } from './fakeAuth';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createMemoryServer, type MemoryServer } from './memoryServer';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

interface EnvironmentOptions {
  clock: Clock;
  locale: DeviceLocale;
  /** Two environments with one server are two devices of the same users. */
  server?: MemoryServer;
}

interface SeedOptions {
  email: string;
  isPremium: boolean;
  fillStore(store: AccountStore): void;
}

export interface MemoryEnvironment {
  services: Services;
  device: FakeDevice;
  auth: FakeAuth;
  billing: FakeBillingController;
  server: MemoryServer;
  /** The storage of each account that this device has opened, by uid. */
  accountStorages: Map<string, MemoryStorage>;
  /** Signs in to an account whose records are already on this device and on the server. Resolves to its uid. */
  seedAccount(options: SeedOptions): Promise<string>;
}

/** One phone and its backend, all in memory, for screen tests and the preview's sandbox. */
export function createMemoryEnvironment({
  clock,
  locale,
  server = createMemoryServer(),
}: EnvironmentOptions): MemoryEnvironment {
  const device = createFakeDevice();
  const auth = createFakeAuth(server);
  const deviceStorage = createMemoryStorage();
  const billing = new FakeBillingController(deviceStorage);
  const accountStorages = new Map<string, MemoryStorage>();
  device.network.observeConnection(isOnline => server.setOffline(!isOnline));

  const services: Services = {
    ...device,
    auth,
    clock,
    locale,
    createRemoteStore: uid => server.createRemoteStore(uid),
    createBilling: uid =>
      createFakeBilling({
        uid,
        controller: billing,
        async verifyReceipt() {
          server.setPremium(uid, true);
          return { isActive: true };
        },
      }),
    storage: {
      deviceStorage,
      async openAccountStorage(uid) {
        const storage = accountStorages.get(uid) ?? createMemoryStorage();
        accountStorages.set(uid, storage);
        return storage;
      },
      async deleteAccountStorage(uid) {
        accountStorages.delete(uid);
      },
    },
  };

  async function seedAccount({ email, isPremium, fillStore }: SeedOptions): Promise<string> {
    const { uid } = auth.signInAs(email);
    server.setPremium(uid, isPremium);
    const store = openAccountStore(await services.storage.openAccountStorage(uid), clock);
    fillStore(store);
    await runSync({ store, remote: server.createRemoteStore(uid) });
    store.close();
    return uid;
  }

  return { services, device, auth, billing, server, accountStorages, seedAccount };
}
