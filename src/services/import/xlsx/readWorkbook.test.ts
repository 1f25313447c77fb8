import { importContent, importContents } from '../../../../dev/testing/importContent';
import { buildXlsx, buildZip } from '../../../../dev/testing/importFixtures';

const HEADER = ['Mark', 'Length', 'Qty'];

test.each([
  [701.675, 701.675],
  [1250.4999999999998, 1250.5],
  ['1250,5', 1250.5],
])('reads the cell %p as %d mm', async (cell, expected) => {
  expect(await importContent(buildXlsx({ List: [HEADER, ['B1', cell, 2]] }))).toMatchObject({
    pieces: [{ mark: 'B1', lengthMm: expected, quantity: 2 }],
    warnings: [],
  });
});

test('names the row of a fault as the spreadsheet numbers it', async () => {
  const workbook = buildXlsx({ List: [['Job 7'], [], HEADER, ['B1', 900, 1], ['B2', 'TBC', 1]] });
  expect((await importContent(workbook)).warnings).toEqual([
    { code: 'INVALID_LENGTH', line: 5, value: 'TBC' },
  ]);
});

test('gives a result for each sheet with a table', async () => {
  const rows = [HEADER, ['B1', 900, 1]];
  const results = await importContents({
    'job.xlsx': buildXlsx({ Notes: [['Call first']], Beams: rows, Posts: rows }),
  });
  expect(results.map(({ name }) => name)).toEqual(['job.xlsx › Beams', 'job.xlsx › Posts']);
});

test('refuses a damaged workbook', async () => {
  const { error } = await importContent(buildZip({ 'xl/workbook.xml': '<workbook' }));
  expect(error).toEqual({ code: 'DAMAGED_WORKBOOK' });
});

test('takes the profile from the name of the sheet', async () => {
  const { pieces } = await importContent(buildXlsx({ 'IPE 200': [HEADER, ['B1', 900, 1]] }));
  expect(pieces[0].profile).toBe('IPE200');
});

test('asks about a sheet without a header beside one that has a header', async () => {
  const workbook = buildXlsx({ Costs: [['Paint', 1250]], Beams: [HEADER, ['B1', 900, 1]] });
  expect((await importContent(workbook)).error).toEqual({ code: 'AMBIGUOUS_COLUMNS' });
});
