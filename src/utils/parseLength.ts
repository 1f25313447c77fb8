import Decimal from 'decimal.js';

import { type DecimalMark, parseNumber, type ParseResult } from './parseNumber';
import { convertToMm, type LengthUnit } from './units';

const INVALID: ParseResult = { value: null, error: 'INVALID' };
export const INCHES_PER_FOOT = 12;

const METRIC_PATTERN = /^(.*\d) ?(mm|cm|m)$/;
const FEET_PATTERN = /^(\d+(?:[.,]\d+)?) ?' ?(?:- ?(?=\d))?([^"]*)"?$/;
const INCHES_PATTERN = /^(.+)"$/;
const FRACTION_PATTERN = /^(?:(\d+)(?: | ?- ?))?(\d+)\/([1-9]\d*)$/;

/** Rewrites the spellings of feet, inches and fractions that keyboards and spreadsheets produce. */
function normalizeSymbols(text: string): string {
  return text
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`)
    .replace(/[’‘′]|feet|foot|ft\.?/g, "'")
    .replace(/[”“″]|''|inches|inch|in\.?/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Tells whether `text` names its own unit, which `parseLength` prefers to `defaultUnit`. */
export function hasLengthUnit(text: string): boolean {
  const normalizedText = normalizeSymbols(text);
  return METRIC_PATTERN.test(normalizedText) || /['"]/.test(normalizedText);
}

function parseInches(text: string, preferredMark?: DecimalMark): ParseResult {
  const fraction = FRACTION_PATTERN.exec(text.trim());
  // Three decimals after a point, as in 3.125, are the usual way to write inches.
  if (!fraction) return parseNumber(text, preferredMark ?? (text.includes('.') ? '.' : undefined));

  const [whole, numerator, denominator] = fraction.slice(1).map((part) => Number(part ?? 0));
  // An improper fraction is a missing space: 35/8 for 3 5/8.
  if (numerator >= denominator) return INVALID;
  return { value: whole + numerator / denominator, error: null };
}

function convertResult(result: ParseResult, unit: LengthUnit): ParseResult {
  if (result.error) return result;
  const value = convertToMm(result.value, unit);
  return Number.isFinite(value) ? { value, error: null } : INVALID;
}

function parseFeetAndInches(feetText: string, inchesText: string): ParseResult {
  const inches = parseInches(inchesText.replace(',', '.').trim() || '0');
  if (inches.error || inches.value < 0) return INVALID;
  const feet = new Decimal(feetText.replace(',', '.'));
  const totalInches = feet.times(INCHES_PER_FOOT).plus(inches.value).toNumber();
  return convertResult({ value: totalInches, error: null }, 'in');
}

/**
 * Parses a length such as `1250,5`, `1.2 m`, `3 5/8"` or `12'-6"` to millimetres.
 * `defaultUnit` applies when the text names no unit.
 */
export function parseLength(
  text: string,
  defaultUnit: LengthUnit,
  preferredMark?: DecimalMark,
): ParseResult {
  const normalizedText = normalizeSymbols(text);

  const metric = METRIC_PATTERN.exec(normalizedText);
  if (metric) return convertResult(parseNumber(metric[1], preferredMark), metric[2] as LengthUnit);

  const feet = FEET_PATTERN.exec(normalizedText);
  if (feet) return parseFeetAndInches(feet[1], feet[2]);

  const inches = INCHES_PATTERN.exec(normalizedText);
  if (inches || defaultUnit === 'in') {
    return convertResult(parseInches(inches?.[1] ?? normalizedText, preferredMark), 'in');
  }
  return convertResult(parseNumber(normalizedText, preferredMark), defaultUnit);
}
