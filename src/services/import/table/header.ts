import { parseNumber } from '@/utils/parseNumber';
import type { LengthUnit } from '@/utils/units';

import { normalizeLabel, parseUnitName } from '../unitNames';
import {
  DESCRIPTION_PATTERN,
  EXCLUDED_WORD_PATTERN,
  HEADER_PATTERNS,
  POSSIBLE_QUANTITY_PATTERN,
  QUALIFIED_QUANTITY_PATTERN,
  ROW_NUMBER_PATTERN,
} from './headerNames';
import type { ColumnRole, Columns, TableRow } from './types';

/** The header is searched for in this many rows from the top. */
export const MAX_HEADER_ROW_COUNT = 60;
const MAX_LABEL_LENGTH = 48;
const MAX_LABEL_WORD_COUNT = 5;

const WEIGHT_PER_METRE_PATTERN = /kg ?\/ ?ml?(?![\w²³])/i;

export interface Header {
  columns: Columns;
  unit: LengthUnit | null;
  /** Whether two columns have an equal claim to be the length or the quantity. */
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
  const words = normalizeLabel(spacedCell.replace(/[([]"[)\]]/, ' in')).split(' ');
  const units = words.map((word, index) => (index > 0 ? parseUnitName(word) : null));
  const text = words.filter((word, index) => !units[index] && !/^e[mn]$/.test(word)).join(' ');
  // The last unit counts, because `in` is also the preposition of `Length in mm`.
  const label = { columnIndex, text, unit: units.filter(Boolean).at(-1) ?? null };

  if (WEIGHT_PER_METRE_PATTERN.test(cell)) return { ...label, role: 'weightPerMetre', rank: 0 };
  const isExcluded = words.length > MAX_LABEL_WORD_COUNT || EXCLUDED_WORD_PATTERN.test(text);
  const rank = isExcluded ? -1 : HEADER_PATTERNS.findIndex(([, pattern]) => pattern.test(text));
  return { ...label, role: HEADER_PATTERNS[rank]?.[0] ?? null, rank };
}

export function getColumnRole(cell: string): ColumnRole | null {
  return readLabel(cell, 0).role;
}

/** Finds the quantity among columns whose label alone does not tell. */
function findUnnamedQuantity(labels: Label[], rows: readonly TableRow[]): Label | undefined {
  const patterns = [ROW_NUMBER_PATTERN, POSSIBLE_QUANTITY_PATTERN, QUALIFIED_QUANTITY_PATTERN];
  return labels.find(({ text, columnIndex }) => {
    if (!patterns.some((pattern) => pattern.test(text))) return false;
    const cells = rows.map((row) => row.cells[columnIndex]).filter(Boolean);
    const numbers = cells.filter((cell) => /^\d+$/.test(cell)).map(Number);
    const countsRows =
      ROW_NUMBER_PATTERN.test(text) && numbers.every((number, index) => number === index + 1);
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

/** Reads `cells` as column names. `rows` are the rows below them. */
export function readHeader(cells: readonly string[], rows: readonly TableRow[]): Header {
  const labels = cells.map(readLabel);
  const bestLabels = selectBestLabels(labels);
  const quantity = bestLabels.get('quantity') ?? findUnnamedQuantity(labels, rows);
  let isAmbiguous =
    hasRival(bestLabels.get('length'), labels) ||
    hasRival(bestLabels.get('quantity'), labels) ||
    labels.some((label) => label !== quantity && QUALIFIED_QUANTITY_PATTERN.test(label.text));

  if (quantity) bestLabels.set('quantity', quantity);
  if (quantity && quantity === bestLabels.get('mark')) {
    bestLabels.delete('mark');
    isAmbiguous ||= ROW_NUMBER_PATTERN.test(quantity.text);
  }

  const columns: Columns = {};
  for (const [role, { columnIndex }] of bestLabels) columns[role] = columnIndex;
  return { columns, unit: bestLabels.get('length')?.unit ?? null, isAmbiguous };
}

/** How much of a header a row is. A higher value is better. */
export const HEADER_SCORES = { none: 0, lengthAlone: 1, withoutLength: 2, complete: 3 };

export function scoreHeader(cells: readonly string[]): number {
  const labels = cells.filter((cell) => /^\D/.test(cell.trim()));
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
