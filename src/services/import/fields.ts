import { MAX_LENGTH_MM } from '@/services/model/limits';
import { quantitySchema } from '@/services/model/values';
import { formatInches } from '@/utils/formatInches';
import { convertToMm, type LengthUnit, MM_PER_UNIT } from '@/utils/units';

import { ImportError } from './issues';

/** A value as the file has it, and its line number. */
export interface Field {
  text: string;
  line: number;
}

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const THICKNESS_ONLY_PATTERN = /^\D*\d[\d.,/ -]*"?$/;

/** Accepts every line end, including the CR CR LF of a file that was converted twice. */
export function splitLines(text: string): Field[] {
  return text.split(/\r{0,2}\n|\r/).map((lineText, index) => ({ text: lineText, line: index + 1 }));
}

/** Parses a number as programs write it: a decimal point and no thousands separator. */
export function parseDecimal(text: string): number | null {
  const value = Number(text);
  return DECIMAL_PATTERN.test(text.trim()) && Number.isFinite(value) ? value : null;
}

/** Returns `null` for an empty field. */
export function readNumber({ text, line }: Field): number | null {
  const value = parseDecimal(text);
  if (value !== null || text.trim() === '') return value;
  throw new ImportError({ code: 'INVALID_NUMBER', line, value: text.trim() });
}

/** Returns `lengthMm`, the value parsed from `field`, when a piece can have it. */
export function requireLength(lengthMm: number | null, field: Field): number {
  const { line } = field;
  const value = field.text.trim();
  if (value === '') throw new ImportError({ code: 'MISSING_LENGTH', line });
  if (lengthMm === null || lengthMm <= 0)
    throw new ImportError({ code: 'INVALID_LENGTH', line, value });
  if (lengthMm > MAX_LENGTH_MM) throw new ImportError({ code: 'LENGTH_TOO_LARGE', line, value });
  return lengthMm;
}

/** Returns `quantity`, the value parsed from `field`, when it is valid; `null` when it is absent. */
export function requireQuantity(quantity: number | null, { text, line }: Field): number | null {
  if (text.trim() === '') return null;
  if (quantitySchema.safeParse(quantity).success) return quantity;
  throw new ImportError({ code: 'INVALID_QUANTITY', line, value: text.trim() });
}

export function readLength(field: Field, unit: LengthUnit = 'mm'): number {
  const value = parseDecimal(field.text);
  return requireLength(value === null ? null : convertToMm(value, unit), field);
}

/** Reads a quantity for each of `assemblyCount` assemblies, and returns their total. */
export function readQuantity(field: Field, assemblyCount = 1): number | null {
  const quantity = requireQuantity(parseDecimal(field.text), field);
  if (quantity === null) return assemblyCount > 1 ? assemblyCount : null;
  const total = quantity * assemblyCount;
  return requireQuantity(total, { text: String(total), line: field.line });
}

/** Rounds a computed angle or coordinate to three decimals, and turns −0 into 0. */
export function roundMeasurement(value: number): number {
  return Math.round(value * 1000) / 1000 + 0;
}

/** Returns `null` for a weight that is unknown, which files write as 0. */
export function computeWeightPerMetre(weightKg: number, lengthMm: number): number | null {
  const weightPerMetreKg = roundMeasurement((weightKg * MM_PER_UNIT.m) / lengthMm);
  return weightPerMetreKg > 0 ? weightPerMetreKg : null;
}

/** Adds the width to a flat's designation that gives only the thickness: `PL10` to `PL10X110`. */
export function addFlatWidth(designation: string, widthMm: number | null): string {
  if (!widthMm || !THICKNESS_ONLY_PATTERN.test(designation)) return designation;
  const isImperial = /[/"]/.test(designation);
  return `${designation}X${isImperial ? formatInches(widthMm) : Number(widthMm.toFixed(1))}`;
}
