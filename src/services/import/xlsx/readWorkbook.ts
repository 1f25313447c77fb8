import { unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import { ImportError } from '../issues';
import { createTable, formatNumberCell } from '../table/createTable';
import type { Worksheet } from '../table/types';

const ISO_DATE_LENGTH = 10;

function formatCell(value: unknown): string {
  if (typeof value === 'number') return formatNumberCell(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, ISO_DATE_LENGTH) ?? '';
  return String(value ?? '');
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    // The library inflates large entries in a Worker, which Hermes lacks. Stored ones need none.
    const entries = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
    return await readXlsxFile(zipSync(entries, { level: 0 }));
  } catch {
    throw new ImportError({ code: 'DAMAGED_WORKBOOK' });
  }
}

/** Reads an XLSX workbook whose unpacked size has been checked. */
export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  return (await readSheets(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    table: createTable(data.map((row, index) => ({ line: index + 1, cells: row.map(formatCell) }))),
  }));
}
