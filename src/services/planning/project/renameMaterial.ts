import { getMaterial, type Material } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { indexById } from '@/utils/collections';

import { setLowerBound } from '../calculation/proof';
import { isStarted, listBarGroups, listRemnantIds, splitByBarGroup } from '../programs/bars';
import { mergePrograms } from '../programs/mergePrograms';
import { setPendingCuts } from '../programs/pendingCuts';

import { changePieceMaterial } from './materialEdits';
import {
  findPlan,
  getMaterialPieces,
  getMaterialSettings,
  resolveMaterial,
  updateMaterialSettings,
} from './materials';
import { updatePieces } from './pieceEdits';
import { setPlans } from './projectEdits';

/** The pending cuts of `source` become available, because its settings may differ from `target`'s. */
function mergeCompletedCuts(source: Plan, target: Plan): Plan {
  const completedParts = splitByBarGroup(source.programs).map((bars) => setPendingCuts(bars, []));
  // An out-of-date `target` can still reserve a remnant that `source` has cut.
  const cutRemnantIds = listRemnantIds(listBarGroups(source).filter(isStarted));
  const targetBars = splitByBarGroup(target.programs).filter(
    ({ barGroups }) => !listRemnantIds(barGroups).some((id) => cutRemnantIds.includes(id)),
  );
  const programs = mergePrograms([...completedParts, ...targetBars]);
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

/** A `target` that already has pieces keeps its own stock, weight and price. */
function renamePiecesAndSettings(project: Project, source: Material, target: Material): Project {
  const owner = getMaterialPieces(project, target).length > 0 ? target : source;
  const { stockItems, weightPerMetreKg, pricePerKg } = getMaterialSettings(project, owner);
  const renamedProject = updateMaterialSettings(renamePieces(project, source, target), target, {
    stockItems,
    weightPerMetreKg,
    pricePerKg,
  });
  const hasWeight = resolveMaterial(renamedProject, target).weightPerMetreKg !== null;
  if (hasWeight || target.grade !== source.grade) return renamedProject;

  // The designation of `target` gives no weight, so that of `source` is kept as a typed one.
  return updateMaterialSettings(renamedProject, target, {
    weightPerMetreKg: resolveMaterial(project, source).weightPerMetreKg,
  });
}

/** Gives the same steel another name. Unlike a change of material, it keeps what is cut. */
export function renameMaterial(project: Project, source: Material, target: Material): Project {
  const renamedProject = renamePiecesAndSettings(project, source, target);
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
