import { strFromU8, strToU8 } from 'fflate';

import type { InputFile } from '@/services/device/types';
import { MAX_FILE_BYTES, MAX_IMPORT_FILE_COUNT, MAX_UNPACKED_BYTES } from '@/services/model/limits';
import { isKerfbarFile } from '@/services/storage/kerfbarFile';
import { sumBy } from '@/utils/collections';

import { decodeText } from './decodeText';
import { createFailedResult } from './fileResult';
import { importText, isXml } from './importText';
import { ImportError } from './issues';
import { importWorksheets } from './table/readTable';
import type { FileResult, ImportContext } from './types';
import { readWorkbook } from './xlsx/readWorkbook';
import { isZip, listArchiveFiles } from './zip/archive';

const MAX_ARCHIVE_DEPTH = 3;
const XML_SIGNATURE_BYTES = 256;
const LEGACY_EXCEL_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** Entries that identify XLSB, OpenDocument and Numbers files. */
const OTHER_WORKBOOK_ENTRIES = ['xl/workbook.bin', 'META-INF/manifest.xml', 'Index/Document.iwa'];

/** What operating systems and Office leave beside the user's files. */
const SYSTEM_FILE_PATTERN =
  /(^|[/\\])(__MACOSX[/\\]|\._|~\$|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

/** Drawings and models travel with piece lists, and are too large to read only to be refused. */
const DRAWING_FILE_PATTERN = /\.(pdf|dwg|dxf|dgn|ifc|ste?p|ige?s|png|jpe?g|tiff?|bmp)$/i;

export interface ImportProgress {
  completedCount: number;
  /** Grows when an archive is opened. */
  fileCount: number;
  fileName: string;
}

interface ImportRun extends ImportContext {
  counts: Omit<ImportProgress, 'fileName'>;
  reportProgress: (progress: ImportProgress) => void;
}

/** The archives around a file. `budget` is shared by everything inside the outermost one. */
interface Nesting {
  depth: number;
  budget: { remainingBytes: number };
}

/** Wraps text, such as pasted rows, as a file. */
export function createTextFile(name: string, text: string): InputFile {
  const bytes = strToU8(text);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

function isUserFile({ name }: InputFile): boolean {
  return !SYSTEM_FILE_PATTERN.test(name);
}

async function readBytes(file: InputFile): Promise<Uint8Array> {
  if (DRAWING_FILE_PATTERN.test(file.name)) throw new ImportError({ code: 'DRAWING_FILE' });
  if (file.sizeBytes > MAX_FILE_BYTES) throw new ImportError({ code: 'FILE_TOO_LARGE' });
  const bytes = await file.readBytes().catch((error: unknown) => {
    throw error instanceof ImportError ? error : new ImportError({ code: 'READ_FAILED' });
  });
  // A content provider can report no size.
  if (bytes.length > MAX_FILE_BYTES) throw new ImportError({ code: 'FILE_TOO_LARGE' });
  if (bytes.length === 0) throw new ImportError({ code: 'EMPTY_FILE' });
  return bytes;
}

async function importArchive(
  name: string,
  bytes: Uint8Array,
  run: ImportRun,
  { depth, budget }: Nesting,
): Promise<FileResult[]> {
  const files = listArchiveFiles(bytes).filter(isUserFile);
  const hasEntry = (path: string): boolean => files.some((file) => file.name === path);
  if (isKerfbarFile(bytes)) throw new ImportError({ code: 'PROJECT_FILE' });
  if (OTHER_WORKBOOK_ENTRIES.some(hasEntry)) {
    throw new ImportError({ code: 'UNSUPPORTED_WORKBOOK' });
  }

  const unpackedBytes = sumBy(files, ({ sizeBytes }) => sizeBytes);
  if (unpackedBytes > budget.remainingBytes) throw new ImportError({ code: 'ARCHIVE_TOO_LARGE' });
  budget.remainingBytes -= unpackedBytes;
  if (hasEntry('xl/workbook.xml')) return importWorksheets(name, await readWorkbook(bytes), run);

  if (hasEntry('[Content_Types].xml')) throw new ImportError({ code: 'UNKNOWN_FORMAT' });
  if (files.length === 0) throw new ImportError({ code: 'EMPTY_FILE' });
  if (depth >= MAX_ARCHIVE_DEPTH) throw new ImportError({ code: 'NESTED_ARCHIVE' });
  const fileCount = run.counts.fileCount + files.length - 1;
  if (fileCount > MAX_IMPORT_FILE_COUNT) throw new ImportError({ code: 'TOO_MANY_FILES' });

  // The archive's files are counted in its place.
  run.counts.fileCount = fileCount;
  const results = await importEach(files, run, { depth: depth + 1, budget });
  run.counts.completedCount -= 1;
  return results;
}

async function importFile(
  file: InputFile,
  run: ImportRun,
  nesting?: Nesting,
): Promise<FileResult[]> {
  const bytes = await readBytes(file);
  if (isZip(bytes)) {
    const outermost = { depth: 0, budget: { remainingBytes: MAX_UNPACKED_BYTES } };
    return importArchive(file.name, bytes, run, nesting ?? outermost);
  }
  if (LEGACY_EXCEL_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new ImportError({ code: 'UNSUPPORTED_WORKBOOK' });
  }
  const isXmlFile = isXml(strFromU8(bytes.subarray(0, XML_SIGNATURE_BYTES)));
  const text = isXmlFile ? strFromU8(bytes) : decodeText(bytes);
  await run.yieldControl();
  return importText(file.name, text, run);
}

async function importEach(
  files: readonly InputFile[],
  run: ImportRun,
  nesting?: Nesting,
): Promise<FileResult[]> {
  const results: FileResult[] = [];
  for (const file of files) {
    const name = file.name.replace(/^.*[/\\]/, '');
    run.reportProgress({ ...run.counts, fileName: name });
    await run.yieldControl();
    try {
      results.push(...(await importFile({ ...file, name }, run, nesting)));
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      results.push(createFailedResult(name, error.issue));
    }
    run.counts.completedCount += 1;
  }
  return results;
}

/**
 * Reads files of any supported format, in order. An archive gives a result for each file in it,
 * and a workbook one for each sheet. A file that fails gives a result with its error.
 * Throws `ImportError` only when there are more than `MAX_IMPORT_FILE_COUNT` files.
 */
export async function importFiles(
  allFiles: readonly InputFile[],
  context: ImportContext,
  reportProgress: (progress: ImportProgress) => void = () => {},
): Promise<FileResult[]> {
  if (allFiles.length > MAX_IMPORT_FILE_COUNT) throw new ImportError({ code: 'TOO_MANY_FILES' });
  const files = allFiles.filter(isUserFile);
  const counts = { completedCount: 0, fileCount: files.length };
  return importEach(files, { ...context, counts, reportProgress });
}
