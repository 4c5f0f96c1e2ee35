import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../../src/platform/device/createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function getReportedStates(connectionStates) {
  const listener = jest.fn();
  createNetworkMonitor().observeConnection(listener);
  const [handleState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach(isConnected => handleState({ isConnected }));
  return listener.mock.calls.flat();
}

test('reports the current state and then only changes', () => {
  expect(getReportedStates([false, false, true, true, false])).toEqual([false, true, false]);
});

test('an unknown state is online', () => {
  expect(getReportedStates([null])).toEqual([true]);
});

test('reachability requests are disabled', () => {
  createNetworkMonitor();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
