import type { RecordReference } from './types';

/** The write was not saved, and nothing changed. */
export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super(`Account storage refused a write: ${String(cause)}`);
    this.name = 'StorageFullError';
  }
}

/** A later release wrote this storage. It is left untouched. */
export class UnsupportedFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored formatVersion=${storedVersion} is newer than supported ${supportedVersion}`);
    this.name = 'UnsupportedFormatError';
  }
}

export class InvalidRecordError extends Error {
  constructor({ collection, id }: RecordReference, fieldNames: readonly string[]) {
    super(`Record ${collection}/${id} has invalid fields: ${fieldNames.join(', ')}`);
    this.name = 'InvalidRecordError';
  }
}

/** The store accepts no writes while it rebuilds its index or after it was closed. */
export class StoreUnavailableError extends Error {
  constructor(readonly reason: 'rebuilding' | 'closed') {
    super(`Account store is unavailable: reason=${reason}`);
    this.name = 'StoreUnavailableError';
  }
}

/** Internal: the store catches it and rebuilds. `missingRecord` is indexed but has no stored value. */
export class CorruptValueError extends Error {
  constructor(
    key: string,
    readonly missingRecord?: RecordReference,
  ) {
    super(`Stored value is missing or corrupt: key=${key}`);
    this.name = 'CorruptValueError';
  }
}
