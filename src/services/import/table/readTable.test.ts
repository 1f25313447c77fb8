import { IMPORT_CONTEXT, importContent } from '../../../../dev/testing/importContent';

const LIST = 'Mark;Length;Quantity;Profile\nTravessão;1250,5;2;IPE200\nB2;3000;4;HEA160\n';
const ROWS = LIST.slice(LIST.indexOf('\n') + 1);
const EXPECTED_PIECES = [
  { mark: 'Travessão', lengthMm: 1250.5, quantity: 2, profile: 'IPE200' },
  { mark: 'B2', lengthMm: 3000, quantity: 4, profile: 'HEA160' },
];

function importColumn(header, cells, context) {
  return importContent(
    [`Mark;${header};Qty`, ...cells.map((cell) => `A;${cell};1`)].join('\n'),
    context,
  );
}

describe('one list', () => {
  test.each([
    ['no header', ROWS],
    ['a title and no header', `Cut lengths\n${ROWS}`],
    ['a Portuguese header', `Posição;Comprimento (mm);Qtd.;Perfil\n${ROWS}`],
    ['a Spanish header', `MARCA;LONGITUD;CANTIDAD;SECCIÓN\n${ROWS}`],
    ['a French header', `Repère;Longueur en mm;Nombre;Profilé\n${ROWS}`],
    ['a Tekla header', `PART_POS;LENGTH;No.;PROFILE\n${ROWS}`],
    [
      'other columns, in another order',
      'Total length;Qty;Profile;Cut length;Length;Part mark\n2501;2;IPE200;1250,5;1300;Travessão\n12000;4;HEA160;3000;3100;B2',
    ],
    ['tabs, as pasted', LIST.replace(/;/g, '\t')],
    ['commas and a quoted decimal comma', LIST.replace('1250,5', '"1250,5"').replace(/;/g, ',')],
    ['single spaces', LIST.replace(/;/g, ' ')],
    ['a sep line', `sep=;\n${LIST}`],
    [
      'titles, blank rows and a total',
      `Job 7, level 1\nBar length;6000\n;;;\n${LIST}\nTotal;14501;6;\n`,
    ],
    ['a repeated header', LIST.replace('B2', 'Mark;Length;Quantity;Profile\nB2')],
    [
      'a second list with other columns',
      LIST.replace('B2;3000;4', 'Mark;Qty;Length;Profile\nB2;4;3000'),
    ],
    [
      'a row of units',
      'Mark;Length;Quantity;Profile\n;cm;pcs;\nTravessão;125,05;2;IPE200\nB2;300;4;HEA160',
    ],
    [
      'a column of units',
      'Mark;Length;Unit;Qty;Profile\nTravessão;1250,5;mm;2;IPE200\nB2;3;m;4 pcs;HEA160',
    ],
    ['CR line ends', LIST.replace(/\n/g, '\r')],
    ['decomposed accents', LIST.normalize('NFD')],
    ['a byte order mark', `\uFEFF${LIST}`],
    ['Windows-1252', Buffer.from(LIST, 'latin1')],
    ['UTF-16LE', Buffer.from(`\uFEFF${LIST}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${LIST}`, 'utf16le').swap16()],
    [
      'HTML',
      `<html><tr><td>${LIST.replace(/;/g, '<td>').replace(/\n/g, "<tr><td>'")}`.replace(/'$/, ''),
    ],
  ])('reads the same with %s', async (_, content) => {
    expect(await importContent(content)).toMatchObject({ pieces: EXPECTED_PIECES, warnings: [] });
  });
});

describe('a length', () => {
  test.each([
    ['Length', '1250,5', 1250.5],
    ['Length', '1.250,5', 1250.5],
    ['Length', '1\u00A0250', 1250],
    ['Length', '1.25E+03', 1250],
    ['Length', `12'-6"`, 3810],
    ['Length', `2' 3-5/8"`, 701.675],
    ['Length', `2' 3 5/8"`, 701.675],
    ['Length (in)', '27.625', 701.675],
    ['Length in mm', '27', 27],
    ['Length [m]', '5.480', 5480],
    ['Length (m)', '3586 mm', 3586],
  ])('under "%s" reads %s as %d mm', async (header, cell, expected) => {
    expect((await importColumn(header, [cell])).pieces[0].lengthMm).toBe(expected);
  });

  test.each([
    ['830,5', 1250, 'READ_AS_THOUSANDS'],
    ['830.5', 1.25, 'READ_AS_DECIMAL'],
  ])('of 1.250 beside %s is %d, with a warning', async (otherCell, expected, code) => {
    const { pieces, warnings } = await importColumn('Length', ['1.250', otherCell]);
    expect(pieces[0].lengthMm).toBe(expected);
    expect(warnings).toEqual([{ code, line: 2, value: '1.250' }]);
  });
});

describe('the user is asked', () => {
  test.each([
    ['1.250 alone', ['1.250', '830'], { code: 'AMBIGUOUS_NUMBER', line: 2, value: '1.250' }],
    [
      'lengths that look like metres',
      ['5,48', '12'],
      { code: 'AMBIGUOUS_UNIT', line: 2, value: '5,48' },
    ],
    [
      'a bare number among feet and inches',
      [`12'-6"`, '480'],
      { code: 'AMBIGUOUS_UNIT', line: 3, value: '480' },
    ],
  ])('about %s', async (_, cells, expected) => {
    expect((await importColumn('Length', cells)).error).toEqual(expected);
  });

  test('about bare numbers when the app works in inches', async () => {
    const result = await importColumn('Length', ['480'], {
      ...IMPORT_CONTEXT,
      preferredUnit: 'in',
    });
    expect(result).toMatchObject({
      error: { code: 'AMBIGUOUS_UNIT' },
      tableSource: { layout: { unit: 'in' } },
    });
  });

  test.each([
    ['length and quantity alone', '1250\t4\n900\t2', { length: 0, quantity: 1 }],
    ['the quantity before the length', 'B1;4;1250\nB2;2;900', { mark: 0, quantity: 1, length: 2 }],
    [
      'a header in another language',
      'Osa;Pituus;Kpl\nB1;1250;4',
      { mark: 0, length: 1, quantity: 2 },
    ],
    ['a quantity beside a total quantity', 'Length;Qty;Total qty\n1250;2;8', { quantity: 1 }],
    ['two length columns', 'Mark;Length;Length\nB1;1250;1300', { length: 1 }],
    ['numbers that may be marks or quantities', 'No.;Length\n4;1250\n2;900', { quantity: 0 }],
  ])('about %s, with a guess', async (_, text, columns) => {
    expect(await importContent(text)).toMatchObject({
      error: { code: 'AMBIGUOUS_COLUMNS' },
      tableSource: { layout: { columns } },
    });
  });

  test('when most rows are unreadable', async () => {
    const { warnings } = await importColumn('Length', ['', 'TBC', '900']);
    expect(warnings[0]).toEqual({ code: 'MOSTLY_UNREADABLE', count: 2 });
  });
});

describe('a row', () => {
  test.each([
    ['B3;TBC;1;L60', { code: 'INVALID_LENGTH', value: 'TBC' }],
    ['B3;-5;1;L60', { code: 'INVALID_LENGTH', value: '-5' }],
    ['B3;;1;L60', { code: 'MISSING_LENGTH' }],
    ['B3;1000001;1;L60', { code: 'LENGTH_TOO_LARGE', value: '1000001' }],
    ['B3;900;2,5;L60', { code: 'INVALID_QUANTITY', value: '2,5' }],
    ['B3;900;0;L60', { code: 'INVALID_QUANTITY', value: '0' }],
    ['B3;900;10000;L60', { code: 'INVALID_QUANTITY', value: '10000' }],
    [';4250,5;6;', { code: 'TOTAL_ROW' }],
  ])('"%s" is left out, with its line and the cause', async (row, expected) => {
    expect(await importContent(LIST + row)).toMatchObject({
      pieces: EXPECTED_PIECES,
      warnings: [{ ...expected, line: 4 }],
    });
  });

  test('that an unquoted decimal comma shifts is left out', async () => {
    const { warnings } = await importContent(LIST.replace(/;/g, ','));
    expect(warnings).toEqual([{ code: 'TOO_MANY_FIELDS', line: 2 }]);
  });

  test('keeps its line number below a cell with a line break', async () => {
    const { warnings } = await importContent('Mark;Length;Qty\n"B\n1";900;1\nB2;TBC;1');
    expect(warnings).toMatchObject([{ line: 4 }]);
  });

  test('without a quantity counts as 1, with a warning', async () => {
    const { pieces, warnings } = await importContent(`${LIST}B3;900;;L60`);
    expect(pieces[2].quantity).toBe(1);
    expect(warnings).toEqual([{ code: 'MISSING_QUANTITY', count: 1 }]);
  });

  test('without the profile that other rows have gets a warning', async () => {
    expect((await importContent(`${LIST}B3;900;1;`)).warnings).toEqual([
      { code: 'MISSING_PROFILE', count: 1 },
    ]);
  });

  test('never replaces another with the same mark', async () => {
    expect((await importContent(LIST + ROWS)).pieces).toHaveLength(4);
  });

  test.each([
    [
      'OpenCutList',
      'No.;Quantity;Length - raw;Length;Width;Thickness;Description\nA;2;910 mm;900 mm;95 mm;18 mm;shelf',
      { mark: 'A', lengthMm: 910, profile: '18X95' },
    ],
    [
      'SolidWorks',
      'ITEM NO.,QTY.,DESCRIPTION,LENGTH\n1,2,"TUBE, 50 X 50",900',
      { mark: '1', quantity: 2, profile: 'TUBE,50X50' },
    ],
    [
      'Inventor',
      'Part Number;Unit QTY;QTY;Stock Number\nF1;900 mm;2700 mm;L50x5',
      { lengthMm: 900, quantity: 3, profile: 'L50X5' },
    ],
    [
      'a list with widths and weights',
      'Profile;Width;Length;kg/m\nPL10;110;900;8,64',
      { profile: 'PL10X110', weightPerMetreKg: 8.64 },
    ],
  ])('from %s is read', async (_, text, expected) => {
    expect((await importContent(text)).pieces).toMatchObject([expected]);
  });
});

test.each([
  ['Mark,Size\nC1,250UC', { code: 'NO_LENGTH_COLUMN' }],
  ['Mark,Length', { code: 'NO_PIECES' }],
  [LIST.replace('B2', '"B2'), { code: 'UNCLOSED_QUOTE', line: 3 }],
  ['Please find the list attached.', { code: 'UNKNOWN_FORMAT' }],
])('the table %j is refused', async (text, expected) => {
  expect((await importContent(text)).error).toEqual(expected);
});
