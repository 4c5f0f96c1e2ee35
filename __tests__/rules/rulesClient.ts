import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  writeBatch,
  setLogLevel,
} from 'firebase/firestore/lite';
import { DEMO_PROJECT_ID } from '../../dev/firebase/project';
import { LOOPBACK_HOST } from '../../dev/ports';
import { getStack } from '../../dev/server/stack';
import { createAccount, getUserReference } from '../support/emulator/admin';

// The SDK warns about each refused request, and most rules tests expect one.
setLogLevel('silent');

/** A client that is signed in as `uid`, or signed out without one. */
export function connectAs(uid?: string) {
  const firestore = getFirestore(initializeApp({ projectId: DEMO_PROJECT_ID }, randomUUID()));
  const options = uid ? { mockUserToken: { sub: uid } } : {};
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, getStack().ports.firestore, options);
  return firestore;
}

export async function createOwner() {
  const { uid } = await createAccount();
  return { uid, firestore: connectAs(uid) };
}

export const CALLERS = {
  owner: uid => connectAs(uid),
  'another user': () => connectAs('another-user'),
  'a signed-out client': () => connectAs(),
};

/** Any failure other than a denial fails the test. */
export async function getVerdict(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return 'denied';
  }
}

/** Writes `records` in one commit at the account's next revision, as sync does. */
export async function pushRecords({ firestore, uid }, collection, records) {
  const revision = (await getUserReference(uid).get()).get('revision') + 1;
  const batch = writeBatch(firestore).update(doc(firestore, 'users', uid), { revision });
  for (const record of records) {
    batch.set(doc(firestore, 'users', uid, collection, record.id), { ...record, revision });
  }
  return getVerdict(batch.commit());
}
