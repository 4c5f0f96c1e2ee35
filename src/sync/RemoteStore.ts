import type { SmartTaxTable } from '../modules/records/smartTaxRates';
import type { CollectionName, RecordOf } from '../modules/records/types';

/** Identifies one state of an account's server data. */
export interface ServerVersion {
  epoch: string;
  revision: number;
}

/** The document `users/{uid}`. Only the server writes it, except for incrementing `revision`. */
export interface RemoteUser extends ServerVersion {
  isPremium: boolean;
  /** Epoch milliseconds; null when there is no subscription. */
  premiumExpiresAt: number | null;
}

/** A document before validation. `data` holds every record field, `id` included. */
export interface RemoteDocument {
  id: string;
  revision: number;
  data: unknown;
}

export interface PageQuery {
  collection: CollectionName;
  /** Exclusive lower bound on `revision`. */
  sinceRevision: number;
  /** The last document of the previous page. */
  startAfter: { revision: number; id: string } | null;
  pageSize: number;
}

export interface RemoteWrite {
  collection: CollectionName;
  record: RecordOf<CollectionName>;
}

/**
 * - `unavailable`: no reply. A commit may or may not have been applied.
 * - `conflict`: the server's version differs from the expected one.
 * - `denied`: the security rules refused the request, which a lost race can also cause.
 * - `unauthenticated`: the session has expired.
 */
export type RemoteErrorCode = 'unavailable' | 'conflict' | 'denied' | 'unauthenticated';

export class RemoteError extends Error {
  constructor(
    readonly code: RemoteErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RemoteError';
  }
}

/** One account's server data. Every method settles within a timeout and rejects with `RemoteError`. */
export interface RemoteStore {
  /** Resolves to null when the user document does not exist. */
  readUser(): Promise<RemoteUser | null>;
  /** Documents ordered by `revision`, then id. */
  readPage(query: PageQuery): Promise<RemoteDocument[]>;
  /** The number of documents whose `revision` is greater than `sinceRevision`. */
  countDocuments(collection: CollectionName, sinceRevision: number): Promise<number>;
  readDocument(collection: CollectionName, id: string): Promise<RemoteDocument | null>;
  /** Atomically increments the revision and stores `writes` stamped with the new revision. */
  commitWrites(expectedVersion: ServerVersion, writes: readonly RemoteWrite[]): Promise<void>;
  /** Premium accounts only. Resolves to null when `currency` has no rates. */
  readSmartTaxTable(currency: string): Promise<SmartTaxTable | null>;
}
