import {
  getMaterial,
  isSameMaterial,
  type Material,
  normalizeDesignation,
} from '@/services/model/material';
import type { Project } from '@/services/model/project';

import {
  getMaterialPieces,
  getMaterialSettings,
  listMaterials,
  updateMaterialSettings,
} from './materials';
import { getDraftMaterial, replaceDraftMaterial } from './pieceDraft';
import { updatePieces } from './pieceEdits';
import { updateJobSettings } from './projectEdits';

export function normalizeMaterial({ profile, grade }: Material): Material {
  return { profile: normalizeDesignation(profile), grade: normalizeDesignation(grade) };
}

/** Returns the profile and the grade of `materials`. One in which they differ is empty. */
export function getSharedMaterial(materials: readonly Material[]): Material {
  const [first] = materials;
  const getSharedValue = (key: keyof Material): string =>
    materials.every((material) => material[key] === first[key]) ? first[key] : '';
  return { profile: getSharedValue('profile'), grade: getSharedValue('grade') };
}

/** Returns the normalised values of `typedMaterial` that differ from `material`. */
export function getMaterialChanges(material: Material, typedMaterial: Material): Partial<Material> {
  const { profile, grade } = normalizeMaterial(typedMaterial);
  return {
    ...(profile !== material.profile && { profile }),
    ...(grade !== material.grade && { grade }),
  };
}

function isListed(project: Project, material: Material): boolean {
  return listMaterials(project).some((listed) => isSameMaterial(listed, material));
}

/** Copies what was typed for `source` to another grade of its profile, and to no other profile. */
function inheritSettings(project: Project, source: Material, target: Material): Project {
  if (source.profile !== target.profile) return project;
  const { stockItems, weightPerMetreKg, pricePerKg } = getMaterialSettings(project, source);
  return updateMaterialSettings(project, target, { stockItems, weightPerMetreKg, pricePerKg });
}

function setDefaultMaterial(project: Project, material: Material): Project {
  const previous = getMaterial(project.settings);

  const inherited = isListed(project, material)
    ? project
    : inheritSettings(project, previous, material);
  // Without an entry, `applyRememberedStock` would override the stock that Job setup shows.
  const { materialSettings } = updateMaterialSettings(inherited, material, {});
  return {
    ...updateJobSettings(project, material),
    materialSettings: isListed(project, previous)
      ? materialSettings
      : materialSettings.filter((entry) => !isSameMaterial(entry, previous)),
  };
}

/** Sets the material of the pieces that are typed next. */
export function setJobMaterial(project: Project, material: Material): Project {
  if (isSameMaterial(project.settings, material)) return project;
  const changedProject = setDefaultMaterial(project, material);
  return replaceDraftMaterial(changedProject, getDraftMaterial(project), material);
}

/** Makes the material of a list that has only one the job's, so that Job setup shows it. */
export function adoptSoleMaterial(project: Project): Project {
  const materials = listMaterials(project);
  return materials.length === 1 ? setJobMaterial(project, materials[0]) : project;
}

/** Changes the profile or grade of rows. A material that loses all its rows is renamed by this. */
export function changePieceMaterial(
  project: Project,
  pieceIds: Iterable<string>,
  changes: Partial<Material>,
): Project {
  let result = updatePieces(project, pieceIds, () => changes);
  for (const source of listMaterials(project)) {
    const hadPieces = getMaterialPieces(project, source).length > 0;
    if (!hadPieces || getMaterialPieces(result, source).length > 0) continue;
    const target = { ...source, ...changes };
    if (!isListed(project, target)) result = inheritSettings(result, source, target);
    if (isSameMaterial(source, project.settings)) result = setDefaultMaterial(result, target);
    result = replaceDraftMaterial(result, source, target);
  }
  return result;
}
