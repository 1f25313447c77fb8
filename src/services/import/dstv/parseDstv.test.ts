import { importContent } from '../../../../dev/testing/importContent';
import { buildDstv, buildDstvBlock, DSTV_FLAT } from '../../../../dev/testing/importFixtures';

async function importPiece(options) {
  return (await importContent(buildDstv(options))).pieces[0];
}

describe('the DSTV header', () => {
  test('gives the mark, material, length, section and weight', async () => {
    expect(await importPiece({ profile: 'ipe  200' })).toMatchObject({
      mark: 'B1',
      profile: 'IPE200',
      grade: 'S275',
      lengthMm: 5480,
      weightPerMetreKg: 22.4,
      section: {
        type: 'I',
        heightMm: 200,
        widthMm: 100,
        flangeThicknessMm: 8.5,
        webThicknessMm: 5.6,
      },
      sourceFile: 'file',
    });
  });

  test('gives the quantity on its sixth line', async () => {
    expect((await importPiece({ quantity: 7 })).quantity).toBe(7);
  });

  test('counts a missing quantity as 1, with a warning', async () => {
    expect(await importContent(buildDstv({ quantity: '' }))).toMatchObject({
      pieces: [{ quantity: 1 }],
      warnings: [{ code: 'MISSING_QUANTITY' }],
    });
  });

  test('gives the larger of two lengths', async () => {
    expect((await importPiece({ length: '500.40,512.25' })).lengthMm).toBe(512.25);
  });

  test.each([
    ['kg/m²', 78.5, 8.635],
    ['kg/m', 8.6, 8.6],
    ['0', 0, null],
  ])('reads a flat whose weight is %s', async (_, weight, expected) => {
    expect((await importPiece({ ...DSTV_FLAT, weight })).weightPerMetreKg).toBe(expected);
  });

  test.each([
    ['PL10', 'PL10X110'],
    ['PL10*110', 'PL10X110'],
    ['PL3/8"', 'PL3/8"X4 5/16"'],
  ])('names the flat %s as %s', async (profile, expected) => {
    expect((await importPiece({ ...DSTV_FLAT, profile })).profile).toBe(expected);
  });

  test('takes the mark from the file name when the drawing number repeats that name', async () => {
    const text = buildDstv({ mark: '991' }).replace('ST\n', 'ST\n** D1.nc1\n');
    expect((await importContent(text)).pieces[0].mark).toBe('D1');
  });

  test('keeps a piece with an unknown profile code, with a warning', async () => {
    expect(await importContent(buildDstv({ profileCode: 'Q' }))).toMatchObject({
      pieces: [{ section: { type: 'UNKNOWN' } }],
      warnings: [{ code: 'UNKNOWN_PROFILE_CODE', line: 9, value: 'Q' }],
    });
  });

  test.each([
    [{ quantity: 'x' }, { code: 'INVALID_QUANTITY', line: 7, value: 'x' }],
    [{ quantity: 10000 }, { code: 'INVALID_QUANTITY', line: 7, value: '10000' }],
    [{ profileCode: '0.0' }, { code: 'INVALID_PROFILE_CODE', line: 9, value: '0.0' }],
    [{ length: '1250,5' }, { code: 'INVALID_LENGTH', line: 10, value: '1250,5' }],
    [{ length: '1,250.00' }, { code: 'INVALID_LENGTH', line: 10, value: '1,250.00' }],
    [{ length: '1250:50' }, { code: 'INVALID_LENGTH', line: 10, value: '1250:50' }],
    [{ length: '' }, { code: 'MISSING_LENGTH', line: 10 }],
    [{ anglesDeg: [90, 0, 0, 0] }, { code: 'INVALID_FIELD', line: 1, value: '90' }],
  ])('is refused with %j', async (options, expected) => {
    expect((await importContent(buildDstv(options))).error).toEqual(expected);
  });
});

describe('a DSTV file', () => {
  const text = buildDstv({ blocks: [buildDstvBlock('BO', 'v 45.00s 52.00 18.00')] });

  test.each([
    ['CRLF line ends', text.replace(/\n/g, '\r\n')],
    ['no indentation', text.replace(/^ +/gm, '')],
    ['tabs', text.replace(/ +/g, '\t')],
    ['no text lines', text.replace(/^ +\n/gm, '')],
    ['comments in its header', text.replace('  S275', '** checked\n  S275')],
    ['a DOS end-of-file mark', `${text}\u001A`],
  ])('reads the same with %s', async (_, variant) => {
    expect(await importContent(variant)).toEqual(await importContent(text));
  });

  test('is refused when it stops inside the length', async () => {
    const { error } = await importContent(text.slice(0, text.indexOf('5480') + 2));
    expect(error).toEqual({ code: 'TRUNCATED_HEADER', line: 10 });
  });

  test('gets a warning when EN is missing', async () => {
    expect((await importContent(text.replace('EN\n', ''))).warnings).toEqual([
      { code: 'MISSING_END' },
    ]);
  });

  test('gives a piece for each ST section', async () => {
    const { pieces } = await importContent(text + buildDstv({ mark: 'B2' }));
    expect(pieces.map(({ mark }) => mark)).toEqual(['B1', 'B2']);
  });
});
