import { buildHole, buildTextMarking, ENGLISH } from '../../../../dev/testing/drawings';
import { exportSheets, listPageTexts } from '../../../../dev/testing/exportContent';
import { buildPlannedProject, buildProject } from '../../../../dev/testing/projects';

import { countSheetPages } from './buildSheetsHtml';

const readText = (html) => listPageTexts(html).join('');
const countPages = (html) => listPageTexts(html).length;

function buildDrilledProject(holeCount) {
  const machining = Array.from({ length: holeCount }, (_, index) =>
    buildHole('FRONT', 1001 + 10 * index, 40 + (index % 100)),
  );
  return buildProject([[5000, 1, { machining }]]);
}

test('each mark has one sheet, whatever its quantity', () => {
  const html = exportSheets(
    buildProject([
      [2000, 5],
      [1000, 3],
    ]),
  );
  expect(countPages(html)).toBe(2);
});

test('a sheet is A4 landscape', () => {
  expect(exportSheets(buildProject([[2000]]))).toContain('size: A4 landscape');
});

test.each([
  'Test job',
  'Mark P1',
  'Profile IPE200',
  'Grade S275',
  'Length 2500 mm',
  'Quantity 3',
  'Weight each 56 kg',
  'Total weight 168 kg',
  'Projection American',
  'Programs · plan revision 1 1–2',
  'Page 1 / 1',
])('the title block says "%s"', async (expected) => {
  const project = await buildPlannedProject([[2500, 3, { grade: 'S275' }]]);
  expect(readText(exportSheets(project, { projection: 'US' }))).toContain(expected);
});

test('a piece on no bar says so', () => {
  expect(readText(exportSheets(buildProject([[2000]])))).toContain('Programs Not in a plan');
});

test('a sheet says when its plan is out of date', async () => {
  const project = await buildPlannedProject([[2000]]);
  const pieces = [{ ...project.pieces[0], lengthMm: 2100 }];
  expect(exportSheets(project)).not.toContain('out of date');
  expect(exportSheets({ ...project, pieces })).toContain('The cutting plan is out of date.');
});

test('a sheet carries the warnings of its drawing', () => {
  expect(exportSheets(buildProject([[2000, 1, { profile: 'ZED' }]]))).toContain(
    'Section size unknown',
  );
});

test('the hole table lists every x along each y', () => {
  const machining = [
    buildHole('FRONT', 950, 60),
    buildHole('FRONT', 50, 140),
    buildHole('FRONT', 50, 60),
  ];
  expect(readText(exportSheets(buildProject([[1000, 1, { machining }]])))).toContain(
    '3 holes Ø18 Web 60 50 · 950 140 50',
  );
});

test('holes that fit one column are not split', () => {
  expect(readText(exportSheets(buildDrilledProject(9))).match(/9 holes/g)).toHaveLength(1);
});

test('holes that go on in the next column do not read as more holes', () => {
  expect(readText(exportSheets(buildDrilledProject(20)))).toMatch(
    /20 holes Ø18 Web.*20 holes Ø18, continued Web/,
  );
});

test('a table that runs over several pages loses no hole', () => {
  const project = buildDrilledProject(300);
  const words = new Set(readText(exportSheets(project)).split(' '));
  expect(project.pieces[0].machining.filter(({ xMm }) => !words.has(String(xMm)))).toEqual([]);
});

test.each([
  [0, 1],
  [24, 1],
  [25, 2],
  [300, 3],
])('%d scattered holes are counted and printed as %d pages', (holeCount, expected) => {
  const project = buildDrilledProject(holeCount);
  expect(countSheetPages(project.pieces, ENGLISH)).toBe(expected);
  expect(countPages(exportSheets(project))).toBe(expected);
});

test('markup in names and markings stays text', () => {
  const text = '<img src=x>';
  const machining = [buildTextMarking('FRONT', 100, 100, text)];
  const html = exportSheets(buildProject([[1000, 1, { mark: text, machining }]], { name: text }));
  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt;');
});
