import { importContent } from '../../../../dev/testing/importContent';
import { buildBtl } from '../../../../dev/testing/importFixtures';

function importProcessing(key, parameters) {
  return importContent(
    buildBtl(`PROCESSKEY: ${key}  any text`, `PROCESSPARAMETERS: ${parameters}`),
  );
}

test('scales the sizes of a part, but not its count', async () => {
  expect((await importContent(buildBtl())).pieces).toMatchObject([
    { mark: '4', profile: '80X160', grade: 'GL24H', lengthMm: 2500, quantity: 2 },
  ]);
});

test('does not import raw parts', async () => {
  const { pieces } = await importContent(buildBtl('[RAWPART]', 'COUNT: 1', 'LENGTH: 01300000'));
  expect(pieces).toMatchObject([{ lengthMm: 2500 }]);
});

test('refuses a file without a scale', async () => {
  const { error } = await importContent(buildBtl().replace('SCALEUNIT: 2', ''));
  expect(error).toEqual({ code: 'MISSING_SCALE_UNIT' });
});

test.each([
  ['1-010-4', 'P01:00250000 P06:00004500', { webStartDeg: 0, webEndDeg: 45 }],
  ['2-010-4', 'P01:00000000 P06:00004500', { webStartDeg: -45, webEndDeg: 0 }],
])('reads the end cut %s', async (key, parameters, expected) => {
  expect((await importProcessing(key, parameters)).pieces[0].angles).toMatchObject(expected);
});

test('reads a drilling', async () => {
  const { pieces } = await importProcessing(
    '4-040-1',
    'P01:00030000 P02:00004000 P11:00002000 P12:00001200',
  );
  expect(pieces[0].machining).toMatchObject([
    { type: 'HOLE', face: 'BOTTOM', xMm: 300, yMm: 40, depthMm: 20, diameterMm: 12 },
  ]);
});

test.each([
  ['4-030-1', '00050000', [500, 620]],
  ['3-030-1', '00050000', [500, 380]],
  ['4-030-1', '000-1000', [-10, 110]],
])('extends the lap %s from %s', async (key, start, expected) => {
  const { pieces } = await importProcessing(key, `P01:${start} P11:00003000 P12:00012000`);
  expect(pieces[0].machining[0].vertices.slice(0, 2).map(({ xMm }) => xMm)).toEqual(expected);
});

test('reads a text marking', async () => {
  const { pieces } = await importProcessing('4-061-4', 'P01:00010000 P15:"Wall 2"');
  expect(pieces[0].machining).toMatchObject([{ type: 'TEXT_MARKING', xMm: 100, text: 'Wall 2' }]);
});

test('counts a lengthwise cut as not kept', async () => {
  const { warnings } = await importProcessing('4-010-3', 'P07:00008000');
  expect(warnings).toEqual([{ code: 'MACHINING_NOT_KEPT', count: 1 }]);
});
