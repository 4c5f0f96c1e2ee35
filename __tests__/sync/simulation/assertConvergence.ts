import assert from 'node:assert/strict';
import { calculateSafeToSpend } from '../../../src/modules/figures/safeToSpend';
import type { Entry } from '../../../src/modules/records/types';
import type { StoredRecord } from '../../../src/store/account/types';
import { readIndex, sumEntries } from '../../support/indexModel';
import type { SimulatedDevice } from './SimulatedDevice';
import { TODAY } from './userActions';
import type { WriteHistory } from './WriteHistory';

function readRecords({ storage }: SimulatedDevice) {
  const keys = storage.getAllKeys().filter(key => key.startsWith('records/'));
  return new Map<string, StoredRecord>(
    keys.map(key => [key, JSON.parse(storage.getString(key) as string)]),
  );
}

function readFigures({ store }: SimulatedDevice) {
  const { getDays, getEntry, getBillPayments, ...collections } = store.getLedger();
  return { collections, figures: calculateSafeToSpend(store.getLedger(), TODAY) };
}

/** Compares as JSON values, because Jest gives `JSON.parse` results another realm's prototypes. */
function assertSameValue(actual: unknown, expected: unknown) {
  assert.deepEqual(JSON.parse(JSON.stringify(actual)), JSON.parse(JSON.stringify(expected)));
}

/** Asserts that every device has the latest version of every saved record, counted once. */
export function assertConvergence(devices: SimulatedDevice[], history: WriteHistory) {
  const firstDevice = devices[0] as SimulatedDevice;
  const expectedRecords = readRecords(firstDevice);
  history.assertLatestVersions(expectedRecords);
  const entries = [...expectedRecords]
    .filter(([key, record]) => key.startsWith('records/entries/') && record.deletedAt === null)
    .map(([, record]) => record as Entry);
  const billIds = [...expectedRecords]
    .filter(([key]) => key.startsWith('records/bills/'))
    .map(([, bill]) => bill.id);
  const expectedIndex = sumEntries(entries);
  const expectedFigures = readFigures(firstDevice);

  for (const device of devices) {
    assert.equal(device.store.state.getState().pendingCount, 0);
    assert.deepEqual(readRecords(device), expectedRecords);
    assertSameValue(readIndex(device.store.getLedger(), billIds), expectedIndex);
    assertSameValue(readFigures(device), expectedFigures);
  }
}
