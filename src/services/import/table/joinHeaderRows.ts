import { normalizeLabel, parseUnitName } from '../unitNames';

import { countColumns, getCell, hasNumberCell } from './createTable';
import { readHeading } from './groupMaterial';
import { getColumnRole, HEADER_SCORES, scoreHeader } from './header';
import { EXCLUDED_WORD_PATTERN, QUALIFIER_PATTERN } from './headerNames';
import type { TableRow } from './types';

/** In rows below a header; leaves room for headings. */
const MAX_DATA_OFFSET = 5;

/** Whether the cell only completes another label, as `Total`, `Each` and `(mm)` do. */
function isQualifier(cell: string): boolean {
  return QUALIFIER_PATTERN.test(normalizeLabel(cell)) || parseUnitName(cell) !== null;
}

/** Spares the rows of a long text, which is no table, the search for labels. */
function isAboveData(rows: readonly TableRow[], rowIndex: number): boolean {
  return rows.slice(rowIndex + 1, rowIndex + 1 + MAX_DATA_OFFSET).some(hasNumberCell);
}

function isHeaderPair(upper: TableRow, lower: TableRow): boolean {
  if ([lower, upper].some((row) => hasNumberCell(row) || readHeading(row))) return false;
  const isUpperHeader = scoreHeader(upper.cells) > HEADER_SCORES.none;
  const isLowerHeader = scoreHeader(lower.cells) > HEADER_SCORES.none;
  if (!isUpperHeader) {
    // Above a header, a row such as `Unit: cm` is a title.
    return isLowerHeader && upper.cells.some(isQualifier) && !upper.cells.some(parseUnitName);
  }
  if (!isLowerHeader) return lower.cells.some(isQualifier);
  // A label that is merged over both rows leaves its lower cell empty.
  return upper.cells.some((cell, index) => cell !== '' && getCell(lower, index) === '');
}

/** A label that is merged over several columns is in the first of them. */
function getSpanningLabel({ cells }: TableRow, columnIndex: number): string {
  const [label = ''] = cells.slice(0, columnIndex).filter(Boolean).slice(-1);
  return isQualifier(label) ? '' : label;
}

function joinLabels(upper: TableRow, lower: TableRow, columnIndex: number): string {
  const lowerLabel = getCell(lower, columnIndex);
  if (lowerLabel === '') return getCell(upper, columnIndex);
  const upperLabel = getCell(upper, columnIndex) || getSpanningLabel(upper, columnIndex);
  const label = `${upperLabel} ${lowerLabel}`.trim();
  if (EXCLUDED_WORD_PATTERN.test(normalizeLabel(label))) return label;
  return [label, lowerLabel, upperLabel].find(getColumnRole) ?? label;
}

/** Turns each header of two rows, such as `Length` above `Unit` and `Total`, into one row. */
export function joinHeaderRows(rows: readonly TableRow[]): TableRow[] {
  const joinedRows: TableRow[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    const upper = joinedRows.at(-1);
    if (upper && isAboveData(rows, rowIndex) && isHeaderPair(upper, row)) {
      const length = countColumns([upper, row]);
      const cells = Array.from({ length }, (_, index) => joinLabels(upper, row, index));
      joinedRows[joinedRows.length - 1] = { line: upper.line, cells };
    } else {
      joinedRows.push(row);
    }
  }
  return joinedRows;
}
