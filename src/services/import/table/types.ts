import type { DecimalMark } from '@/utils/parseNumber';
import type { LengthUnit } from '@/utils/units';

import type { ImportIssue } from '../issues';

export interface TableRow {
  line: number;
  cells: string[];
}

/** Rows of trimmed text, from any tabular format. Blank and ruled rows are left out. */
export interface Table {
  rows: TableRow[];
  /** An unquoted decimal comma then shifts the rest of its row. */
  isCommaSeparated: boolean;
  /** Set by a parser that arranges the cells itself. */
  columnGuess: ColumnGuess | null;
  warnings: ImportIssue[];
}

export interface Worksheet {
  name: string;
  table: Table;
}

/** Columns of the app's own cutting list, by their keys in the catalogues. */
export const PLAN_ROLES = ['webStart', 'webEnd', 'flangeStart', 'flangeEnd', 'status'] as const;
export type PlanRole = (typeof PLAN_ROLES)[number];

/** `inches` completes a length in feet, and `size` a profile that is only a family's name. */
export type ColumnRole =
  | PlanRole
  | 'mark'
  | 'length'
  | 'quantity'
  | 'profile'
  | 'grade'
  | 'unit'
  | 'inches'
  | 'size'
  | 'width'
  | 'thickness'
  | 'weightPerMetre';

/** The index of the column that has each role. */
export type Columns = Partial<Record<ColumnRole, number>>;

export interface ColumnGuess {
  columns: Columns;
  /** A guess that is not certain needs the user's confirmation. */
  isCertain: boolean;
}

export interface ColumnLayout {
  /** Index into the table's rows, or `null` without a header. Rows above it are titles. */
  headerIndex: number | null;
  columns: Columns;
}

/** How to read a table. It is detected, and the user can correct it. */
export interface TableLayout extends ColumnLayout {
  /** Applies to lengths that name no unit. */
  unit: LengthUnit;
  /** Decides numbers such as `1.250`; `null` when the table has none. */
  decimalMark: DecimalMark | null;
}
