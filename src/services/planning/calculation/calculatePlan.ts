import type { Remnant } from '@/services/model/inventory';
import { getMaterial, type Material } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import type { CutRun, Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import type { Algorithm, Goal } from '@/services/solver/types';
import { sumBy } from '@/utils/collections';

import { listPlannablePieces } from '../programs/barFit';
import { getRepeatCount } from '../programs/bars';
import { createCutRun } from '../programs/cutRuns';
import { findPlan, getMaterialPieces, resolveMaterial } from '../project/materials';
import { getPieceQuantities } from '../totals/quantities';
import { validatePlan } from '../validatePlan';

import { extendPlan } from './extendPlan';
import { findNearMiss } from './nearMiss';
import { createComparisonRun, createPlanRun, type PlanSolver } from './planSolver';
import { retainStartedBars } from './retainStartedBars';
import { solveDemands } from './solveDemands';
import { listStockOptions } from './stockOptions';

export interface CalculationRequest {
  material: Material;
  algorithm: Algorithm;
  goal: Goal;
  /** The remnants that the project may use, of any material. */
  remnants: readonly Remnant[];
}

/** Creates a plan with today's settings and no programs. */
export function createEmptyPlan(
  project: Project,
  { material, algorithm, goal }: Omit<CalculationRequest, 'remnants'>,
): Plan {
  return {
    ...getMaterial(material),
    algorithm,
    goal,
    createdAt: new Date().toISOString(),
    revision: project.lastRevision,
    saw: project.settings.saw,
    stockItems: resolveMaterial(project, material).stockItems,
    programs: [],
    lowerBoundMm: 0,
    assumesStartedBars: false,
    usableRemnantMm: 0,
    greedyBarCount: null,
    nearMiss: null,
  };
}

/** Lists the cuts of `pieces` that `plan` lacks, leaving out locked and too long pieces. */
export function listDemands(plan: Plan, pieces: readonly Piece[]): CutRun[] {
  return listPlannablePieces(pieces, plan.stockItems, plan.saw)
    .map((piece) => createCutRun(piece, getPieceQuantities(piece, plan).unplannedQuantity))
    .filter(({ count }) => count > 0);
}

async function countGreedyBars(
  emptyPlan: Plan,
  demands: CutRun[],
  solver: PlanSolver,
): Promise<number | null> {
  const solve = createComparisonRun(solver, { algorithm: 'GREEDY', goal: 'WASTE', seed: 1 });
  const greedy = await solveDemands(demands, listStockOptions(emptyPlan, []), emptyPlan, solve);
  return greedy.isComplete ? sumBy(greedy.programs, getRepeatCount) : null;
}

/**
 * Plans one material. Started bars of its previous plan are kept, and the proof then covers the
 * remaining pieces. The result has no programs when nothing is left to plan or to keep.
 */
export async function calculatePlan(
  project: Project,
  request: CalculationRequest,
  solver: PlanSolver,
): Promise<Plan> {
  const { material, algorithm, goal, remnants } = request;
  const pieces = getMaterialPieces(project, material);
  const previousPrograms = findPlan(project, material)?.programs ?? [];
  const basePlan = retainStartedBars(createEmptyPlan(project, request), previousPrograms, pieces);

  const demands = listDemands(basePlan, pieces);
  const solve = createPlanRun(solver, { algorithm, goal, seed: 1 });
  const { plan, isComplete } = await extendPlan(basePlan, demands, remnants, solve);
  validatePlan(plan, pieces);

  const isWholeJob = isComplete && demands.length > 0 && !plan.assumesStartedBars;
  const areBarCountsComparable =
    isWholeJob && plan.stockItems.length === 1 && plan.usableRemnantMm === 0;
  if (!areBarCountsComparable) return plan;
  return {
    ...plan,
    greedyBarCount: await countGreedyBars(basePlan, demands, solver),
    nearMiss: await findNearMiss(plan, demands, solver),
  };
}
