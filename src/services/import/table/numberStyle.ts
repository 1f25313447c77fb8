import { MAX_LENGTH_MM } from '@/services/model/limits';
import { parseLength } from '@/utils/parseLength';
import { type DecimalMark, parseNumber } from '@/utils/parseNumber';
import type { LengthUnit } from '@/utils/units';

import type { Field } from '../fields';
import type { ImportIssue } from '../issues';

import { getDataRows } from './dataRows';
import { getLengthField, getQuantityField } from './readRow';
import type { ColumnLayout, Table } from './types';

/** No bar is longer in metres, and no list of millimetres stays below it. */
const MAX_LENGTH_IN_METRES = 30;
/** A list of millimetres that stays below this is rare enough to point out. */
const MIN_USUAL_LENGTH_MM = 250;

const BARE_NUMBER_PATTERN = /^[\d\s.,]+$/;
const IMPERIAL_PATTERN = /\d ?(['"’”′″]|in\b|ft\b)|\d\/(2|4|8|16|32|64)$|[¼-¾⅛-⅞]/i;
const THREE_DECIMALS_PATTERN = /[.,]\d{3}(?!\d)/;

/** A decision about a column. `question` is set when the user has to confirm it. */
export interface Inference<Value> {
  value: Value;
  question?: ImportIssue;
  warning?: ImportIssue;
}

interface NumberFields {
  lengths: Field[];
  quantities: Field[];
}

export function getNumberFields(table: Table, layout: ColumnLayout): NumberFields {
  const rows = getDataRows(table, layout);
  return {
    lengths: rows.map((row) => getLengthField(row, layout.columns)),
    quantities: rows.map((row) => getQuantityField(row, layout.columns)),
  };
}

function createIssue(code: ImportIssue['code'], { line, text }: Field): ImportIssue {
  return { code, line, value: text };
}

/** Whether `text` reads differently with a decimal point and with a decimal comma. */
function isAmbiguousNumber(text: string, unit: LengthUnit): boolean {
  return THREE_DECIMALS_PATTERN.test(text) && parseLength(text, unit).error === 'AMBIGUOUS';
}

/** Returns the decimal mark that `text` proves its column to have. */
function findProvenMark(text: string, unit: LengthUnit): DecimalMark | null {
  const lastMark = /([.,])\d+\D*$/.exec(text)?.[1] as DecimalMark | undefined;
  if (!lastMark) return null;
  const { error } = parseLength(text, unit);
  if (error !== 'AMBIGUOUS') return error ? null : lastMark;
  // Read with a thousands separator, `5.480 m` would be longer than any piece.
  const groupedLengthMm = parseLength(text, unit, lastMark === '.' ? ',' : '.').value ?? 0;
  return groupedLengthMm >= MAX_LENGTH_MM ? lastMark : null;
}

/** Decides how to read numbers such as `1.250` from the other lengths of the column. */
export function inferDecimalMark(
  { lengths, quantities }: NumberFields,
  unit: LengthUnit,
): Inference<DecimalMark | null> {
  const example =
    lengths.find(({ text }) => isAmbiguousNumber(text, unit)) ??
    quantities.find(({ text }) => isAmbiguousNumber(text, 'mm'));
  if (!example) return { value: null };

  const provenMarks = new Set(lengths.flatMap(({ text }) => findProvenMark(text, unit) ?? []));
  if (provenMarks.size === 1) {
    const [value] = provenMarks;
    const code = example.text.includes(value) ? 'READ_AS_DECIMAL' : 'READ_AS_THOUSANDS';
    return { value, warning: createIssue(code, example) };
  }
  const value = example.text.includes('.') ? ',' : '.';
  return { value, question: createIssue('AMBIGUOUS_NUMBER', example) };
}

/** Decides the unit of bare numbers in a length column whose header names none. */
export function inferUnit(
  lengths: readonly Field[],
  preferredUnit: LengthUnit,
  decimalMark: DecimalMark | null,
): Inference<LengthUnit> {
  const example = lengths.find(({ text }) => /^[\d¼-¾⅛-⅞][\d\s.,/¼-¾⅛-⅞-]*$/.test(text));
  if (!example) return { value: preferredUnit };

  const question = createIssue('AMBIGUOUS_UNIT', example);
  if (lengths.some(({ text }) => IMPERIAL_PATTERN.test(text))) return { value: 'in', question };
  if (preferredUnit !== 'mm') return { value: preferredUnit, question };

  const exceeds = (limit: number): boolean =>
    lengths.some(
      ({ text }) =>
        BARE_NUMBER_PATTERN.test(text) &&
        (parseNumber(text, decimalMark ?? undefined).value ?? 0) > limit,
    );
  if (exceeds(MIN_USUAL_LENGTH_MM) || !exceeds(0)) return { value: 'mm' };
  if (!exceeds(MAX_LENGTH_IN_METRES)) return { value: 'm', question };
  return { value: 'mm', warning: { code: 'ASSUMED_MILLIMETRES' } };
}
