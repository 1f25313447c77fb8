import { INCHES_PER_FOOT } from '@/utils/parseLength';
import { parseNumber } from '@/utils/parseNumber';
import type { LengthUnit } from '@/utils/units';

import { normalizeLabel, parseUnitName } from '../unitNames';

import { matchesMostCells } from './createTable';
import {
  DESCRIPTION_PATTERN,
  DIAMETER_PATTERN,
  EXCLUDED_WORD_PATTERN,
  FAMILY_PATTERN,
  HEADER_PATTERNS,
  PIECE_COUNT_PATTERN,
  POSSIBLE_QUANTITY_PATTERN,
  QUALIFIED_QUANTITY_PATTERN,
  ROW_NUMBER_PATTERN,
  SIZE_PATTERN,
} from './headerNames';
import { findPlanRole } from './planColumns';
import type { ColumnRole, Columns, TableRow } from './types';

/** The header is searched for in this many rows from the top. */
export const MAX_HEADER_ROW_COUNT = 60;
const MAX_LABEL_LENGTH = 48;
const MAX_LABEL_WORD_COUNT = 5;

/** Before another word, `in` is no unit. */
const PREPOSITION_PATTERN = /[\s_(](in|e[mn])[\s_]+(?=[a-z(])/i;
const WEIGHT_PER_METRE_PATTERN = /kg ?\/ ?ml?(?![\w²³])/i;

export interface Header {
  columns: Columns;
  unit: LengthUnit | null;
  /** Whether the user has to confirm the columns, as when two can be the length. */
  isAmbiguous: boolean;
}

interface Label {
  columnIndex: number;
  text: string;
  unit: LengthUnit | null;
  role: ColumnRole | null;
  /** Index into `HEADER_PATTERNS`; the lowest wins a role. */
  rank: number;
}

function readLabel(cell: string, columnIndex: number): Label {
  const spacedCell = cell.slice(0, MAX_LABEL_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2');
  const phrase = spacedCell.replace(PREPOSITION_PATTERN, ' ').replace(/[([]"[)\]]/, ' in');
  const words = normalizeLabel(phrase).split(' ');
  const wordUnits = words.map((word, index) => (index > 0 ? parseUnitName(word) : null));
  const text = words.filter((_, index) => !wordUnits[index]).join(' ');
  // Under `Length (ft-in)` a bare number can be in either unit.
  const units = [...new Set(wordUnits.filter(Boolean))];
  const label = { columnIndex, text, unit: units.length === 1 ? units[0] : null };

  const exactRole = WEIGHT_PER_METRE_PATTERN.test(cell) ? 'weightPerMetre' : findPlanRole(cell);
  if (exactRole) return { ...label, role: exactRole, rank: 0 };
  const isExcluded =
    text.split(' ').length > MAX_LABEL_WORD_COUNT || EXCLUDED_WORD_PATTERN.test(text);
  const rank = isExcluded ? -1 : HEADER_PATTERNS.findIndex(([, pattern]) => pattern.test(text));
  const role = HEADER_PATTERNS[rank]?.[0] ?? null;
  // `Quantity (m)` is a total length.
  return { ...label, role: role === 'quantity' && label.unit ? null : role, rank };
}

export function getColumnRole(cell: string): ColumnRole | null {
  return readLabel(cell, 0).role;
}

/** `Length unit` is the length of one piece in some lists, and the length's unit in others. */
function correctUnitLabel(label: Label, rows: readonly TableRow[]): Label {
  const holdsUnits =
    label.role === 'length' &&
    matchesMostCells(rows, label.columnIndex, (cell) => parseUnitName(cell) !== null);
  return holdsUnits ? { ...label, role: 'unit' } : label;
}

/** Finds the quantity among columns whose label alone does not tell. */
function findUnnamedQuantity(labels: Label[], rows: readonly TableRow[]): Label | undefined {
  const patterns = [ROW_NUMBER_PATTERN, POSSIBLE_QUANTITY_PATTERN, QUALIFIED_QUANTITY_PATTERN];
  return labels.find(({ text, unit, columnIndex }) => {
    if (unit || !patterns.some((pattern) => pattern.test(text))) return false;
    const cells = rows.map((row) => row.cells[columnIndex]).filter(Boolean);
    const numbers = cells.filter((cell) => /^\d+$/.test(cell)).map(Number);
    const countsRows =
      ROW_NUMBER_PATTERN.test(text) &&
      !labels.slice(0, columnIndex).some(({ role }) => role) &&
      numbers.every((number, index) => number === index + 1);
    return numbers.length > cells.length / 2 && !countsRows;
  });
}

function selectBestLabels(labels: Label[]): Map<ColumnRole, Label> {
  const bestLabels = new Map<ColumnRole, Label>();
  for (const label of labels) {
    if (!label.role) continue;
    const best = bestLabels.get(label.role);
    // Of two mark columns with one name, the first is the assembly's and the second the part's.
    const winsTie = label.role === 'mark' && label.text === best?.text;
    if (!best || label.rank < best.rank || winsTie) bestLabels.set(label.role, label);
  }
  const hasSizeColumns = bestLabels.has('width') && bestLabels.has('thickness');
  if (hasSizeColumns && DESCRIPTION_PATTERN.test(bestLabels.get('profile')?.text ?? '')) {
    bestLabels.delete('profile');
  }
  return bestLabels;
}

function hasRival(best: Label | undefined, labels: Label[]): boolean {
  return labels.some(
    (label) =>
      label !== best &&
      label.role === best?.role &&
      label.rank === best.rank &&
      label.unit === best.unit,
  );
}

/** Whether the column could be the quantity, although another has a better name for it. */
function isSecondQuantity({ text, unit, columnIndex }: Label, rows: readonly TableRow[]): boolean {
  if (QUALIFIED_QUANTITY_PATTERN.test(text)) return !unit;
  return (
    (PIECE_COUNT_PATTERN.test(text) || POSSIBLE_QUANTITY_PATTERN.test(text)) &&
    matchesMostCells(rows, columnIndex, (cell) => /^\d+$/.test(cell))
  );
}

/** Finds a length in two columns, whole feet and then the remaining inches. */
function findInchesColumn(
  length: Label | undefined,
  labels: Label[],
  rows: readonly TableRow[],
): Columns {
  const next = length?.unit === 'ft' ? labels[length.columnIndex + 1] : undefined;
  if (!next || (next.unit ?? parseUnitName(next.text)) !== 'in') return {};
  const isWholeLength = matchesMostCells(
    rows,
    next.columnIndex,
    (cell) => parseFloat(cell) >= INCHES_PER_FOOT,
  );
  return isWholeLength ? {} : { inches: next.columnIndex };
}

function findSizeColumns(labels: Label[], rows: readonly TableRow[]): Columns {
  const findColumn = (labelPattern: RegExp, cellPattern: RegExp): number | undefined =>
    labels.find(
      ({ text, columnIndex }) =>
        labelPattern.test(text) &&
        matchesMostCells(rows, columnIndex, (cell) => cellPattern.test(cell)),
    )?.columnIndex;
  const profile = findColumn(FAMILY_PATTERN, /^\D+$/);
  const size = findColumn(SIZE_PATTERN, /^\d[^a-wyz]*$/i);
  return profile === undefined || size === undefined ? {} : { profile, size };
}

/** Reads `cells` as column names. `rows` are the rows below them. */
export function readHeader(cells: readonly string[], rows: readonly TableRow[]): Header {
  const labels = cells.map(readLabel).map((label) => correctUnitLabel(label, rows));
  const bestLabels = selectBestLabels(labels);
  const quantity = bestLabels.get('quantity') ?? findUnnamedQuantity(labels, rows);
  const length = bestLabels.get('length');
  let isAmbiguous =
    DIAMETER_PATTERN.test(bestLabels.get('profile')?.text ?? '') ||
    hasRival(length, labels) ||
    hasRival(bestLabels.get('quantity'), labels) ||
    labels.some((label) => label !== quantity && isSecondQuantity(label, rows));

  if (quantity) bestLabels.set('quantity', quantity);
  if (quantity && quantity === bestLabels.get('mark')) {
    bestLabels.delete('mark');
    isAmbiguous ||= ROW_NUMBER_PATTERN.test(quantity.text);
  }

  const columns: Columns = {};
  for (const [role, { columnIndex }] of bestLabels) columns[role] = columnIndex;
  const otherLabels = labels.filter((label) => label !== length);
  return {
    columns: {
      ...columns,
      ...findInchesColumn(length, labels, rows),
      ...findSizeColumns(otherLabels, rows),
    },
    unit: length?.unit ?? null,
    isAmbiguous,
  };
}

/** How much of a header a row is. A higher value is better. */
export const HEADER_SCORES = { none: 0, lengthAlone: 1, withoutLength: 2, complete: 3 };

export function scoreHeader(cells: readonly string[]): number {
  const labels = cells.filter((cell) => /^\D/.test(cell.trim()) && !findPlanRole(cell));
  const roles = new Set(labels.map(getColumnRole).filter(Boolean));
  const hasNumber = cells.some((cell) => parseNumber(cell, '.').error === null);
  if (hasNumber && roles.size < 3) return HEADER_SCORES.none;
  if (roles.size >= 2)
    return roles.has('length') ? HEADER_SCORES.complete : HEADER_SCORES.withoutLength;
  return roles.has('length') ? HEADER_SCORES.lengthAlone : HEADER_SCORES.none;
}

/** Returns the first row with the best score. `index` is `null` when no row is a header. */
export function findHeaderRow(rows: readonly TableRow[]): { index: number | null; score: number } {
  let best: ReturnType<typeof findHeaderRow> = { index: null, score: HEADER_SCORES.none };
  for (const [index, { cells }] of rows.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    const score = scoreHeader(cells);
    if (score > best.score) best = { index, score };
    if (score === HEADER_SCORES.complete) break;
  }
  return best;
}
