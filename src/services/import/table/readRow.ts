import { parseLength } from '@/utils/parseLength';
import { parseNumber } from '@/utils/parseNumber';
import { convertToMm } from '@/utils/units';

import {
  addFlatWidth,
  type Field,
  parseDecimal,
  requireLength,
  requireQuantity,
  roundMeasurement,
} from '../fields';
import type { PieceFields } from '../pieceCollector';
import { parseUnitName } from '../unitNames';

import { getCell } from './createTable';
import { addPlanFields, hasPlanColumns } from './planColumns';
import type { Columns, TableLayout, TableRow } from './types';

/** No number is longer, and the limit keeps the patterns that parse one fast. */
const MAX_NUMBER_LENGTH = 40;

/** What follows a quantity, as in `4 pcs`, in the app's languages. */
export const COUNT_WORDS =
  '(?:pi[eè]ce|pe[cç]a|pieza|p[cç]e?|pza?|unidade?|unit[eé]?|un(?:id|d)?|ud?)s?|ea|off|n[or]';

const EXPONENT_PATTERN = /\de[+-]?\d+$/i;
const COUNT_SIGN_PATTERN = new RegExp(`^[x×] ?|(\\d) ?([x×]|${COUNT_WORDS})\\.?$`, 'i');
const UNIT_NAME_PATTERN = /^([\d .,]*\d) ?([a-zà-ú]+)\.?$/i;
/** `2m50` is 2.50 m. */
const INFIX_METRE_PATTERN = /^(\d+) ?m ?(\d\d)$/i;
const FLAT_DESIGNATION_PATTERN = /^(PLT?|FLT?|FB|BL)\s*\d/i;

/** Drops what makes a spreadsheet keep a cell as text: a leading apostrophe, or `="…"`. */
function getText(row: TableRow, columnIndex: number | undefined): string {
  return getCell(row, columnIndex).replace(/^'|^="(.*)"$/, '$1');
}

export function removeCountSign(text: string): string {
  return text.replace(COUNT_SIGN_PATTERN, '$1');
}

function getLengthText(row: TableRow, columns: Columns): string {
  const text = getText(row, columns.length).slice(0, MAX_NUMBER_LENGTH);
  const hasInches = columns.length !== undefined && columns.inches === columns.length + 1;
  const inchesText = hasInches ? getCell(row, columns.inches) : '';
  if (inchesText) return `${text.replace(/'$/, '') || 0}' ${inchesText}`;
  if (INFIX_METRE_PATTERN.test(text)) return text.replace(INFIX_METRE_PATTERN, '$1.$2 m');

  const [, number = text, unitName = getCell(row, columns.unit)] =
    UNIT_NAME_PATTERN.exec(text) ?? [];
  const unit = unitName && /\d$/.test(number) ? parseUnitName(unitName) : null;
  return unit ? `${number} ${unit}` : text;
}

/** Returns the row's length as `parseLength` reads it, with the inches or unit of other columns. */
export function getLengthField(row: TableRow, columns: Columns): Field {
  return { text: getLengthText(row, columns).slice(0, MAX_NUMBER_LENGTH), line: row.line };
}

export function getQuantityField(row: TableRow, columns: Columns): Field {
  return { text: getText(row, columns.quantity).slice(0, MAX_NUMBER_LENGTH), line: row.line };
}

function parseExponent(text: string): number | null {
  return EXPONENT_PATTERN.test(text) ? parseDecimal(text.replace(',', '.')) : null;
}

function parseLengthCell(text: string, { unit, decimalMark }: TableLayout): number | null {
  if (text === '') return null;
  const value = parseExponent(text);
  if (value !== null) return convertToMm(value, unit);
  return parseLength(text.slice(0, MAX_NUMBER_LENGTH), unit, decimalMark ?? undefined).value;
}

function parseQuantityCell(text: string, lengthMm: number, layout: TableLayout): number | null {
  const { value } = parseNumber(removeCountSign(text), layout.decimalMark ?? undefined);
  if (value !== null) return value;
  // Inventor gives a frame member's quantity as the total length of its copies.
  const totalLengthMm = /(mm|in)$/.test(text) ? parseLengthCell(text, layout) : null;
  return totalLengthMm === null ? parseExponent(text) : roundMeasurement(totalLengthMm / lengthMm);
}

/** Width and thickness columns keep different sections off one bar when no designation does. */
function readProfile(row: TableRow, layout: TableLayout): string {
  const designation = getText(row, layout.columns.profile) + getText(row, layout.columns.size);
  const widthText = getCell(row, layout.columns.width);
  if (designation) {
    if (!FLAT_DESIGNATION_PATTERN.test(designation)) return designation;
    const unit = layout.unit === 'in' || layout.unit === 'ft' ? 'in' : 'mm';
    return addFlatWidth(designation, parseLengthCell(widthText, { ...layout, unit }));
  }
  const sizes = [getCell(row, layout.columns.thickness), widthText].filter(Boolean);
  return sizes.join('X').replace(/ ?mm/g, '');
}

export function readRow(row: TableRow, layout: TableLayout): PieceFields {
  const { columns } = layout;
  const length = getLengthField(row, columns);
  const lengthMm = requireLength(parseLengthCell(length.text, layout), length);
  const quantity = getQuantityField(row, columns);
  const weightPerMetreKg =
    parseDecimal(getCell(row, columns.weightPerMetre).replace(',', '.')) ?? 0;
  const fields = {
    mark: getText(row, columns.mark),
    profile: readProfile(row, layout),
    grade: getText(row, columns.grade),
    lengthMm,
    quantity: requireQuantity(parseQuantityCell(quantity.text, lengthMm, layout), quantity),
    weightPerMetreKg: weightPerMetreKg > 0 ? weightPerMetreKg : null,
  };
  return hasPlanColumns(columns) ? addPlanFields(fields, row, columns) : fields;
}
