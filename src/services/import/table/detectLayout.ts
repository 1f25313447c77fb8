import { isDesignation } from '@/services/sections/isDesignation';
import type { LengthUnit } from '@/utils/units';

import type { ImportIssue } from '../issues';
import { parseUnitName } from '../unitNames';

import { countColumns, hasNumberCell, matchesMostCells } from './createTable';
import { getDataRows, getTitleRows } from './dataRows';
import { assignRole } from './editLayout';
import { guessColumns } from './guessColumns';
import { findHeaderRow, type Header, HEADER_SCORES, readHeader } from './header';
import { getNumberFields, inferDecimalMark, inferUnit } from './numberStyle';
import { getPlanDecimalMark, hasPlanColumns } from './planColumns';
import type { ColumnLayout, Columns, Table, TableLayout, TableRow } from './types';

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
  return index >= 0 && !hasNumberCell(rows[index]) ? index : null;
}

/** Whether the row is a title that mentions lengths, above a table of several columns. */
function isTitle(rows: readonly TableRow[], index: number): boolean {
  const nextRow = rows[index + 1];
  return (
    countFilledCells(rows[index]) === 1 && nextRow !== undefined && countFilledCells(nextRow) > 1
  );
}

function detectColumns(table: Table): DetectedColumns {
  if (table.columnGuess) {
    const { columns, isCertain } = table.columnGuess;
    return { columns, headerIndex: null, unit: null, isAmbiguous: !isCertain };
  }
  const { index, score } = findHeaderRow(table.rows);
  if (index !== null && !(score === HEADER_SCORES.lengthAlone && isTitle(table.rows, index))) {
    const rows = getDataRows(table, { headerIndex: index });
    const header = readHeader(table.rows[index].cells, rows);
    const hasUnknownColumns =
      score === HEADER_SCORES.lengthAlone && countFilledCells(table.rows[index]) > 1;
    return { ...header, headerIndex: index, isAmbiguous: header.isAmbiguous || hasUnknownColumns };
  }
  const headerIndex = findUnknownHeaderIndex(table);
  const { columns, isCertain } = guessColumns(getDataRows(table, { headerIndex }));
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

/** Without a profile column, one that holds designations takes the role, unless it is named as the mark. */
function addProfileColumn(table: Table, layout: ColumnLayout): Columns {
  const { columns, headerIndex } = layout;
  if (columns.profile !== undefined) return columns;
  const rows = getDataRows(table, layout);
  const columnIndex = [...Array(countColumns(rows)).keys()].find(
    (index) =>
      (headerIndex === null || index !== columns.mark) &&
      matchesMostCells(rows, index, isDesignation),
  );
  return columnIndex === undefined ? columns : assignRole(columns, columnIndex, 'profile');
}

/** Finds the unit in a title such as `All lengths in cm`, `Units: inches` or `Cut list (m)`. */
function findTitleUnit(table: Table, layout: ColumnLayout): LengthUnit | undefined {
  return getTitleRows(table, layout)
    .flatMap(({ cells }) => cells.join(';').split(/[;:(),]| (?:in|e[mn]) /i))
    .flatMap((phrase) => parseUnitName(phrase) ?? [])[0];
}

export function detectLayout(table: Table, preferredUnit: LengthUnit): LayoutDetection {
  const detected = detectColumns(table);
  const { headerIndex } = detected;
  const columns = addProfileColumn(table, detected);
  const numbers = getNumberFields(table, detected);

  const likelyUnit = detected.unit ?? findTitleUnit(table, detected) ?? preferredUnit;
  const decimalMark = hasPlanColumns(columns)
    ? { value: getPlanDecimalMark(table, columns) }
    : inferDecimalMark(numbers, likelyUnit);
  const unit = detected.unit
    ? { value: detected.unit }
    : inferUnit(numbers.lengths, likelyUnit, decimalMark.value);
  return {
    layout: { headerIndex, columns, unit: unit.value, decimalMark: decimalMark.value },
    error: findColumnError(detected) ?? decimalMark.question ?? unit.question ?? null,
    warnings: [decimalMark.warning, unit.warning].filter((warning) => warning !== undefined),
  };
}
