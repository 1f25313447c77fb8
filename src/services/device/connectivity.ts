import NetInfo from '@react-native-community/netinfo';

import type { Services } from './types';

export function createConnectivity(): Services['connectivity'] {
  // By default NetInfo polls an outside URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOnline() {
      // `fetch` returns a cached state, which misses changes made while iOS suspended the app.
      const { isConnected } = await NetInfo.refresh();
      return isConnected !== false;
    },
  };
}
