import type { NewPiece } from '@/services/model/piece';

import { createCountWarnings, type ImportIssue } from '../issues';
import { normalizeLabel } from '../unitNames';

import { getCell } from './createTable';
import { getDataRows } from './dataRows';
import { ANGLE_PATTERN } from './headerNames';
import { hasPlanColumns } from './planColumns';
import type { ColumnLayout, Table } from './types';

export function getProfileWarnings(pieces: readonly NewPiece[]): ImportIssue[] {
  const missingCount = pieces.filter(({ profile }) => profile === '').length;
  return missingCount < pieces.length ? createCountWarnings('MISSING_PROFILE', missingCount) : [];
}

/** A square cut is 0° in some lists and 90° in others. */
function isAngledCut(cell: string): boolean {
  const angleTexts = /^[+-]?\d/.test(cell) ? (cell.match(/\d+([.,]\d+)?/g) ?? []) : [];
  return angleTexts.some((text) => Number(text.replace(',', '.')) % 90 !== 0);
}

/** Angles of other programs are not read: their zero, their sign and their plane are unknown. */
export function getAngleWarnings(table: Table, layout: ColumnLayout): ImportIssue[] {
  if (layout.headerIndex === null || hasPlanColumns(layout.columns)) return [];
  const columnIndices = table.rows[layout.headerIndex].cells.flatMap((label, index) =>
    ANGLE_PATTERN.test(normalizeLabel(label)) ? [index] : [],
  );
  if (columnIndices.length === 0) return [];
  const angledRows = getDataRows(table, layout).filter((row) =>
    columnIndices.some((index) => isAngledCut(getCell(row, index))),
  );
  return createCountWarnings('ANGLES_NOT_READ', angledRows.length);
}
