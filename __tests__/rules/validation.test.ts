import { RECORD_SCHEMAS } from '../../src/modules/records/schemas';
import { settingsSchema } from '../../src/modules/records/settings';
import { buildRecord } from '../support/emulator/sampleRecords';
import { FIELD_CASES, METADATA_CASES, SETTING_CASES } from './fieldCases';
import { createOwner, pushRecords } from './rulesClient';

let owner;

beforeAll(async () => {
  owner = await createOwner();
});

/** Checks that the rules and the app's schema both accept exactly the `valid` values. */
async function expectAcceptedValues(collection, { valid, invalid }, buildOverrides) {
  const acceptedValues = { rules: [], schema: [] };
  for (const value of [...valid, ...invalid]) {
    const record = buildRecord(collection, buildOverrides(value));
    const verdict = await pushRecords(owner, collection, [record]);
    if (verdict === 'allowed') acceptedValues.rules.push(value);
    if (RECORD_SCHEMAS[collection].safeParse(record).success) acceptedValues.schema.push(value);
  }
  expect(acceptedValues).toEqual({ rules: valid, schema: valid });
}

describe.each(Object.entries(FIELD_CASES))('%s', (collection, casesByField) => {
  test.each(Object.entries(casesByField))('%s accepts only valid values', (field, cases) =>
    expectAcceptedValues(collection, cases, value => ({ [field]: value })),
  );
});

test.each(Object.entries(METADATA_CASES))('%s accepts only valid values', (field, cases) =>
  expectAcceptedValues('adjustments', cases, value => ({ [field]: value })),
);

test.each(Object.keys(settingsSchema.shape))('the setting %s accepts only valid values', id =>
  expectAcceptedValues('settings', SETTING_CASES[id], value => ({ id, value })),
);

test('an unknown setting is denied', async () => {
  const setting = buildRecord('settings', { id: 'isPremium', value: true });
  expect(await pushRecords(owner, 'settings', [setting])).toBe('denied');
});

describe.each(Object.keys(RECORD_SCHEMAS))('%s', collection => {
  test('an unknown field is denied', async () => {
    const record = buildRecord(collection, { isPremium: true });
    expect(await pushRecords(owner, collection, [record])).toBe('denied');
  });

  test('every field is required', async () => {
    const { id, revision, ...fields } = buildRecord(collection);
    const optionalFields = [];
    for (const field of Object.keys(fields)) {
      const { [field]: omittedValue, ...remainingFields } = fields;
      const verdict = await pushRecords(owner, collection, [{ id, ...remainingFields }]);
      if (verdict === 'allowed') optionalFields.push(field);
    }
    expect(optionalFields).toEqual([]);
  });
});
