import type { Localizer } from '@/services/i18n/localizer';
import { normalizeDesignation } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import type { SawSettings } from '@/services/model/stock';
import { sumBy } from '@/utils/collections';
import { sumDecimals } from '@/utils/decimal';
import { memoizeByIdentity } from '@/utils/memoize';
import { scaleLength, unscaleLength } from '@/utils/units';

import { listPlannablePieces } from '../programs/barFit';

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
  tooLongCount: number;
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

/** Leaves out the rows that are locked or too long, as a calculation does. */
export const getGroupTotals = memoizeByIdentity(
  ({ material, saw, pieces }: PieceGroup): PieceTotals => {
    const unlockedPieces = pieces.filter(({ isLocked }) => !isLocked);
    const plannablePieces = listPlannablePieces(pieces, material.stockItems, saw);
    const pieceCount = sumBy(plannablePieces, ({ quantity }) => quantity);
    const scaledLength = sumBy(plannablePieces, (row) => scaleLength(row.lengthMm) * row.quantity);
    return {
      pieceCount,
      lengthMm: unscaleLength(scaledLength),
      tooLongCount: sumBy(unlockedPieces, ({ quantity }) => quantity) - pieceCount,
    };
  },
);

export function sumGroupTotals(groups: readonly PieceGroup[]): PieceTotals {
  const totals = groups.map(getGroupTotals);
  return {
    pieceCount: sumBy(totals, ({ pieceCount }) => pieceCount),
    lengthMm: sumDecimals(totals, ({ lengthMm }) => lengthMm).toNumber(),
    tooLongCount: sumBy(totals, ({ tooLongCount }) => tooLongCount),
  };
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
