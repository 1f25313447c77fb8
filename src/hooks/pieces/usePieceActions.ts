import { useMemo } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectEditor } from '@/hooks/useProject';
import type { Material } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import { changePieceMaterial } from '@/services/planning/project/materialEdits';
import { removePieces, updatePieces } from '@/services/planning/project/pieceEdits';
import { renameMaterial } from '@/services/planning/project/renameMaterial';

export interface PieceActions {
  deletePieces: (pieces: readonly Piece[]) => void;
  setLocked: (pieces: readonly Piece[], isLocked: boolean) => void;
  changeMaterial: (pieces: readonly Piece[], changes: Partial<Material>) => void;
  renameGroup: (source: Material, target: Material) => void;
}

function getIds(pieces: readonly Piece[]): string[] {
  return pieces.map(({ id }) => id);
}

/** Returns the same object on every render, for memoised rows. Each action can be undone. */
export function usePieceActions(): PieceActions {
  const { t, formatMaterial } = useLocalizer();
  const { editProject } = useProjectEditor();
  return useMemo(
    () => ({
      deletePieces: (pieces) => {
        const mark = pieces.length === 1 && pieces[0].mark;
        editProject(
          (project) => removePieces(project, getIds(pieces)),
          mark ? t('pieces.deletedMark', { mark }) : t('pieces.deleted', { count: pieces.length }),
        );
      },
      setLocked: (pieces, isLocked) =>
        editProject(
          (project) => updatePieces(project, getIds(pieces), () => ({ isLocked })),
          pieces.length > 1 ? t('pieces.changed', { count: pieces.length }) : undefined,
        ),
      changeMaterial: (pieces, changes) =>
        editProject(
          (project) => changePieceMaterial(project, getIds(pieces), changes),
          t('pieces.changed', { count: pieces.length }),
        ),
      renameGroup: (source, target) =>
        editProject(
          (project) => renameMaterial(project, source, target),
          t('pieces.changeMaterial.renamed', { material: formatMaterial(target) }),
        ),
    }),
    [editProject, formatMaterial, t],
  );
}
