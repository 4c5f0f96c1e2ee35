import { RECORD_SCHEMAS } from '../../src/modules/records/schemas';
import type { SmartTaxTable } from '../../src/modules/records/smartTaxRates';
import type { CollectionName } from '../../src/modules/records/types';
import {
  RemoteError,
  type RemoteDocument,
  type RemoteStore,
  type RemoteUser,
  type RemoteWrite,
} from '../../src/sync/RemoteStore';

export interface MemoryAccount {
  user: RemoteUser;
  documents: Record<CollectionName, Map<string, RemoteDocument>>;
}

export interface MemoryServerState {
  accounts: Map<string, MemoryAccount>;
  smartTaxTables: Map<string, SmartTaxTable>;
  expiredSessionUids: Set<string>;
  isOffline: boolean;
  shouldRefuse: (write: RemoteWrite) => boolean;
  /** Billed document operations, counted as Firestore counts them. */
  usage: { readCount: number; writeCount: number };
}

const DOCUMENTS_PER_COUNT_READ = 1_000;

function compareDocuments(
  a: Omit<RemoteDocument, 'data'>,
  b: Omit<RemoteDocument, 'data'>,
): number {
  return a.revision - b.revision || Number(a.id > b.id) - Number(a.id < b.id);
}

function isValidWrite({ collection, record }: RemoteWrite): boolean {
  const parsed = RECORD_SCHEMAS[collection].safeParse(record).data;
  return parsed !== undefined && Object.keys(parsed).length === Object.keys(record).length;
}

/** One user's view of `server`, with the behaviour of Firestore under firestore.rules. */
export function createMemoryRemoteStore(server: MemoryServerState, uid: string): RemoteStore {
  /** `handle` runs atomically. Every request is billed at least one read. */
  async function sendRequest<Result>(
    handle: (account: MemoryAccount | undefined) => Result,
  ): Promise<Result> {
    if (server.isOffline) throw new RemoteError('unavailable', 'The server is offline');
    if (server.expiredSessionUids.has(uid)) {
      throw new RemoteError('unauthenticated', `No session for uid=${uid}`);
    }
    server.usage.readCount += 1;
    return handle(server.accounts.get(uid));
  }

  function listChanges(
    account: MemoryAccount | undefined,
    collection: CollectionName,
    sinceRevision: number,
  ): RemoteDocument[] {
    const documents = [...(account?.documents[collection].values() ?? [])];
    return documents.filter(document => document.revision > sinceRevision);
  }

  return {
    readUser: () => sendRequest(account => (account ? { ...account.user } : null)),

    readPage: ({ collection, sinceRevision, startAfter, pageSize }) =>
      sendRequest(account => {
        const page = listChanges(account, collection, sinceRevision)
          .filter(document => !startAfter || compareDocuments(document, startAfter) > 0)
          .sort(compareDocuments)
          .slice(0, pageSize);
        server.usage.readCount += Math.max(0, page.length - 1);
        return page;
      }),

    countDocuments: (collection, sinceRevision) =>
      sendRequest(account => {
        const count = listChanges(account, collection, sinceRevision).length;
        server.usage.readCount += Math.max(0, Math.ceil(count / DOCUMENTS_PER_COUNT_READ) - 1);
        return count;
      }),

    readDocument: (collection, id) =>
      sendRequest(account => account?.documents[collection].get(id) ?? null),

    commitWrites: (expectedVersion, writes) =>
      sendRequest(account => {
        const { epoch, revision: expectedRevision } = expectedVersion;
        if (account?.user.epoch !== epoch || account.user.revision !== expectedRevision) {
          throw new RemoteError('conflict', `Server is not at revision=${expectedRevision}`);
        }
        // The rules look up the user document, once per transaction.
        server.usage.readCount += 1;
        if (writes.some(write => !isValidWrite(write) || server.shouldRefuse(write))) {
          throw new RemoteError('denied', 'The rules refused a write');
        }
        const revision = expectedRevision + 1;
        account.user.revision = revision;
        for (const { collection, record } of writes) {
          const document = { id: record.id, revision, data: { ...record, revision } };
          account.documents[collection].set(record.id, document);
        }
        server.usage.writeCount += writes.length + 1;
      }),

    readSmartTaxTable: currency =>
      sendRequest(account => {
        server.usage.readCount += 1;
        if (!account?.user.isPremium) throw new RemoteError('denied', `uid=${uid} is not premium`);
        return server.smartTaxTables.get(currency) ?? null;
      }),
  };
}
