import { getStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';

import { disk } from '../../../dev/testing/fakeFileSystem';

import { createDeviceServices } from './deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../dev/testing/fakeFileSystem'));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const DEMO_URL = 'https://example.com/demo';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_DEMO_URL;
});

test('stores documents outside the cache, which the system may clear', async () => {
  await createDeviceServices().documentStore.set('inventory', '[]');

  expect([...disk.files.keys()]).toEqual(['file:///documents/store/inventory.json']);
});

test('has no demo address by default', () => {
  expect(createDeviceServices().demoUrl).toBeNull();
});

test('takes the demo address from EXPO_PUBLIC_DEMO_URL', () => {
  process.env.EXPO_PUBLIC_DEMO_URL = DEMO_URL;

  expect(createDeviceServices().demoUrl).toBe(DEMO_URL);
});

test('opens an address in the system browser', async () => {
  await createDeviceServices().browser.openUrl(DEMO_URL);

  expect(openBrowserAsync).toHaveBeenCalledWith(DEMO_URL);
});

test('reads text from the clipboard', async () => {
  getStringAsync.mockResolvedValue('B1;5480;10');

  expect(await createDeviceServices().clipboard.getText()).toBe('B1;5480;10');
});
