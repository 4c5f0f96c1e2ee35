import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../interfaces/device';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    observeConnection(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state counts as online, so that sync still makes an attempt.
        const isOnline = isConnected !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
