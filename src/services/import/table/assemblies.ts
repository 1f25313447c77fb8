import type { ImportIssue } from '../issues';

import { createTable, getCell } from './createTable';
import { readHeader } from './header';
import type { Table, TableRow } from './types';

/**
 * Replaces a report's assemblies, which are not cut, by their parts. An assembly is a row below a
 * rule that has a quantity and no length. The quantities of its parts can be totals only when the
 * assembly's divides them all; otherwise they are for one assembly, and are multiplied.
 */
export function expandAssemblies(header: TableRow, rows: TableRow[]): Table {
  const { length, quantity } = readHeader(header.cells, rows).columns;
  if (length === undefined) return createTable([header, ...rows]);

  const filledLines = new Set([header, ...rows].map(({ line }) => line));
  const getCount = (row: TableRow): number =>
    Number(/^\d{1,9}$/.exec(getCell(row, quantity))?.[0] ?? 0);
  const multiplyRow = (row: TableRow, factor: number): TableRow => ({
    ...row,
    cells: row.cells.map((cell, index) =>
      index === quantity && getCount(row) > 0 ? String(getCount(row) * factor) : cell,
    ),
  });
  const assemblyIndices = rows.flatMap((row, index) =>
    !filledLines.has(row.line - 1) && getCell(row, length) === '' && getCount(row) > 0
      ? [index]
      : [],
  );

  const partRows = rows.slice(0, assemblyIndices[0]);
  const warnings: ImportIssue[] = [];
  assemblyIndices.forEach((rowIndex, index) => {
    const assembly = rows[rowIndex];
    const count = getCount(assembly);
    const parts = rows.slice(rowIndex + 1, assemblyIndices[index + 1]);
    const isPerAssembly = parts.some((part) => getCount(part) % count !== 0);
    partRows.push(...parts.map((part) => (isPerAssembly ? multiplyRow(part, count) : part)));
    if (count === 1) return;
    const code = isPerAssembly ? 'ASSEMBLY_MULTIPLIED' : 'ASSEMBLY_NOT_MULTIPLIED';
    warnings.push({ code, line: assembly.line, value: assembly.cells.find(Boolean), count });
  });
  return { ...createTable([header, ...partRows]), warnings };
}
