import type { Localizer } from '@/services/i18n/localizer';
import { type Material, normalizeDesignation } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import type { SawSettings } from '@/services/model/stock';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';
import { scaleLength, unscaleLength } from '@/utils/units';

import { isTooLong } from './barFit';
import {
  findPlan,
  getMaterialPieces,
  listMaterials,
  type ResolvedMaterial,
  resolveMaterial,
} from './materials';

/** The rows of one material, with what decides their state. */
export interface PieceGroup {
  material: ResolvedMaterial;
  saw: SawSettings;
  plan: Plan | null;
  pieces: Piece[];
}

export interface PieceTotals {
  pieceCount: number;
  lengthMm: number;
}

export function listPieceGroups(project: Project): PieceGroup[] {
  return listMaterials(project)
    .map((material) => ({
      material: resolveMaterial(project, material),
      saw: project.settings.saw,
      plan: findPlan(project, material),
      pieces: getMaterialPieces(project, material),
    }))
    .filter(({ pieces }) => pieces.length > 0);
}

/** Leaves out locked rows, as a calculation does. */
export function getPieceTotals(pieces: readonly Piece[]): PieceTotals {
  const unlockedPieces = pieces.filter(({ isLocked }) => !isLocked);
  const scaledLength = sumBy(
    unlockedPieces,
    (piece) => scaleLength(piece.lengthMm) * piece.quantity,
  );
  return {
    pieceCount: sumBy(unlockedPieces, ({ quantity }) => quantity),
    lengthMm: unscaleLength(scaledLength),
  };
}

export function hasPlannablePiece({ material, saw, pieces }: PieceGroup): boolean {
  return pieces.some(
    ({ isLocked, lengthMm }) => !isLocked && !isTooLong(lengthMm, material.stockItems, saw),
  );
}

export function listUnlockedMaterials(groups: readonly PieceGroup[]): Material[] {
  return groups
    .filter(({ pieces }) => pieces.some(({ isLocked }) => !isLocked))
    .map(({ material }) => material);
}

const getSearchTextBuilder = memoizeByIdentity(({ formatLength }: Localizer) =>
  memoizeByIdentity(({ mark, lengthMm, profile, grade }: Piece) =>
    [normalizeDesignation(mark), formatLength(lengthMm), profile, grade]
      .join(' ')
      .replace(/,/g, '.'),
  ),
);

/** Keeps the rows whose mark, displayed length, profile and grade hold every word of `query`. */
export function searchPieceGroups(
  groups: PieceGroup[],
  query: string,
  localizer: Localizer,
): PieceGroup[] {
  const words = query.replace(/,/g, '.').split(/\s+/).filter(Boolean).map(normalizeDesignation);
  if (words.length === 0) return groups;
  const getSearchText = getSearchTextBuilder(localizer);
  const isMatch = (piece: Piece): boolean =>
    words.every((word) => getSearchText(piece).includes(word));
  return groups
    .map((group) => ({ ...group, pieces: group.pieces.filter(isMatch) }))
    .filter(({ pieces }) => pieces.length > 0);
}
