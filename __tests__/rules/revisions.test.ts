import { doc, writeBatch } from 'firebase/firestore/lite';
import { getUserReference } from '../support/emulator/admin';
import { buildRecord } from '../support/emulator/sampleRecords';
import { createOwner, getVerdict, pushRecords } from './rulesClient';

/** Commits one entry, and the user's revision unless `userRevision` is null. */
function commitEntry({ uid, firestore }, userRevision, fields) {
  const batch = writeBatch(firestore);
  if (userRevision !== null) batch.update(doc(firestore, 'users', uid), { revision: userRevision });
  batch.set(doc(firestore, 'users', uid, 'entries/sample'), buildRecord('entries', fields));
  return getVerdict(batch.commit());
}

test('a record at the incremented revision is allowed', async () => {
  expect(await commitEntry(await createOwner(), 1, { revision: 1 })).toBe('allowed');
});

test.each([0, 1])('a record at revision %d is denied without an increment', async revision => {
  expect(await commitEntry(await createOwner(), null, { revision })).toBe('denied');
});

test.each([0, 2, '1', null])('a record at revision %p is denied in commit 1', async revision => {
  expect(await commitEntry(await createOwner(), 1, { revision })).toBe('denied');
});

test('a record whose id differs from its path is denied', async () => {
  expect(await commitEntry(await createOwner(), 1, { revision: 1, id: 'other' })).toBe('denied');
});

test('a record is denied once the user document is deleted', async () => {
  const owner = await createOwner();
  await getUserReference(owner.uid).delete();
  expect(await commitEntry(owner, null, { revision: 1 })).toBe('denied');
});

test('a record can be replaced by one with other, earlier timestamps', async () => {
  const owner = await createOwner();
  await pushRecords(owner, 'entries', [buildRecord('entries', { createdAt: 9, updatedAt: 9 })]);
  expect(await pushRecords(owner, 'entries', [buildRecord('entries')])).toBe('allowed');
});

test('one commit can hold 50 entries with every field at its maximum', async () => {
  const entries = Array.from({ length: 50 }, (_, index) =>
    buildRecord('entries', {
      id: String(index).padStart(100, 'a'),
      deletedAt: 2,
      note: '😀'.repeat(200),
      streamId: 'stream',
      categoryId: 'category',
      hoursHundredths: 2_400,
      taxRateSource: 'exempt',
      billId: 'bill',
      billMonth: '2026-12',
    }),
  );
  expect(await pushRecords(await createOwner(), 'entries', entries)).toBe('allowed');
});
