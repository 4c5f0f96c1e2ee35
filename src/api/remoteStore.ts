import type { Auth } from 'firebase/auth';
import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase/firestore/lite';
import { z } from 'zod';
import { smartTaxTableSchema } from '../modules/records/smartTaxRates';
import type { CollectionName } from '../modules/records/types';
import {
  RemoteError,
  type RemoteDocument,
  type RemoteStore,
  type RemoteUser,
  type RemoteWrite,
  type ServerVersion,
} from '../sync/RemoteStore';
import { runRemoteRequest } from './remoteRequest';

const userSchema = z.object({
  epoch: z.string(),
  revision: z.int(),
  isPremium: z.boolean(),
  premiumExpiresAt: z.number().nullable(),
});

function parseUser(snapshot: DocumentSnapshot): RemoteUser | null {
  return snapshot.exists() ? userSchema.parse(snapshot.data()) : null;
}

function convertSnapshot(snapshot: DocumentSnapshot): RemoteDocument {
  return { id: snapshot.id, revision: snapshot.get('revision'), data: snapshot.data() };
}

export function createFirestoreRemoteStore(
  firestore: Firestore,
  auth: Auth,
  uid: string,
): RemoteStore {
  const userReference = doc(firestore, 'users', uid);

  function runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    return runRemoteRequest(auth, uid, sendRequest);
  }

  function buildChangesQuery(collectionName: CollectionName, sinceRevision: number): Query {
    return query(
      collection(userReference, collectionName),
      where('revision', '>', sinceRevision),
      orderBy('revision'),
      orderBy(documentId()),
    );
  }

  async function applyWrites(
    transaction: Transaction,
    expectedVersion: ServerVersion,
    writes: readonly RemoteWrite[],
  ): Promise<void> {
    const user = parseUser(await transaction.get(userReference));
    if (user?.epoch !== expectedVersion.epoch || user.revision !== expectedVersion.revision) {
      throw new RemoteError(
        'conflict',
        `Server version differs from epoch=${expectedVersion.epoch} revision=${expectedVersion.revision}`,
      );
    }
    const revision = user.revision + 1;
    transaction.update(userReference, { revision });
    for (const write of writes) {
      const reference = doc(userReference, write.collection, write.record.id);
      transaction.set(reference, { ...write.record, revision });
    }
  }

  return {
    readUser: () => runRequest(async () => parseUser(await getDoc(userReference))),

    readPage: page =>
      runRequest(async () => {
        const changes = buildChangesQuery(page.collection, page.sinceRevision);
        const cursor = page.startAfter
          ? [startAfter(page.startAfter.revision, page.startAfter.id)]
          : [];
        const snapshot = await getDocs(query(changes, ...cursor, limit(page.pageSize)));
        return snapshot.docs.map(convertSnapshot);
      }),

    countDocuments: (collectionName, sinceRevision) =>
      runRequest(async () => {
        const snapshot = await getCount(buildChangesQuery(collectionName, sinceRevision));
        return snapshot.data().count;
      }),

    readDocument: (collectionName, id) =>
      runRequest(async () => {
        const snapshot = await getDoc(doc(userReference, collectionName, id));
        return snapshot.exists() ? convertSnapshot(snapshot) : null;
      }),

    // The SDK must not retry: after a lost race the caller has to pull before it pushes again.
    commitWrites: (expectedVersion, writes) =>
      runRequest(() =>
        runTransaction(
          firestore,
          transaction => applyWrites(transaction, expectedVersion, writes),
          { maxAttempts: 1 },
        ),
      ),

    readSmartTaxTable: currency =>
      runRequest(async () => {
        const snapshot = await getDoc(doc(firestore, 'smartTaxRates', currency));
        return snapshot.exists() ? smartTaxTableSchema.parse(snapshot.data()) : null;
      }),
  };
}
