import type { LengthUnit } from '@/utils/units';

import { collectPieces } from '../pieceCollector';
import type { PieceList } from '../types';

import { hasNumberCell } from './createTable';
import { getDataRows } from './dataRows';
import { getNumberFields, inferDecimalMark } from './numberStyle';
import { readRow } from './readRow';
import type { Columns, Table, TableLayout, TableRow } from './types';

const PREVIEW_ROW_COUNT = 3;

/** The roles that the user can give to a column. */
export const EDITABLE_ROLES = ['length', 'quantity', 'mark', 'profile', 'grade'] as const;
export type EditableRole = (typeof EDITABLE_ROLES)[number];

export interface LayoutPreview extends PieceList {
  /** The first data rows; `pieces` and `warnings` are what the layout makes of them. */
  rows: TableRow[];
  /** A number that depends on the layout's decimal mark, if the table has one. */
  ambiguousNumber: string | null;
}

export function findColumnRole({ columns }: TableLayout, columnIndex: number): EditableRole | null {
  return EDITABLE_ROLES.find((role) => columns[role] === columnIndex) ?? null;
}

function completeDecimalMark(table: Table, layout: TableLayout): TableLayout {
  const { value, question } = inferDecimalMark(getNumberFields(table, layout), layout.unit);
  return { ...layout, decimalMark: question ? (layout.decimalMark ?? value) : value };
}

/** Gives a column a role, which no other column keeps. `null` leaves the column unused. */
export function assignRole(
  columns: Columns,
  columnIndex: number,
  role: EditableRole | null,
): Columns {
  const otherEntries = Object.entries(columns).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), ...(role && { [role]: columnIndex }) };
}

export function setColumnRole(
  table: Table,
  layout: TableLayout,
  columnIndex: number,
  role: EditableRole | null,
): TableLayout {
  const columns = assignRole(layout.columns, columnIndex, role);
  return completeDecimalMark(table, { ...layout, columns });
}

export function setUnit(table: Table, layout: TableLayout, unit: LengthUnit): TableLayout {
  return completeDecimalMark(table, { ...layout, unit });
}

export function previewLayout(table: Table, layout: TableLayout): LayoutPreview {
  const rows = getDataRows(table, layout).filter(hasNumberCell).slice(0, PREVIEW_ROW_COUNT);
  const { question, warning } = inferDecimalMark(getNumberFields(table, layout), layout.unit);
  return {
    ...collectPieces(rows, (row) => readRow(row, layout)),
    rows,
    ambiguousNumber: (question ?? warning)?.value ?? null,
  };
}
