import { settingsStore } from './settingsStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => settingsStore.set('settings', '{"language":"pt"}'));

test('reads and lists a stored value', async () => {
  expect(await settingsStore.get('settings')).toBe('{"language":"pt"}');
  expect(await settingsStore.listKeys()).toEqual(['settings']);
});

test('returns null for a removed key', async () => {
  await settingsStore.remove('settings');

  expect(await settingsStore.get('settings')).toBeNull();
});
