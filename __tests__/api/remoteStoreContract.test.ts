import { RECORD_SCHEMAS } from '../../src/modules/records/schemas';
import { buildRecord } from '../support/emulator/sampleRecords';
import { BACKENDS } from './contractBackends';

const FIRST_PAGE = { collection: 'entries', sinceRevision: 0, startAfter: null, pageSize: 100 };
/** XTS is the ISO 4217 code for tests. */
const TAX_TABLE = { currency: 'XTS', rates: [{ rateBps: 1_500, effectiveFrom: '2026-01-01' }] };

function buildWrite(id, fields = {}) {
  return { collection: 'entries', record: buildRecord('entries', { id, ...fields }) };
}

describe.each(BACKENDS)('%s', (_, createBackend) => {
  let backend;
  let remote;
  let initialVersion;

  beforeEach(async () => {
    backend = await createBackend();
    remote = backend.remote;
    initialVersion = await remote.readUser();
  });

  afterEach(() => jest.restoreAllMocks());

  async function commitEntries(...ids) {
    const writes = ids.map(id => buildWrite(id));
    await remote.commitWrites(await remote.readUser(), writes);
  }

  async function readIds(query = {}) {
    return (await remote.readPage({ ...FIRST_PAGE, ...query })).map(document => document.id);
  }

  function getErrorCode(request) {
    return request.then(
      () => 'none',
      error => error.code,
    );
  }

  describe('readUser', () => {
    test('a new user is free and at revision 0', () => {
      expect(initialVersion).toEqual({
        epoch: expect.any(String),
        revision: 0,
        isPremium: false,
        premiumExpiresAt: null,
      });
    });

    test('it reports the entitlement', async () => {
      await backend.grantPremium(1_900_000_000_000);
      const expectedFields = { isPremium: true, premiumExpiresAt: 1_900_000_000_000 };
      expect(await remote.readUser()).toMatchObject(expectedFields);
    });

    test('a deleted user is null', async () => {
      await backend.deleteUser();
      expect(await remote.readUser()).toBeNull();
    });
  });

  describe('commitWrites', () => {
    test.each(Object.keys(RECORD_SCHEMAS))('it stamps and stores a %s record', async collection => {
      const record = buildRecord(collection);
      await remote.commitWrites(initialVersion, [{ collection, record }]);
      expect(await remote.readDocument(collection, record.id)).toEqual({
        id: record.id,
        revision: 1,
        data: { ...record, revision: 1 },
      });
    });

    test('50 writes increment the revision once', async () => {
      await commitEntries(...Array.from({ length: 50 }, (_, index) => `entry-${index}`));
      expect(await remote.readUser()).toEqual({ ...initialVersion, revision: 1 });
    });

    test.each([{ revision: 1 }, { epoch: 'other' }])('the version %j conflicts', async change => {
      const request = remote.commitWrites({ ...initialVersion, ...change }, [buildWrite('a')]);
      expect(await getErrorCode(request)).toBe('conflict');
    });

    test('a commit for a deleted user conflicts', async () => {
      await backend.deleteUser();
      const request = remote.commitWrites(initialVersion, [buildWrite('a')]);
      expect(await getErrorCode(request)).toBe('conflict');
    });

    test('of two concurrent commits at one version, exactly one is stored', async () => {
      const errorCodes = await Promise.all(
        ['a', 'b'].map(id => getErrorCode(remote.commitWrites(initialVersion, [buildWrite(id)]))),
      );
      expect(errorCodes.sort()).toEqual([expect.stringMatching(/conflict|denied/), 'none']);
      expect(await readIds()).toHaveLength(1);
    });

    test.each([{ amountMinor: 0 }, { unknownField: 1 }])(
      'one write with %j denies a whole batch of 50',
      async fields => {
        const writes = Array.from({ length: 49 }, (_, index) => buildWrite(`entry-${index}`));
        const request = remote.commitWrites(initialVersion, [...writes, buildWrite('bad', fields)]);
        expect(await getErrorCode(request)).toBe('denied');
        expect([await readIds(), await remote.readUser()]).toEqual([[], initialVersion]);
      },
    );
  });

  describe('queries', () => {
    beforeEach(async () => {
      await commitEntries('z', 'a', 'B', '9', '10');
      await commitEntries('m', 'a');
    });

    test('a page is ordered by revision, then id', async () => {
      expect(await readIds()).toEqual(['10', '9', 'B', 'z', 'a', 'm']);
    });

    test('sinceRevision is exclusive', async () => {
      expect(await readIds({ sinceRevision: 1 })).toEqual(['a', 'm']);
    });

    test('a page continues within a revision and stops at pageSize', async () => {
      const query = { startAfter: { revision: 1, id: 'B' }, pageSize: 2 };
      expect(await readIds(query)).toEqual(['z', 'a']);
    });

    test('countDocuments counts one collection after a revision', async () => {
      const counts = [
        await remote.countDocuments('entries', 0),
        await remote.countDocuments('entries', 1),
        await remote.countDocuments('bills', 0),
      ];
      expect(counts).toEqual([6, 2, 0]);
    });

    test('a missing document is null', async () => {
      expect(await remote.readDocument('entries', 'missing')).toBeNull();
    });
  });

  describe('readSmartTaxTable', () => {
    beforeEach(() => backend.setSmartTaxTable(TAX_TABLE));

    test('a free user is denied', async () => {
      expect(await getErrorCode(remote.readSmartTaxTable('XTS'))).toBe('denied');
    });

    test.each([
      ['XTS', TAX_TABLE],
      ['XXX', null],
    ])('a premium user reads the table of %s', async (currency, expectedTable) => {
      await backend.grantPremium(1_900_000_000_000);
      expect(await remote.readSmartTaxTable(currency)).toEqual(expectedTable);
    });
  });

  test.each([
    ['goOffline', 'unavailable'],
    ['endSession', 'unauthenticated'],
  ])('after %s every method rejects as %s', async (operation, expectedCode) => {
    await backend[operation]();
    const requests = [
      remote.readUser(),
      remote.readPage(FIRST_PAGE),
      remote.countDocuments('entries', 0),
      remote.readDocument('entries', 'a'),
      remote.commitWrites(initialVersion, [buildWrite('a')]),
      remote.readSmartTaxTable('XTS'),
    ];
    expect(await Promise.all(requests.map(getErrorCode))).toEqual(Array(6).fill(expectedCode));
  });
});
