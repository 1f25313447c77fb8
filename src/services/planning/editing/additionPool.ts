import { isSameMaterial, type Material } from '@/services/model/material';
import type { Project } from '@/services/model/project';

import { findPlan, listMaterials } from '../project/materials';
import { listUnplannedPieces, type UnplannedPiece } from '../totals/quantities';

export interface PoolEntry extends UnplannedPiece {
  /** A piece with no stock left can be added, because an offcut may still hold it. */
  isAddable: boolean;
  isPreselected: boolean;
}

/**
 * Lists the pieces to offer for the plan of `material`: those in `typedIds`, the newest first, then
 * the unplanned ones of `material`, then those that other plans lack. Locked pieces are left out.
 */
export function listAdditionPool(
  project: Project,
  material: Material,
  typedIds: readonly string[],
): PoolEntry[] {
  const getRank = ({ piece, isPreselected }: PoolEntry): number =>
    typedIds.indexOf(piece.id) + Number(isPreselected);
  return listMaterials(project)
    .flatMap((other) => listUnplannedPieces(project, other))
    .filter(({ reason }) => reason !== 'LOCKED')
    .map((entry) => ({
      ...entry,
      isAddable: entry.reason !== 'TOO_LONG',
      isPreselected: typedIds.includes(entry.piece.id) || isSameMaterial(entry.piece, material),
    }))
    .filter(({ piece, isPreselected }) => isPreselected || findPlan(project, piece))
    .sort((left, right) => getRank(right) - getRank(left));
}
