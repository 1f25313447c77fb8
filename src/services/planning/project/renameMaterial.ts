import { getMaterial, type Material } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { indexById } from '@/utils/collections';

import { changePieceMaterial } from './materialEdits';
import {
  findPlan,
  getMaterialPieces,
  getMaterialSettings,
  updateMaterialSettings,
} from './materials';
import { updatePieces } from './pieceEdits';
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

/** Keeps the imported sections and weights, which a change of profile discards. */
function renamePieces(project: Project, source: Material, target: Material): Project {
  const piecesById = indexById(getMaterialPieces(project, source));
  const changedProject = changePieceMaterial(project, piecesById.keys(), getMaterial(target));
  return updatePieces(changedProject, piecesById.keys(), ({ id }) => ({
    ...piecesById.get(id),
    ...getMaterial(target),
  }));
}

/** Gives the same steel another name. Unlike a change of material, it keeps what is cut. */
export function renameMaterial(project: Project, source: Material, target: Material): Project {
  const isTargetListed = getMaterialPieces(project, target).length > 0;
  const { stockItems, weightPerMetreKg, pricePerKg } = getMaterialSettings(
    project,
    isTargetListed ? target : source,
  );
  const renamedProject = updateMaterialSettings(renamePieces(project, source, target), target, {
    stockItems,
    weightPerMetreKg,
    pricePerKg,
  });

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
