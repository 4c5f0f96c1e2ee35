import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getStack, ROOT_DIRECTORY } from '../../dev/server/stack';

const FUNCTIONS_DIRECTORY = join(ROOT_DIRECTORY, 'functions');

let endpoints;

// These are the two steps that `firebase deploy` runs before it uploads the functions.
beforeAll(() => {
  const manifestPath = join(getStack().workingDirectory, 'deployedFunctions.json');
  const env = { ...process.env, FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath };
  const options = { cwd: FUNCTIONS_DIRECTORY, env, stdio: 'pipe' };
  execFileSync('npm', ['run', 'bundle'], options);
  execFileSync(join(ROOT_DIRECTORY, 'node_modules/.bin/firebase-functions'), ['.'], options);
  ({ endpoints } = JSON.parse(readFileSync(manifestPath, 'utf8')));
});

test('the deployed bundle declares every function', () => {
  expect(Object.keys(endpoints).sort()).toEqual([
    'deleteAccount',
    'expireEntitlements',
    'handleAppStoreNotification',
    'handleGooglePlayNotification',
    'requestCode',
    'verifyCode',
    'verifyReceipt',
  ]);
});

test.each(['requestCode', 'verifyCode', 'deleteAccount'])('%s can read its secrets', name => {
  expect(endpoints[name].secretEnvironmentVariables).toEqual([
    { key: 'SIGN_IN_CODE_SECRET' },
    { key: 'SMTP_PASSWORD' },
  ]);
});
