import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { FREE } from './constants';

/** A project of the test file's own, because the expiry job updates every user that it finds. */
export function setUpFirestore() {
  const projectId = `demo-billing-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);

  afterEach(async () => {
    const collections = await firestore.listCollections();
    await Promise.all(collections.map(collection => firestore.recursiveDelete(collection)));
  });
  afterAll(async () => {
    await firestore.terminate();
    await deleteApp(app);
  });

  return {
    projectId,
    firestore,
    async createUser(entitlement = FREE) {
      const uid = randomUUID();
      await firestore.doc(`users/${uid}`).set(entitlement);
      return uid;
    },
    readEntitlement: async uid => (await firestore.doc(`users/${uid}`).get()).data(),
  };
}
