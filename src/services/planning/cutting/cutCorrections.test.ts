import {
  buildPieces,
  buildProject,
  buildStartedProject,
  calculateProject,
  completeCuts,
} from '../../../../dev/testing/projects';
import { getPlanProof } from '../calculation/proof';
import { addPieces } from '../project/pieceEdits';
import { setPlanProgress } from '../project/projectEdits';
import { getPieceQuantities } from '../totals/quantities';
import { getTotals } from '../totals/totals';

import {
  acceptCut,
  findUndoableCut,
  listCompletedCuts,
  rejectCut,
  undoCut,
  undoSawStep,
} from './cutCorrections';
import { getSawPosition, keepOffcuts, scrapOffcuts } from './cuttingProgress';

describe('corrections', () => {
  test('makes a spoiled piece available and counts it as waste', async () => {
    const { plans, pieces } = await buildStartedProject(1);
    const plan = rejectCut(plans[0], listCompletedCuts(plans[0], 0)[0].reference);
    expect(getPieceQuantities(pieces[0], plan).unplannedQuantity).toBe(1);
    expect(getTotals(plan.programs).rejectedMm).toBe(3500);
  });

  test('stays on the started bar after a cut of an earlier bar is rejected', async () => {
    const { plans } = await buildStartedProject(3);
    const plan = rejectCut(plans[0], { programIndex: 0, barIndex: 0, cutIndex: 1 });
    expect(getSawPosition(plan)).toEqual({ programIndex: 1, barIndex: 0, cutIndex: 1 });
  });

  test('steps back across the end of a bar', async () => {
    const [plan] = (await buildStartedProject(2)).plans;
    const position = getSawPosition(undoCut(plan, findUndoableCut(plan, 0, [])));
    expect(position).toEqual({ programIndex: 0, barIndex: 0, cutIndex: 1 });
  });

  test('takes back the choice about an offcut before the last cut', async () => {
    const plan = keepOffcuts((await buildStartedProject(6)).plans[0], 1, 2990);
    const position = getSawPosition(undoSawStep(plan, findUndoableCut(plan, 1, [])));
    expect(position).toEqual({ programIndex: 1, barIndex: 0, cutIndex: 2 });
  });

  test('counts a cut again that was marked as spoiled by mistake', async () => {
    const { plans, pieces } = await buildStartedProject(1);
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

  test('withdraws a proof that assumed an offcut whose scrapping is undone', async () => {
    const project = await buildStartedProject(6);
    const scrapped = setPlanProgress(project, scrapOffcuts(project.plans[0], 1));
    const [plan] = (await calculateProject(addPieces(scrapped, buildPieces([[2900]])))).plans;
    expect(getPlanProof(plan).isOptimal).toBe(true);
    expect(getPlanProof(undoSawStep(plan, findUndoableCut(plan, 1, []))).isOptimal).toBe(false);
  });

  test('refuses to undo a cut whose kept offcut a plan counts on', async () => {
    const plan = keepOffcuts((await buildStartedProject(6)).plans[0], 1, 2990);
    const { remnantId } = plan.programs[1].barGroups[0].offcutDisposal;
    expect(findUndoableCut(plan, 1, [remnantId])).toBeNull();
  });
});
