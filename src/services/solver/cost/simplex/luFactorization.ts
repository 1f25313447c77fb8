'worklet';

// Sparse LU factorisation by Gaussian elimination, with Markowitz ordering (shortest column, then
// shortest row) and threshold pivoting. The factors are written as an eta file.

import { spendWork, type WorkMeter } from '../workMeter';

import {
  appendSparseEta,
  clearEtaFile,
  DROP_TOLERANCE,
  type EtaFile,
  type SparseVector,
} from './etaFile';

/** A column during elimination. Its own entries are those in rows without a pivot yet. */
interface ActiveColumn extends SparseVector {
  upper: SparseVector;
  pivotRow: number;
}

interface ActiveMatrix {
  columnsByRow: ActiveColumn[][];
  /** Scratch space: the position of each row in the column that is being updated. */
  positions: Int32Array;
}

/** The least magnitude of a pivot, relative to the largest in its column. */
const PIVOT_THRESHOLD = 0.2;
const SINGULARITY_TOLERANCE = 1e-9;
const WORK_PER_COLUMN = 30;

/** Returns the position of the pivot in `column`, or -1 when the column is dependent. */
function selectPivotPosition(matrix: ActiveMatrix, column: ActiveColumn): number {
  const { rows, coefficients } = column;
  let minSquare = SINGULARITY_TOLERANCE * SINGULARITY_TOLERANCE;
  for (let position = 0; position < rows.length; position++) {
    const threshold = coefficients[position] * PIVOT_THRESHOLD;
    if (threshold * threshold > minSquare) minSquare = threshold * threshold;
  }
  let bestPosition = -1;
  let bestLength = Infinity;
  for (let position = 0; position < rows.length; position++) {
    const rowLength = matrix.columnsByRow[rows[position]].length;
    if (rowLength < bestLength && coefficients[position] * coefficients[position] >= minSquare) {
      bestPosition = position;
      bestLength = rowLength;
    }
  }
  return bestPosition;
}

/** Removes the entry at `position` and returns its coefficient. */
function removeEntry(vector: SparseVector, position: number): number {
  const { rows, coefficients } = vector;
  const coefficient = coefficients[position];
  rows[position] = rows[rows.length - 1];
  coefficients[position] = coefficients[rows.length - 1];
  rows.pop();
  coefficients.pop();
  return coefficient;
}

/** Subtracts the multiple of `pivotColumn` that clears the pivot row in `column`. */
function eliminateEntry(
  matrix: ActiveMatrix,
  column: ActiveColumn,
  pivotColumn: ActiveColumn,
  pivot: number,
): void {
  const { positions, columnsByRow } = matrix;
  const { rows, coefficients } = column;
  const factor = removeEntry(column, rows.indexOf(pivotColumn.pivotRow)) / pivot;
  if (factor < DROP_TOLERANCE && factor > -DROP_TOLERANCE) return;
  column.upper.rows.push(pivotColumn.pivotRow);
  column.upper.coefficients.push(factor);
  if (pivotColumn.rows.length === 0) return;

  for (let position = 0; position < rows.length; position++) positions[rows[position]] = position;
  for (let index = 0; index < pivotColumn.rows.length; index++) {
    const row = pivotColumn.rows[index];
    const change = -factor * pivotColumn.coefficients[index];
    const position = positions[row];
    if (position < rows.length && rows[position] === row) {
      coefficients[position] += change;
    } else {
      rows.push(row);
      coefficients.push(change);
      columnsByRow[row].push(column);
    }
  }
}

function eliminateColumn(matrix: ActiveMatrix, column: ActiveColumn, file: EtaFile): void {
  const position = selectPivotPosition(matrix, column);
  if (position < 0) return;
  column.pivotRow = column.rows[position];
  const pivot = removeEntry(column, position);
  appendSparseEta(file, column.pivotRow, pivot, column);
  const rowColumns = matrix.columnsByRow[column.pivotRow];
  for (let index = 0; index < rowColumns.length; index++) {
    if (rowColumns[index].pivotRow < 0) eliminateEntry(matrix, rowColumns[index], column, pivot);
  }
}

function createActiveMatrix(columns: ActiveColumn[]): ActiveMatrix {
  const columnsByRow = columns.map((): ActiveColumn[] => []);
  for (let index = 0; index < columns.length; index++) {
    const { rows } = columns[index];
    for (let position = 0; position < rows.length; position++) {
      columnsByRow[rows[position]].push(columns[index]);
    }
  }
  return { columnsByRow, positions: new Int32Array(columns.length) };
}

/**
 * Replaces the contents of `file` with the inverse of the square matrix `vectors`, and returns the
 * row in which each vector pivots: -1 for one that depends on the others, or that was not reached
 * before `meter` stopped. The inverse has a unit vector in each row without a pivot.
 */
export function factorizeBasis(vectors: SparseVector[], file: EtaFile, meter: WorkMeter): number[] {
  const columns = vectors.map((vector): ActiveColumn => ({
    rows: vector.rows.slice(),
    coefficients: vector.coefficients.slice(),
    upper: { rows: [], coefficients: [] },
    pivotRow: -1,
  }));
  const matrix = createActiveMatrix(columns);
  clearEtaFile(file);

  const eliminatedColumns: ActiveColumn[] = [];
  let pendingColumns = columns;
  let maxLength = 1;
  while (pendingColumns.length > 0) {
    const longerColumns: ActiveColumn[] = [];
    let minLength = Infinity;
    for (let index = 0; index < pendingColumns.length && !meter.isStopped; index++) {
      const column = pendingColumns[index];
      if (column.rows.length <= maxLength) {
        eliminateColumn(matrix, column, file);
        eliminatedColumns.push(column);
        spendWork(meter, WORK_PER_COLUMN + column.rows.length ** 2);
      } else {
        longerColumns.push(column);
        if (column.rows.length < minLength) minLength = column.rows.length;
      }
    }
    pendingColumns = longerColumns;
    maxLength = minLength;
  }
  for (let index = eliminatedColumns.length - 1; index >= 0; index--) {
    const { pivotRow, upper } = eliminatedColumns[index];
    if (pivotRow >= 0) appendSparseEta(file, pivotRow, 1, upper);
  }
  return columns.map((column) => column.pivotRow);
}
