import { createDefaultSettings } from '@/services/model/appSettings';
import { createNewPiece } from '@/services/model/piece';
import { addPieces } from '@/services/planning/project/pieceEdits';
import { createProject } from '@/services/planning/project/projectEdits';

import { importContents } from '../../../../dev/testing/importContent';
import { buildContradictoryDstv, buildDstv } from '../../../../dev/testing/importFixtures';

import { comparePieces } from './comparePieces';
import { assignActions, mergeImport } from './mergeImport';
import { reviewFiles } from './reviewFiles';

const PUNCH_MARK = { type: 'PUNCH_MARK', face: 'FRONT', xMm: 10, yMm: 10 };

function createPiece(fields) {
  return createNewPiece({ mark: 'B1', profile: 'IPE200', lengthMm: 1000, quantity: 2, ...fields });
}

function createProjectWith(rows) {
  return addPieces(createProject(createDefaultSettings(['en'])), rows.map(createPiece));
}

describe('comparePieces', () => {
  test.each([
    ['an equal row', [{}], [{}], ['UNCHANGED']],
    ['another mark', [{}], [{ mark: 'B2' }], ['NEW']],
    ['another length', [{}], [{ lengthMm: 900 }], ['CHANGED']],
    ['another quantity', [{}], [{ quantity: 3 }], ['CHANGED']],
    ['another grade', [{}], [{ grade: 'S355' }], ['CHANGED']],
    ['other machining', [{}], [{ machining: [PUNCH_MARK] }], ['CHANGED']],
    ['a mark that the project has twice', [{}, { lengthMm: 800 }], [{ lengthMm: 900 }], ['NEW']],
    [
      'a mark that the import has twice',
      [{}],
      [{ lengthMm: 800 }, { lengthMm: 900 }],
      ['NEW', 'NEW'],
    ],
    ['a second copy of an equal row', [{}], [{}, {}], ['UNCHANGED', 'NEW']],
    ['the equal quantity among copies', [{}], [{ quantity: 5 }, {}], ['NEW', 'UNCHANGED']],
    ['another length without a mark', [{ mark: '' }], [{ mark: '', lengthMm: 900 }], ['NEW']],
    ['another quantity without a mark', [{ mark: '' }], [{ mark: '', quantity: 3 }], ['UNCHANGED']],
  ])('classifies %s', (_, existingRows, importedRows, expected) => {
    const comparisons = comparePieces(
      importedRows.map(createPiece),
      createProjectWith(existingRows).pieces,
    );
    expect(comparisons.map(({ status }) => status)).toEqual(expected);
  });
});

describe('mergeImport', () => {
  const project = createProjectWith([{ isLocked: true }]);

  function mergePiece(piece, action) {
    const actions = new Map(action ? [[piece, action]] : []);
    return mergeImport(project, assignActions(comparePieces([piece], project.pieces), actions))
      .pieces;
  }

  test('skips an unchanged row', () => {
    expect(mergePiece(createPiece())).toEqual(project.pieces);
  });

  test('replaces a changed row, which keeps its id and its lock', () => {
    expect(mergePiece(createPiece({ lengthMm: 900 }))).toEqual([
      { ...project.pieces[0], lengthMm: 900 },
    ]);
  });

  test('keeps both rows when the user chooses to add', () => {
    expect(mergePiece(createPiece({ lengthMm: 900 }), 'ADD')).toMatchObject([
      { lengthMm: 1000 },
      { lengthMm: 900 },
    ]);
  });
});

describe('reviewFiles', () => {
  test.each([
    [[], false],
    [[[0, true]], true],
  ])('with the answers %j, includes a contradictory file: %s', async (answers, isIncluded) => {
    const results = await importContents({ file: buildContradictoryDstv() });
    expect(reviewFiles(results, new Map(answers))).toMatchObject([
      { status: 'NEEDS_CONFIRMATION', isIncluded },
    ]);
  });

  test('holds back the second copy of a file', async () => {
    const results = await importContents({ 'B1.nc1': buildDstv(), 'B1 (2).nc1': buildDstv() });
    expect(reviewFiles(results, new Map())).toMatchObject([
      { isIncluded: true },
      { isIncluded: false, warnings: [{ code: 'DUPLICATE_FILE', value: 'B1.nc1' }] },
    ]);
  });
});
