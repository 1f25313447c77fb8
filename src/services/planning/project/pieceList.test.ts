import { createLocalizer } from '@/services/i18n/localizer';

import { buildProject } from '../../../../dev/testing/projects';

import { listPieceGroups, searchPieceGroups, sumGroupTotals } from './pieceList';

const GROUPS = listPieceGroups(
  buildProject([
    [1000.1, 3],
    [2500, 2, { profile: 'HEA160', grade: 'S355' }],
    [7000, 1],
    [900, 5, { isLocked: true }],
  ]),
);

test('totals leave out the rows that are locked or too long', () => {
  expect(sumGroupTotals(GROUPS)).toEqual({ pieceCount: 5, lengthMm: 8000.3, tooLongCount: 1 });
});

test.each([
  ['p3', ['P3']],
  ['1000,1', ['P1']],
  ['hea 160', ['P2']],
  ['ipe 900', ['P4']],
  ['s235', []],
])('searching for "%s" finds %j', (query, expectedMarks) => {
  const groups = searchPieceGroups(GROUPS, query, createLocalizer('en', 'MILLIMETRES'));
  expect(groups.flatMap(({ pieces }) => pieces.map(({ mark }) => mark))).toEqual(expectedMarks);
});
