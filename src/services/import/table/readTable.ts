import { groupBy } from '@/utils/collections';

import { createFailedResult, createFileResult } from '../fileResult';
import { ImportError } from '../issues';
import { createPieceCollector, mergeEqualPieces, type PieceFields } from '../pieceCollector';
import type { FileResult, ImportContext, PieceList } from '../types';

import { hasNumberCell } from './createTable';
import { getDataRows, getTitleRows } from './dataRows';
import { detectLayout } from './detectLayout';
import { createGroupTracker, parseHeading, readHeading } from './groupMaterial';
import { HEADER_SCORES, MAX_HEADER_ROW_COUNT, readHeader, scoreHeader } from './header';
import { joinHeaderRows } from './joinHeaderRows';
import { hasPlanColumns } from './planColumns';
import { readRow } from './readRow';
import { getAngleWarnings, getProfileWarnings } from './tableWarnings';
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
function isFurtherHeader(row: TableRow): boolean {
  return !hasNumberCell(row) && scoreHeader(row.cells) === HEADER_SCORES.complete;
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
  const groups = createGroupTracker(rows, layout);
  groups.setHeading(getTitleRows(table, layout).map(readHeading).filter(Boolean).at(-1) ?? null);
  let rowLayout = layout;

  function readPieceRow(row: TableRow): PieceFields {
    const { line, cells } = row;
    if (cells.slice(cellCount).some(Boolean))
      throw new ImportError({ code: 'TOO_MANY_FIELDS', line });
    const fields = readRow(row, rowLayout);
    if (isTotal(fields)) throw new ImportError({ code: 'TOTAL_ROW', line });
    return hasPlanColumns(layout.columns) ? fields : groups.completeFields(fields);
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
      const heading = readHeading(row);
      const isPiece = !heading && collector.addRow(row.line, () => readPieceRow(row));
      // An unreadable row can be the start of another group, so it ends the current one.
      if (!isPiece) groups.setHeading(heading);
    }
  }
  const { pieces, warnings } = collector.getPieceList();
  return {
    pieces: hasPlanColumns(layout.columns) ? mergeEqualPieces(pieces) : pieces,
    warnings: [
      ...warnings,
      ...table.warnings,
      ...getAngleWarnings(table, layout),
      ...groups.getWarnings(),
      ...getProfileWarnings(pieces),
    ],
  };
}

/** Reads a table with a layout that was detected, or that the user chose. */
export async function readTable(
  { name, table }: Worksheet,
  layout: TableLayout,
  context: ImportContext,
): Promise<FileResult> {
  const pieceList = await readRows(table, layout, context);
  return { ...createFileResult(name, pieceList), tableSource: { table, layout } };
}

/** Detects a table's layout, and reads the table unless the user has to confirm that layout. */
export async function importTable(
  worksheet: Worksheet,
  context: ImportContext,
): Promise<FileResult> {
  const { name } = worksheet;
  const table = { ...worksheet.table, rows: joinHeaderRows(worksheet.table.rows) };
  if (table.rows.length === 0) return createFailedResult(name, { code: 'EMPTY_FILE' });
  await context.yieldControl();

  const { layout, error, warnings } = detectLayout(table, context.preferredUnit);
  if (error?.code === 'UNKNOWN_FORMAT') return createFailedResult(name, error);
  if (error) return { ...createFailedResult(name, error), tableSource: { table, layout } };
  const result = await readTable({ name, table }, layout, context);
  return { ...result, warnings: [...result.warnings, ...warnings] };
}

/** A sheet that is named after a section gets that name as its first heading. */
function addNameHeading({ name, table }: Worksheet): Table {
  return parseHeading(name)
    ? { ...table, rows: [{ line: 0, cells: [name] }, ...table.rows] }
    : table;
}

export function isReadWithHeader({ error, tableSource }: FileResult): boolean {
  return !error && tableSource?.layout.headerIndex !== null;
}

/** Beside a sheet with a header, one without is as likely to hold prices as lengths. */
function confirmHeaderlessSheets(results: FileResult[]): FileResult[] {
  if (!results.some(isReadWithHeader)) return results;
  return results.map((result) =>
    result.error || isReadWithHeader(result)
      ? result
      : { ...result, pieces: [], warnings: [], error: { code: 'AMBIGUOUS_COLUMNS' } },
  );
}

/** Gives a result for each worksheet. Sheets without a table are left out when another has one. */
export async function importWorksheets(
  fileName: string,
  worksheets: readonly Worksheet[],
  context: ImportContext,
): Promise<FileResult[]> {
  const filledSheets = worksheets.filter(({ table }) => table.rows.length > 0);
  const results: FileResult[] = [];
  for (const sheet of filledSheets) {
    const resultName = filledSheets.length > 1 ? `${fileName} › ${sheet.name}` : fileName;
    results.push(await importTable({ name: resultName, table: addNameHeading(sheet) }, context));
  }
  const tableResults = results.filter(({ tableSource }) => tableSource !== null);
  if (tableResults.length > 0) return confirmHeaderlessSheets(tableResults);
  return [createFailedResult(fileName, results[0]?.error ?? { code: 'EMPTY_FILE' })];
}
