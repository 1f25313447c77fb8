import path from 'node:path';

import { zipSync } from 'fflate';

import {
  MAX_FILE_BYTES,
  MAX_IMPORT_FILE_COUNT,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from '@/services/model/limits';

import { isHermesAvailable } from '../../../dev/hermes/hermesVm';
import { runOnHermes } from '../../../dev/hermes/runOnHermes';
import { IMPORT_CONTEXT, importContent, importContents } from '../../../dev/testing/importContent';
import { buildDstv, buildFormatSamples, buildZip } from '../../../dev/testing/importFixtures';
import { createInputFile } from '../../../dev/testing/memoryFiles';

import { importFiles } from './importFiles';

test('a corrupt file does not stop the files around it', async () => {
  const results = await importContents({
    'B1.nc1': buildDstv(),
    'B7.nc1': 'ST\n  1',
    'B2.nc1': buildDstv({ mark: 'B2' }),
  });
  expect(results).toMatchObject([
    { error: null, pieces: [{ weightPerMetreKg: 22.4 }] },
    { error: { code: 'TRUNCATED_HEADER' }, pieces: [] },
    { error: null, pieces: [{ weightPerMetreKg: 22.4 }] },
  ]);
});

test('a file that cannot be read gives an error', async () => {
  const file = {
    name: 'B1.nc1',
    sizeBytes: 10,
    readBytes: () => Promise.reject(new Error('Permission denied')),
  };
  expect(await importFiles([file], IMPORT_CONTEXT)).toMatchObject([
    { error: { code: 'READ_FAILED' } },
  ]);
});

test('an archive gives its files, those of inner archives too, and no system files', async () => {
  const archive = buildZip({
    'job/NC/B1.nc1': buildDstv(),
    'job/roof.btlz': buildFormatSamples()['roof.btlz'],
    '__MACOSX/job/._B1.nc1': 'x',
    'job/Thumbs.db': 'x',
  });
  expect(await importContents({ archive })).toMatchObject([
    { name: 'B1.nc1', error: null },
    { name: 'roof.btlx', error: null },
  ]);
});

test('a changed digit in an archive fails its file and no other', async () => {
  const entries = {
    a: Buffer.from('A;900;1'),
    b: Buffer.from('B;5480;1'),
    c: Buffer.from('C;700;1'),
  };
  const archive = Buffer.from(zipSync(entries, { level: 0 }));
  archive.write('3', archive.indexOf('5480'));
  const errors = (await importContents({ archive })).map(({ error }) => error);
  expect(errors).toEqual([null, { code: 'DAMAGED_ARCHIVE' }, null]);
});

test('progress counts the files of an archive in its place', async () => {
  const files = [
    createInputFile('job.zip', buildFormatSamples()['export.zip']),
    createInputFile('C1.nc1', buildDstv()),
  ];
  const reports = [];
  await importFiles(files, IMPORT_CONTEXT, ({ fileName, completedCount, fileCount }) =>
    reports.push(`${fileName} ${completedCount}/${fileCount}`),
  );
  expect(reports).toEqual(['job.zip 0/2', 'B1.nc1 0/3', 'B2.nc1 1/3', 'C1.nc1 2/3']);
});

test('a rejection of yieldControl stops the import inside a large table', async () => {
  let callCount = 0;
  const yieldControl = async () => {
    callCount += 1;
    if (callCount === 10) throw new Error('Cancelled');
  };
  await expect(
    importContent('B1;900;1\n'.repeat(2000), { ...IMPORT_CONTEXT, yieldControl }),
  ).rejects.toThrow('Cancelled');
});

test.each([
  ['empty.csv', '', 'EMPTY_FILE'],
  ['B1.pdf', '%PDF-1.7', 'DRAWING_FILE'],
  ['post.nc', 'N10 G54\nN20 X 100', 'NOT_DSTV'],
  ['list.xls', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], 'UNSUPPORTED_WORKBOOK'],
  ['data.bin', [1, 2, 3, 200, 4, 5], 'UNKNOWN_FORMAT'],
  ['job.kerfbar', buildZip({ 'kerfbar.json': '{}' }), 'PROJECT_FILE'],
  ['cut.zip', buildZip({ 'B1.nc1': buildDstv() }).slice(0, 60), 'DAMAGED_ARCHIVE'],
  ['deep.zip', [1, 2, 3, 4].reduce((inner) => buildZip({ inner }), 'B1;900'), 'NESTED_ARCHIVE'],
])('%s is refused with its cause', async (name, content, code) => {
  expect(await importContents({ [name]: content })).toMatchObject([{ error: { code } }]);
});

describe('limits', () => {
  test('a large file is refused before it is read', async () => {
    const file = { name: 'list.csv', sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn() };
    expect(await importFiles([file], IMPORT_CONTEXT)).toMatchObject([
      { error: { code: 'FILE_TOO_LARGE' } },
    ]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('too many files are refused before any is read', async () => {
    const file = { name: 'B1.nc1', sizeBytes: 1, readBytes: jest.fn() };
    const files = Array(MAX_IMPORT_FILE_COUNT + 1).fill(file);
    await expect(importFiles(files, IMPORT_CONTEXT)).rejects.toMatchObject({
      issue: { code: 'TOO_MANY_FILES' },
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test.each([
    [MAX_UNPACKED_BYTES + 1, 'ARCHIVE_TOO_LARGE'],
    [MAX_FILE_BYTES + 1, 'FILE_TOO_LARGE'],
  ])('an archive entry of %i bytes is refused', async (sizeBytes, code) => {
    expect(
      (await importContent(buildZip({ 'list.csv': new Uint8Array(sizeBytes) }))).error,
    ).toEqual({ code });
  });

  test('an archive with too many files is refused', async () => {
    const entries = Array.from({ length: MAX_IMPORT_FILE_COUNT + 1 }, (_, index) => [
      `${index}.nc1`,
      '',
    ]);
    expect((await importContent(buildZip(Object.fromEntries(entries)))).error).toEqual({
      code: 'TOO_MANY_FILES',
    });
  });

  test('a list with more rows than a project holds is refused', async () => {
    expect((await importContent('B1;900;1\n'.repeat(MAX_ROW_COUNT + 1))).error).toEqual({
      code: 'TOO_MANY_ROWS',
    });
  });
});

(isHermesAvailable() ? test : test.skip)('Hermes reads every format as Node does', async () => {
  const samples = buildFormatSamples();
  const contents = {
    ...samples,
    'windows-1252.csv': Buffer.from(samples['list.csv'], 'latin1'),
    'utf-16.txt': Buffer.from(`\uFEFF${samples['list.csv']}`, 'utf16le'),
    'faulty.csv': 'Mark;Length\nB1;TBC',
  };
  const files = Object.fromEntries(
    Object.entries(contents).map(([name, content]) => [name, [...Buffer.from(content)]]),
  );
  const entryPath = path.join(__dirname, '../../../dev/testing/importContent.ts');

  const results = await runOnHermes(entryPath, files);

  expect(results).toEqual(await importContents(files));
  expect(results.filter(({ error }) => error).map(({ name }) => name)).toEqual(['faulty.csv']);
});
