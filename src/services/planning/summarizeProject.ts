import type { Remnant } from '@/services/model/inventory';
import { getMaterial } from '@/services/model/material';
import type { BarGroup, Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import type { ProjectSummary } from '@/services/model/projectSummary';
import { memoizeByIdentity } from '@/utils/memoize';

import { isStarted, listRemnantIds } from './bars';
import { getSawPosition } from './cuttingProgress';
import { listMaterials, resolveMaterial } from './materials';
import { getTotals } from './totals';

const listBarGroups = memoizeByIdentity((plan: Plan): BarGroup[] =>
  plan.programs.flatMap(({ barGroups }) => barGroups),
);

export function hasCuttingStarted(plan: Plan): boolean {
  return listBarGroups(plan).some(isStarted);
}

/** Returns the unfinished plan to cut next: one that is started, or else the first. */
export function findPlanToCut(plans: readonly Plan[]): Plan | null {
  const unfinishedPlans = plans.filter((plan) => getSawPosition(plan) !== null);
  return unfinishedPlans.find(hasCuttingStarted) ?? unfinishedPlans[0] ?? null;
}

function listKeptOffcuts(plan: Plan): Omit<Remnant, 'sourceProjectId'>[] {
  return listBarGroups(plan).flatMap(({ offcutDisposal }) => {
    if (offcutDisposal?.type !== 'KEEP') return [];
    const { remnantId, measuredLengthMm } = offcutDisposal;
    return { ...getMaterial(plan), id: remnantId, lengthMm: measuredLengthMm };
  });
}

const summarizePlans = memoizeByIdentity((plans: Plan[]) => {
  const totals = getTotals(plans.flatMap(({ programs }) => programs));
  const barGroups = plans.flatMap(listBarGroups);
  const planToCut = findPlanToCut(plans);
  const material = planToCut && getMaterial(planToCut);
  return {
    barCount: totals.barCount,
    efficiencyPct: totals.efficiencyPct,
    cuttingProgress: plans.some(hasCuttingStarted)
      ? { material, completedBarCount: totals.completedBarCount }
      : null,
    reservedRemnantIds: listRemnantIds(barGroups.filter((group) => !isStarted(group))),
    consumedRemnantIds: listRemnantIds(barGroups.filter(isStarted)),
    keptOffcuts: plans.flatMap(listKeptOffcuts),
  };
});

export const summarizeProject = memoizeByIdentity((project: Project): ProjectSummary => {
  const materials = listMaterials(project);
  const { profile, section } = resolveMaterial(project, materials[0] ?? project.settings);
  const { keptOffcuts, ...planSummary } = summarizePlans(project.plans);
  return {
    id: project.id,
    name: project.name,
    updatedAt: project.updatedAt,
    materialCount: materials.length,
    profile,
    sectionType: section?.type ?? 'UNKNOWN',
    ...planSummary,
    keptRemnants: keptOffcuts.map((offcut) => ({ ...offcut, sourceProjectId: project.id })),
  };
});
