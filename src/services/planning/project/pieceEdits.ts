import { MAX_ROW_COUNT } from '@/services/model/limits';
import {
  getMaterial,
  getMaterialKey,
  isSameMaterial,
  type Material,
} from '@/services/model/material';
import type { NewPiece, Piece } from '@/services/model/piece';
import { PIECE_COLORS } from '@/services/model/pieceColors';
import type { CutRun, Plan, Program } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { findSection } from '@/services/sections/findSection';
import { groupBy } from '@/utils/collections';
import { createId } from '@/utils/id';

import { hasSameGeometry } from '../programs/cutRuns';
import { mergePrograms } from '../programs/mergePrograms';
import { getPendingCuts, setPendingCuts } from '../programs/pendingCuts';

import { getMaterialPieces } from './materials';
import { setPlans } from './projectEdits';

export function getRemainingRowCount(project: Project): number {
  return MAX_ROW_COUNT - project.pieces.length;
}

/** A cut whose piece was deleted, with the material of its plan. */
type OrphanCut = CutRun & Material;

/** Maps the id of each deleted piece to the cuts that plans still hold, rejected ones included. */
function groupOrphanCuts({ pieces, plans }: Project): Map<string, OrphanCut[]> {
  if (plans.length === 0) return new Map();
  const pieceIds = new Set(pieces.map(({ id }) => id));
  const orphanCuts = plans.flatMap((plan) =>
    plan.programs
      .flatMap(({ cutRuns }) => cutRuns)
      .filter(({ pieceId }) => !pieceIds.has(pieceId))
      .map((cutRun) => ({ ...cutRun, ...getMaterial(plan) })),
  );
  return groupBy(orphanCuts, ({ pieceId }) => pieceId);
}

/** Returns a cut that matches `piece`, and removes its id from `orphanCutsById`. */
function takeOrphanCut(
  orphanCutsById: Map<string, OrphanCut[]>,
  piece: NewPiece,
): OrphanCut | null {
  const isMatch = (cut: OrphanCut): boolean =>
    cut.mark === piece.mark && isSameMaterial(cut, piece) && hasSameGeometry(cut, piece);

  for (const orphanCuts of orphanCutsById.values()) {
    const cut = orphanCuts.find(isMatch);
    if (cut) {
      orphanCutsById.delete(cut.pieceId);
      return cut;
    }
  }
  return null;
}

/** Appends rows. A known mark keeps its colour; a new one takes the next colour of its material. */
export function addPieces(project: Project, newPieces: readonly NewPiece[]): Project {
  if (newPieces.length > getRemainingRowCount(project)) {
    throw new RangeError(`${newPieces.length} more rows exceed MAX_ROW_COUNT ${MAX_ROW_COUNT}`);
  }
  const colorIndexByMark = new Map(project.pieces.map((piece) => [piece.mark, piece.colorIndex]));
  const orphanCutsById = groupOrphanCuts(project);
  const rowCountByMaterial = new Map<string, number>();
  const pieces = newPieces.map((newPiece): Piece => {
    const key = getMaterialKey(newPiece);
    const rowIndex = rowCountByMaterial.get(key) ?? getMaterialPieces(project, newPiece).length;
    const knownColorIndex = newPiece.mark ? colorIndexByMark.get(newPiece.mark) : undefined;
    // A row that was deleted and comes back unchanged gets its id back, and with it what was cut.
    const orphanCut = takeOrphanCut(orphanCutsById, newPiece);
    const colorIndex = orphanCut?.colorIndex ?? knownColorIndex ?? rowIndex % PIECE_COLORS.length;
    rowCountByMaterial.set(key, rowIndex + 1);
    colorIndexByMark.set(newPiece.mark, colorIndex);
    return { ...newPiece, id: orphanCut?.pieceId ?? createId(), colorIndex };
  });
  return { ...project, pieces: [...project.pieces, ...pieces] };
}

export function removePieces(project: Project, pieceIds: Iterable<string>): Project {
  const removedIds = new Set(pieceIds);
  return { ...project, pieces: project.pieces.filter(({ id }) => !removedIds.has(id)) };
}

function applyChanges(piece: Piece, changes: Partial<NewPiece>): Piece {
  const { profile = piece.profile } = changes;
  if (profile === piece.profile) return { ...piece, ...changes };
  // An imported weight never prices another profile. An imported section stays only for a
  // designation that says nothing better.
  const section = findSection(profile) ? null : piece.section;
  return { ...piece, section, weightPerMetreKg: null, ...changes };
}

/** Returns the plans that hold a renamed piece, with the new marks. */
function renameCuts(plans: Plan[], marksById: Map<string, string>): Plan[] {
  const isAffected = ({ cutRuns }: Program): boolean =>
    cutRuns.some(({ pieceId }) => marksById.has(pieceId));

  function renameProgram(program: Program): Program {
    if (!isAffected(program)) return program;
    const cutRuns = program.cutRuns.map((cutRun) => ({
      ...cutRun,
      mark: marksById.get(cutRun.pieceId) ?? cutRun.mark,
    }));
    const renamedProgram = { ...program, cutRuns };
    // Marks take part in the cutting order.
    return setPendingCuts(renamedProgram, getPendingCuts(renamedProgram));
  }

  return plans
    .filter(({ programs }) => programs.some(isAffected))
    .map((plan) => ({ ...plan, programs: mergePrograms(plan.programs.map(renameProgram)) }));
}

/** Changes rows. A new mark shows in the plans at once; other changes leave them out of date. */
export function updatePieces(
  project: Project,
  pieceIds: Iterable<string>,
  getChanges: (piece: Piece) => Partial<NewPiece>,
): Project {
  const updatedIds = new Set(pieceIds);
  const pieces = project.pieces.map((piece) =>
    updatedIds.has(piece.id) ? applyChanges(piece, getChanges(piece)) : piece,
  );
  const renamedPieces = pieces.filter(({ mark }, index) => mark !== project.pieces[index].mark);
  const marksById = new Map(renamedPieces.map(({ id, mark }) => [id, mark]));
  const renamedPlans = renameCuts(project.plans, marksById);
  const updatedProject = { ...project, pieces };
  return renamedPlans.length > 0 ? setPlans(updatedProject, renamedPlans) : updatedProject;
}
