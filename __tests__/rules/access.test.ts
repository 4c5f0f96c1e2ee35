import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore/lite';
import { RECORD_SCHEMAS } from '../../src/modules/records/schemas';
import { getUserReference } from '../support/emulator/admin';
import { buildRecord } from '../support/emulator/sampleRecords';
import { CALLERS, connectAs, createOwner, getVerdict, pushRecords } from './rulesClient';

describe.each(Object.keys(RECORD_SCHEMAS))('%s', name => {
  const record = buildRecord(name);

  async function attemptOperations(connect) {
    const { uid } = await createOwner();
    const firestore = connect(uid);
    const records = collection(firestore, 'users', uid, name);
    const create = await pushRecords({ firestore, uid }, name, [record]);
    await getUserReference(uid).collection(name).doc(record.id).set(record);
    return {
      create,
      get: await getVerdict(getDoc(doc(records, record.id))),
      list: await getVerdict(getDocs(records)),
      update: await pushRecords({ firestore, uid }, name, [{ ...record, updatedAt: 2 }]),
      delete: await getVerdict(deleteDoc(doc(records, record.id))),
    };
  }

  test('the owner can read and write records but cannot hard-delete one', async () => {
    expect(await attemptOperations(CALLERS.owner)).toEqual({
      create: 'allowed',
      get: 'allowed',
      list: 'allowed',
      update: 'allowed',
      delete: 'denied',
    });
  });

  test.each(['another user', 'a signed-out client'])('%s has no access', async caller => {
    expect(await attemptOperations(CALLERS[caller])).toEqual({
      create: 'denied',
      get: 'denied',
      list: 'denied',
      update: 'denied',
      delete: 'denied',
    });
  });

  test('a query across all accounts is denied', async () => {
    const { firestore } = await createOwner();
    expect(await getVerdict(getDocs(collectionGroup(firestore, name)))).toBe('denied');
  });
});

describe.each(Object.keys(CALLERS))('closed collections, as %s', caller => {
  test.each([
    'signInCodes',
    'rateLimits',
    'purchases',
    'unknown',
    'users/{uid}/unknown',
    'users/{uid}/entries/sample/nested',
  ])('%s allows no operation', async pathPattern => {
    const { uid } = await createOwner();
    const documents = collection(CALLERS[caller](uid), pathPattern.replace('{uid}', uid));
    const reference = doc(documents, uid);

    const verdicts = [
      await getVerdict(getDoc(reference)),
      await getVerdict(getDocs(documents)),
      await getVerdict(setDoc(reference, { uid })),
      await getVerdict(deleteDoc(reference)),
    ];

    expect(verdicts).toEqual(['denied', 'denied', 'denied', 'denied']);
  });
});

test('a valid record is denied in an unknown subcollection', async () => {
  const verdict = await pushRecords(await createOwner(), 'unknown', [buildRecord('adjustments')]);
  expect(verdict).toBe('denied');
});

describe('smartTaxRates', () => {
  async function connectWithPlan(isPremium) {
    const { uid, firestore } = await createOwner();
    await getUserReference(uid).update({ isPremium });
    return firestore;
  }

  test.each([
    ['a premium user', 'allowed', () => connectWithPlan(true)],
    ['a free user', 'denied', () => connectWithPlan(false)],
    ['a deleted user', 'denied', () => connectAs('deleted-user')],
    ['a signed-out client', 'denied', () => connectAs()],
  ])('a read by %s is %s', async (_, expectedVerdict, connect) => {
    const reference = doc(await connect(), 'smartTaxRates/INR');
    expect(await getVerdict(getDoc(reference))).toBe(expectedVerdict);
  });

  test('a premium user cannot create, change or delete a table', async () => {
    const firestore = await connectWithPlan(true);
    const verdicts = [
      await getVerdict(setDoc(doc(firestore, 'smartTaxRates/USD'), { rates: [] })),
      await getVerdict(setDoc(doc(firestore, 'smartTaxRates/INR'), { rates: [] })),
      await getVerdict(deleteDoc(doc(firestore, 'smartTaxRates/INR'))),
    ];
    expect(verdicts).toEqual(['denied', 'denied', 'denied']);
  });
});
