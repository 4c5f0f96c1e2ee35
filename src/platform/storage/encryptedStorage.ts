import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';
import {
  createEncryptionKey,
  deleteEncryptionKey,
  listStorageIdsWithKeys,
  readEncryptionKey,
} from './encryptionKeys';

/** Opens or creates a storage file. It never opens an existing file with a new key. */
export async function openEncryptedStorage(storageId: string): Promise<MMKV> {
  const storedKey = await readEncryptionKey(storageId);
  if (storedKey === undefined && existsMMKV(storageId)) {
    throw new Error(`The storage file exists but its key is missing: storageId=${storageId}`);
  }
  return createMMKV({
    id: storageId,
    encryptionKey: storedKey ?? (await createEncryptionKey(storageId)),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
}

/**
 * Deletes a storage file and its key. The file must not have been opened in this process:
 * `deleteMMKV` frees the native instance, which the library's own AppState listener still uses.
 */
export async function deleteEncryptedStorage(storageId: string): Promise<void> {
  deleteMMKV(storageId);
  await deleteEncryptionKey(storageId);
}

/** Deletes the keys that have no file. iOS keeps Keychain items when the app is uninstalled. */
export async function deleteOrphanedKeys(): Promise<void> {
  for (const storageId of await listStorageIdsWithKeys()) {
    if (!existsMMKV(storageId)) await deleteEncryptionKey(storageId);
  }
}
