import type { LengthUnit } from '@/utils/units';

import type { ImportIssue } from '../issues';
import { countColumns } from './createTable';
import { findUnitRowUnit, getDataRows } from './dataRows';
import { guessColumns } from './guessColumns';
import { findHeaderRow, type Header, HEADER_SCORES, readHeader } from './header';
import { getNumberFields, inferDecimalMark, inferUnit } from './numberStyle';
import type { Table, TableLayout, TableRow } from './types';

export interface LayoutDetection {
  layout: TableLayout;
  /** Why the table cannot be read until the user confirms or corrects the layout. */
  error: ImportIssue | null;
  warnings: ImportIssue[];
}

type DetectedColumns = Header & Pick<TableLayout, 'headerIndex'>;

function countFilledCells({ cells }: TableRow): number {
  return cells.filter(Boolean).length;
}

/** Finds a header in a language that the app does not know: a first full row without a number. */
function findUnknownHeaderIndex({ rows }: Table): number | null {
  const index = rows.findIndex(
    (row) => countFilledCells(row) > Math.max(1, countColumns(rows.slice(-2)) / 2),
  );
  return index >= 0 && !rows[index].cells.some((cell) => /^\d/.test(cell)) ? index : null;
}

/** Whether the row is a title that mentions lengths, above a table of several columns. */
function isTitle(rows: readonly TableRow[], index: number): boolean {
  const nextRow = rows[index + 1];
  return (
    countFilledCells(rows[index]) === 1 && nextRow !== undefined && countFilledCells(nextRow) > 1
  );
}

function detectColumns(table: Table): DetectedColumns {
  const { index, score } = findHeaderRow(table.rows);
  if (index !== null && !(score === HEADER_SCORES.lengthAlone && isTitle(table.rows, index))) {
    const rows = getDataRows(table, { headerIndex: index, columns: {} });
    const header = readHeader(table.rows[index].cells, rows);
    const hasUnknownColumns =
      score === HEADER_SCORES.lengthAlone && countFilledCells(table.rows[index]) > 1;
    return { ...header, headerIndex: index, isAmbiguous: header.isAmbiguous || hasUnknownColumns };
  }
  const headerIndex = findUnknownHeaderIndex(table);
  const { columns, isCertain } = guessColumns(getDataRows(table, { headerIndex, columns: {} }));
  return {
    columns,
    // Without a column of numbers, the first row is prose rather than a header.
    headerIndex: columns.length === undefined ? null : headerIndex,
    unit: null,
    isAmbiguous: !isCertain || headerIndex !== null,
  };
}

function findColumnError({
  columns,
  headerIndex,
  isAmbiguous,
}: DetectedColumns): ImportIssue | null {
  if (columns.length !== undefined) return isAmbiguous ? { code: 'AMBIGUOUS_COLUMNS' } : null;
  return { code: headerIndex === null ? 'UNKNOWN_FORMAT' : 'NO_LENGTH_COLUMN' };
}

export function detectLayout(table: Table, preferredUnit: LengthUnit): LayoutDetection {
  const detected = detectColumns(table);
  const { columns, headerIndex } = detected;
  const numbers = getNumberFields(table, detected);

  const namedUnit = detected.unit ?? findUnitRowUnit(table, detected);
  const decimalMark = inferDecimalMark(numbers, namedUnit ?? preferredUnit);
  const unit = namedUnit
    ? { value: namedUnit }
    : inferUnit(numbers.lengths, preferredUnit, decimalMark.value);
  return {
    layout: { headerIndex, columns, unit: unit.value, decimalMark: decimalMark.value },
    error: findColumnError(detected) ?? decimalMark.question ?? unit.question ?? null,
    warnings: [decimalMark.warning, unit.warning].filter((warning) => warning !== undefined),
  };
}
