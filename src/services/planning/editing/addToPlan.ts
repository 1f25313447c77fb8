import type { Remnant } from '@/services/model/inventory';
import type { Material } from '@/services/model/material';
import type { CutRun, Plan, Program } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { groupBy } from '@/utils/collections';
import { scaleLength } from '@/utils/units';

import { createEmptyPlan, listDemands } from '../calculation/calculatePlan';
import { createPlanRun, type PlanSolver } from '../calculation/planSolver';
import { setLowerBound, setUsableRemnants } from '../calculation/proof';
import { solveDemands } from '../calculation/solveDemands';
import { listStockOptions } from '../calculation/stockOptions';
import { getRepeatCount, isRemnantProgram } from '../programs/bars';
import { countCuts } from '../programs/cutRuns';
import { getProgramKey, mergePrograms } from '../programs/mergePrograms';
import { findPlan, getMaterialPieces } from '../project/materials';
import { validatePlan } from '../validatePlan';

import { fillOffcuts } from './fillOffcuts';

/** `FILL_OFFCUTS` tries the offcuts of unfinished bars, then remnants, then new bars. */
export type AdditionMode = 'FILL_OFFCUTS' | 'NEW_BARS';

export interface AdditionRequest {
  material: Material;
  /** Each of these pieces is added with its whole unplanned quantity. */
  pieceIds: ReadonlySet<string>;
  mode: AdditionMode;
  remnants: readonly Remnant[];
}

/** Where added pieces went. `count` covers all the bars of the program. */
export interface Placement extends CutRun {
  programIndex: number;
  destination: 'OFFCUT' | 'REMNANT' | 'NEW_BAR';
}

interface Addition {
  bars: Program;
  addedRuns: CutRun[];
  destination: Placement['destination'];
}

function listPlacements(additions: Addition[], programs: Program[]): Placement[] {
  const programKeys = programs.map(getProgramKey);
  const placements = additions.flatMap(({ bars, addedRuns, destination }) =>
    addedRuns.map((cutRun) => ({
      ...cutRun,
      count: cutRun.count * getRepeatCount(bars),
      programIndex: programKeys.indexOf(getProgramKey(bars)),
      destination,
    })),
  );
  const getPlacementKey = ({ pieceId, programIndex, destination }: Placement): string =>
    `${pieceId} ${programIndex} ${destination}`;
  return [...groupBy(placements, getPlacementKey).values()].map((group) => ({
    ...group[0],
    count: countCuts(group),
  }));
}

/** Adds pieces to the up-to-date plan of their material, or starts one. No planned cut moves. */
export async function addToPlan(
  project: Project,
  { material, pieceIds, mode, remnants }: AdditionRequest,
  solver: PlanSolver,
): Promise<{ plan: Plan; placements: Placement[] }> {
  const previous =
    findPlan(project, material) ??
    createEmptyPlan(project, { material, algorithm: 'OPTIMIZED', goal: 'WASTE' });
  const pieces = getMaterialPieces(project, material);
  const addedPieces = pieces.filter(({ id }) => pieceIds.has(id));
  const demands = listDemands(previous, addedPieces);

  const usesOffcuts = mode === 'FILL_OFFCUTS';
  const { groups, remainingDemands } = fillOffcuts(previous, usesOffcuts ? demands : []);
  const { algorithm, goal } = previous;
  const solved = await solveDemands(
    usesOffcuts ? remainingDemands : demands,
    listStockOptions(previous, usesOffcuts ? remnants : []),
    previous,
    createPlanRun(solver, { algorithm, goal, seed: 1 }),
  );

  const additions: Addition[] = [
    ...groups.map(({ bars, addedRuns }): Addition => ({ bars, addedRuns, destination: 'OFFCUT' })),
    ...solved.programs.map((bars): Addition => {
      const destination = isRemnantProgram(bars) ? 'REMNANT' : 'NEW_BAR';
      return { bars, addedRuns: bars.cutRuns, destination };
    }),
  ];
  const programs = mergePrograms(additions.map(({ bars }) => bars));

  const extended = setUsableRemnants(
    { ...previous, programs, greedyBarCount: null, nearMiss: null },
    remnants,
  );
  // More pieces cannot cost less, unless there are remnants that the earlier bound did not know.
  const hasNewRemnants = extended.usableRemnantMm > previous.usableRemnantMm;
  const previousBound = hasNewRemnants ? 0 : scaleLength(previous.lowerBoundMm);
  const isWholeProblemSolved = previous.programs.length === 0 && (usesOffcuts || !hasNewRemnants);
  const plan = setLowerBound(extended, isWholeProblemSolved ? solved.lowerBound : previousBound);
  validatePlan(plan, pieces);
  return { plan, placements: listPlacements(additions, programs) };
}
