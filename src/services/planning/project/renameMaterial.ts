import { getMaterial, type Material } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';

import { changePieceMaterial } from './materialEdits';
import {
  findPlan,
  getMaterialPieces,
  getMaterialSettings,
  updateMaterialSettings,
} from './materials';
import { setPlans } from './projectEdits';
import { setLowerBound } from '../calculation/proof';
import { splitByBarGroup } from '../programs/bars';
import { mergePrograms } from '../programs/mergePrograms';
import { setPendingCuts } from '../programs/pendingCuts';

/** The pending cuts of `source` become available, because its settings may differ from `target`'s. */
function mergeCompletedCuts(source: Plan, target: Plan): Plan {
  const completedParts = splitByBarGroup(source.programs).map((bars) => setPendingCuts(bars, []));
  const programs = mergePrograms([...completedParts, ...target.programs]);
  const usableRemnantMm = source.usableRemnantMm + target.usableRemnantMm;
  return setLowerBound(
    { ...target, programs, usableRemnantMm, greedyBarCount: null, nearMiss: null },
    0,
  );
}

/** Gives the same steel another name. Unlike a change of material, it keeps what is cut. */
export function renameMaterial(project: Project, source: Material, target: Material): Project {
  const pieceIds = getMaterialPieces(project, source).map(({ id }) => id);
  const isTargetListed = getMaterialPieces(project, target).length > 0;
  const { stockItems, weightPerMetreKg, pricePerKg } = getMaterialSettings(
    project,
    isTargetListed ? target : source,
  );
  const renamedProject = updateMaterialSettings(
    changePieceMaterial(project, pieceIds, getMaterial(target)),
    target,
    { stockItems, weightPerMetreKg, pricePerKg },
  );

  const sourcePlan = findPlan(project, source);
  const targetPlan = findPlan(project, target);
  if (!sourcePlan) return renamedProject;
  return setPlans(renamedProject, [
    { ...sourcePlan, programs: [] },
    targetPlan
      ? mergeCompletedCuts(sourcePlan, targetPlan)
      : { ...sourcePlan, ...getMaterial(target) },
  ]);
}
