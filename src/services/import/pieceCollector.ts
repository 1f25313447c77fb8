import { MAX_QUANTITY, MAX_ROW_COUNT } from '@/services/model/limits';
import { normalizeDesignation } from '@/services/model/material';
import { createNewPiece, type NewPiece, pieceSchema } from '@/services/model/piece';

import { createCountWarnings, ImportError, type ImportIssue } from './issues';
import type { PieceList } from './types';

const newPieceSchema = pieceSchema.omit({ id: true, colorIndex: true });

/** A piece as a parser reads it. `quantity` is `null` when the file gives none. */
export type PieceFields = Partial<Omit<NewPiece, 'quantity'>> & {
  lengthMm: number;
  quantity: number | null;
};

export interface PieceCollector {
  /** Records the piece that `readFields` returns, or its `ImportError`. Returns `true` for a piece. */
  addRow: (line: number, readFields: () => PieceFields) => boolean;
  getPieceList: () => PieceList;
}

/** Composes accents, and turns control characters and runs of white space into one space. */
function cleanText(text = ''): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001F\u007F\u200B]+/g, ' ')
    .trim();
}

/** Every imported piece passes through here, so every one satisfies the model's schema. */
function buildPiece(fields: PieceFields, line: number): NewPiece {
  const { data, error } = newPieceSchema.safeParse(
    createNewPiece({
      ...fields,
      mark: cleanText(fields.mark),
      profile: normalizeDesignation(cleanText(fields.profile)),
      grade: normalizeDesignation(cleanText(fields.grade)),
      quantity: fields.quantity ?? 1,
    }),
    { reportInput: true },
  );
  if (data) return data;
  // Only Kerfbar's own XML can omit a field, and its attributes have the fields' names.
  const [{ input, path }] = error.issues;
  throw new ImportError({ code: 'INVALID_FIELD', line, value: String(input ?? path.join('.')) });
}

/** Collects the rows of one file. A row that fails becomes a warning and stops no other row. */
export function createPieceCollector(): PieceCollector {
  const pieces: NewPiece[] = [];
  const rowIssues: ImportIssue[] = [];
  let missingQuantityCount = 0;

  return {
    addRow: (line, readFields) => {
      try {
        const fields = readFields();
        pieces.push(buildPiece(fields, line));
        if (fields.quantity === null) missingQuantityCount += 1;
        return true;
      } catch (error) {
        if (!(error instanceof ImportError)) throw error;
        rowIssues.push(error.issue);
        return false;
      }
    },
    getPieceList: () => ({
      pieces,
      warnings: [...rowIssues, ...createCountWarnings('MISSING_QUANTITY', missingQuantityCount)],
    }),
  };
}

export function collectPieces<Row extends { line: number }>(
  rows: readonly Row[],
  readFields: (row: Row, index: number) => PieceFields,
): PieceList {
  const collector = createPieceCollector();
  rows.forEach((row, index) => collector.addRow(row.line, () => readFields(row, index)));
  return collector.getPieceList();
}

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new ImportError({ code: 'TOO_MANY_ROWS' });
}

/** Equal for pieces with the same mark, material, length and geometry. */
export function getPieceKey(piece: NewPiece): string {
  const { mark, profile, grade, lengthMm, angles, machining } = piece;
  const { webStartDeg, webEndDeg, flangeStartDeg, flangeEndDeg } = angles;
  const anglesDeg = [webStartDeg, webEndDeg, flangeStartDeg, flangeEndDeg];
  return JSON.stringify([mark, profile, grade, lengthMm, anglesDeg, machining]);
}

/** Adds up a part that a bill of materials lists once per assembly, up to `MAX_QUANTITY` a row. */
export function mergeEqualPieces(pieces: readonly NewPiece[]): NewPiece[] {
  const mergedPieces: NewPiece[] = [];
  const lastPieceByKey = new Map<string, NewPiece>();
  for (const piece of pieces) {
    const key = getPieceKey(piece);
    const lastPiece = lastPieceByKey.get(key);
    if (lastPiece && lastPiece.quantity + piece.quantity <= MAX_QUANTITY) {
      lastPiece.quantity += piece.quantity;
    } else {
      const copy = { ...piece };
      mergedPieces.push(copy);
      lastPieceByKey.set(key, copy);
    }
  }
  return mergedPieces;
}
