import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { v4 as createUuid } from 'uuid';

const SERVICE_PREFIX = 'com.tideover.app.storage.';

/** Resolves to `undefined` when no key exists, and rejects when the key cannot be read. */
export async function readEncryptionKey(storageId: string): Promise<string | undefined> {
  const credentials = await getGenericPassword({ service: SERVICE_PREFIX + storageId });
  return credentials ? credentials.password : undefined;
}

export async function createEncryptionKey(storageId: string): Promise<string> {
  // MMKV takes the key as a string of at most 32 bytes.
  const key = createUuid().replaceAll('-', '');
  const result = await setGenericPassword(storageId, key, {
    service: SERVICE_PREFIX + storageId,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) throw new Error(`Could not save the encryption key: storageId=${storageId}`);
  return key;
}

export async function deleteEncryptionKey(storageId: string): Promise<void> {
  await resetGenericPassword({ service: SERVICE_PREFIX + storageId });
}

export async function listStorageIdsWithKeys(): Promise<string[]> {
  const services = await getAllGenericPasswordServices();
  return services
    .filter(service => service.startsWith(SERVICE_PREFIX))
    .map(service => service.slice(SERVICE_PREFIX.length));
}
