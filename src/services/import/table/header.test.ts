import { importContent } from '../../../../dev/testing/importContent';

describe('4 pieces of 2550 mm', () => {
  test.each([
    ['a merged label above its total', 'Pos.;Cant.;Longitud;\n;;Total;Unitaria\nV1;4;10200;2550'],
    [
      'units in a second row',
      'Rep.;Nb;Longueur;Longueur\n;;unitaire (cm);totale (m)\nV1;4;255;10,2',
    ],
    [
      'labels of two words in two rows',
      'Piece;No.;Total;Cut\nMark;Off;Length;Length\nV1;4;10200;2550',
    ],
    [
      'labels merged over two rows',
      'Marca;Quant.;Dimensões (cm);\n;;Perfil;Comprimento\nV1;4;L50;255',
    ],
    ['a unit length beside a plain one', 'Mark;Qty;Length;Unit length\nV1;4;10200;2550'],
    ['a cumulative length', 'Repère;Qté;Longueur cumulée (m);Longueur finie\nV1;4;10,2;2550'],
    ['abbreviated labels', 'Pos;N.º peças;L unit (m);L total (m)\nV1;4;2,55;10,2'],
    ['a weight per unit length', 'Mark;Qty;Length;Mass/unit length\nV1;4;2550;422'],
    ['a tolerance', 'Mark;Qty;Length;Cut length tolerance\nV1;4;2550;2'],
    ['a column named Length unit', 'Mark;Qty;Length;Length unit\nV1;4;255;cm'],
    ['a quantity in metres', 'Marca;Un;Comprimento;Quantidade (m)\nV1;4;2550;10'],
    ['a quantity in kilograms', 'Mark;Qty (kg);Pcs;Length\nV1;57;4;2550'],
    ['"in" as a preposition', 'Mark;Qty in model;Length in model\nV1;4;2550'],
  ])('are read under %s', async (_, text) => {
    expect(await importContent(text)).toMatchObject({
      pieces: [{ mark: 'V1', quantity: 4, lengthMm: 2550 }],
      warnings: [],
    });
  });

  test.each([
    ['2,55 metros', '4 unid.'],
    ['2m55', '4 pièces'],
    ['2550 mm.', '4 pzas'],
    ['2550', 'x4'],
  ])('are read from "%s" and "%s"', async (length, quantity) => {
    const { pieces } = await importContent(`Length;Qty\n${length};${quantity}`);
    expect(pieces).toMatchObject([{ quantity: 4, lengthMm: 2550 }]);
  });
});

test.each([
  ['are added when they share the length', '12,6'],
  ['are not added when each is the whole length', '12.5,150'],
])('columns of feet and inches %s', async (_, cells) => {
  const { pieces } = await importContent(`Qty,Length (ft),Length (in)\n2,${cells}`);
  expect(pieces[0].lengthMm).toBe(3810);
});

test.each([
  ['a shape and a size', 'Shape;Size;Length\nW;8X10;900', 'W8X10'],
  ['a column named as the material', 'Material;Length\nHSS2X2X1/8;900', 'HSS2X2X1/8'],
  ['the first column without a header', 'IPE 200;900;4', 'IPE200'],
])('the profile comes from %s', async (_, text, profile) => {
  expect((await importContent(text)).pieces).toMatchObject([{ profile, grade: '' }]);
});

test.each([
  ['a bill of quantities', 'Uds;Longitud (m);kg/m;Cantidad\n4;2,5;22,4;224'],
  ['outer and inner lengths', 'Qtd;Comp. ext.;Comp. int.\n2;1250;1170'],
  ['a list of bolts', 'Qty;Diameter;Grade;Length\n48;20;8.8;60'],
])('the user confirms the columns of %s', async (_, text) => {
  expect((await importContent(text)).error).toEqual({ code: 'AMBIGUOUS_COLUMNS' });
});

test.each(['Medidas em cm', 'Unit:;cm', 'Lista (cm)'])(
  'the user confirms the unit of the title "%s"',
  async (title) => {
    expect(await importContent(`${title}\nMarca;Qtd;Comprimento\nA;2;320`)).toMatchObject({
      error: { code: 'AMBIGUOUS_UNIT' },
      tableSource: { layout: { unit: 'cm' } },
    });
  },
);

test.each([';IPE200 Total', 'IPE200;Subtotal'])('the row "%s" is a total', async (cells) => {
  const text = `Profile;Mark;Qty;Length\nIPE200;A;2;2000\nIPE200;B;1;900\n${cells};3;2900`;
  expect((await importContent(text)).warnings).toEqual([{ code: 'TOTAL_ROW', line: 4 }]);
});

test('a No. column after the mark is the quantity, even when it counts 1, 2', async () => {
  const { pieces } = await importContent('Mark;No.;Length\nA;1;900\nB;2;800');
  expect(pieces[1].quantity).toBe(2);
});

test('rows whose angles are left out are counted', async () => {
  const text = 'QTY.,LENGTH,ANGLE1,ANGLE2\n2,900,45.00,0.00\n2,700,0.00,-\n1,800,90,90';
  expect((await importContent(text)).warnings).toEqual([{ code: 'ANGLES_NOT_READ', count: 1 }]);
});
