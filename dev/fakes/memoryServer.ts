import type { SmartTaxTable } from '../../src/modules/records/smartTaxRates';
import type { CollectionName } from '../../src/modules/records/types';
import { COLLECTION_NAMES } from '../../src/store/account/storageKeys';
import type { RemoteDocument, RemoteStore, RemoteWrite } from '../../src/sync/RemoteStore';
import {
  createMemoryRemoteStore,
  type MemoryAccount,
  type MemoryServerState,
} from './memoryRemoteStore';

function copyDocuments(source?: MemoryAccount['documents']): MemoryAccount['documents'] {
  const pairs = COLLECTION_NAMES.map(name => [name, new Map(source?.[name])]);
  return Object.fromEntries(pairs) as MemoryAccount['documents'];
}

/** An in-memory stand-in for Firestore. Its methods are what an administrator or a function can do. */
class MemoryServer {
  private readonly state: MemoryServerState = {
    accounts: new Map(),
    smartTaxTables: new Map(),
    expiredSessionUids: new Set(),
    isOffline: false,
    shouldRefuse: () => false,
    usage: { readCount: 0, writeCount: 0 },
  };

  /** Unique across instances, because a device's storage can outlive the server that it synced with. */
  private createEpoch(): string {
    return Math.random().toString(36).slice(2);
  }

  private getAccount(uid: string): MemoryAccount {
    const account = this.state.accounts.get(uid);
    if (!account) throw new Error(`No user with uid=${uid}`);
    return account;
  }

  createRemoteStore(uid: string): RemoteStore {
    return createMemoryRemoteStore(this.state, uid);
  }

  /** Does nothing when the user exists. */
  createUser(uid: string): void {
    if (this.state.accounts.has(uid)) return;
    const user = {
      epoch: this.createEpoch(),
      revision: 0,
      isPremium: false,
      premiumExpiresAt: null,
    };
    this.state.accounts.set(uid, { user, documents: copyDocuments() });
  }

  deleteUser(uid: string): void {
    this.state.accounts.delete(uid);
  }

  setPremium(uid: string, isPremium: boolean, premiumExpiresAt: number | null = null): void {
    Object.assign(this.getAccount(uid).user, { isPremium, premiumExpiresAt });
  }

  setSmartTaxTable(table: SmartTaxTable): void {
    this.state.smartTaxTables.set(table.currency, table);
  }

  setOffline(isOffline: boolean): void {
    this.state.isOffline = isOffline;
  }

  setSessionExpired(uid: string, isExpired: boolean): void {
    if (isExpired) this.state.expiredSessionUids.add(uid);
    else this.state.expiredSessionUids.delete(uid);
  }

  /** Denies every transaction that has a write for which `shouldRefuse` is true. */
  refuseWrites(shouldRefuse: (write: RemoteWrite) => boolean): void {
    this.state.shouldRefuse = shouldRefuse;
  }

  /** Stores `fields` at the next revision, without validation. */
  putDocument(uid: string, collection: CollectionName, id: string, fields: object): void {
    const { user, documents } = this.getAccount(uid);
    user.revision += 1;
    const { revision } = user;
    documents[collection].set(id, { id, revision, data: { ...fields, id, revision } });
  }

  listDocuments(uid: string, collection: CollectionName): RemoteDocument[] {
    return [...this.getAccount(uid).documents[collection].values()];
  }

  createBackup(uid: string): MemoryAccount {
    const { user, documents } = this.getAccount(uid);
    return { user: { ...user }, documents: copyDocuments(documents) };
  }

  /** `shouldKeepEpoch` skips the step of the restore procedure that replaces the epoch. */
  restoreBackup(uid: string, backup: MemoryAccount, { shouldKeepEpoch = false } = {}): void {
    const epoch = shouldKeepEpoch ? backup.user.epoch : this.createEpoch();
    const documents = copyDocuments(backup.documents);
    this.state.accounts.set(uid, { user: { ...backup.user, epoch }, documents });
  }

  /** Returns the billed operations since the previous call. */
  takeUsage(): MemoryServerState['usage'] {
    const { usage } = this.state;
    this.state.usage = { readCount: 0, writeCount: 0 };
    return usage;
  }
}

export type { MemoryServer };

export function createMemoryServer(): MemoryServer {
  return new MemoryServer();
}
