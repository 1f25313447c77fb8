import { z, type ZodType } from 'zod';

import type { KeyValueStore } from './keyValueStore';

const SCHEMA_VERSION = 1;

export type RecordErrorCode = 'MISSING' | 'READ_FAILED' | 'DAMAGED' | 'NEWER_VERSION';

export class RecordError extends Error {
  readonly code: RecordErrorCode;

  constructor(code: RecordErrorCode, cause?: unknown) {
    super(`Record is unreadable: ${code}`, { cause });
    this.code = code;
  }
}

/** Any other error comes from the store itself. */
export function getRecordErrorCode(error: unknown): RecordErrorCode {
  return error instanceof RecordError ? error.code : 'READ_FAILED';
}

const recordSchema = z.object({ schemaVersion: z.int().positive(), data: z.unknown().optional() });

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Throws a `RecordError` unless `text` is a record of this version that satisfies `schema`. */
export function parseRecord<Data>(text: string, schema: ZodType<Data>): Data {
  try {
    const { schemaVersion, data } = recordSchema.parse(JSON.parse(text));
    if (schemaVersion === SCHEMA_VERSION) return schema.parse(data);
  } catch (error) {
    throw new RecordError('DAMAGED', error);
  }
  throw new RecordError('NEWER_VERSION');
}

export async function readRecord<Data>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<Data>,
): Promise<Data | null> {
  const text = await store.get(key);
  return text === null ? null : parseRecord(text, schema);
}
