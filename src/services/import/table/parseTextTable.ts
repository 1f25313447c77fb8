import Papa from 'papaparse';

import { type Field, splitLines } from '../fields';
import { ImportError } from '../issues';

import { createTable, hasContent, MAX_TABLE_ROW_COUNT } from './createTable';
import { findHeaderRow, HEADER_SCORES, MAX_HEADER_ROW_COUNT } from './header';
import { findAlignedHeader, parseAlignedText } from './parseAlignedText';
import { isMessage, parseMessage } from './parseMessage';
import type { Table, TableRow } from './types';

/** The comma comes last, because it is also a decimal mark. */
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_LINE_PATTERN = /^"?sep=([^"])"?[\s;,]*$/i;
const MAX_LINE_LENGTH = 20_000;

/** Papa Parse keeps the quotes of a cell that has a space before them. */
function unquoteCell(cell: string): string {
  return /^ +".*" *$/.test(cell) ? cell.trim().slice(1, -1).replace(/""/g, '"') : cell;
}

function splitRows(text: string, delimiter: string): { rows: TableRow[]; quoteErrorLine?: number } {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  let nextLine = 1;
  const rows = data.map((cells) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: cells.map(unquoteCell) };
  });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  return { rows, quoteErrorLine: quoteError && rows[quoteError.row ?? 0].line };
}

/** Whether the header is space-aligned, or names one column of numbers whose commas are decimal. */
function hasUndelimitedHeader(lines: readonly Field[]): boolean {
  const { index, score } = findAlignedHeader(lines);
  if (index === null) return false;
  if (score >= HEADER_SCORES.withoutLength) return true;
  const [header, ...rows] = lines.slice(index).map(({ text }) => text.trim());
  return !/[\t;,]/.test(header) && rows.every((row) => /^[\d .]+(,\d+)?$/.test(row));
}

/**
 * Chooses the delimiter that reveals a header, or else the first that splits most lines. Papa
 * Parse's own guess counts cells, which title rows and decimal commas mislead.
 * Returns `null` for space-aligned text.
 */
function chooseDelimiter(leadingLines: readonly Field[]): string | null {
  const sample = leadingLines.map(({ text }) => text).join('\n');
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map(
    (delimiter) => {
      const { rows } = createTable(splitRows(sample, delimiter).rows);
      const splitRowCount = rows.filter(({ cells }) => cells.length > 1).length;
      return { delimiter, rows, splitsMostRows: splitRowCount >= rows.length / 2 };
    },
  );

  const withHeader = candidates.find(
    ({ rows }) => findHeaderRow(rows).score >= HEADER_SCORES.withoutLength,
  );
  if (withHeader) return withHeader.delimiter;

  if (hasUndelimitedHeader(leadingLines)) return null;
  return candidates.find(({ splitsMostRows }) => splitsMostRows)?.delimiter ?? null;
}

/** Counts the lines that have a digit, and stops at the first one past the limit. */
function hasTooManyRows(text: string): boolean {
  const rowCount = text.split(/\d.*/, MAX_TABLE_ROW_COUNT + 2).length - 1;
  return rowCount > MAX_TABLE_ROW_COUNT;
}

/** Reads delimited text, space-aligned text or a message. */
export function parseTextTable(text: string): Table {
  if (hasTooManyRows(text)) throw new ImportError({ code: 'TOO_MANY_ROWS' });
  const allLines = splitLines(text);
  const namedDelimiter = DELIMITER_LINE_PATTERN.exec(allLines[0].text)?.[1];
  if (namedDelimiter) allLines[0].text = '';

  const lines = allLines.filter((field) => hasContent(field.text));
  if (lines.some((field) => field.text.length > MAX_LINE_LENGTH)) {
    throw new ImportError({ code: 'UNKNOWN_FORMAT' });
  }

  const leadingLines = lines.slice(0, MAX_HEADER_ROW_COUNT);
  if (isMessage(leadingLines) && !hasUndelimitedHeader(leadingLines)) return parseMessage(lines);
  const delimiter = namedDelimiter ?? chooseDelimiter(leadingLines);
  if (delimiter === null) return parseAlignedText(lines);

  const { rows, quoteErrorLine } = splitRows(
    allLines.map((field) => field.text).join('\n'),
    delimiter,
  );
  if (quoteErrorLine) throw new ImportError({ code: 'UNCLOSED_QUOTE', line: quoteErrorLine });
  return { ...createTable(rows), isCommaSeparated: delimiter === ',' };
}
