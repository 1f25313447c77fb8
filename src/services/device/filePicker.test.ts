import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createCodedError } from '../../../dev/testing/codedError';
import { addFile, Directory, resetDisk } from '../../../dev/testing/fakeFileSystem';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../dev/testing/fakeFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

beforeEach(() => {
  resetDisk();
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
});

describe('pickFiles', () => {
  test('reads a content URI under its display name', async () => {
    const uri = 'content://com.android.providers.downloads.documents/document/msf%3A42';
    addFile(uri, 'ST');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'B1.nc1' }] });

    const [file] = await filePicker.pickFiles();

    expect(file).toMatchObject({ name: 'B1.nc1', sizeBytes: 2 });
    expect(await file.readBytes()).toEqual(Uint8Array.of(83, 84));
  });

  test.each([
    ['ios', true],
    ['android', false],
  ])('offers every file on %s with copyToCacheDirectory %s', async (os, copyToCacheDirectory) => {
    Platform.OS = os;

    await filePicker.pickFiles();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory,
    });
  });

  test('resolves to no files when the dialog is dismissed', async () => {
    expect(await filePicker.pickFiles()).toEqual([]);
  });

  test('resolves to no files while another dialog is open', async () => {
    getDocumentAsync.mockRejectedValue(createCodedError('ERR_PICKING_IN_PROGRESS'));

    expect(await filePicker.pickFiles()).toEqual([]);
  });

  test('reports any other failure', async () => {
    getDocumentAsync.mockRejectedValue(createCodedError('ERR_FAILED_TO_READ_DOCUMENT'));

    await expect(filePicker.pickFiles()).rejects.toThrow('ERR_FAILED_TO_READ_DOCUMENT');
  });
});

describe('pickDirectory', () => {
  async function pickNames(paths, maxFileCount) {
    for (const path of paths) addFile(`file:///job/${path}`, 'ST');
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory('file:///job'));
    const files = await filePicker.pickDirectory(maxFileCount);
    return files.map((file) => file.name).sort();
  }

  test('includes the files of subdirectories', async () => {
    expect(await pickNames(['B1.nc1', 'phase/2/B2.nc1'], 10)).toEqual(['B1.nc1', 'B2.nc1']);
  });

  test('skips hidden files and directories', async () => {
    expect(await pickNames(['B1.nc1', '._B1.nc1', '.Trash/B2.nc1'], 10)).toEqual(['B1.nc1']);
  });

  test('stops at maxFileCount across subdirectories', async () => {
    expect(await pickNames(['a/1', 'a/2', 'b/3', 'b/4', '5'], 3)).toHaveLength(3);
  });

  test('resolves to no files when the dialog is dismissed', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));

    expect(await filePicker.pickDirectory(10)).toEqual([]);
  });
});

describe('openUri', () => {
  test.each([
    ['file:///Inbox/Yard%20gate.kerfbar', 'Yard gate.kerfbar'],
    ['content://com.android.externalstorage.documents/document/primary%3AJobs%2FB1.nc1', 'B1.nc1'],
  ])('names the file of %s', async (uri, name) => {
    addFile(uri, 'ST');

    expect(await filePicker.openUri(uri)).toMatchObject({ name, sizeBytes: 2 });
  });

  test('rejects a URI that is no longer readable', async () => {
    await expect(filePicker.openUri('content://mail/7')).rejects.toThrow('no readable file');
  });
});
