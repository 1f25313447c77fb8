import { useMemo, useState } from 'react';

import { useProject } from '@/hooks/useProject';
import { selectSheetSet, type SheetSet } from '@/services/export/sheets/sheetPieces';
import type { Piece } from '@/services/model/piece';
import type { ProgramRange } from '@/services/planning/programs/programSearch';

export interface PieceBrowser extends SheetSet {
  piece: Piece;
  index: number;
  showPiece: (index: number) => void;
}

/** Steps through the pieces that go with the one that was opened. `null` when it does not exist. */
export function usePieceBrowser(
  openedPieceId: string | undefined,
  { from, to }: ProgramRange,
): PieceBrowser | null {
  const project = useProject();
  const [selection, setSelection] = useState({ openedPieceId, shownPieceId: openedPieceId });
  // A link can open another piece in the screen that is already mounted.
  const shownPieceId =
    selection.openedPieceId === openedPieceId ? selection.shownPieceId : openedPieceId;
  const sheetSet = useMemo(() => {
    const openedPiece = project.pieces.find(({ id }) => id === openedPieceId);
    return openedPiece && selectSheetSet(project, openedPiece, { from, to });
  }, [project, openedPieceId, from, to]);
  if (!sheetSet) return null;

  const { pieces } = sheetSet;
  const index = pieces.findIndex(({ id }) => id === shownPieceId);
  if (index === -1) return null;
  return {
    ...sheetSet,
    piece: pieces[index],
    index,
    showPiece: (nextIndex) => setSelection({ openedPieceId, shownPieceId: pieces[nextIndex].id }),
  };
}
