import { Platform } from 'react-native';

import { createCodedError } from '../../../dev/testing/codedError';
import { addFile, Directory, disk, File, resetDisk } from '../../../dev/testing/fakeFileSystem';

import { fileWriter } from './fileWriter';

jest.mock('expo-file-system', () => jest.requireActual('../../../dev/testing/fakeFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

beforeEach(resetDisk);

describe('writeFile', () => {
  test('writes to the cache under the given name', async () => {
    const file = await fileWriter.writeFile('Yard gate.csv', 'text/csv', 'a;b');

    expect(file.uri).toMatch(/^file:\/\/\/cache\/.+\/Yard%20gate\.csv$/);
    expect(new File(file.uri).textSync()).toBe('a;b');
  });

  test('replaces the characters that a file system or URI refuses', async () => {
    const file = await fileWriter.writeFile('Pavilhão 1/2: [A|B].csv', 'text/csv', '');

    expect(file.name).toBe('Pavilhão 1_2_ _A_B_.csv');
  });

  test('keeps an earlier file of the same name', async () => {
    const earlierFile = await fileWriter.writeFile('Gate.csv', 'text/csv', 'revision 1');
    await fileWriter.writeFile('Gate.csv', 'text/csv', 'revision 2');

    expect(new File(earlierFile.uri).textSync()).toBe('revision 1');
  });
});

describe('saveFile', () => {
  let directory;
  let file;

  beforeEach(async () => {
    Platform.OS = 'ios';
    directory = new Directory('file:///jobs');
    directory.create({ intermediates: true });
    Directory.pickDirectoryAsync.mockResolvedValue(directory);
    file = await fileWriter.writeFile('Gate.csv', 'text/csv', 'a;b');
  });

  test('copies the file to the chosen directory', async () => {
    expect(await fileWriter.saveFile(file)).toBe('saved');
    expect(new File(directory, 'Gate.csv').textSync()).toBe('a;b');
  });

  test('numbers the copy on iOS when the name is in use', async () => {
    addFile('file:///jobs/Gate.csv', 'earlier');

    await fileWriter.saveFile(file);

    expect(new File(directory, 'Gate.csv').textSync()).toBe('earlier');
    expect(new File(directory, 'Gate (1).csv').textSync()).toBe('a;b');
  });

  test('passes the name and MIME type to the document provider on Android', async () => {
    Platform.OS = 'android';
    const createFile = jest.spyOn(directory, 'createFile');

    await fileWriter.saveFile(file);

    expect(createFile).toHaveBeenCalledWith('Gate.csv', 'text/csv');
  });

  test('writes nothing when the dialog is dismissed', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_FILE_PICKING_CANCELLED'));

    expect(await fileWriter.saveFile(file)).toBe('dismissed');
    expect(directory.list()).toEqual([]);
  });

  test('rejects when the write fails', async () => {
    disk.remainingStepCount = 0;

    await expect(fileWriter.saveFile(file)).rejects.toThrow('Interrupted');
  });
});
