import type { KeyValueStorage } from '../../platform/interfaces/storage';
import { UnsupportedFormatError } from './errors';
import { JournaledStorage } from './JournaledStorage';
import { rebuildIndex } from './rebuildIndex';
import { FORMAT_VERSION_KEY } from './storageKeys';

const FORMAT_VERSION = 1;

/** Checks the format version, replays the journal, and initializes a storage that is empty. */
export function openStorage(rawStorage: KeyValueStorage): JournaledStorage {
  const storedVersion = Number(rawStorage.getString(FORMAT_VERSION_KEY));
  if (storedVersion > FORMAT_VERSION) {
    throw new UnsupportedFormatError(storedVersion, FORMAT_VERSION);
  }
  const storage = new JournaledStorage(rawStorage);
  if (storedVersion !== FORMAT_VERSION) {
    const isEmpty = storage.getAllKeys().length === 0;
    storage.write(new Map([[FORMAT_VERSION_KEY, String(FORMAT_VERSION)]]));
    if (isEmpty) Array.from(rebuildIndex(storage, []));
  }
  return storage;
}
