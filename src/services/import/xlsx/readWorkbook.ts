import { zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import { unzipVerified } from '@/utils/unzip';

import { ImportError } from '../issues';
import { createTable, formatNumberCell } from '../table/createTable';
import type { TableRow, Worksheet } from '../table/types';

const ISO_DATE_LENGTH = 10;

function formatCell(value: unknown): string {
  if (typeof value === 'number') return formatNumberCell(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, ISO_DATE_LENGTH) ?? '';
  return String(value ?? '');
}

function listFilledRows(data: Sheet['data']): TableRow[] {
  return data.flatMap((row, index) =>
    row.some((value) => value !== null) ? { line: index + 1, cells: row.map(formatCell) } : [],
  );
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    // The library inflates large entries in a Worker, which Hermes lacks. Stored ones need none.
    const entries = unzipVerified(bytes, ({ name }) => /\.(xml|rels)$/.test(name));
    return await readXlsxFile(zipSync(entries, { level: 0 }));
  } catch {
    throw new ImportError({ code: 'DAMAGED_WORKBOOK' });
  }
}

/** Reads an XLSX workbook whose unpacked size has been checked. */
export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  return (await readSheets(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    table: createTable(listFilledRows(data)),
  }));
}
