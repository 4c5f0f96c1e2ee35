import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { CALLERS, connectAs, createOwner, getVerdict } from './rulesClient';

async function updateAsOwner(fields) {
  const { uid, firestore } = await createOwner();
  return getVerdict(updateDoc(doc(firestore, 'users', uid), fields));
}

describe.each([
  ['owner', 'allowed'],
  ['another user', 'denied'],
  ['a signed-out client', 'denied'],
])('as %s', (caller, expectedVerdict) => {
  let reference;

  beforeEach(async () => {
    const { uid } = await createOwner();
    reference = doc(CALLERS[caller](uid), 'users', uid);
  });

  test(`reading the document is ${expectedVerdict}`, async () => {
    expect(await getVerdict(getDoc(reference))).toBe(expectedVerdict);
  });

  test(`incrementing the revision is ${expectedVerdict}`, async () => {
    expect(await getVerdict(updateDoc(reference, { revision: 1 }))).toBe(expectedVerdict);
  });

  test('deleting the document is denied', async () => {
    expect(await getVerdict(deleteDoc(reference))).toBe('denied');
  });

  test('listing all users is denied', async () => {
    expect(await getVerdict(getDocs(collection(reference.firestore, 'users')))).toBe('denied');
  });
});

test('a user cannot create their own document', async () => {
  const reference = doc(connectAs('deleted-user'), 'users/deleted-user');
  expect(await getVerdict(setDoc(reference, { revision: 1 }))).toBe('denied');
});

describe.each([
  ['isPremium', true],
  ['premiumExpiresAt', 4_000_000_000_000],
  ['email', 'other@tideover.test'],
  ['epoch', 'another-epoch'],
  ['createdAt', 1],
])('the server-owned field %s', (field, value) => {
  test('cannot be changed', async () => {
    expect(await updateAsOwner({ revision: 1, [field]: value })).toBe('denied');
  });

  test('cannot be removed', async () => {
    expect(await updateAsOwner({ revision: 1, [field]: deleteField() })).toBe('denied');
  });
});

test('the owner cannot add a field', async () => {
  expect(await updateAsOwner({ revision: 1, role: 'admin' })).toBe('denied');
});

test.each([-1, 0, 2, 1.5, '1', null])('revision 0 cannot change to %p', async revision => {
  expect(await updateAsOwner({ revision })).toBe('denied');
});
