import type { KeyValueStorage, StorageProvider } from '../../src/platform/interfaces/storage';

function createPrefixedStorage(prefix: string): KeyValueStorage {
  return {
    getString: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: key => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export const browserStorage: StorageProvider = {
  deviceStorage: createPrefixedStorage('device/'),
  openAccountStorage: async uid => createPrefixedStorage(`${uid}/`),
  async deleteAccountStorage(uid) {
    const storage = createPrefixedStorage(`${uid}/`);
    storage.getAllKeys().forEach(storage.remove);
  },
};
