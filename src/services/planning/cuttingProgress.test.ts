import { SQUARE_ENDS } from '@/services/model/angles';

import {
  buildPieces,
  buildProject,
  calculateProject,
  completeCuts,
  describePrograms,
} from '../../../dev/testing/projects';
import { findUndoableCut, listCompletedCuts, rejectCut, undoCut } from './cutCorrections';
import {
  completeProgram,
  countUndecidedOffcuts,
  findFollowingCut,
  getSawPosition,
  keepOffcuts,
  selectProgram,
} from './cuttingProgress';
import { deleteProgram } from './deleteBars';
import { listEndSlopes } from './endCuts';
import { addPieces, updatePieces } from './pieceEdits';
import { setPlanProgress, updateJobSettings } from './projectEdits';
import { getPieceQuantities } from './quantities';
import { getTotals } from './totals';

/** Programs: 2 × [3500 2400] + 94, then 1 × [2000 1000] + 2994. */
async function buildCutProject(cutCount) {
  const rows = [[3500, 2], [2400, 2], [2000], [1000]];
  const project = await calculateProject(buildProject(rows), { algorithm: 'GREEDY' });
  return setPlanProgress(project, completeCuts(project.plans[0], cutCount));
}

describe('the saw position', () => {
  test.each([
    [0, { programIndex: 0, barIndex: 0, cutIndex: 0 }],
    [1, { programIndex: 0, barIndex: 0, cutIndex: 1 }],
    [2, { programIndex: 0, barIndex: 1, cutIndex: 0 }],
    [4, { programIndex: 1, barIndex: 0, cutIndex: 0 }],
  ])('after %d cuts is %j', async (cutCount, expected) => {
    const { plans } = await buildCutProject(cutCount);
    expect(getSawPosition(plans[0])).toEqual(expected);
  });

  test('waits at a long offcut until it is decided', async () => {
    const [plan] = (await buildCutProject(6)).plans;
    expect(countUndecidedOffcuts(plan.programs[1])).toBe(1);
    expect(getSawPosition(keepOffcuts(plan, 1, 2990))).toBeNull();
  });

  test('returns to a started bar after a jump', async () => {
    const { plans } = await buildCutProject(1);
    const plan = keepOffcuts(completeProgram(selectProgram(plans[0], 1), 1), 1, 2990);
    expect(getSawPosition(plan)).toEqual({ programIndex: 0, barIndex: 0, cutIndex: 1 });
  });

  test('follows its bar when programs are renumbered', async () => {
    const { plans } = await buildCutProject(0);
    const plan = deleteProgram(completeCuts(selectProgram(plans[0], 1), 1), 0);
    expect(getSawPosition(plan)).toEqual({ programIndex: 0, barIndex: 0, cutIndex: 1 });
  });

  test('looks ahead into the next program', async () => {
    const [plan] = (await buildCutProject(3)).plans;
    expect(findFollowingCut(plan, getSawPosition(plan)).lengthMm).toBe(2000);
  });
});

describe('recalculating', () => {
  test('keeps completed and started bars as they are', async () => {
    const project = await buildCutProject(3);
    const { plans } = await calculateProject(addPieces(project, buildPieces([[2490, 2]])));
    expect(plans[0].programs[0]).toEqual(project.plans[0].programs[0]);
  });

  test('rejects a completed cut whose piece has changed', async () => {
    const project = await buildCutProject(1);
    const changedProject = updatePieces(project, [project.pieces[0].id], () => ({
      lengthMm: 3400,
    }));
    const { plans, pieces } = await calculateProject(changedProject);
    expect(getTotals(plans[0].programs).rejectedMm).toBe(3500);
    expect(getPieceQuantities(pieces[0], plans[0])).toMatchObject({
      plannedQuantity: 2,
      completedQuantity: 0,
    });
  });

  test('accepts that cut again when the change is reverted', async () => {
    let project = await buildCutProject(1);
    for (const lengthMm of [3400, 3500]) {
      project = await calculateProject(
        updatePieces(project, [project.pieces[0].id], () => ({ lengthMm })),
      );
    }
    expect(getPieceQuantities(project.pieces[0], project.plans[0]).completedQuantity).toBe(1);
  });

  test('takes a pending cut off a started bar that it no longer fits', async () => {
    const project = await buildCutProject(1);
    const saw = { ...project.settings.saw, clampMm: 200 };
    const { plans } = await calculateProject(updateJobSettings(project, { saw }));
    expect(describePrograms(plans[0])[0]).toBe('1 × [3500] + 2497');
  });
});

test('keeps the completed cuts of a deleted program', async () => {
  const { plans } = await buildCutProject(1);
  expect(describePrograms(deleteProgram(plans[0], 0))).toEqual([
    '1 × [3500] + 2497',
    '1 × [2000 1000] + 2994',
  ]);
});

describe('corrections', () => {
  test('makes a spoiled piece available and counts it as waste', async () => {
    const { plans, pieces } = await buildCutProject(1);
    const plan = rejectCut(plans[0], listCompletedCuts(plans[0], 0)[0].reference);
    expect(getPieceQuantities(pieces[0], plan).unplannedQuantity).toBe(1);
    expect(getTotals(plan.programs).rejectedMm).toBe(3500);
  });

  test('stays on the started bar after a cut of an earlier bar is rejected', async () => {
    const { plans } = await buildCutProject(3);
    const plan = rejectCut(plans[0], { programIndex: 0, barIndex: 0, cutIndex: 1 });
    expect(getSawPosition(plan)).toEqual({ programIndex: 1, barIndex: 0, cutIndex: 1 });
  });

  test('steps back across the end of a bar', async () => {
    const [plan] = (await buildCutProject(2)).plans;
    const position = getSawPosition(undoCut(plan, findUndoableCut(plan, 0, [])));
    expect(position).toEqual({ programIndex: 0, barIndex: 0, cutIndex: 1 });
  });

  test('refuses to undo a cut whose kept offcut a plan counts on', async () => {
    const plan = keepOffcuts((await buildCutProject(6)).plans[0], 1, 2990);
    const { remnantId } = plan.programs[1].barGroups[0].offcutDisposal;
    expect(findUndoableCut(plan, 1, [remnantId])).toBeNull();
  });
});

test.each([
  [{ webStartDeg: 30 }, 'start', 'TOP'],
  [{ webStartDeg: -30 }, 'start', 'BOTTOM'],
  [{ webEndDeg: 30 }, 'end', 'BOTTOM'],
  [{ webEndDeg: -30 }, 'end', 'TOP'],
  [{ flangeStartDeg: 30 }, 'start', 'FRONT'],
  [{ flangeEndDeg: 30 }, 'end', 'REAR'],
])('%j puts the long point of the %s at the %s', (angles, end, longPoint) => {
  expect(listEndSlopes({ ...SQUARE_ENDS, ...angles }, end)).toMatchObject([
    { angleDeg: 30, longPoint },
  ]);
});
