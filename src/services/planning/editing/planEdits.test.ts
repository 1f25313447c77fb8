import {
  buildPieces,
  buildPlannedProject,
  buildProject,
  calculateProject,
  describePrograms,
  IPE200,
  solveDirectly,
} from '../../../../dev/testing/projects';
import { improvePlan } from '../calculation/improvePlan';
import { getPlanProof } from '../calculation/proof';
import { completeBar, scrapOffcuts } from '../cutting/cuttingProgress';
import { addPieces, updatePieces } from '../project/pieceEdits';
import { setPlans } from '../project/projectEdits';
import { getPieceQuantities } from '../totals/quantities';

import { addToPlan } from './addToPlan';
import { deleteBar, deleteProgram } from './deleteBars';
import { listMoveTargets, movePiece } from './movePiece';

const FIRST_BAR = { programIndex: 0, barIndex: 0 };

function planGreedily(rows) {
  return calculateProject(buildProject(rows), { algorithm: 'GREEDY' });
}

function addRows(project, rows, mode) {
  const extendedProject = addPieces(project, buildPieces(rows));
  const pieceIds = new Set(extendedProject.pieces.map(({ id }) => id));
  return addToPlan(
    extendedProject,
    { material: IPE200, pieceIds, mode, remnants: [] },
    solveDirectly,
  );
}

describe('adding pieces', () => {
  test('fills an offcut instead of adding a bar', async () => {
    const { plan } = await addRows(await planGreedily([[4497]]), [[1000]], 'FILL_OFFCUTS');
    expect(describePrograms(plan)).toEqual(['1 × [4497 1000] + 497']);
  });

  test('puts what no offcut holds on a new bar', async () => {
    const project = await planGreedily([[4497], [5697]]);
    const { plan } = await addRows(project, [[1000, 2]], 'FILL_OFFCUTS');
    expect(describePrograms(plan)).toEqual([
      '1 × [5697] + 300',
      '1 × [4497 1000] + 497',
      '1 × [1000] + 4997',
    ]);
  });

  test('reports where each piece went', async () => {
    const { placements } = await addRows(
      await planGreedily([[4497, 2]]),
      [[1000, 3]],
      'FILL_OFFCUTS',
    );
    expect(placements).toMatchObject([
      { programIndex: 0, count: 2, destination: 'OFFCUT' },
      { programIndex: 1, count: 1, destination: 'NEW_BAR' },
    ]);
  });

  test('leaves the planned bars alone when asked for new bars', async () => {
    const { plan } = await addRows(await planGreedily([[4497]]), [[1000]], 'NEW_BARS');
    expect(describePrograms(plan)).toEqual(['1 × [4497] + 1500', '1 × [1000] + 4997']);
  });

  test('withdraws the proof when a new bar was not needed', async () => {
    const { plan } = await addRows(await buildPlannedProject([[4497]]), [[1000]], 'NEW_BARS');
    expect(getPlanProof(plan).isOptimal).toBe(false);
  });

  test('splits one bar off a repeated program', async () => {
    const { plan } = await addRows(await planGreedily([[4497, 5]]), [[1000]], 'FILL_OFFCUTS');
    expect(describePrograms(plan)).toEqual(['4 × [4497] + 1500', '1 × [4497 1000] + 497']);
  });

  test('never fills a scrapped offcut', async () => {
    const project = await planGreedily([[4497]]);
    const scrappedPlan = scrapOffcuts(completeBar(project.plans[0], FIRST_BAR), 0);
    const { placements } = await addRows(
      setPlans(project, [scrappedPlan]),
      [[1000]],
      'FILL_OFFCUTS',
    );
    expect(placements).toMatchObject([{ destination: 'NEW_BAR' }]);
  });
});

describe('deleting', () => {
  test('makes the pieces of a program available', async () => {
    const { plans, pieces } = await planGreedily([
      [5000, 2],
      [4000, 3],
    ]);
    const plan = deleteProgram(plans[0], 0);
    expect(describePrograms(plan)).toEqual(['3 × [4000] + 1997']);
    expect(getPieceQuantities(pieces[0], plan).unplannedQuantity).toBe(2);
  });

  test('removes one bar of a repeated program', async () => {
    const { plans } = await planGreedily([[4000, 3]]);
    expect(describePrograms(deleteBar(plans[0], FIRST_BAR))).toEqual(['2 × [4000] + 1997']);
  });

  test('keeps the proof, because part of a minimal plan is minimal', async () => {
    const { plans } = await buildPlannedProject([[3100, 5]]);
    expect(getPlanProof(deleteBar(plans[0], FIRST_BAR)).isOptimal).toBe(true);
  });

  test('removes the plan with its last program', async () => {
    const project = await planGreedily([[4000]]);
    expect(setPlans(project, [deleteProgram(project.plans[0], 0)]).plans).toEqual([]);
  });
});

describe('moving a piece', () => {
  test('offers only the bars that it fits', async () => {
    const { plans, pieces } = await planGreedily([[5500], [4000], [3500], [1000]]);
    const targets = listMoveTargets(plans[0], { programIndex: 1, pieceId: pieces[3].id });
    expect(targets).toEqual([{ programIndex: 2, offcutMm: 1494 }]);
  });

  test('moves between two bars of one program', async () => {
    const { plans, pieces } = await calculateProject(
      buildProject([
        [3500, 2],
        [1000, 2],
      ]),
      { algorithm: 'OPTIMIZED_PLUS', goal: 'CHANGES' },
    );
    const plan = movePiece(plans[0], { programIndex: 0, pieceId: pieces[1].id }, 0);
    expect(describePrograms(plan)).toEqual(['1 × [3500 1000 1000] + 491', '1 × [3500] + 2497']);
  });

  test('merges programs that become equal', async () => {
    const { plans, pieces } = await planGreedily([
      [3500, 2],
      [1000, 2],
    ]);
    const plan = movePiece(plans[0], { programIndex: 0, pieceId: pieces[1].id }, 1);
    expect(describePrograms(plan)).toEqual(['2 × [3500 1000] + 1494']);
  });
});

describe('searching longer', () => {
  const REQUEST = { remnants: [], seed: 2 };

  test('replaces the plan with a cheaper one', async () => {
    const { plans } = await planGreedily([
      [2500, 2],
      [1700, 4],
    ]);
    const plan = await improvePlan(plans[0], REQUEST, solveDirectly);
    expect(describePrograms(plan)).toEqual(['2 × [2500 1700 1700] + 91']);
  });

  test('keeps the programs and gains the proof when none is cheaper', async () => {
    const { plans } = await planGreedily([[2100, 9]]);
    const plan = await improvePlan({ ...plans[0], lowerBoundMm: 0 }, REQUEST, solveDirectly);
    expect(plan.programs).toBe(plans[0].programs);
    expect(getPlanProof(plan).isOptimal).toBe(true);
  });
});

test('shows a new mark in the plan under a new revision', async () => {
  const project = await planGreedily([[1000]]);
  const [plan] = updatePieces(project, [project.pieces[0].id], () => ({ mark: 'B7' })).plans;
  expect(plan.programs[0].cutRuns[0].mark).toBe('B7');
  expect(plan.revision).toBe(project.plans[0].revision + 1);
});
