import { parseDecimal } from '../fields';
import { createTable, formatNumberCell, MAX_COLUMN_COUNT } from '../table/createTable';
import type { TableRow, Worksheet } from '../table/types';

import { findElements, getText, type XmlElement } from './xmlElement';

function getInteger(element: XmlElement, attributeName: string): number | null {
  const text = element.attributes[attributeName] ?? '';
  return /^\d{1,7}$/.test(text) ? Number(text) : null;
}

/** Formatted text is split over nested elements. */
function getNestedText({ text, children }: XmlElement): string {
  return text + children.map(getNestedText).join('');
}

function readCell(cell: XmlElement): string {
  const [data] = findElements(cell, 'Data');
  if (!data) return '';
  const value = data.attributes.Type === 'Number' ? parseDecimal(data.text) : null;
  return value === null ? getNestedText(data) : formatNumberCell(value);
}

/** `Index` gives the position, from 1, of a cell or row that follows empty ones. */
function readCells(row: XmlElement): string[] {
  const cells: string[] = [];
  let position = 0;
  for (const cell of findElements(row, 'Cell')) {
    position = getInteger(cell, 'Index') ?? position + 1;
    if (position > MAX_COLUMN_COUNT) break;
    cells[position - 1] = readCell(cell);
    position += getInteger(cell, 'MergeAcross') ?? 0;
  }
  return Array.from(cells, (text) => text ?? '');
}

function readRows(worksheet: XmlElement): TableRow[] {
  let line = 0;
  return findElements(worksheet, 'Table/Row').map((row) => {
    line = getInteger(row, 'Index') ?? line + 1;
    return { line, cells: readCells(row) };
  });
}

/** Reads an Excel 2003 XML workbook. */
export function readSpreadsheetXml(root: XmlElement): Worksheet[] {
  return findElements(root, 'Worksheet').map((worksheet) => ({
    name: getText(worksheet, 'Name'),
    table: createTable(readRows(worksheet)),
  }));
}
