import Decimal from 'decimal.js';
import fc from 'fast-check';

import { ALGORITHMS, GOALS } from '@/services/model/plan';
import { projectSchema } from '@/services/model/project';

import { jobArbitrary } from '../../../dev/testing/projectArbitraries';
import {
  buildProject,
  calculateProject,
  IPE200,
  solveDirectly,
} from '../../../dev/testing/projects';
import {
  applyStep,
  createShop,
  createStepsArbitrary,
  getPhysicalCount,
  listShopStaleReasons,
  recalculateShop,
} from '../../../dev/testing/shopSimulation';

import { improvePlan } from './calculation/improvePlan';
import { getPlanProof } from './calculation/proof';
import { getSawPosition } from './cutting/cuttingProgress';
import { getProgramKey } from './programs/mergePrograms';
import { summarizeProject } from './project/summarizeProject';
import { getPieceQuantities, listUnplannedPieces } from './totals/quantities';
import { getTotals } from './totals/totals';
import { validatePlan } from './validatePlan';

const PARAMETERS = { seed: 1, numRuns: 60 };
const EDITS = [
  'deleteProgram',
  'deleteBar',
  'movePiece',
  'movePiece',
  'fillOffcuts',
  'addBars',
  'addRow',
  'renamePiece',
];
const SAW_WORK = [
  'advanceSaw',
  'advanceSaw',
  'advanceSaw',
  'advanceSaw',
  'selectProgram',
  'completeProgram',
  'undoCut',
  'spoilCut',
];
const ALL_ACTIONS = [
  ...EDITS,
  ...SAW_WORK,
  ...SAW_WORK,
  'changeLength',
  'changeKerf',
  'recalculate',
];

function checkAfterEachStep(actionNames, checkShop) {
  const property = fc.asyncProperty(
    jobArbitrary,
    createStepsArbitrary(actionNames),
    async (job, steps) => {
      const shop = await createShop(job);
      for (const step of steps) {
        await applyStep(shop, step);
        for (const plan of shop.project.plans) await checkShop(shop, plan);
      }
    },
  );
  return fc.assert(property, PARAMETERS);
}

test.each(ALGORITHMS)('%s plans every piece that the stock allows, validly', (algorithm) => {
  const property = fc.asyncProperty(
    jobArbitrary,
    fc.constantFrom(...GOALS),
    async ({ rows, options, remnants }, goal) => {
      const project = await calculateProject(buildProject(rows, options), {
        algorithm,
        goal,
        remnants,
      });
      for (const plan of project.plans) validatePlan(plan, project.pieces);
      expect(listUnplannedPieces(project, IPE200).map(({ reason }) => reason)).not.toContain(
        'AVAILABLE',
      );
    },
  );
  return fc.assert(property, PARAMETERS);
});

describe('over random edits', () => {
  test('planned and unplanned add up to the required quantity', () =>
    checkAfterEachStep(EDITS, ({ project }, plan) => {
      for (const piece of project.pieces) {
        const { plannedQuantity, unplannedQuantity } = getPieceQuantities(piece, plan);
        expect(plannedQuantity + unplannedQuantity).toBe(piece.quantity);
      }
    }));

  test('no bar is overfull and no stock is exceeded', () =>
    checkAfterEachStep(EDITS, ({ project }, plan) => {
      expect(() => validatePlan(plan, project.pieces)).not.toThrow();
    }));

  test('no cheaper plan exists while the plan claims the minimum', () =>
    checkAfterEachStep(EDITS, async (shop, plan) => {
      if (!getPlanProof(plan).isOptimal) return;
      const { reservedRemnantIds } = summarizeProject(shop.project);
      const remnants = shop.remnants.filter(({ id }) => reservedRemnantIds.includes(id));
      const improvedPlan = await improvePlan(plan, { remnants, seed: 2 }, solveDirectly);
      expect(improvedPlan.programs).toBe(plan.programs);
    }));
});

describe('over random cutting, undoing, editing and recalculating', () => {
  test('the completed quantity is what physically left the saw', () =>
    checkAfterEachStep(ALL_ACTIONS, (shop, plan) => {
      for (const piece of shop.project.pieces) {
        if (listShopStaleReasons(shop).length > 0) return;
        const expectedCount = getPhysicalCount(shop, piece.id, piece.lengthMm);
        expect(getPieceQuantities(piece, plan).completedQuantity).toBe(expectedCount);
      }
    }));

  test('equal bars are one program', () =>
    checkAfterEachStep(ALL_ACTIONS, (_, { programs }) => {
      expect(new Set(programs.map(getProgramKey)).size).toBe(programs.length);
    }));

  test('the totals add up to the length bought', () =>
    checkAfterEachStep(ALL_ACTIONS, (_, { programs }) => {
      const { stockMm, piecesMm, rejectedMm, kerfMm, trimMm, keepMm, scrapMm } =
        getTotals(programs);
      expect(Decimal.sum(piecesMm, rejectedMm, kerfMm, trimMm, keepMm, scrapMm).toNumber()).toBe(
        stockMm,
      );
    }));

  test('the project satisfies its schema', () =>
    checkAfterEachStep(ALL_ACTIONS, ({ project }) => {
      expect(projectSchema.safeParse(project).error).toBeUndefined();
    }));

  test('finishing the job cuts every piece exactly once', () => {
    const property = fc.asyncProperty(
      jobArbitrary,
      createStepsArbitrary(ALL_ACTIONS),
      async (job, steps) => {
        const stockItems = [{ lengthMm: 7000, quantity: null }];
        const shop = await createShop({ ...job, options: { ...job.options, stockItems } });
        for (const step of steps) await applyStep(shop, step);
        await recalculateShop(shop);
        while (getSawPosition(shop.project.plans[0])) await applyStep(shop, { name: 'advanceSaw' });

        for (const { id, lengthMm, quantity } of shop.project.pieces) {
          expect(getPhysicalCount(shop, id, lengthMm)).toBe(quantity);
        }
      },
    );
    return fc.assert(property, PARAMETERS);
  });
});
