import type { InputFile } from '@/services/device/types';
import { BYTES_PER_MB, MAX_IMPORT_FILE_COUNT } from '@/services/model/limits';
import { unzipVerified } from '@/utils/unzip';

import { ImportError } from '../issues';

/** Leaves room for the directories and the macOS metadata beside `MAX_IMPORT_FILE_COUNT` files. */
const MAX_ENTRY_COUNT = 4 * MAX_IMPORT_FILE_COUNT;

/** Each unpacking call reads the whole entry list, so small entries are unpacked together. */
const BATCH_BYTES = BYTES_PER_MB / 4;

interface Entry {
  name: string;
  sizeBytes: number;
}

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;
}

function listEntries(bytes: Uint8Array): Entry[] {
  const entries: Entry[] = [];
  try {
    unzipVerified(bytes, ({ name, size, originalSize }) => {
      if (entries.length >= MAX_ENTRY_COUNT) throw new ImportError({ code: 'TOO_MANY_FILES' });
      entries.push({ name, sizeBytes: Math.max(size, originalSize) });
      return false;
    });
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError({ code: 'DAMAGED_ARCHIVE' });
  }
  return entries.filter(({ name }) => !/[/\\]$/.test(name));
}

/** Returns the name of the first entry, and of those after it that fit in one batch. */
function getBatchNames(entries: readonly Entry[]): string[] {
  let totalBytes = 0;
  const endIndex = entries.findIndex(({ sizeBytes }) => (totalBytes += sizeBytes) > BATCH_BYTES);
  const batch = endIndex < 0 ? entries : entries.slice(0, Math.max(1, endIndex));
  return batch.map(({ name }) => name);
}

/** Returns the intact entries among `names`. A batch that fails is halved to isolate the damage. */
function unpackBatch(bytes: Uint8Array, names: string[]): [string, Uint8Array][] {
  const nameSet = new Set(names);
  try {
    return Object.entries(unzipVerified(bytes, ({ name }) => nameSet.has(name)));
  } catch {
    if (names.length === 1) return [];
    const middleIndex = Math.floor(names.length / 2);
    const halves = [names.slice(0, middleIndex), names.slice(middleIndex)];
    return halves.flatMap((half) => unpackBatch(bytes, half));
  }
}

/** Lists a ZIP archive's files by path. Nothing is unpacked until a file is read. */
export function listArchiveFiles(bytes: Uint8Array): InputFile[] {
  const entries = listEntries(bytes);
  let batchNames: string[] = [];
  let contentByName = new Map<string, Uint8Array>();

  return entries.map((entry, index) => ({
    ...entry,
    readBytes: async () => {
      if (!batchNames.includes(entry.name)) {
        batchNames = getBatchNames(entries.slice(index));
        contentByName = new Map(unpackBatch(bytes, batchNames));
      }
      const content = contentByName.get(entry.name);
      if (!content) throw new ImportError({ code: 'DAMAGED_ARCHIVE' });
      return content;
    },
  }));
}
