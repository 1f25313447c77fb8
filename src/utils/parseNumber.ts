export type DecimalMark = '.' | ',';

/** `AMBIGUOUS` is text such as `1.250`, which reads as both 1.25 and 1250. */
export type ParseError = 'EMPTY' | 'INVALID' | 'AMBIGUOUS';

export type ParseResult = { value: number; error: null } | { value: null; error: ParseError };

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(?=.*\d)(\d*|[1-9]\d{0,2}([,\s]\d{3})+)(\.\d*)?$/,
  ',': /^[+-]?(?=.*\d)(\d*|[1-9]\d{0,2}([.\s]\d{3})+)(,\d*)?$/,
};

const GROUP_SEPARATORS: Record<DecimalMark, RegExp> = { '.': /[,\s]/g, ',': /[.\s]/g };

function readNumber(text: string, decimalMark: DecimalMark): number | null {
  if (!NUMBER_PATTERNS[decimalMark].test(text)) return null;
  const value = Number(text.replace(GROUP_SEPARATORS[decimalMark], '').replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/**
 * Parses a number with a decimal point or comma and optional thousands separators.
 * `preferredMark` decides only text that would otherwise be ambiguous.
 */
export function parseNumber(text: string, preferredMark?: DecimalMark): ParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { value: null, error: 'EMPTY' };

  const pointValue = readNumber(trimmedText, '.');
  const commaValue = readNumber(trimmedText, ',');
  if (pointValue !== null && commaValue !== null && pointValue !== commaValue) {
    if (!preferredMark) return { value: null, error: 'AMBIGUOUS' };
    return { value: preferredMark === '.' ? pointValue : commaValue, error: null };
  }
  const value = pointValue ?? commaValue;
  return value === null ? { value, error: 'INVALID' } : { value, error: null };
}
