import { strToU8 } from 'fflate';

import { importFiles } from '@/services/import/importFiles';
import type { FileResult, ImportContext } from '@/services/import/types';

export const IMPORT_CONTEXT: ImportContext = { preferredUnit: 'mm', yieldControl: async () => {} };

/** Imports files given by name. An array of numbers holds a file's bytes. */
export function importContents(
  contentByName: Record<string, string | ArrayLike<number>>,
  context = IMPORT_CONTEXT,
): Promise<FileResult[]> {
  const files = Object.entries(contentByName).map(([name, content]) => {
    const bytes = typeof content === 'string' ? strToU8(content) : new Uint8Array(content);
    return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  });
  return importFiles(files, context);
}

/** Imports one file whose name has no extension, so that only its content tells the format. */
export async function importContent(
  content: string | Uint8Array,
  context = IMPORT_CONTEXT,
): Promise<FileResult> {
  const [result] = await importContents({ file: content }, context);
  return result;
}

/** The entry point for `runOnHermes`. */
export const run = importContents;
