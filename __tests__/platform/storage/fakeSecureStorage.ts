// Stand-ins for MMKV and the Keychain, with the failure modes of the real libraries.
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';

export const files = new Map();
export const keychainItems = new Map();
const openFileIds = new Set();

export function endProcess() {
  openFileIds.clear();
}

export const fakeMmkv = {
  createMMKV: jest.fn(({ id, encryptionKey }) => {
    // MMKV treats a file that it cannot decrypt as corrupt, and overwrites it.
    if (!files.has(id) || files.get(id).encryptionKey !== encryptionKey) {
      files.set(id, { encryptionKey, storage: createMemoryStorage() });
    }
    openFileIds.add(id);
    const { storage } = files.get(id);
    return {
      ...storage,
      contains: key => storage.getString(key) !== undefined,
      clearAll: () => storage.getAllKeys().forEach(key => storage.remove(key)),
    };
  }),
  existsMMKV: id => files.has(id),
  deleteMMKV(id) {
    if (openFileIds.has(id)) throw new Error(`Use after free: id=${id} is open`);
    return files.delete(id);
  },
};

export const fakeKeychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async ({ service }) => keychainItems.get(service) ?? false),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    keychainItems.set(service, { username, password });
    return { service };
  }),
  resetGenericPassword: async ({ service }) => keychainItems.delete(service),
  getAllGenericPasswordServices: async () => [...keychainItems.keys()],
};
