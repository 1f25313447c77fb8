import type { LengthUnit } from '@/utils/units';

import { parseUnitName } from '../unitNames';
import { getCell } from './createTable';
import type { ColumnLayout, Table, TableRow } from './types';

const TOTAL_PATTERN =
  /^(grand |sub[- ]?|sous[- ])?(totals?|totais|totales|totaux|sum|soma|suma|somme)([\s:]|$)/i;

export function isTotalRow({ cells }: TableRow): boolean {
  // Only the first text counts: a remark further along the row can start with the same word.
  const firstText = cells.find((cell) => /^\D/.test(cell)) ?? '';
  return TOTAL_PATTERN.test(firstText);
}

/** Returns the unit in a row of units below the header. */
export function findUnitRowUnit(
  table: Table,
  { headerIndex, columns }: ColumnLayout,
): LengthUnit | null {
  const row = headerIndex === null ? undefined : table.rows[headerIndex + 1];
  return row ? parseUnitName(getCell(row, columns.length)) : null;
}

/** Returns the rows below the titles and the header, without the row of units and the totals. */
export function getDataRows(table: Table, layout: ColumnLayout): TableRow[] {
  const headerRowCount = findUnitRowUnit(table, layout) ? 2 : 1;
  const firstIndex =
    layout.headerIndex === null
      ? table.rows.findIndex(({ cells }) => /\d/.test(cells.join()))
      : layout.headerIndex + headerRowCount;
  return table.rows.slice(Math.max(0, firstIndex)).filter((row) => !isTotalRow(row));
}
