const UNIT_TEST_DIRECTORIES = '{modules,store,sync,theme,i18n,dev}';
const APP_TEST_DIRECTORIES = '{acceptance,screens,components,platform}';
const EMULATOR_TEST_DIRECTORIES = '{rules,functions,api}';

const esmPackages = 'react-native[^/]*|@react-native[^/]*|@react-navigation|@gorhom|@firebase|uuid';
const transformIgnorePatterns = [`node_modules/(?!(${esmPackages})/)`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: [`<rootDir>/__tests__/${UNIT_TEST_DIRECTORIES}/**/*.test.ts`],
      setupFiles: ['<rootDir>/__tests__/support/restrictIntlToHermes.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: [`<rootDir>/__tests__/${APP_TEST_DIRECTORIES}/**/*.test.{ts,tsx}`],
      setupFiles: [
        '<rootDir>/__tests__/support/restrictIntlToHermes.ts',
        'react-native-gesture-handler/jestSetup',
      ],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpAppTests.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'emulator',
      testEnvironment: 'node',
      resolver: '<rootDir>/__tests__/support/emulator/resolveFirebaseForPhone.js',
      testMatch: [`<rootDir>/__tests__/${EMULATOR_TEST_DIRECTORIES}/**/*.test.ts`],
      setupFiles: ['<rootDir>/__tests__/support/emulator/setUpEmulatorTests.ts'],
      transformIgnorePatterns,
    },
  ],
};
