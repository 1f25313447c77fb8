import { importContent } from '../../../../dev/testing/importContent';

test.each([
  '4 x 2500',
  '4x2500',
  '1. 4 x 2500',
  '[09/01, 10:15] Office: 4 x 2500',
  '2500 × 4',
  '2500 x 4 pcs',
  '- 4 pcs 2500mm',
  '4 de 2,5m',
  '4 pièces de 250 cm',
])('"%s" is 4 pieces of 2500 mm', async (text) => {
  expect(await importContent(text)).toMatchObject({
    pieces: [{ mark: '', quantity: 4, lengthMm: 2500 }],
    warnings: [],
  });
});

test.each([
  [`4 @ 12'-6"`, [{ quantity: 4, lengthMm: 3810 }]],
  ['4 x 1250,5', [{ quantity: 4, lengthMm: 1250.5 }]],
  ['500 x 40 mm', [{ quantity: 500, lengthMm: 40 }]],
  ['B1 2500 x4', [{ mark: 'B1', quantity: 4 }]],
  ['Plat 50x5 4 x 2500', [{ profile: 'PLAT50X5', quantity: 4, lengthMm: 2500 }]],
  ['4 x 2500, 2 x 3100', [{ lengthMm: 2500 }, { lengthMm: 3100 }]],
  ['Hello,\nL 50 x 5\n4 x 2500\nThanks', [{ profile: 'L50X5', quantity: 4 }]],
])('the message %j is read', async (text, expected) => {
  expect((await importContent(text)).pieces).toMatchObject(expected);
});

test.each(['300 x 120', '45x95\n4 x 2500', '4 x 2500\n500 x 40'])(
  'the user says which number of %j is the quantity',
  async (text) => {
    expect((await importContent(text)).error).toEqual({ code: 'AMBIGUOUS_COLUMNS' });
  },
);

test.each(['and 2 of about 3100', 'IPE 80 x 2500'])('the line "%s" is reported', async (value) => {
  const { warnings } = await importContent(`4 x 2500\n2 x 900\n${value}`);
  expect(warnings).toEqual([{ code: 'INVALID_LENGTH', line: 3, value }]);
});
