import { parseLength } from '@/utils/parseLength';

import { parseDecimal } from '../fields';

import { countColumns, getCell, SAMPLE_ROW_COUNT } from './createTable';
import { removeCountSign } from './readRow';
import type { ColumnGuess, TableRow } from './types';

const DEFAULT_ORDER = ['mark', 'length', 'quantity', 'profile', 'grade'] as const;

interface ColumnSample {
  index: number;
  kind: 'EMPTY' | 'NUMBER' | 'TEXT';
  median: number;
}

/** Reads a cell in any notation of a length, to compare the sizes of columns. */
function estimateValue(cell: string): number | null {
  return (
    parseLength(cell, 'mm', cell.includes(',') ? '.' : ',').value ??
    parseLength(cell, 'in').value ??
    parseDecimal(removeCountSign(cell))
  );
}

function sampleColumn(rows: readonly TableRow[], index: number): ColumnSample {
  const cells = rows.map((row) => getCell(row, index)).filter(Boolean);
  const values = cells
    .flatMap((cell) => estimateValue(cell) ?? [])
    .sort((left, right) => left - right);
  const median = values[Math.floor(values.length / 2)] ?? 0;
  if (cells.length === 0) return { index, kind: 'EMPTY', median };
  const isNumeric = values.length >= cells.length / 2 && values.length >= rows.length / 5;
  return { index, kind: isNumeric ? 'NUMBER' : 'TEXT', median };
}

/** Whether the columns read as mark, length, quantity and profile, and in no likelier way. */
function fitsDefaultOrder([mark, length, quantity, profile]: (
  ColumnSample | undefined
)[]): boolean {
  if (length?.kind !== 'NUMBER' || profile?.kind === 'NUMBER') return false;
  if (quantity?.kind === 'NUMBER') {
    const canBeMark =
      mark?.kind !== 'NUMBER' || mark.median < length.median || profile?.kind === 'TEXT';
    return canBeMark && length.median > quantity.median;
  }
  return mark?.kind !== 'NUMBER' && quantity?.kind !== 'TEXT';
}

/** Assigns the columns of a table without a header. */
export function guessColumns(allRows: readonly TableRow[]): ColumnGuess {
  const rows = allRows.slice(0, SAMPLE_ROW_COUNT);
  const samples = Array.from({ length: countColumns(rows) }, (_, index) =>
    sampleColumn(rows, index),
  );
  if (fitsDefaultOrder(samples)) {
    const roles = DEFAULT_ORDER.slice(0, samples.length);
    const columns = Object.fromEntries(roles.map((role, index) => [role, index]));
    return { columns, isCertain: samples[DEFAULT_ORDER.indexOf('grade')]?.kind !== 'NUMBER' };
  }

  const numbers = samples
    .filter(({ kind }) => kind === 'NUMBER')
    .sort((left, right) => right.median - left.median);
  const [mark, profile, grade] = samples.filter(({ kind }) => kind === 'TEXT');
  return {
    columns: {
      length: numbers[0]?.index,
      quantity: numbers.slice(1).at(-1)?.index,
      mark: mark?.index,
      profile: profile?.index,
      grade: grade?.index,
    },
    isCertain: numbers.length === 1 && !mark,
  };
}
