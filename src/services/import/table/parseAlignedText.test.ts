import { importContent } from '../../../../dev/testing/importContent';

const RULE = '-'.repeat(60);

function buildPage(pageNumber, ...rows) {
  return [
    `PART LIST                         Page: ${pageNumber}`,
    RULE,
    'Mark   Qty Profile            Cut Length    Weight',
    RULE,
    ...rows,
    '',
  ].join('\n');
}

test('assigns values to columns by their position', async () => {
  const report = buildPage(
    1,
    `  a1     2 L4X3X1/4           19'-2 3/4"       111`,
    `        14 PL 10x330               0'-8"`,
  );
  expect((await importContent(report)).pieces).toMatchObject([
    { mark: 'a1', quantity: 2, profile: 'L4X3X1/4', lengthMm: 5861.05 },
    { mark: '', quantity: 14, profile: 'PL10X330', lengthMm: 203.2 },
  ]);
});

test('skips totals, captions and the titles of later pages', async () => {
  const row = '  a1     2 IPE200                   5480       111';
  const total = '  Total for: IPE200                10960       222';
  const { pieces, warnings } = await importContent(
    buildPage(1, row, total) + buildPage(2, row, 'END OF REPORT'),
  );
  expect(pieces).toHaveLength(2);
  expect(warnings).toEqual([]);
});

test('leaves out the unlabelled subtotal below each profile', async () => {
  const report = buildPage(
    1,
    '         2 IPE200                   5480       111',
    '         1 IPE200                   3000        67',
    '                                   13961       289',
    '         2 HEA200                   1000        42',
    '                                    2000        84',
  );
  const { pieces } = await importContent(report);
  expect(pieces.map(({ lengthMm }) => lengthMm)).toEqual([5480, 3000, 1000]);
});

test('skips an assembly, and warns that its parts are not multiplied', async () => {
  const report = buildPage(
    1,
    'C1       3 COLUMN                             1475',
    '  c1     3 HEA200                   4000',
  );
  expect(await importContent(report)).toMatchObject({
    pieces: [{ mark: 'c1', quantity: 3 }],
    warnings: [{ code: 'ASSEMBLY_NOT_MULTIPLIED', line: 5, value: 'C1', count: 3 }],
  });
});

test('multiplies parts whose quantities cannot be the totals of their assembly', async () => {
  const report = buildPage(
    1,
    'C1       3 COLUMN                             1475',
    '  c1     1 HEA200                   4000',
    '  p1     6 FL100X10                  300',
  );
  expect(await importContent(report)).toMatchObject({
    pieces: [{ quantity: 3 }, { quantity: 18 }],
    warnings: [{ code: 'ASSEMBLY_MULTIPLIED', value: 'C1', count: 3 }],
  });
});

test('keeps a row that differs from a title only in its numbers', async () => {
  const text = '12.03.2026\n\nQty   Length   Weight\n  4   2500.5     56.0';
  expect((await importContent(text)).pieces).toMatchObject([{ lengthMm: 2500.5 }]);
});
