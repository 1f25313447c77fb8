import {
  buildPieces,
  buildStartedProject,
  calculateProject,
  describePrograms,
} from '../../../../dev/testing/projects';
import { addPieces, updatePieces } from '../project/pieceEdits';
import { updateJobSettings } from '../project/projectEdits';
import { getPieceQuantities } from '../totals/quantities';
import { getTotals } from '../totals/totals';

describe('recalculating', () => {
  test('keeps completed and started bars as they are', async () => {
    const project = await buildStartedProject(3);
    const { plans } = await calculateProject(addPieces(project, buildPieces([[2490, 2]])));
    expect(plans[0].programs[0]).toEqual(project.plans[0].programs[0]);
  });

  test('uses the room left on a started bar before a new one', async () => {
    const { plans } = await calculateProject(
      addPieces(await buildStartedProject(5), buildPieces([[2900]])),
    );
    expect(describePrograms(plans[0])).toEqual([
      '2 × [3500 2400] + 94',
      '1 × [2000 2900 1000] + 91',
    ]);
  });

  test('uses the room on a bar that was started with a wider blade', async () => {
    const project = addPieces(await buildStartedProject(5), buildPieces([[2900]]));
    const saw = { ...project.settings.saw, kerfMm: 2 };
    const { plans } = await calculateProject(updateJobSettings(project, { saw }));
    expect(describePrograms(plans[0])).toEqual([
      '2 × [3500 2400] + 94',
      '1 × [2000 2900 1000] + 91',
    ]);
  });

  test('rejects a completed cut whose piece has changed', async () => {
    const project = await buildStartedProject(1);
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
    let project = await buildStartedProject(1);
    for (const lengthMm of [3400, 3500]) {
      project = await calculateProject(
        updatePieces(project, [project.pieces[0].id], () => ({ lengthMm })),
      );
    }
    expect(getPieceQuantities(project.pieces[0], project.plans[0]).completedQuantity).toBe(1);
  });

  test('takes a pending cut off a started bar that it no longer fits', async () => {
    const project = await buildStartedProject(1);
    const saw = { ...project.settings.saw, clampMm: 200 };
    const { plans } = await calculateProject(updateJobSettings(project, { saw }));
    expect(describePrograms(plans[0])[0]).not.toContain('2400');
  });
});
