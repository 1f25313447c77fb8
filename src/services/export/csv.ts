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

export type CsvRow = (string | number)[];

export function serializeCsv(rows: CsvRow[], { language }: Localizer): string {
  const delimiter = LOCALES[language].decimalMark === ',' ? ';' : ',';
  const text = Papa.unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** A spreadsheet cannot add fractions of an inch, so imperial lengths are decimal inches. */
export function formatCsvLength(lengthMm: number, { unitSystem, formatNumber }: Localizer): string {
  return formatNumber(unitSystem === 'MILLIMETRES' ? lengthMm : lengthMm / MM_PER_UNIT.in);
}
