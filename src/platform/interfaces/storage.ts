/** Synchronous string storage. Each call is atomic; `set` throws when the disk is full. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface StorageProvider {
  /** Data that belongs to the device: the session and display preferences. */
  deviceStorage: KeyValueStorage;
  openAccountStorage(uid: string): Promise<KeyValueStorage>;
  /** Deletes the account's data and its encryption key from this device. */
  deleteAccountStorage(uid: string): Promise<void>;
}
