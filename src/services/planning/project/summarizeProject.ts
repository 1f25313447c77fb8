import type { Remnant } from '@/services/model/inventory';
import { getMaterial } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import type { ProjectSummary } from '@/services/model/projectSummary';
import { memoizeByIdentity } from '@/utils/memoize';

import { isProjectCut } from '../cutting/cutPieces';
import { findPlanToCut } from '../cutting/cuttingProgress';
import { hasCuttingStarted, isStarted, listBarGroups, listRemnantIds } from '../programs/bars';
import { getTotals } from '../totals/totals';

import { listMaterials, resolveMaterial } from './materials';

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
  return {
    barCount: totals.barCount,
    efficiencyPct: totals.efficiencyPct,
    completedBarCount: totals.completedBarCount,
    reservedRemnantIds: listRemnantIds(barGroups.filter((group) => !isStarted(group))),
    consumedRemnantIds: listRemnantIds(barGroups.filter(isStarted)),
    keptOffcuts: plans.flatMap(listKeptOffcuts),
  };
});

function summarizeProgress(project: Project): ProjectSummary['cuttingProgress'] {
  if (!project.plans.some(hasCuttingStarted)) return null;
  const plan = findPlanToCut(project);
  return {
    material: plan && getMaterial(plan),
    completedBarCount: summarizePlans(project.plans).completedBarCount,
    isComplete: plan === null && isProjectCut(project),
  };
}

export const summarizeProject = memoizeByIdentity((project: Project): ProjectSummary => {
  const materials = listMaterials(project);
  const { profile, section } = resolveMaterial(project, materials[0] ?? project.settings);
  const { barCount, efficiencyPct, reservedRemnantIds, consumedRemnantIds, keptOffcuts } =
    summarizePlans(project.plans);
  return {
    id: project.id,
    name: project.name,
    updatedAt: project.updatedAt,
    materialCount: materials.length,
    profile,
    sectionType: section?.type ?? 'UNKNOWN',
    barCount,
    efficiencyPct,
    cuttingProgress: summarizeProgress(project),
    reservedRemnantIds,
    consumedRemnantIds,
    keptRemnants: keptOffcuts.map((offcut) => ({ ...offcut, sourceProjectId: project.id })),
  };
});
