import { createCodedError } from '../../../dev/testing/codedError';
import { Directory } from '../../../dev/testing/fakeFileSystem';

import { showDirectoryDialog } from './directoryDialog';

jest.mock('expo-file-system', () => jest.requireActual('../../../dev/testing/fakeFileSystem'));

beforeEach(() => jest.resetAllMocks());

test.each([
  ['Android', 'ERR_PICKER_CANCELLED'],
  ['iOS', 'ERR_FILE_PICKING_CANCELLED'],
])('resolves to null when the dialog is dismissed on %s', async (_system, code) => {
  Directory.pickDirectoryAsync.mockRejectedValue(createCodedError(code));

  expect(await showDirectoryDialog()).toBeNull();
});

test('opens one dialog for a double tap', async () => {
  const directory = new Directory('file:///jobs');
  Directory.pickDirectoryAsync.mockResolvedValue(directory);

  const results = await Promise.all([showDirectoryDialog(), showDirectoryDialog()]);

  expect(results).toEqual([directory, null]);
  expect(Directory.pickDirectoryAsync).toHaveBeenCalledTimes(1);
});

test('opens again after reporting a failure', async () => {
  const directory = new Directory('file:///jobs');
  Directory.pickDirectoryAsync
    .mockRejectedValueOnce(createCodedError('ERR_MISSING_VIEW_CONTROLLER'))
    .mockResolvedValueOnce(directory);

  await expect(showDirectoryDialog()).rejects.toThrow('ERR_MISSING_VIEW_CONTROLLER');
  expect(await showDirectoryDialog()).toBe(directory);
});
