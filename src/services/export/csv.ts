// CSV as Excel reads it in the user's language.
import Papa from 'papaparse';

import { LOCALES } from '@/services/i18n/locales';
import type { Localizer } from '@/services/i18n/localizer';
import { MM_PER_UNIT } from '@/utils/units';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What Excel would run as a formula. A negative number, such as an angle, is none. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r]/;

/** What Excel would turn into a date or another number: `1-2`, `1.10`, `007`, `1E5`, 12 digits. */
const CONVERTIBLE_PATTERN = /^(\d+([-/.,:]\d+)+|0\d+|\d+E[+-]?\d+|\d{12,})$/i;

export type CsvColumn<Row> = [title: string, getCell: (row: Row) => string | number];

/** Prefixes an apostrophe, as formulas get, to a mark or designation that Excel would convert. */
export function protectText(text: string): string {
  return CONVERTIBLE_PATTERN.test(text) ? `'${text}` : text;
}

export function serializeCsv<Row>(
  columns: CsvColumn<Row>[],
  rows: Row[],
  { language }: Localizer,
): string {
  const delimiter = LOCALES[language].decimalMark === ',' ? ';' : ',';
  const fields = columns.map(([title]) => title);
  const cellGetters = columns.map(([, getCell]) => getCell);
  const data = rows.map((row) => cellGetters.map((getCell) => getCell(row)));
  const text = Papa.unparse([fields, ...data], { delimiter, escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** A spreadsheet cannot add fractions of an inch, so imperial lengths are decimal inches. */
export function formatCsvLength(lengthMm: number, { unitSystem, formatNumber }: Localizer): string {
  return formatNumber(unitSystem === 'MILLIMETRES' ? lengthMm : lengthMm / MM_PER_UNIT.in);
}
