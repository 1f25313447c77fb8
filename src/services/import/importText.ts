import { isBtl, parseBtl } from './btl/parseBtl';
import { readBtlx } from './btl/readBtlx';
import { isDstv, parseDstv } from './dstv/parseDstv';
import { createFileResult } from './fileResult';
import { ImportError } from './issues';
import { isKiss, parseKiss } from './kiss/parseKiss';
import { isHtml, parseHtmlTable } from './table/parseHtmlTable';
import { parseTextTable } from './table/parseTextTable';
import { importTable, importWorksheets, isReadWithHeader } from './table/readTable';
import type { FileResult, ImportContext, PieceList } from './types';
import { parseXml } from './xml/parseXml';
import { readAdvanceSteel } from './xml/readAdvanceSteel';
import { readKerfbarXml } from './xml/readKerfbarXml';
import { readPowerFab } from './xml/readPowerFab';
import { readSpreadsheetXml } from './xml/readSpreadsheetXml';
import type { XmlElement } from './xml/xmlElement';

/** A format is recognised from this many leading characters. */
const SIGNATURE_LENGTH = 2048;

const XML_READERS = new Map<string, (root: XmlElement) => PieceList>([
  ['kerfbar', readKerfbarXml],
  ['BTLx', readBtlx],
  ['FabSuiteDataExchange', readPowerFab],
  ['modelExtract', readAdvanceSteel],
]);

export function isXml(leadingText: string): boolean {
  return /^\s*<[?!a-z]/i.test(leadingText) && !isHtml(leadingText);
}

function isBinary(leadingText: string): boolean {
  return /[\u0001-\u0008]/.test(leadingText);
}

async function importXml(
  name: string,
  text: string,
  context: ImportContext,
): Promise<FileResult[]> {
  const root = await parseXml(text, context);
  if (root.name === 'Workbook') return importWorksheets(name, readSpreadsheetXml(root), context);
  const readPieces = XML_READERS.get(root.name);
  if (readPieces) return [createFileResult(name, readPieces(root))];
  throw new ImportError({ code: root.name === 'NC-DATA' ? 'DSTV_XML' : 'UNKNOWN_FORMAT' });
}

/** Recognises a text format by its content and reads it. Throws `ImportError` when it cannot. */
export async function importText(
  name: string,
  content: string,
  context: ImportContext,
): Promise<FileResult[]> {
  // DOS programs end a text file with Ctrl+Z.
  const text = content.endsWith('\u001A') ? content.slice(0, -1) : content;
  const leadingText = text.slice(0, SIGNATURE_LENGTH);
  if (isXml(leadingText)) return importXml(name, text, context);
  if (isKiss(leadingText)) return [createFileResult(name, parseKiss(text))];
  if (isBtl(leadingText)) return [createFileResult(name, parseBtl(text))];
  if (isDstv(leadingText)) return [createFileResult(name, parseDstv(text))];
  if (isBinary(leadingText)) throw new ImportError({ code: 'UNKNOWN_FORMAT' });

  const table = isHtml(leadingText) ? parseHtmlTable(text) : parseTextTable(text);
  const result = await importTable({ name, table }, context);
  // The columns of numbers in G-code or in a damaged DSTV file are not lengths.
  if (/\.nc1?$/i.test(name) && !isReadWithHeader(result))
    throw new ImportError({ code: 'NOT_DSTV' });
  return [result];
}
