'worklet';

// Product form of the inverse: the basis inverse as a sequence of eta matrices, each an identity
// matrix with one column replaced.

export interface SparseVector {
  rows: number[];
  coefficients: number[];
}

/** The replaced column. Its other entries are at `start` to `end - 1` of the file's arrays. */
interface Eta {
  pivotRow: number;
  pivot: number;
  start: number;
  end: number;
}

export interface EtaFile {
  etas: Eta[];
  entryCount: number;
  rows: Int32Array;
  coefficients: Float64Array;
}

/** Smaller magnitudes are rounding noise. */
export const DROP_TOLERANCE = 1e-12;

export function createEtaFile(): EtaFile {
  return { etas: [], entryCount: 0, rows: new Int32Array(0), coefficients: new Float64Array(0) };
}

export function clearEtaFile(file: EtaFile): void {
  file.etas = [];
  file.entryCount = 0;
}

function reserveEntries(file: EtaFile, count: number): void {
  const length = 2 * (file.entryCount + count);
  const { rows, coefficients } = file;
  file.rows = new Int32Array(length);
  file.rows.set(rows);
  file.coefficients = new Float64Array(length);
  file.coefficients.set(coefficients);
}

/** Appends the eta whose column is `entries` with `pivot` added in `pivotRow`. */
export function appendSparseEta(
  file: EtaFile,
  pivotRow: number,
  pivot: number,
  entries: SparseVector,
): void {
  const count = entries.rows.length;
  if (count === 0 && pivot === 1) return;
  const start = file.entryCount;
  if (start + count > file.rows.length) reserveEntries(file, count);
  for (let position = 0; position < count; position++) {
    file.rows[start + position] = entries.rows[position];
    file.coefficients[start + position] = entries.coefficients[position];
  }
  file.entryCount += count;
  file.etas.push({ pivotRow, pivot, start, end: start + count });
}

export function appendDenseEta(file: EtaFile, pivotRow: number, column: Float64Array): void {
  const rowCount = column.length;
  const start = file.entryCount;
  if (start + rowCount > file.rows.length) reserveEntries(file, rowCount);
  const { rows, coefficients } = file;
  let end = start;
  for (let row = 0; row < rowCount; row++) {
    const coefficient = column[row];
    if ((coefficient > DROP_TOLERANCE || coefficient < -DROP_TOLERANCE) && row !== pivotRow) {
      rows[end] = row;
      coefficients[end++] = coefficient;
    }
  }
  file.entryCount = end;
  file.etas.push({ pivotRow, pivot: column[pivotRow], start, end });
}

/** FTRAN: replaces the column `vector` with `inverse × vector`. */
export function transformForward(file: EtaFile, vector: Float64Array): void {
  const { etas, rows, coefficients } = file;
  const etaCount = etas.length;
  for (let index = 0; index < etaCount; index++) {
    const eta = etas[index];
    const value = vector[eta.pivotRow];
    if (value === 0) continue;
    const factor = value / eta.pivot;
    vector[eta.pivotRow] = factor;
    for (let entry = eta.start, end = eta.end; entry < end; entry++) {
      vector[rows[entry]] -= factor * coefficients[entry];
    }
  }
}

/** BTRAN: replaces the row `vector` with `vector × inverse`. */
export function transformBackward(file: EtaFile, vector: Float64Array): void {
  const { etas, rows, coefficients } = file;
  for (let index = etas.length - 1; index >= 0; index--) {
    const eta = etas[index];
    let value = vector[eta.pivotRow];
    for (let entry = eta.start, end = eta.end; entry < end; entry++) {
      value -= vector[rows[entry]] * coefficients[entry];
    }
    vector[eta.pivotRow] = value / eta.pivot;
  }
}
