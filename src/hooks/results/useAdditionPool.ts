import { useMemo, useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import type { Material } from '@/services/model/material';
import type { NewPiece } from '@/services/model/piece';
import { listAdditionPool, type PoolEntry } from '@/services/planning/editing/additionPool';
import { addPieces } from '@/services/planning/project/pieceEdits';

export interface AdditionPool {
  entries: PoolEntry[];
  selectedEntries: PoolEntry[];
  isSelected: (entry: PoolEntry) => boolean;
  setSelected: (entries: PoolEntry[], isSelected: boolean) => void;
  /** Saves the piece in the piece list at once, so that leaving the screen loses nothing. */
  addTypedPiece: (piece: NewPiece) => void;
}

export function useAdditionPool(material: Material): AdditionPool {
  const { t, formatLength } = useLocalizer();
  const project = useProject();
  const { editProject } = useProjectEditor();
  const [initialRowCount] = useState(project.pieces.length);
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});

  const entries = useMemo(() => {
    const typedIds = project.pieces.slice(initialRowCount).map(({ id }) => id);
    return listAdditionPool(project, material, typedIds);
  }, [project, material, initialRowCount]);

  function isSelected({ piece, isAddable, isPreselected }: PoolEntry): boolean {
    return isAddable && (choicesById[piece.id] ?? isPreselected);
  }

  function setSelected(changedEntries: PoolEntry[], choice: boolean): void {
    const changes = Object.fromEntries(changedEntries.map(({ piece }) => [piece.id, choice]));
    setChoicesById({ ...choicesById, ...changes });
  }

  function addTypedPiece(piece: NewPiece): void {
    const name = piece.mark || formatLength(piece.lengthMm);
    editProject((latest) => addPieces(latest, [piece]), t('results.addition.typed', { name }));
  }

  const selectedEntries = entries.filter(isSelected);
  return { entries, selectedEntries, isSelected, setSelected, addTypedPiece };
}
