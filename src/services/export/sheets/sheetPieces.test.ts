import { ALL_PROGRAMS } from '@/services/planning/programs/programSearch';

import { buildPlannedProject, buildProject } from '../../../../dev/testing/projects';

import { formatNumberRanges, selectSheetSet } from './sheetPieces';

// P1, P2 and P3 take one program each.
const ROWS = [
  [5900],
  [5000],
  [4000],
  [1000, 1, { isLocked: true }],
  [1000, 1, { profile: 'HEA200' }],
];

function listMarks(project, pieceIndex, range = ALL_PROGRAMS) {
  return selectSheetSet(project, project.pieces[pieceIndex], range).pieces.map(({ mark }) => mark);
}

test('a planned piece goes with the pieces of its plan', async () => {
  expect(listMarks(await buildPlannedProject(ROWS), 0)).toEqual(['P1', 'P2', 'P3']);
});

test('a searched range limits the pieces', async () => {
  expect(listMarks(await buildPlannedProject(ROWS), 1, { from: 2, to: 3 })).toEqual(['P2', 'P3']);
});

test('a piece with no plan goes with the pieces of its material', () => {
  expect(listMarks(buildProject(ROWS), 0)).toEqual(['P1', 'P2', 'P3', 'P4']);
});

test('a piece that the plan leaves out goes with the pieces of its material', async () => {
  expect(listMarks(await buildPlannedProject(ROWS), 3)).toEqual(['P1', 'P2', 'P3', 'P4']);
});

test('consecutive program numbers are joined', () => {
  expect(formatNumberRanges([1, 2, 3, 7, 9, 10])).toBe('1–3, 7, 9–10');
});
