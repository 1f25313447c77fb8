import { useCallback, useMemo, useState } from 'react';

import type { Piece } from '@/services/model/piece';

export interface PieceSelection {
  isSelecting: boolean;
  /** Among the visible rows, so that no action reaches a row that a search hides. */
  selectedPieces: Piece[];
  areSelected: (pieces: readonly Piece[]) => boolean;
  /** Starts selecting. Selects all of `pieces`, or deselects them when all are selected. */
  togglePieces: (pieces: readonly Piece[]) => void;
  endSelection: () => void;
}

type SelectedIds = ReadonlySet<string> | null;

function hasAll(selectedIds: SelectedIds, pieces: readonly Piece[]): boolean {
  return pieces.every(({ id }) => selectedIds?.has(id));
}

function toggleIds(selectedIds: SelectedIds, pieces: readonly Piece[]): SelectedIds {
  const wereSelected = hasAll(selectedIds, pieces);
  const toggledIds = new Set(selectedIds);
  for (const { id } of pieces) {
    if (wereSelected) toggledIds.delete(id);
    else toggledIds.add(id);
  }
  return toggledIds;
}

export function usePieceSelection(visiblePieces: readonly Piece[]): PieceSelection {
  const [selectedIds, setSelectedIds] = useState<SelectedIds>(null);
  const togglePieces = useCallback(
    (pieces: readonly Piece[]) => setSelectedIds((ids) => toggleIds(ids, pieces)),
    [],
  );
  const endSelection = useCallback(() => setSelectedIds(null), []);
  return useMemo(
    () => ({
      isSelecting: selectedIds !== null,
      selectedPieces: selectedIds ? visiblePieces.filter(({ id }) => selectedIds.has(id)) : [],
      areSelected: (pieces) => hasAll(selectedIds, pieces),
      togglePieces,
      endSelection,
    }),
    [selectedIds, visiblePieces, togglePieces, endSelection],
  );
}
