import { openStorageProvider } from '../../../src/platform/storage/openStorageProvider';
import { endProcess, fakeKeychain, fakeMmkv, files, keychainItems } from './fakeSecureStorage';

jest.mock('react-native-mmkv', () => jest.requireActual('./fakeSecureStorage').fakeMmkv);
jest.mock('react-native-keychain', () => jest.requireActual('./fakeSecureStorage').fakeKeychain);

const ACCOUNT_SERVICE = 'com.tideover.app.storage.account-a';

function launchApp() {
  endProcess();
  return openStorageProvider();
}

async function launchAndSaveEntry() {
  const provider = await launchApp();
  (await provider.openAccountStorage('a')).set('entry', '500');
  return provider;
}

async function readEntry(provider, uid = 'a') {
  return (await provider.openAccountStorage(uid)).getString('entry');
}

beforeEach(() => {
  files.clear();
  keychainItems.clear();
});

describe('opening', () => {
  test('data survives a restart', async () => {
    await launchAndSaveEntry();
    expect(await readEntry(await launchApp())).toBe('500');
  });

  test('an account cannot read the data of another account', async () => {
    expect(await readEntry(await launchAndSaveEntry(), 'b')).toBeUndefined();
  });

  test('an account file uses its Keychain key and recovers from corruption', async () => {
    await launchAndSaveEntry();
    expect(fakeMmkv.createMMKV).toHaveBeenLastCalledWith({
      id: 'account-a',
      encryptionKey: keychainItems.get(ACCOUNT_SERVICE).password,
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
  });

  test('each file has its own key of 32 bytes', async () => {
    await launchAndSaveEntry();
    const keys = [...keychainItems.values()].map(item => item.password);
    expect([...new Set(keys)].map(key => Buffer.byteLength(key))).toEqual([32, 32]);
  });

  test('concurrent first opens use one key', async () => {
    const provider = await launchApp();
    const [storage] = await Promise.all(['a', 'a'].map(provider.openAccountStorage));
    storage.set('entry', '500');
    expect(await readEntry(await launchApp())).toBe('500');
  });
});

describe('key failures', () => {
  test('a temporarily unreadable key fails the open, and a retry finds the data', async () => {
    await launchAndSaveEntry();
    const provider = await launchApp();
    fakeKeychain.getGenericPassword.mockRejectedValueOnce(new Error('Device is locked'));

    await expect(provider.openAccountStorage('a')).rejects.toThrow('Device is locked');
    expect(await readEntry(provider)).toBe('500');
  });

  test('a key reported as absent is not replaced while its file exists', async () => {
    await launchAndSaveEntry();
    const provider = await launchApp();
    fakeKeychain.getGenericPassword.mockResolvedValueOnce(false);

    await expect(provider.openAccountStorage('a')).rejects.toThrow('key is missing');
    expect(await readEntry(provider)).toBe('500');
  });

  test('no file is created with a key that could not be saved', async () => {
    const provider = await launchApp();
    fakeKeychain.setGenericPassword.mockResolvedValueOnce(false);

    await expect(provider.openAccountStorage('a')).rejects.toThrow('Could not save');
    expect(files.has('account-a')).toBe(false);
  });

  test('a reinstall deletes the keys that outlived their files', async () => {
    await launchAndSaveEntry();
    files.clear();
    await launchApp();
    expect(keychainItems.has(ACCOUNT_SERVICE)).toBe(false);
  });

  test('losing the device file keeps the keys of account files', async () => {
    await launchAndSaveEntry();
    files.delete('device');
    expect(await readEntry(await launchApp())).toBe('500');
  });
});

describe('deleting', () => {
  test('an open account is erased at once', async () => {
    await (await launchAndSaveEntry()).deleteAccountStorage('a');
    expect(files.get('account-a').storage.getAllKeys()).toEqual([]);
  });

  test('the file and key of an open account are deleted at the next launch', async () => {
    await (await launchAndSaveEntry()).deleteAccountStorage('a');
    await launchApp();
    expect([files.has('account-a'), keychainItems.has(ACCOUNT_SERVICE)]).toEqual([false, false]);
  });

  test('the file and key of an unopened account are deleted at once', async () => {
    await launchAndSaveEntry();
    await (await launchApp()).deleteAccountStorage('a');
    expect([files.has('account-a'), keychainItems.has(ACCOUNT_SERVICE)]).toEqual([false, false]);
  });

  test('data saved after reopening a deleted account survives a restart', async () => {
    const provider = await launchAndSaveEntry();
    await provider.deleteAccountStorage('a');
    (await provider.openAccountStorage('a')).set('entry', '600');
    expect(await readEntry(await launchApp())).toBe('600');
  });

  test('a write that follows the deletion is gone when the account reopens', async () => {
    const provider = await launchApp();
    const storage = await provider.openAccountStorage('a');
    await provider.deleteAccountStorage('a');
    storage.set('entry', '500');
    expect(await readEntry(provider)).toBeUndefined();
  });
});
