import { createStreamSchema } from '../../../src/modules/forms/streamSchema';

const CAFE = { id: 'cafe', name: 'Café Azul', isArchived: false };

function parseStream(values, { streams = [CAFE], id = 'new' } = {}) {
  const defaults = { name: 'Tutoring', icon: 'school', hourlyRate: '', taxRate: '' };
  return createStreamSchema('USD', streams, id).safeParse({ ...defaults, ...values });
}

test('a name that differs only in case, accents or spacing is a duplicate', () => {
  expect(parseStream({ name: ' cafe  AZUL' }).error.issues).toMatchObject([
    { path: ['name'], message: 'name.duplicate' },
  ]);
});

test('the name of an archived stream has its own message', () => {
  const { error } = parseStream({ name: CAFE.name }, { streams: [{ ...CAFE, isArchived: true }] });
  expect(error.issues).toMatchObject([{ message: 'name.archivedDuplicate' }]);
});

test('a stream keeps its name even if another device created the same one', () => {
  const streams = [CAFE, { ...CAFE, id: 'second' }];
  expect(parseStream({ name: CAFE.name }, { streams, id: 'second' }).success).toBe(true);
});

test.each([
  ['', null],
  ['0', null],
  ['37,50', 37_50],
])('hourly rate "%s" is stored as %s', (hourlyRate, expectedMinor) => {
  expect(parseStream({ hourlyRate }).data.hourlyRateMinor).toBe(expectedMinor);
});

test.each([
  ['', null],
  ['0', 0],
  ['12,5', 1_250],
])('tax rate "%s" is stored as %s', (taxRate, expectedBps) => {
  expect(parseStream({ taxRate }).data.taxRateBps).toBe(expectedBps);
});
