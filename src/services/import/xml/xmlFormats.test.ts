import { XMLBuilder } from 'fast-xml-parser';

import { buildPieceListElement } from '@/services/export/pieceListXml';

import { importContent, importContents } from '../../../../dev/testing/importContent';
import {
  buildAdvanceSteel,
  buildFormatSamples,
  buildPowerFab,
  buildShapedPlateDstv,
  POWERFAB_PART,
} from '../../../../dev/testing/importFixtures';

function buildPieceList(...pieces) {
  return ['<kerfbar version="1"><pieces>', ...pieces, '</pieces><plans/></kerfbar>'].join('\n');
}

describe('the Kerfbar piece list', () => {
  test('needs only a length', async () => {
    const { pieces } = await importContent(buildPieceList('<piece lengthMm="1250.5"/>'));
    expect(pieces).toMatchObject([{ mark: '', lengthMm: 1250.5, quantity: 1 }]);
  });

  test('gives back every exported piece whole', async () => {
    const results = await importContents({
      ...buildFormatSamples(),
      plate: buildShapedPlateDstv({ mark: '<P&1>' }),
    });
    const pieces = results.flatMap((result) => result.pieces);
    const builder = new XMLBuilder({ ignoreAttributes: false, suppressBooleanAttributes: false });
    const xml = builder.build({ kerfbar: { pieces: buildPieceListElement(pieces) } });
    expect((await importContent(xml)).pieces).toEqual(pieces);
  });

  test.each([
    ['<piece lengthMm="1,5"/>', { code: 'INVALID_LENGTH', line: 3, value: '1,5' }],
    [
      '<piece lengthMm="5"><section type="Z"/></piece>',
      { code: 'INVALID_FIELD', line: 3, value: 'section.type' },
    ],
  ])('leaves out %s and names its line', async (piece, expected) => {
    const { warnings } = await importContent(
      buildPieceList('<piece lengthMm="900" quantity="1"/>', piece),
    );
    expect(warnings).toEqual([expected]);
  });
});

describe('Tekla PowerFab', () => {
  test('converts lengths by their unit, and merges equal parts', async () => {
    expect(
      (await importContent(buildPowerFab([POWERFAB_PART, POWERFAB_PART]))).pieces,
    ).toMatchObject([
      { mark: 'a7', profile: 'L3X3X1/4', grade: 'A36', lengthMm: 701.675, quantity: 2 },
    ]);
  });

  test('refuses a length without a unit', async () => {
    const { error } = await importContent(buildPowerFab([POWERFAB_PART]).replace(' UOM="in"', ''));
    expect(error).toMatchObject({ code: 'UNKNOWN_UNIT', line: 4 });
  });

  test('counts a part without a quantity once for each assembly', async () => {
    const parts = [
      POWERFAB_PART,
      { ...POWERFAB_PART, PartMark: 'p2', MainMember: 'false', PartQuantity: '' },
    ];
    expect((await importContent(buildPowerFab(parts, 3))).pieces[1].quantity).toBe(3);
  });

  test('skips and counts fasteners', async () => {
    const { warnings } = await importContent(buildPowerFab([POWERFAB_PART, { Shape: 'NU' }]));
    expect(warnings).toEqual([{ code: 'FASTENERS_SKIPPED', count: 1 }]);
  });

  test.each([
    [1, 'ASSEMBLY_MULTIPLIED'],
    [3, 'ASSEMBLY_NOT_MULTIPLIED'],
  ])('gives 3 assemblies 3 main parts when the file lists %i', async (PartQuantity, code) => {
    expect(
      await importContent(buildPowerFab([{ ...POWERFAB_PART, PartQuantity }], 3)),
    ).toMatchObject({
      pieces: [{ quantity: 3 }],
      warnings: [{ code, value: 'A1', count: 3 }],
    });
  });
});

describe('Advance Steel', () => {
  test('gives the saw length, the angles and the weight in kg/m', async () => {
    expect((await importContent(buildAdvanceSteel())).pieces).toMatchObject([
      {
        mark: 'b4',
        profile: 'IPE200',
        grade: 'S275',
        lengthMm: 2010.5,
        weightPerMetreKg: 22.4,
        angles: { webStartDeg: 30, flangeEndDeg: 45 },
      },
    ]);
  });

  test('multiplies a part by its assemblies', async () => {
    expect(
      (await importContent(buildAdvanceSteel({ assemblyQuantity: 3 }))).pieces[0].quantity,
    ).toBe(6);
  });

  test('locks plates', async () => {
    expect(
      (await importContent(buildAdvanceSteel({ partClass: 'Plate' }))).pieces[0].isLocked,
    ).toBe(true);
  });
});

test('an Excel 2003 workbook keeps its columns after an empty cell', async () => {
  const buildCell = (type, value, attributes = '') =>
    `<Cell ${attributes}><Data ss:Type="${type}">${value}</Data></Cell>`;
  const header = ['Mark', 'Length', 'Qty'].map((label) => buildCell('String', label)).join('');
  const row = buildCell('Number', '701.675', 'ss:Index="2"') + buildCell('Number', 2);
  const xml = `<Workbook xmlns:ss="urn:fixture"><Worksheet><Table><Row>${header}</Row><Row>${row}</Row></Table></Worksheet></Workbook>`;
  expect((await importContent(xml)).pieces).toMatchObject([
    { mark: '', lengthMm: 701.675, quantity: 2 },
  ]);
});

describe('any XML file', () => {
  const xml = buildPieceList('<piece mark="Peça" lengthMm="900" quantity="1"/>');

  test.each([
    ['a byte order mark', `\uFEFF${xml}`],
    ['UTF-16', Buffer.from(`\uFEFF${xml}`, 'utf16le')],
    ['a blank line before its declaration', `\r\n<?xml version="1.0"?>${xml}`],
    ['namespace prefixes', xml.replace(/<(\/?)(?=\w)/g, '<$1k:')],
    ['a character reference', xml.replace('ç', '&#231;')],
    [
      'a stray byte in a comment',
      Buffer.concat([Buffer.from('<!-- é -->', 'latin1'), Buffer.from(xml)]),
    ],
  ])('reads the same with %s', async (_, variant) => {
    expect(await importContent(variant)).toEqual(await importContent(xml));
  });

  test('gives the screen a turn for each part', async () => {
    const yieldControl = jest.fn(async () => {});
    await importContent(buildPowerFab(Array(50).fill(POWERFAB_PART)), {
      preferredUnit: 'mm',
      yieldControl,
    });
    expect(yieldControl.mock.calls.length).toBeGreaterThan(50);
  });

  test('gets a warning when a mark is not UTF-8', async () => {
    const { warnings } = await importContent(Buffer.from(xml, 'latin1'));
    expect(warnings).toEqual([{ code: 'UNREADABLE_CHARACTERS', count: 1 }]);
  });

  test.each([
    ['defines entities', `<!DOCTYPE kerfbar [<!ENTITY m "B1">]>${xml}`, { code: 'XML_ENTITIES' }],
    ['stops early', xml.slice(0, xml.indexOf('</pieces>')), { code: 'MALFORMED_XML', line: 2 }],
    [
      'closes the wrong element',
      xml.replace('</pieces>', '</piece>'),
      { code: 'MALFORMED_XML', line: 3 },
    ],
    [
      'is damaged inside a piece',
      '<kerfbar><pieces>\n<piece lengthMm="9">\n<section></piece></pieces></kerfbar>',
      { code: 'MALFORMED_XML', line: 3 },
    ],
    [
      'is damaged below a piece of several lines',
      '<kerfbar><pieces><piece lengthMm="9">\r\n\r\n</piece>\r\n</kerfbar>',
      { code: 'MALFORMED_XML', line: 4 },
    ],
    ['is DSTV XML', '<NC-DATA><workpiece/></NC-DATA>', { code: 'DSTV_XML' }],
    ['has an unknown root', '<svg/>', { code: 'UNKNOWN_FORMAT' }],
  ])('is refused when it %s', async (_, text, expected) => {
    expect((await importContent(text)).error).toEqual(expected);
  });
});
