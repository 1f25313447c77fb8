import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

test('turns off the reachability requests of NetInfo', () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to %s', async (isConnected, expected) => {
  // Without reachability requests, iOS always reports the internet as unreachable.
  NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createConnectivity().isOnline()).toBe(expected);
});
