import { importContent } from '../../../../dev/testing/importContent';
import { buildKiss } from '../../../../dev/testing/importFixtures';

const BEAM = 'D,E1,3,B1,b1,4,W,18X40,A992,1250.50,PRIMED,';

test('reads a part, with its length in millimetres and its quantity as the total', async () => {
  const { pieces } = await importContent(buildKiss(BEAM, 'S,1,2').replace(',T\r', ',F\r'));
  expect(pieces).toMatchObject([
    { mark: 'b1', profile: 'W18X40', grade: 'A992', lengthMm: 1250.5, quantity: 4 },
  ]);
});

test.each([
  ['MI,100X50X5', '100X50X5'],
  ['HSS,HSS4X4X1/4', 'HSS4X4X1/4'],
  ['PL,3/8"X8"', 'PL3/8"X8"'],
  ['PL,"3/8""X8"""', 'PL3/8"X8"'],
  ['HS,3/4', 'HS3/4'],
])('joins the type and size %s to %s', async (material, expected) => {
  const { pieces } = await importContent(buildKiss(BEAM.replace('W,18X40', material)));
  expect(pieces[0].profile).toBe(expected);
});

test('adds up a part over its assemblies, but not one of another length', async () => {
  const { pieces } = await importContent(buildKiss(BEAM, BEAM.replace('1250', '1251'), BEAM));
  expect(pieces.map(({ quantity }) => quantity)).toEqual([8, 4]);
});

test('starts another row rather than exceed the largest quantity', async () => {
  const record = BEAM.replace(',4,', ',6000,');
  const { pieces } = await importContent(buildKiss(record, record));
  expect(pieces.map(({ quantity }) => quantity)).toEqual([6000, 6000]);
});

test('skips and counts fasteners', async () => {
  expect(await importContent(buildKiss(BEAM, 'D,E1,3,B1,,8,MB,5/8X2,A325,50.80,,'))).toMatchObject({
    pieces: [{ mark: 'b1' }],
    warnings: [{ code: 'FASTENERS_SKIPPED', count: 1 }],
  });
});

test('counts the holes, which have no position', async () => {
  const { warnings } = await importContent(
    buildKiss(BEAM, 'L,Holes,6,17.46,9.53,Round', 'L,Weld,1,70,6,'),
  );
  expect(warnings).toEqual([{ code: 'MACHINING_NOT_KEPT', count: 6 }]);
});

test.each([
  ['T', 50],
  ['F', 22.68],
])('converts the weight under the metric flag %s', async (flag, expected) => {
  const text = buildKiss('D,E1,,B1,b1,1,W,18X40,A992,2000.00,,,,,100').replace(
    ',T\r',
    `,${flag}\r`,
  );
  expect((await importContent(text)).pieces[0].weightPerMetreKg).toBe(expected);
});

test('reads a file that a spreadsheet saved with semicolons and decimal commas', async () => {
  const text = buildKiss(BEAM).replace(/,/g, ';').replace('1250.50', '1250,5');
  expect(await importContent(text)).toEqual(await importContent(buildKiss(BEAM)));
});

test('refuses a length that a decimal comma splits', async () => {
  const { error } = await importContent(buildKiss(BEAM.replace('1250.50', '1250,50')));
  expect(error).toEqual({ code: 'TOO_MANY_FIELDS', line: 4 });
});

test('leaves out a last record that stops inside its length', async () => {
  const { warnings } = await importContent(`${buildKiss(BEAM)}D,E1,3,B1,b2,4,W,18X40,A992,12`);
  expect(warnings).toEqual([{ code: 'TOO_FEW_FIELDS', line: 5 }]);
});
