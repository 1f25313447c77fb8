import { MAX_ROW_COUNT } from '@/services/model/limits';

import { createCountWarnings, type ImportIssue, isRowIssueCode } from './issues';
import type { FileResult, PieceList } from './types';

const REPLACEMENT_CHARACTER = '\uFFFD';

export function createFailedResult(name: string, error: ImportIssue): FileResult {
  return { name, pieces: [], warnings: [], error, tableSource: null };
}

/** Applies the checks that every format shares to what a parser has read. */
export function createFileResult(name: string, { pieces, warnings }: PieceList): FileResult {
  const rowIssues = warnings.filter(({ code }) => isRowIssueCode(code));
  if (pieces.length > MAX_ROW_COUNT) return createFailedResult(name, { code: 'TOO_MANY_ROWS' });
  if (pieces.length === 0) {
    const error = rowIssues[0] ?? { code: 'NO_PIECES' };
    return { ...createFailedResult(name, error), warnings: rowIssues.slice(1) };
  }

  const unreadableRowCount = rowIssues.length > pieces.length ? rowIssues.length : 0;
  const garbledPieces = pieces.filter(({ mark, profile, grade }) =>
    `${mark}${profile}${grade}`.includes(REPLACEMENT_CHARACTER),
  );
  return {
    name,
    pieces: pieces.map((piece) => ({ ...piece, sourceFile: piece.sourceFile ?? name })),
    warnings: [
      ...createCountWarnings('MOSTLY_UNREADABLE', unreadableRowCount),
      ...warnings,
      ...createCountWarnings('UNREADABLE_CHARACTERS', garbledPieces.length),
    ],
    error: null,
    tableSource: null,
  };
}
