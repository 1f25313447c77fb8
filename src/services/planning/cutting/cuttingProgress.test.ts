import { SQUARE_ENDS } from '@/services/model/angles';

import {
  acceptCut,
  findUndoableCut,
  listCompletedCuts,
  rejectCut,
  undoCut,
  undoSawStep,
} from './cutCorrections';
import { countLostCuts } from './cutPieces';
import {
  completeProgram,
  countUndecidedOffcuts,
  findFollowingCut,
  getSawPosition,
  keepOffcuts,
  selectProgram,
} from './cuttingProgress';
import {
  buildPieces,
  buildProject,
  calculateProject,
  completeCuts,
  describePrograms,
  IPE200,
} from '../../../../dev/testing/projects';
import { getPlanProof } from '../calculation/proof';
import { deleteProgram } from '../editing/deleteBars';
import { listEndSlopes } from '../programs/endCuts';
import { addPieces, removePieces, updatePieces } from '../project/pieceEdits';
import { setPlanProgress, updateJobSettings } from '../project/projectEdits';
import { renameMaterial } from '../project/renameMaterial';
import { summarizeProject } from '../project/summarizeProject';
import { getPieceQuantities } from '../totals/quantities';
import { getTotals } from '../totals/totals';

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

  test('uses the room left on a started bar before a new one', async () => {
    const { plans } = await calculateProject(
      addPieces(await buildCutProject(5), buildPieces([[2900]])),
    );
    expect(describePrograms(plans[0])).toEqual([
      '2 × [3500 2400] + 94',
      '1 × [2000 2900 1000] + 91',
    ]);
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
    expect(describePrograms(plans[0])[0]).not.toContain('2400');
  });
});

test('keeps the completed cuts of a deleted program', async () => {
  const { plans } = await buildCutProject(1);
  expect(describePrograms(deleteProgram(plans[0], 0))).toEqual([
    '1 × [3500] + 2497',
    '1 × [2000 1000] + 2994',
  ]);
});

describe('completed cuts still count', () => {
  test('when their row is deleted and added again', async () => {
    const project = await buildCutProject(1);
    const restored = addPieces(
      removePieces(project, [project.pieces[0].id]),
      buildPieces([[3500, 2]]),
    );
    expect(countLostCuts(project, restored)).toBe(0);
  });

  test('when their material is renamed', async () => {
    const project = await buildCutProject(3);
    expect(
      countLostCuts(project, renameMaterial(project, IPE200, { profile: 'I200', grade: '' })),
    ).toBe(0);
  });

  test('when their material is merged into one that has a plan', async () => {
    const target = { profile: 'I200', grade: '' };
    const project = await calculateProject(
      addPieces(await buildCutProject(3), buildPieces([[900, 1, target]])),
    );
    const merged = await calculateProject(renameMaterial(project, IPE200, target));
    expect(merged.plans).toHaveLength(1);
    expect(countLostCuts(project, merged)).toBe(0);
  });
});

describe('the summary on Home', () => {
  const ROWS = [
    [2900, 2],
    [2900, 2, { profile: 'HEA160' }],
  ];

  test('resumes the material that was cut last', async () => {
    const project = await calculateProject(buildProject(ROWS));
    const started = project.plans.reduce(
      (result, plan) => setPlanProgress(result, completeCuts(plan, 1)),
      project,
    );
    expect(summarizeProject(started).cuttingProgress.material.profile).toBe('HEA160');
  });

  test('is not complete while a material has no plan', async () => {
    const project = await calculateProject(buildProject(ROWS));
    const { cuttingProgress } = summarizeProject({
      ...project,
      plans: [completeCuts(project.plans[0], 2)],
    });
    expect(cuttingProgress).toMatchObject({ material: null, isComplete: false });
  });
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

  test('takes back the choice about an offcut before the last cut', async () => {
    const plan = keepOffcuts((await buildCutProject(6)).plans[0], 1, 2990);
    const position = getSawPosition(undoSawStep(plan, findUndoableCut(plan, 1, [])));
    expect(position).toEqual({ programIndex: 1, barIndex: 0, cutIndex: 2 });
  });

  test('counts a cut again that was marked as spoiled by mistake', async () => {
    const { plans, pieces } = await buildCutProject(1);
    const rejectedPlan = rejectCut(plans[0], listCompletedCuts(plans[0], 0)[0].reference);
    const plan = acceptCut(
      rejectedPlan,
      listCompletedCuts(rejectedPlan, 0, 'SPOILED')[0].reference,
    );
    expect(getPieceQuantities(pieces[0], plan).completedQuantity).toBe(1);
  });

  test('withdraws a proof that assumed a bar whose only cut is undone', async () => {
    const greedy = await calculateProject(
      buildProject([
        [2500, 2],
        [1700, 4],
      ]),
      { algorithm: 'GREEDY' },
    );
    const [plan] = (
      await calculateProject(setPlanProgress(greedy, completeCuts(greedy.plans[0], 1)))
    ).plans;
    expect(getPlanProof(plan).isOptimal).toBe(true);
    expect(getPlanProof(undoCut(plan, findUndoableCut(plan, 0, []))).isOptimal).toBe(false);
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
