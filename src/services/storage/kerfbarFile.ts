// A .kerfbar file is a ZIP archive with one record: one project, or a backup of everything.
import { strFromU8, strToU8, zipSync } from 'fflate';
import { z } from 'zod';

import { appSettingsSchema } from '@/services/model/appSettings';
import { inventorySchema } from '@/services/model/inventory';
import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from '@/services/model/limits';
import { type Project, projectSchema } from '@/services/model/project';
import { unzipVerified } from '@/utils/unzip';

import { parseRecord, RecordError, serializeRecord } from './record';
import { validPlansSchema } from './validPlans';

export const KERFBAR_EXTENSION = 'kerfbar';

/** Android would append another extension to the name of a file with a known type. */
export const KERFBAR_MIME_TYPE = 'application/octet-stream';

const ENTRY_NAME = 'kerfbar.json';

/** Where a ZIP archive has the name of its first entry. */
const ENTRY_NAME_OFFSET = 30;

const kerfbarFileSchema = z.object({
  projects: z.array(projectSchema.extend({ plans: validPlansSchema })),
  inventory: inventorySchema.nullable(),
  settings: appSettingsSchema.nullable(),
});

/** `inventory` and `settings` are `null` in the file of one project. */
export type KerfbarFile = z.infer<typeof kerfbarFileSchema>;

/** Throws a `RangeError` rather than write a file that is too large to be opened again. */
export function serializeKerfbarFile(file: KerfbarFile): Uint8Array {
  const record = strToU8(serializeRecord(file));
  const archive = zipSync({ [ENTRY_NAME]: record }, { level: 1 });
  if (record.length > MAX_UNPACKED_BYTES || archive.length > MAX_FILE_BYTES) {
    throw new RangeError(`A record of ${record.length} bytes exceeds the file size limits`);
  }
  return archive;
}

export function serializeProjectFile(project: Project): Uint8Array {
  return serializeKerfbarFile({ projects: [project], inventory: null, settings: null });
}

/** Recognises a file by its start, because one sent by another app may have lost its name. */
export function isKerfbarFile(bytes: Uint8Array): boolean {
  const nameBytes = bytes.subarray(ENTRY_NAME_OFFSET, ENTRY_NAME_OFFSET + ENTRY_NAME.length);
  return String.fromCharCode(...nameBytes) === ENTRY_NAME;
}

function unpackRecord(bytes: Uint8Array): string {
  try {
    const entries = unzipVerified(
      bytes,
      ({ name, originalSize }) => name === ENTRY_NAME && originalSize <= MAX_UNPACKED_BYTES,
    );
    return strFromU8(entries[ENTRY_NAME]);
  } catch (error) {
    throw new RecordError('DAMAGED', error);
  }
}

/** Throws a `RecordError` when the file is damaged or comes from a newer version. */
export function parseKerfbarFile(bytes: Uint8Array): KerfbarFile {
  return parseRecord(unpackRecord(bytes), kerfbarFileSchema);
}
