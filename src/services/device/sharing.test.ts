import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createCodedError } from '../../../dev/testing/codedError';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

const CSV_FILE = { uri: 'file:///cache/Gate.csv', name: 'Gate.csv', mimeType: 'text/csv' };

beforeEach(() => jest.resetAllMocks());

test('shares a file with its MIME type', async () => {
  await sharing.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith(CSV_FILE.uri, {
    mimeType: 'text/csv',
    dialogTitle: 'Gate.csv',
  });
});

test('ignores a second call while the sheet is open on Android', async () => {
  shareAsync.mockRejectedValue(createCodedError('ERR_SHARING_IN_PROGRESS'));

  await expect(sharing.shareFile(CSV_FILE)).resolves.toBeUndefined();
});

test('rejects when sharing fails', async () => {
  shareAsync.mockRejectedValue(createCodedError('ERR_SHARING_FAILED'));

  await expect(sharing.shareFile(CSV_FILE)).rejects.toThrow('ERR_SHARING_FAILED');
});

test('shares text as a message', async () => {
  await sharing.shareText('IPE200: 14 bars');

  expect(Share.share).toHaveBeenCalledWith({ message: 'IPE200: 14 bars' });
});
