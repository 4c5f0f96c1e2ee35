import { AppRegistry } from 'react-native';
import { popInitialAction } from 'react-native-quick-actions';
import { registerApp } from '../../src/platform/registerApp';
import { openStorageProvider } from '../../src/platform/storage/openStorageProvider';

jest.mock('../../src/createRootComponent', () => ({
  createRootComponent: loadServices => loadServices,
}));
jest.mock('../../src/platform/storage/openStorageProvider', () => ({
  openStorageProvider: jest.fn(async () => ({ deviceStorage: {} })),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-quick-actions');
jest.mock('react-native-share', () => ({}));

/** Returns a function that mounts a root view and resolves to its services. */
function registerTestApp(createBackendServices = () => ({})) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  registerApp(createBackendServices);
  const [, createComponent] = registerComponent.mock.lastCall;
  return () => createComponent()();
}

beforeEach(() => jest.clearAllMocks());

test('root views that mount concurrently share the storage and the backend', async () => {
  const createBackendServices = jest.fn(() => ({}));
  const mountRootView = registerTestApp(createBackendServices);
  await Promise.all([mountRootView(), mountRootView()]);
  expect(openStorageProvider).toHaveBeenCalledTimes(1);
  expect(createBackendServices).toHaveBeenCalledTimes(1);
});

test('a launch that could not open the storage can be retried', async () => {
  openStorageProvider.mockRejectedValueOnce(new Error('Device is locked'));
  const mountRootView = registerTestApp();
  await expect(mountRootView()).rejects.toThrow('Device is locked');
  expect((await mountRootView()).storage).toEqual({ deviceStorage: {} });
});

test('a new root view in a running process reports the action that launched it', async () => {
  const mountRootView = registerTestApp();
  await mountRootView();
  popInitialAction.mockResolvedValueOnce({ type: 'payment' });

  const listener = jest.fn();
  (await mountRootView()).quickActions.onAction(listener);
  expect(listener.mock.calls).toEqual([['payment']]);
});
