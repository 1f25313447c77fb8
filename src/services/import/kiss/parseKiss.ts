import { sumBy } from '@/utils/collections';
import { KG_PER_LB } from '@/utils/units';

import {
  computeWeightPerMetre,
  parseDecimal,
  readLength,
  readQuantity,
  splitLines,
} from '../fields';
import { createCountWarnings, ImportError } from '../issues';
import { collectPieces, mergeEqualPieces, type PieceFields } from '../pieceCollector';
import type { PieceList } from '../types';

import { getDesignation, isFastener, type TypedSize } from './materialTypes';

/** Field indices of a `D` record. */
const DETAIL = { mark: 4, quantity: 5, type: 6, size: 7, grade: 8, length: 9, weight: 14 };
const METRIC_FLAG_INDEX = 6;
const MACHINING_OPERATION_PATTERN = /^(holes|copes|camber|burn)$/i;

interface KissRecord {
  line: number;
  type: string;
  fields: string[];
}

export function isKiss(leadingText: string): boolean {
  return /^\s*"?KISS"?[ \t]*[,;\t]/i.test(leadingText);
}

/** KISS has no quoting, but a spreadsheet that saves the file quotes fields with an inch sign. */
function unquoteField(field: string): string {
  const text = field.trim();
  return /^".*"$/.test(text) ? text.slice(1, -1).replace(/""/g, '"') : text;
}

function splitRecords(text: string): KissRecord[] {
  // A spreadsheet saves the file with its own separator.
  const separator = /[,;\t]/.exec(text.trimStart())?.[0] ?? ',';
  return splitLines(text).map(({ text: lineText, line }) => {
    const fields = lineText.split(separator).map(unquoteField);
    return { line, type: fields[0].toUpperCase(), fields };
  });
}

function getTypedSize({ fields }: KissRecord): TypedSize {
  return { type: fields[DETAIL.type] ?? '', size: fields[DETAIL.size] ?? '' };
}

function checkFieldCount({ fields, line }: KissRecord, minFieldCount: number): void {
  if (fields.length < minFieldCount) throw new ImportError({ code: 'TOO_FEW_FIELDS', line });
  const lengthAndFinish = fields.slice(DETAIL.length, DETAIL.length + 2).join(',');
  const hasDecimalComma = /^\d+,\d+(\.\d+)?$/.test(lengthAndFinish);
  if (hasDecimalComma) throw new ImportError({ code: 'TOO_MANY_FIELDS', line });
}

function readDetail(record: KissRecord, kgPerWeightUnit: number): PieceFields {
  const { fields, line } = record;
  const lengthMm = readLength({ text: fields[DETAIL.length].replace(/,(?=\d{1,2}$)/, '.'), line });
  const weightKg = (parseDecimal(fields[DETAIL.weight] ?? '') ?? 0) * kgPerWeightUnit;
  return {
    mark: fields[DETAIL.mark],
    profile: getDesignation(getTypedSize(record)),
    grade: fields[DETAIL.grade],
    lengthMm,
    quantity: readQuantity({ text: fields[DETAIL.quantity], line }),
    weightPerMetreKg: computeWeightPerMetre(weightKg, lengthMm),
  };
}

/** `L` records count a part's holes and copes, but give no position to draw them at. */
function countOperations(records: readonly KissRecord[]): number {
  return sumBy(
    records.filter(
      ({ type, fields }) => type === 'L' && MACHINING_OPERATION_PATTERN.test(fields[1]),
    ),
    ({ fields }) => Math.round(parseDecimal(fields[2] ?? '') ?? 1),
  );
}

export function parseKiss(text: string): PieceList {
  const records = splitRecords(text);
  const metricFlag = records.find(({ type }) => type === 'H')?.fields[METRIC_FLAG_INDEX];
  const details = records.filter(({ type }) => type === 'D');
  const parts = details.filter(
    (record) => !isFastener(getTypedSize(record), record.fields[DETAIL.mark]),
  );
  // Where other records go on after the length, one that ends with it has been cut off.
  const hasFinishField = details.some(({ fields }) => fields.length > DETAIL.length + 1);

  const { pieces, warnings } = collectPieces(parts, (record) => {
    const canBeCutOff = hasFinishField && record === records.at(-1);
    checkFieldCount(record, DETAIL.length + (canBeCutOff ? 2 : 1));
    return readDetail(record, metricFlag?.toUpperCase() === 'T' ? 1 : KG_PER_LB);
  });
  return {
    pieces: mergeEqualPieces(pieces),
    warnings: [
      ...warnings,
      ...createCountWarnings('FASTENERS_SKIPPED', details.length - parts.length),
      ...createCountWarnings('MACHINING_NOT_KEPT', countOperations(records)),
    ],
  };
}
