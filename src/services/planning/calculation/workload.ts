// What a calculation has to plan.
import { getMaterial, isSameMaterial, type Material } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import type { Goal } from '@/services/solver/types';
import { sumBy } from '@/utils/collections';

import { listPlannablePieces } from '../programs/barFit';
import {
  findPlan,
  getMaterialPieces,
  listMaterials,
  type ResolvedMaterial,
  resolveMaterial,
} from '../project/materials';

import type { CalculationRequest } from './calculatePlan';

/** The pieces of one material that are neither locked nor too long. */
export interface Workload {
  material: ResolvedMaterial;
  pieceCount: number;
  /** Distinct lengths. */
  lengthCount: number;
}

export type PlanRequest = Omit<CalculationRequest, 'remnants'>;

export function getWorkload(project: Project, material: Material): Workload {
  const resolved = resolveMaterial(project, material);
  const pieces = listPlannablePieces(
    getMaterialPieces(project, material),
    resolved.stockItems,
    project.settings.saw,
  );
  return {
    material: resolved,
    pieceCount: sumBy(pieces, ({ quantity }) => quantity),
    lengthCount: new Set(pieces.map(({ lengthMm }) => lengthMm)).size,
  };
}

/** Lists the materials that have a piece to plan. */
export function listWorkloads(project: Project): Workload[] {
  return listMaterials(project)
    .map((material) => getWorkload(project, material))
    .filter(({ pieceCount }) => pieceCount > 0);
}

/** Returns the goal to preselect: that of the material's plan, if it has one. */
export function getInitialGoal(project: Project, material: Material): Goal {
  return findPlan(project, material)?.goal ?? 'WASTE';
}

/** Returns the request that calculates `plan` again in the same way. */
export function getPlanRequest(plan: Plan): PlanRequest {
  return { material: getMaterial(plan), algorithm: plan.algorithm, goal: plan.goal };
}

/**
 * Appends a request for each plan whose material has no piece left to plan. The user cannot choose
 * such a material, and its recalculation removes every bar that is not started.
 */
export function includeObsoletePlans(
  project: Project,
  requests: readonly PlanRequest[],
): PlanRequest[] {
  const obsoletePlans = project.plans.filter(
    (plan) =>
      getWorkload(project, plan).pieceCount === 0 &&
      !requests.some(({ material }) => isSameMaterial(material, plan)),
  );
  return [...requests, ...obsoletePlans.map(getPlanRequest)];
}
