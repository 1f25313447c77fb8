import type { NewPiece } from '@/services/model/piece';
import { groupBy } from '@/utils/collections';

import { createFailedResult, createFileResult } from '../fileResult';
import { createCountWarnings, ImportError, type ImportIssue } from '../issues';
import { createPieceCollector, type PieceFields } from '../pieceCollector';
import type { FileResult, ImportContext, PieceList } from '../types';
import { getDataRows } from './dataRows';
import { detectLayout } from './detectLayout';
import { HEADER_SCORES, MAX_HEADER_ROW_COUNT, readHeader, scoreHeader } from './header';
import { readRow } from './readRow';
import { createTotalDetector } from './totalDetector';
import type { Table, TableLayout, TableRow, Worksheet } from './types';

const ROWS_PER_STEP = 100;

/** Returns the header's cell count, or without a header the most frequent one. */
function getExpectedCellCount({ rows }: Table, { headerIndex }: TableLayout): number {
  if (headerIndex !== null) return rows[headerIndex].cells.length;
  const groups = [...groupBy(rows, ({ cells }) => cells.length)];
  groups.sort(
    ([leftCount, left], [rightCount, right]) =>
      right.length - left.length || leftCount - rightCount,
  );
  return groups.find(([cellCount]) => cellCount > 1)?.[0] ?? 1;
}

/** Whether the row is the header of a further list below the first. */
function isFurtherHeader({ cells }: TableRow): boolean {
  return !cells.some((cell) => /^\d/.test(cell)) && scoreHeader(cells) === HEADER_SCORES.complete;
}

async function readRows(
  table: Table,
  layout: TableLayout,
  context: ImportContext,
): Promise<PieceList> {
  const rows = getDataRows(table, layout);
  const cellCount = table.isCommaSeparated ? getExpectedCellCount(table, layout) : Infinity;
  const headerText =
    layout.headerIndex === null ? null : table.rows[layout.headerIndex].cells.join();
  const collector = createPieceCollector();
  const isTotal = createTotalDetector();
  let rowLayout = layout;

  function readPieceRow(row: TableRow): PieceFields {
    const { line, cells } = row;
    if (cells.slice(cellCount).some(Boolean))
      throw new ImportError({ code: 'TOO_MANY_FIELDS', line });
    const fields = readRow(row, rowLayout);
    if (isTotal(fields)) throw new ImportError({ code: 'UNLABELLED_TOTAL', line });
    return fields;
  }

  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0) await context.yieldControl();
    if (row.cells.join() === headerText) {
      rowLayout = layout;
    } else if (isFurtherHeader(row)) {
      const { columns, unit } = readHeader(
        row.cells,
        rows.slice(index + 1, index + MAX_HEADER_ROW_COUNT),
      );
      rowLayout = { ...layout, columns, unit: unit ?? layout.unit };
    } else {
      collector.addRow(row.line, () => readPieceRow(row));
    }
  }
  return collector.getPieceList();
}

/** A profile written once for a group of rows, as in merged cells, leaves the others without. */
function getProfileWarnings(pieces: readonly NewPiece[]): ImportIssue[] {
  const missingCount = pieces.filter(({ profile }) => profile === '').length;
  return missingCount < pieces.length ? createCountWarnings('MISSING_PROFILE', missingCount) : [];
}

/** Reads a table with a layout that was detected, or that the user chose. */
export async function readTable(
  { name, table }: Worksheet,
  layout: TableLayout,
  context: ImportContext,
): Promise<FileResult> {
  const { pieces, warnings } = await readRows(table, layout, context);
  const allWarnings = [...warnings, ...table.warnings, ...getProfileWarnings(pieces)];
  return {
    ...createFileResult(name, { pieces, warnings: allWarnings }),
    tableSource: { table, layout },
  };
}

/** Detects a table's layout, and reads the table unless the user has to confirm that layout. */
export async function importTable(
  worksheet: Worksheet,
  context: ImportContext,
): Promise<FileResult> {
  const { name, table } = worksheet;
  if (table.rows.length === 0) return createFailedResult(name, { code: 'EMPTY_FILE' });
  await context.yieldControl();

  const { layout, error, warnings } = detectLayout(table, context.preferredUnit);
  if (error?.code === 'UNKNOWN_FORMAT') return createFailedResult(name, error);
  if (error) return { ...createFailedResult(name, error), tableSource: { table, layout } };
  const result = await readTable(worksheet, layout, context);
  return { ...result, warnings: [...result.warnings, ...warnings] };
}

/** Gives a result for each worksheet. Sheets without a table are left out when another has one. */
export async function importWorksheets(
  fileName: string,
  worksheets: readonly Worksheet[],
  context: ImportContext,
): Promise<FileResult[]> {
  const filledSheets = worksheets.filter(({ table }) => table.rows.length > 0);
  const results: FileResult[] = [];
  for (const { name, table } of filledSheets) {
    const resultName = filledSheets.length > 1 ? `${fileName} › ${name}` : fileName;
    results.push(await importTable({ name: resultName, table }, context));
  }
  const tableResults = results.filter(({ tableSource }) => tableSource !== null);
  if (tableResults.length > 0) return tableResults;
  return [createFailedResult(fileName, results[0]?.error ?? { code: 'EMPTY_FILE' })];
}
