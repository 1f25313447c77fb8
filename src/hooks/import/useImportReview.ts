import { useMemo, useState } from 'react';

import { comparePieces } from '@/services/import/review/comparePieces';
import {
  assignActions,
  type ReviewedRow,
  type RowAction,
} from '@/services/import/review/mergeImport';
import { type ReviewedFile, reviewFiles } from '@/services/import/review/reviewFiles';
import type { FileResult } from '@/services/import/types';
import type { NewPiece, Piece } from '@/services/model/piece';

export interface ImportReview {
  files: ReviewedFile[];
  /** The pieces of the included files. */
  rows: ReviewedRow[];
  setFilesIncluded: (files: readonly ReviewedFile[], isIncluded: boolean) => void;
  setRowsAction: (rows: readonly ReviewedRow[], action: RowAction) => void;
}

/** Holds the user's choices about the files that were read, and derives what they lead to. */
export function useImportReview(
  results: readonly FileResult[],
  existingPieces: readonly Piece[],
): ImportReview {
  const [inclusionByIndex, setInclusionByIndex] = useState(new Map<number, boolean>());
  const [actionByPiece, setActionByPiece] = useState(new Map<NewPiece, RowAction>());

  const files = useMemo(() => reviewFiles(results, inclusionByIndex), [results, inclusionByIndex]);
  const comparisons = useMemo(() => {
    const pieces = files.flatMap((file) => (file.isIncluded ? file.pieces : []));
    return comparePieces(pieces, existingPieces);
  }, [files, existingPieces]);
  const rows = useMemo(
    () => assignActions(comparisons, actionByPiece),
    [comparisons, actionByPiece],
  );

  return {
    files,
    rows,
    setFilesIncluded: (chosenFiles, isIncluded) => {
      const choices = chosenFiles.map(({ index }) => [index, isIncluded] as const);
      setInclusionByIndex((earlierChoices) => new Map([...earlierChoices, ...choices]));
    },
    setRowsAction: (chosenRows, action) => {
      const choices = chosenRows.map(({ piece }) => [piece, action] as const);
      setActionByPiece((earlierChoices) => new Map([...earlierChoices, ...choices]));
    },
  };
}
