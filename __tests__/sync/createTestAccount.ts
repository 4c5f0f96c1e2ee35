import { createMemoryServer } from '../../dev/fakes/memoryServer';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { runSync } from '../../src/sync/runSync';
import type { SyncOptions } from '../../src/sync/types';
import { createTestStore } from '../support/createTestStore';
import { listEntries } from '../support/listEntries';

export const UID = 'user-1';

/** One account on a memory server, with two devices that have not synced yet. */
export function createTestAccount() {
  const server = createMemoryServer();
  server.createUser(UID);

  function createDevice(storage = createMemoryStorage()) {
    const { store, clock } = createTestStore({ storage });
    const remote = server.createRemoteStore(UID);
    return {
      store,
      storage,
      clock,
      remote,
      commit: store.commit,
      getState: store.state.getState,
      getEntry: (id: string) => store.getLedger().getEntry(id),
      listEntryIds: () =>
        listEntries(store.getLedger())
          .map(entry => entry.id)
          .sort(),
      sync: (options: Partial<SyncOptions> = {}) => runSync({ store, remote, ...options }),
    };
  }

  return { server, createDevice, phone: createDevice(), tablet: createDevice() };
}

export type TestDevice = ReturnType<typeof createTestAccount>['phone'];

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync();
}
