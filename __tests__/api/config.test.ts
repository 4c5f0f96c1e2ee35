import { parseFirebaseConfig } from '../../src/api/config';

test('settings are trimmed', () => {
  const settings = { FIREBASE_API_KEY: ' key ', FIREBASE_PROJECT_ID: 'tideover\r' };
  expect(parseFirebaseConfig(settings)).toEqual({ apiKey: 'key', projectId: 'tideover' });
});

test('the error names every missing or blank setting', () => {
  const settings = { FIREBASE_API_KEY: undefined, FIREBASE_PROJECT_ID: ' ' };
  expect(() => parseFirebaseConfig(settings)).toThrow(
    'Missing Firebase settings: FIREBASE_API_KEY, FIREBASE_PROJECT_ID.',
  );
});
