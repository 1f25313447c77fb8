import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { importFiles } from '@/services/import/importFiles';
import type { FileResult } from '@/services/import/types';

/** Imports a file from disk as the app would. A file that cannot be read gives a failed result. */
export function importPath(filePath: string): Promise<FileResult[]> {
  const file = {
    name: path.basename(filePath),
    sizeBytes: statSync(filePath, { throwIfNoEntry: false })?.size ?? 0,
    readBytes: async () => new Uint8Array(await readFile(filePath)),
  };
  return importFiles([file], { preferredUnit: 'mm', yieldControl: async () => {} });
}
