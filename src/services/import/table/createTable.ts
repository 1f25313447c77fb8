import { MAX_ROW_COUNT } from '@/services/model/limits';
import { parseNumber } from '@/utils/parseNumber';

import { ImportError } from '../issues';

import type { Table, TableRow } from './types';

export const MAX_COLUMN_COUNT = 256;

/** Leaves room for the titles, totals and assembly rows around `MAX_ROW_COUNT` pieces. */
export const MAX_TABLE_ROW_COUNT = 3 * MAX_ROW_COUNT;

/** A column's content is judged from this many rows. */
export const SAMPLE_ROW_COUNT = 100;

/** The precision of a spreadsheet; further digits are binary rounding noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Whether `text` has more than white space, separators and the characters of ruled lines. */
export function hasContent(text: string): boolean {
  return /[^\s\-_=*+|`~.,;"\u0000\u001A]/.test(text);
}

/** Writes a spreadsheet's number so that it reads one way: 1.255 becomes `1.2550`. */
export function formatNumberCell(value: number): string {
  const text = String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return parseNumber(text).error === 'AMBIGUOUS' ? `${text}0` : text;
}

export function createTable(allRows: readonly TableRow[]): Table {
  const filledRows = allRows.filter(({ cells }) => cells.some(hasContent));
  if (filledRows.length > MAX_TABLE_ROW_COUNT) throw new ImportError({ code: 'TOO_MANY_ROWS' });
  const rows = filledRows.map(({ line, cells }) => ({
    line,
    cells: cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim()),
  }));
  return { rows, isCommaSeparated: false, columnGuess: null, warnings: [] };
}

export function getCell({ cells }: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

export function hasNumberCell({ cells }: TableRow): boolean {
  return cells.some((cell) => /^['="]*[+-]?[.,]?[\d¼-¾⅛-⅞]/.test(cell));
}

/** Whether most of a column's filled cells satisfy `predicate`. */
export function matchesMostCells(
  rows: readonly TableRow[],
  columnIndex: number,
  predicate: (cell: string) => boolean,
): boolean {
  const cells = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(hasNumberCell)
    .map((row) => getCell(row, columnIndex))
    .filter(Boolean);
  return cells.filter(predicate).length > cells.length / 2;
}

export function countColumns(rows: readonly TableRow[]): number {
  return rows.reduce((columnCount, { cells }) => Math.max(columnCount, cells.length), 0);
}
