import { SQUARE_ENDS } from '@/services/model/angles';
import { getPieceColor } from '@/services/model/pieceColors';

import { ENGLISH, listSubpaths, listTexts } from '../../../../dev/testing/drawings';
import { buildProject } from '../../../../dev/testing/projects';
import { getBounds } from '../shapes/paths';

import { describeBar } from './describeBar';
import { drawBar, drawCutPointer } from './drawBar';
import { renderBarSvg } from './renderBarSvg';

// One unit of width is 10 mm.
const OPTIONS = { width: 600, height: 40, scaleLengthMm: 6000 };

function buildProgram(rows, sawSettings = {}) {
  const cutRuns = rows.map(([lengthMm, count = 1, fields = {}], colorIndex) => ({
    lengthMm,
    count,
    colorIndex,
    angles: SQUARE_ENDS,
    rejection: null,
    ...fields,
  }));
  return {
    stockLengthMm: 6000,
    saw: buildProject([], { kerfMm: 0, ...sawSettings }).settings.saw,
    cutRuns,
  };
}

const listPieceShapes = ({ shapes }) =>
  shapes.filter(({ type, fill }) => type === 'path' && fill?.color);
const listPieces = (drawing) => listPieceShapes(drawing).flatMap(({ subpaths }) => subpaths);
const getSpan = ({ points }) => [getBounds(points).minX, getBounds(points).maxX];

test('trim, pieces, kerfs and offcut are to scale', () => {
  const drawing = drawBar(buildProgram([[2000, 2]], { trimMm: 100, kerfMm: 20 }), OPTIONS);
  const parts = [
    ...listSubpaths(drawing, 'secondaryInk'),
    ...listPieces(drawing),
    ...listSubpaths(drawing, 'waste'),
  ];
  expect(parts.flatMap(getSpan)).toEqual([0, 10, 10, 210, 212, 412, 414, 600]);
});

test('pieces stay apart when the kerf is too thin to see', () => {
  const [first, second] = listPieces(drawBar(buildProgram([[2000, 2]]), OPTIONS)).map(getSpan);
  expect(second[0] - first[1]).toBeGreaterThan(1);
});

test('a bar shorter than the scale length is narrower', () => {
  expect(drawBar(buildProgram([[2000]]), { ...OPTIONS, scaleLengthMm: 12000 }).width).toBe(300);
});

test('each piece has its own colour', () => {
  const shapes = listPieceShapes(drawBar(buildProgram([[2000], [1000]]), OPTIONS));
  expect(shapes.map(({ fill }) => fill.color)).toEqual([getPieceColor(0), getPieceColor(1)]);
});

test('pieces are numbered singly, as a range or not at all, as their width allows', () => {
  const program = buildProgram([[2000, 2], [50, 20], [30]]);
  expect(listTexts(drawBar(program, OPTIONS))).toEqual(['1', '2', '3–22']);
});

test.each([
  [{ webStartDeg: 45 }, [20, 200, 200, 0]],
  [{ webStartDeg: -45 }, [0, 200, 200, 20]],
  [{ webEndDeg: 45 }, [0, 200, 180, 0]],
  [{ flangeEndDeg: -45 }, [0, 180, 200, 0]],
])('%j puts the corners, from the bottom left, at x = %j', (angles, expected) => {
  const program = buildProgram([[2000, 1, { angles: { ...SQUARE_ENDS, ...angles } }]]);
  const [{ points }] = listPieces(drawBar(program, OPTIONS));
  expect(points.map(({ x }) => Math.round(x))).toEqual(expected);
});

test('a rejected cut is struck through', () => {
  const { shapes } = drawBar(buildProgram([[1000], [2000, 1, { rejection: 'SPOILED' }]]), OPTIONS);
  const { subpaths } = shapes.find(({ stroke }) => stroke === 'secondaryInk');
  expect(subpaths.flatMap(getSpan)).toEqual([100, 300, 100, 300]);
});

test('completed cuts are dimmed', () => {
  const drawing = drawBar(buildProgram([[1000, 3]]), { ...OPTIONS, completedCutCount: 2 });
  expect(listPieceShapes(drawing).find(({ fillOpacity }) => fillOpacity < 1).subpaths).toHaveLength(
    2,
  );
});

test('the pointer is under the middle of the current cut', () => {
  const [{ points }] = listSubpaths(
    drawCutPointer(buildProgram([[1000, 3]]), 1, OPTIONS),
    'highlight',
  );
  expect(points[0].x).toBe(150);
});

test('there is no pointer after the last cut', () => {
  expect(drawCutPointer(buildProgram([[1000, 3]]), 3, OPTIONS).shapes).toEqual([]);
});

test.each([
  ['one mark', [[1, 5000]]],
  ['different marks', Array(5000).fill([1])],
])('5000 tiny pieces of %s take a bounded number of shapes', (_, rows) => {
  const { shapes } = drawBar(buildProgram(rows), OPTIONS);
  expect(shapes.flatMap((shape) => shape.subpaths ?? shape).length).toBeLessThan(OPTIONS.width / 2);
});

test('printed pieces have outlines, which need no colour', () => {
  expect(renderBarSvg(buildProgram([[2000]]), OPTIONS)).toContain(
    `fill="${getPieceColor(0)}" stroke="#14181F"`,
  );
});

test('the screen-reader label gives the bar, its pieces, its offcut and the progress', () => {
  expect(describeBar(buildProgram([[1000, 3]]), ENGLISH, 1)).toBe(
    'Bar of 6000\u00A0mm: 3 pieces, offcut 3000\u00A0mm, 1 cut done',
  );
});
