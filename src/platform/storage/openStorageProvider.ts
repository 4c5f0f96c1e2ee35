import { createMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';
import type { StorageProvider } from '../interfaces/storage';
import {
  deleteEncryptedStorage,
  deleteOrphanedKeys,
  openEncryptedStorage,
} from './encryptedStorage';

const DEVICE_STORAGE_ID = 'device';

function getAccountStorageId(uid: string): string {
  return `account-${uid}`;
}

/**
 * Opens the device's encrypted storage; call it once per process. An open file cannot be deleted,
 * so deleting an open account erases its data at once and removes the empty file and its key at
 * the next launch.
 */
export async function openStorageProvider(): Promise<StorageProvider> {
  const pendingDeletions = createMMKV({ id: 'pending-deletions' });
  for (const storageId of pendingDeletions.getAllKeys()) {
    await deleteEncryptedStorage(storageId);
    pendingDeletions.remove(storageId);
  }

  const isFirstLaunch = !existsMMKV(DEVICE_STORAGE_ID);
  if (isFirstLaunch) await deleteOrphanedKeys();

  // Concurrent callers share one promise, so that they cannot each create a key.
  const openStorages = new Map<string, Promise<MMKV>>();

  function openOnce(storageId: string): Promise<MMKV> {
    const storage =
      openStorages.get(storageId) ??
      openEncryptedStorage(storageId).catch((error: unknown) => {
        openStorages.delete(storageId);
        throw error;
      });
    openStorages.set(storageId, storage);
    return storage;
  }

  return {
    deviceStorage: await openEncryptedStorage(DEVICE_STORAGE_ID),

    async openAccountStorage(uid) {
      const storageId = getAccountStorageId(uid);
      const storage = await openOnce(storageId);
      if (pendingDeletions.contains(storageId)) {
        storage.clearAll();
        pendingDeletions.remove(storageId);
      }
      return storage;
    },

    async deleteAccountStorage(uid) {
      const storageId = getAccountStorageId(uid);
      const openStorage = openStorages.get(storageId);
      if (!openStorage) return deleteEncryptedStorage(storageId);
      pendingDeletions.set(storageId, true);
      (await openStorage).clearAll();
    },
  };
}
