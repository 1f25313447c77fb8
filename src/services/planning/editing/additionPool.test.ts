import { buildPieces, buildPlannedProject, IPE200 } from '../../../../dev/testing/projects';
import { addPieces } from '../project/pieceEdits';

import { listAdditionPool } from './additionPool';

/** Adds `rows` to a project with plans for IPE200 and HEA200. The last `typedCount` are typed. */
async function listPool(rows, typedCount = 0) {
  const planned = await buildPlannedProject([[4000], [4000, 1, { profile: 'HEA200' }]]);
  const project = addPieces(planned, buildPieces(rows));
  const typedIds = project.pieces.slice(project.pieces.length - typedCount).map(({ id }) => id);
  return listAdditionPool(project, IPE200, typedIds);
}

test('typed pieces come first, the newest at the top, and other materials last', async () => {
  const pool = await listPool([[100, 1, { profile: 'HEA200' }], [200], [300], [400]], 2);
  expect(pool.map(({ piece }) => piece.lengthMm)).toEqual([400, 300, 200, 100]);
});

test('a piece that another plan lacks is offered but not preselected', async () => {
  expect(await listPool([[100, 1, { profile: 'HEA200' }]])).toMatchObject([
    { isPreselected: false },
  ]);
});

test('a material with no plan is offered only for a typed piece', async () => {
  const rows = [100, 200].map((lengthMm) => [lengthMm, 1, { profile: 'UPN100' }]);
  expect(await listPool(rows, 1)).toMatchObject([{ piece: { lengthMm: 200 } }]);
});

test('a locked piece is not offered', async () => {
  expect(await listPool([[100, 1, { isLocked: true }]])).toEqual([]);
});

test('a too long piece is listed but cannot be added', async () => {
  expect(await listPool([[7000]])).toMatchObject([{ isAddable: false }]);
});
