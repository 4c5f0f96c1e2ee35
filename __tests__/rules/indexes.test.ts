import indexConfig from '../../firestore.indexes.json';
import { RECORD_SCHEMAS } from '../../src/modules/records/schemas';

// The emulator answers any query, so only this test notices an index that production would lack.
test.each(Object.keys(RECORD_SCHEMAS))('%s indexes only the field that sync queries', name => {
  expect(indexConfig.fieldOverrides.filter(item => item.collectionGroup === name)).toMatchObject([
    { fieldPath: '*', indexes: [] },
    { fieldPath: 'revision', indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION' }] },
  ]);
});
